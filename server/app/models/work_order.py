from datetime import datetime
from enum import StrEnum
from secrets import token_hex
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import BranchRecord, Patchable
from app.models.device import TreatmentRun
from app.models.license import License
from app.models.photo import Photo
from app.models.plan import Plan
from app.models.point import MeasurementPoint, PestEntry, Reading
from app.models.product import ProductApplication
from app.models.site_data import SiteData
from app.models.sync import Tombstone
from app.models.treatment_type import TreatmentType

VERSION_BYTES = 8
OWNED = "all, delete-orphan"


class WorkOrderStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OPEN_STATUSES = (WorkOrderStatus.PENDING, WorkOrderStatus.IN_PROGRESS)


class RepeatInterval(StrEnum):
    WEEK = "week"
    TWO_WEEKS = "two_weeks"
    MONTH = "month"
    THREE_MONTHS = "three_months"


def generate_version() -> str:
    """Return a random version. A counter could repeat after a database restore."""
    return token_hex(VERSION_BYTES)


class WorkOrder(BranchRecord, Patchable):
    __tablename__ = "work_orders"
    __table_args__ = (
        UniqueConstraint("branch_id", "code"),
        Index(None, "branch_id", "scheduled_at", "id"),
        Index(None, "branch_id", "status", "scheduled_at", "id"),
        Index(None, "assignee_id", "status", "scheduled_at", "id"),
        Index(None, "license_id", "status", "scheduled_at", "id"),
        Index(None, "series_id", "scheduled_at", postgresql_where=text("series_id IS NOT NULL")),
        Index(
            "ix_work_orders_open",
            "branch_id",
            "scheduled_at",
            "id",
            postgresql_where=text("status IN ('pending', 'in_progress')"),
        ),
        Index(
            "ix_work_orders_under_gas",
            "branch_id",
            "scheduled_at",
            "id",
            postgresql_where=text("under_gas_since IS NOT NULL"),
        ),
        Index(
            "ix_work_orders_unreviewed",
            "branch_id",
            "completed_at",
            "id",
            postgresql_where=text("completed_at IS NOT NULL AND reviewed_at IS NULL"),
        ),
        Index(None, "branch_id", "completed_at"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    code: Mapped[str]
    version: Mapped[str] = mapped_column(default=generate_version)
    license_id: Mapped[UUID] = mapped_column(ForeignKey("licenses.id"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    client_name: Mapped[str]
    address_label: Mapped[str]
    # The code, client and address, without case and accents.
    search_text: Mapped[str] = mapped_column(deferred=True)
    treatment_type_id: Mapped[UUID] = mapped_column(ForeignKey("treatment_types.id"))
    scheduled_at: Mapped[datetime]
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[WorkOrderStatus] = mapped_column(default=WorkOrderStatus.PENDING)
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    problem_reason: Mapped[str | None]
    problem_reported_at: Mapped[datetime | None]

    # Overrides the treatment type's target.
    exposure_target: Mapped[dict[str, Any] | None]
    # Set from a fumigant application until clearance.
    under_gas_since: Mapped[datetime | None]
    aeration_started_at: Mapped[datetime | None]
    # Another application resets aeration_started_at but not this, so earlier records stay locked.
    last_aerated_at: Mapped[datetime | None]
    cleared_at: Mapped[datetime | None]
    cleared_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    series_id: Mapped[UUID | None]
    repeat_interval: Mapped[RepeatInterval | None]
    # The instant that repeats are counted from, so that 31 January repeats on 31 March.
    repeat_anchor_at: Mapped[datetime | None]

    license: Mapped[License] = relationship(lazy="raise")
    treatment_type: Mapped[TreatmentType] = relationship(lazy="raise")
    site_data: Mapped[SiteData] = relationship(lazy="raise", cascade=OWNED)
    plan: Mapped[Plan | None] = relationship(lazy="raise", cascade=OWNED)
    photos: Mapped[list[Photo]] = relationship(lazy="raise", cascade=OWNED)
    points: Mapped[list[MeasurementPoint]] = relationship(lazy="raise", cascade=OWNED)
    readings: Mapped[list[Reading]] = relationship(lazy="raise", cascade=OWNED)
    pest_entries: Mapped[list[PestEntry]] = relationship(lazy="raise", cascade=OWNED)
    treatment_runs: Mapped[list[TreatmentRun]] = relationship(lazy="raise", cascade=OWNED)
    product_applications: Mapped[list[ProductApplication]] = relationship(
        lazy="raise", cascade=OWNED
    )
    tombstones: Mapped[list[Tombstone]] = relationship(lazy="raise", cascade=OWNED)
