from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, BranchRecord


class Tombstone(Base):
    """Marks a deleted record id, so that a create that arrives later has no effect."""

    __tablename__ = "tombstones"

    work_order_id: Mapped[UUID] = mapped_column(ForeignKey("work_orders.id"), primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)


class LateRecordState(StrEnum):
    OPEN = "open"
    ADDED = "added"
    DISMISSED = "dismissed"


class MutationLogEntry(BranchRecord):
    """One mutation and its result: the idempotency record and the work order's history."""

    __tablename__ = "mutation_log"
    __table_args__ = (
        UniqueConstraint("user_id", "mutation_id"),
        Index(None, "work_order_id", "sequence"),
        Index(
            "ix_mutation_log_open_late_records",
            "branch_id",
            "work_order_id",
            postgresql_where=text("late_record_state = 'open'"),
        ),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    mutation_id: Mapped[UUID]
    type: Mapped[str]
    # Not a foreign key: a rejected workOrder.create names a work order that does not exist.
    work_order_id: Mapped[UUID | None]
    record_id: Mapped[UUID | None]
    payload: Mapped[dict[str, Any]]
    edited_at: Mapped[datetime]
    received_at: Mapped[datetime]
    status_code: Mapped[int]
    error: Mapped[dict[str, Any] | None]
    # Null unless the mutation is a late field record.
    late_record_state: Mapped[LateRecordState | None]
