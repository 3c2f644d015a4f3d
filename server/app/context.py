from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.job_queue import JobQueue
from app.adapters.media_storage import MediaStorage
from app.errors import ForbiddenError
from app.models import UserRole


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Services:
    """The adapters that `create_app` is given."""

    job_queue: JobQueue
    media_storage: MediaStorage
    get_time: Callable[[], datetime] = get_system_time


@dataclass(frozen=True)
class Caller:
    """The authenticated user. Plain values, so that a rollback cannot expire them."""

    user_id: UUID
    branch_id: UUID
    auth_session_id: UUID
    role: UserRole
    time_zone: ZoneInfo
    last_synced_at: datetime | None = None

    @property
    def is_coordinator(self) -> bool:
        return self.role == UserRole.COORDINATOR


@dataclass(frozen=True)
class RequestContext:
    session: AsyncSession
    caller: Caller
    now: datetime

    @property
    def today(self) -> date:
        """The current date in the branch's time zone."""
        return self.now.astimezone(self.caller.time_zone).date()


def check_coordinator_role(caller: Caller) -> None:
    if not caller.is_coordinator:
        raise ForbiddenError(
            f"Expected role=coordinator, got role={caller.role}", code="coordinator_only"
        )
