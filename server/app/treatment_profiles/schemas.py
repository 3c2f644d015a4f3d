from uuid import UUID

from app.branches.schemas import SetupRecordCreate
from app.models import DeviceType
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.readings.schemas import MeasuredValue, Unit
from app.schemas import Name, RequestModel
from app.treatment_types.schemas import DurationMin


class TreatmentParams(RequestModel):
    duration_min: DurationMin
    setpoint: MeasuredValue
    unit: Unit


class TreatmentProfile(PatchableSchema):
    id: UUID
    device_type: DeviceType
    name: str
    params: TreatmentParams
    is_archived: bool


class TreatmentProfileCreate(SetupRecordCreate):
    device_type: DeviceType
    params: TreatmentParams


class TreatmentProfilePatch(Patch):
    name: FieldEdit[Name] | None = None
    device_type: FieldEdit[DeviceType] | None = None
    params: FieldEdit[TreatmentParams] | None = None
    is_archived: FieldEdit[bool] | None = None
