from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.branches.schemas import SetupRecordCreate
from app.limits import MAX_DURATION_MIN
from app.models import DeviceType
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.readings.schemas import MeasuredValue, Quantity, Unit
from app.schemas import Name, RequestModel

DurationMin = Annotated[int, Field(strict=True, ge=1, le=MAX_DURATION_MIN)]
DeviceTypes = Annotated[list[DeviceType], Field(max_length=len(DeviceType))]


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


class TreatmentTypeCreate(SetupRecordCreate):
    requires_plan: bool
    requires_product: bool = False
    device_types: DeviceTypes
    exposure_target: ExposureTarget | None = None


class TreatmentTypePatch(Patch):
    name: FieldEdit[Name] | None = None
    requires_plan: FieldEdit[bool] | None = None
    requires_product: FieldEdit[bool] | None = None
    device_types: FieldEdit[DeviceTypes] | None = None
    exposure_target: FieldEdit[ExposureTarget | None] | None = None
    is_archived: FieldEdit[bool] | None = None
