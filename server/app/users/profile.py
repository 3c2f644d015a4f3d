from sqlalchemy import select, update

from app.auth.passwords import hash_password
from app.auth.sessions import revoke_user_sessions
from app.context import RequestContext
from app.models import Credential, User
from app.updates.notifications import notify_change
from app.users.schemas import ProfilePatch


async def update_profile(context: RequestContext, *, patch: ProfilePatch) -> None:
    if patch.display_name is None:
        return
    user_id = context.caller.user_id
    # The erased_at condition keeps a request that races an erasure from restoring the name.
    await context.session.execute(
        update(User)
        .where(User.id == user_id, User.erased_at.is_(None))
        .values(display_name=patch.display_name.value)
    )
    await notify_change(context, technician_ids=[user_id])


async def set_password(context: RequestContext, *, password: str) -> None:
    """Set the caller's password and revoke their other sessions."""
    caller = context.caller
    password_hash = await hash_password(password)
    auth_id = select(User.auth_id).where(User.id == caller.user_id).scalar_subquery()
    await context.session.execute(
        update(Credential).where(Credential.id == auth_id).values(password_hash=password_hash)
    )
    await revoke_user_sessions(
        context.session, user_id=caller.user_id, excluded_session_id=caller.auth_session_id
    )
