from datetime import datetime
from uuid import UUID

from app.models import TreatmentRunEndReason, TreatmentRunState
from app.mutations.patches import PatchableSchema
from app.treatment_profiles.schemas import TreatmentParams


class TreatmentRun(PatchableSchema):
    id: UUID
    work_order_id: UUID
    device_id: UUID
    profile_id: UUID
    profile_name: str
    params: TreatmentParams
    state: TreatmentRunState
    started_at: datetime
    ended_at: datetime | None
    error_code: str | None
    end_reason: TreatmentRunEndReason | None
    created_by: UUID
