"""Removes a user's personal data. Their field records belong to the branch and stay.

A product application keeps its applicator until the retention period ends: see jobs/retention.py.
"""

from sqlalchemy import Text, delete, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.throttling import calculate_keyed_hash
from app.context import RequestContext
from app.models import Credential, License, MutationLogEntry, SignInCode, SignInFailure, User
from app.users.membership import deactivate_user

ERASED_LICENSE_NUMBER = "Removed"


async def erase_user(context: RequestContext, *, user: User, secret_key: str) -> None:
    await deactivate_user(context, user_id=user.id)
    await erase_credential(context.session, user=user, secret_key=secret_key)
    await erase_license_numbers(context.session, user=user)
    user.display_name = f"Former {user.role}"
    user.last_synced_at = None
    user.erased_at = context.now


async def erase_credential(session: AsyncSession, *, user: User, secret_key: str) -> None:
    credential = await session.get_one(Credential, user.auth_id)
    email_hash = calculate_keyed_hash(credential.email, secret_key)
    await session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    await session.execute(delete(SignInFailure).where(SignInFailure.email_hash == email_hash))
    user.credential = None
    await session.delete(credential)


async def erase_license_numbers(session: AsyncSession, *, user: User) -> None:
    is_held = License.holder_id == user.id
    await session.execute(update(License).where(is_held).values(number=ERASED_LICENSE_NUMBER))
    await session.execute(
        update(MutationLogEntry)
        .where(
            MutationLogEntry.branch_id == user.branch_id,
            MutationLogEntry.type.in_(["license.create", "license.update"]),
            or_(
                MutationLogEntry.payload["holderId"].as_string() == str(user.id),
                MutationLogEntry.record_id.in_(select(License.id).where(is_held)),
            ),
        )
        .values(payload=MutationLogEntry.payload.op("-")(literal("number", Text)))
    )
