from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models import DeviceType
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.schemas import Instant, Name, RequestModel

BatteryPct = Annotated[int, Field(strict=True, ge=0, le=100)]


class Device(PatchableSchema):
    id: UUID
    serial: str
    model: str
    device_type: DeviceType
    ble_name: str
    last_seen_at: datetime
    battery_pct: int | None


class DeviceCreate(RequestModel):
    id: UUID = Field(description="The UUIDv5 of serial, with the branch id as the namespace.")
    serial: Name
    device_type: DeviceType
    ble_name: Name
    model: Name | None = Field(default=None, description="Defaults to bleName.")
    last_seen_at: Instant | None = None
    battery_pct: BatteryPct | None = None


class DevicePatch(Patch):
    model: FieldEdit[Name] | None = None
    ble_name: FieldEdit[Name] | None = None
    last_seen_at: FieldEdit[Instant] | None = None
    battery_pct: FieldEdit[BatteryPct | None] | None = None
