from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.auth import Credential
from app.models.base import BranchRecord


class UserRole(StrEnum):
    TECHNICIAN = "technician"
    COORDINATOR = "coordinator"


class User(BranchRecord):
    __tablename__ = "users"

    # Null after erasure.
    auth_id: Mapped[UUID | None] = mapped_column(ForeignKey("credentials.id"), unique=True)
    display_name: Mapped[str]
    role: Mapped[UserRole]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    last_synced_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    credential: Mapped[Credential | None] = relationship(lazy="raise")

    @property
    def email(self) -> str | None:
        return self.credential.email if self.credential else None

    @property
    def has_password(self) -> bool:
        return self.credential is not None and self.credential.password_hash is not None


class DeletionRequestState(StrEnum):
    OPEN = "open"
    DONE = "done"


class DeletionRequest(BranchRecord):
    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    state: Mapped[DeletionRequestState] = mapped_column(default=DeletionRequestState.OPEN)
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
