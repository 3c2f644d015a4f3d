from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import BranchRecord, Patchable


class License(BranchRecord, Patchable):
    __tablename__ = "licenses"

    holder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[str]
    number: Mapped[str]
    # The last valid day, in the branch's time zone.
    expires_at: Mapped[date]
    # The expires_at value for which the reminder was sent, so that a renewal gets its own.
    reminded_expires_at: Mapped[date | None]
