from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import RequestContext

CHANGE_CHANNEL = "pestmark_changes"
REVOCATION_CHANNEL = "pestmark_revocations"
# Keeps the payload under PostgreSQL's limit of 8,000 bytes.
MAX_LISTED_TECHNICIAN_COUNT = 100


class ChangeNotification(BaseModel):
    """Concerns the branch's coordinators and `technician_ids`, or everyone if that is None."""

    branch_id: UUID
    technician_ids: set[UUID] | None
    # The session that made the change pulls by itself.
    source_auth_session_id: UUID | None


async def notify_change(context: RequestContext, *, technician_ids: Iterable[UUID] | None) -> None:
    """Queue a notification. PostgreSQL delivers it when the transaction commits."""
    unique_ids = None if technician_ids is None else set(technician_ids)
    if unique_ids and len(unique_ids) > MAX_LISTED_TECHNICIAN_COUNT:
        unique_ids = None
    notification = ChangeNotification(
        branch_id=context.caller.branch_id,
        technician_ids=unique_ids,
        source_auth_session_id=context.caller.auth_session_id,
    )
    payload = notification.model_dump_json()
    await context.session.execute(select(func.pg_notify(CHANGE_CHANNEL, payload)))


async def notify_revocation(session: AsyncSession, *, auth_session_id: UUID) -> None:
    """Close the session's websockets in every API process when the transaction commits."""
    await session.execute(select(func.pg_notify(REVOCATION_CHANNEL, str(auth_session_id))))
