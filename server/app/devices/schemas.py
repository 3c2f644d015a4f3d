from datetime import datetime
from uuid import UUID

from app.models import DeviceType
from app.mutations.patches import PatchableSchema


class Device(PatchableSchema):
    id: UUID
    serial: str
    model: str
    device_type: DeviceType
    ble_name: str
    last_seen_at: datetime
    battery_pct: int | None
