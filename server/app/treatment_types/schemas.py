from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models import DeviceType
from app.mutations.patches import PatchableSchema
from app.readings.schemas import MeasuredValue, Quantity, Unit
from app.schemas import RequestModel

MAX_DURATION_MIN = 60 * 24 * 60

DurationMin = Annotated[int, Field(strict=True, ge=1, le=MAX_DURATION_MIN)]


class ExposureTarget(RequestModel):
    """Every point must stay at or above `threshold` for `durationMin`."""

    quantity: Quantity
    unit: Unit
    threshold: MeasuredValue
    duration_min: DurationMin


class TreatmentType(PatchableSchema):
    id: UUID
    branch_id: UUID
    name: str
    requires_plan: bool
    requires_product: bool
    device_types: list[DeviceType]
    exposure_target: ExposureTarget | None
    is_archived: bool
