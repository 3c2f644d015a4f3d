from uuid import UUID

from app.models import DeviceType
from app.mutations.patches import PatchableSchema
from app.readings.schemas import MeasuredValue, Unit
from app.schemas import RequestModel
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
