from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import BranchRecord, OrderRecord, Patchable


class DeviceType(StrEnum):
    GAS_METER = "gas_meter"
    THERMO_HYGROMETER = "thermo_hygrometer"
    TREATMENT_UNIT = "treatment_unit"


class Device(BranchRecord, Patchable):
    """Its id is the UUIDv5 of the serial, with the branch id as the namespace."""

    __tablename__ = "devices"

    serial: Mapped[str]
    model: Mapped[str]
    device_type: Mapped[DeviceType]
    ble_name: Mapped[str]
    last_seen_at: Mapped[datetime]
    battery_pct: Mapped[int | None]


class TreatmentProfile(BranchRecord, Patchable):
    __tablename__ = "treatment_profiles"

    device_type: Mapped[DeviceType]
    name: Mapped[str]
    params: Mapped[dict[str, Any]]
    is_archived: Mapped[bool] = mapped_column(default=False)


class TreatmentRunState(StrEnum):
    SENT = "sent"
    RUNNING = "running"
    FINISHED = "finished"
    ERROR = "error"


class TreatmentRunEndReason(StrEnum):
    """Why a run ended, when the unit did not end it by itself."""

    STOPPED_EARLY = "stopped_early"
    CLOSED_MANUALLY = "closed_manually"
    NOT_STARTED = "not_started"


class TreatmentRun(OrderRecord, Patchable):
    __tablename__ = "treatment_runs"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("treatment_profiles.id"))
    # Copies of what was sent to the unit: the profile can be edited later.
    profile_name: Mapped[str]
    params: Mapped[dict[str, Any]]
    state: Mapped[TreatmentRunState]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    error_code: Mapped[str | None]
    end_reason: Mapped[TreatmentRunEndReason | None]
