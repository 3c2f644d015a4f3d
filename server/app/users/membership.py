"""Deactivation and reactivation. Both run under the branch's row lock."""

from uuid import UUID

from sqlalchemy import exists, select

from app.auth.sessions import revoke_user_sessions
from app.branches.service import lock_branch
from app.context import RequestContext
from app.errors import ConflictError
from app.models import User, UserRole
from app.updates.notifications import notify_change
from app.users.service import check_not_erased, get_user


async def deactivate_user(context: RequestContext, *, user_id: UUID) -> User:
    # Without the lock, two coordinators could deactivate each other at the same time.
    await lock_branch(context)
    user = await get_user(context, user_id=user_id)
    await check_coordinator_remains(context, removed_user_id=user.id)
    user.is_active = False
    await revoke_user_sessions(context.session, user_id=user.id)
    await notify_change(context, technician_ids=[])
    return user


async def reactivate_user(context: RequestContext, *, user_id: UUID) -> User:
    await lock_branch(context)
    user = await get_user(context, user_id=user_id)
    check_not_erased(user)
    user.is_active = True
    await notify_change(context, technician_ids=[])
    return user


async def check_coordinator_remains(context: RequestContext, *, removed_user_id: UUID) -> None:
    has_other_coordinator = exists().where(
        User.branch_id == context.caller.branch_id,
        User.role == UserRole.COORDINATOR,
        User.is_active,
        User.id != removed_user_id,
    )
    if not await context.session.scalar(select(has_other_coordinator)):
        raise ConflictError(
            f"The user with id={removed_user_id} is the branch's last active coordinator",
            code="last_coordinator",
        )
