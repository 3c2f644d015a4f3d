from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import OrderRecord, Patchable


def build_point_foreign_key() -> ForeignKeyConstraint:
    # Deferred, because one flush can insert or delete a point together with its records.
    return ForeignKeyConstraint(
        ["work_order_id", "point_id"],
        ["measurement_points.work_order_id", "measurement_points.id"],
        deferrable=True,
        initially="DEFERRED",
    )


class MeasurementPoint(OrderRecord, Patchable):
    __tablename__ = "measurement_points"

    # plan_id, x and y are null for a named point of a work order without a plan.
    plan_id: Mapped[UUID | None]
    label: Mapped[str]
    x: Mapped[float | None]
    y: Mapped[float | None]
    # The number on the marker, from 1. Deleting a point does not renumber the others.
    order: Mapped[int]
    # Shared by this point's copies in later visits. It starts as the point's own id.
    series_point_id: Mapped[UUID]


class ReadingMode(StrEnum):
    INSTANT = "instant"
    STABILIZED = "stabilized"


class ReadingSource(StrEnum):
    DEVICE = "device"
    MANUAL = "manual"


class ReadingTrend(StrEnum):
    RISING = "rising"
    FALLING = "falling"


class Reading(OrderRecord):
    __tablename__ = "readings"
    __table_args__ = (build_point_foreign_key(),)

    point_id: Mapped[UUID]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    source: Mapped[ReadingSource]
    # What a manual reading was taken with, such as a detector tube.
    instrument: Mapped[str] = mapped_column(default="")
    mode: Mapped[ReadingMode]
    quantity: Mapped[str]
    unit: Mapped[str]
    value: Mapped[float]
    is_unstable: Mapped[bool] = mapped_column(default=False)
    # Set when a stabilized value was still moving.
    trend: Mapped[ReadingTrend | None]
    taken_at: Mapped[datetime] = mapped_column(index=True)


class PestEntry(OrderRecord):
    __tablename__ = "pest_entries"
    __table_args__ = (
        build_point_foreign_key(),
        CheckConstraint("level BETWEEN 0 AND 4", name="level_range"),
    )

    point_id: Mapped[UUID]
    species: Mapped[str]
    level: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(index=True)
