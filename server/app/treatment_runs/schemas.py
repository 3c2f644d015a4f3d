from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models import TreatmentRunEndReason, TreatmentRunState
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.schemas import Instant, Name, OptionalName, RequestModel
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


class TreatmentRunCreate(RequestModel):
    id: UUID
    device_id: UUID
    profile_id: UUID
    profile_name: Name | None = Field(default=None, description="Defaults to the profile's.")
    params: TreatmentParams | None = Field(
        default=None, description="What was sent to the unit. Defaults to the profile's."
    )
    state: TreatmentRunState = TreatmentRunState.SENT
    started_at: Instant | None = None
    ended_at: Instant | None = None
    error_code: OptionalName | None = None
    end_reason: TreatmentRunEndReason | None = None


class TreatmentRunPatch(Patch):
    state: FieldEdit[TreatmentRunState] | None = None
    ended_at: FieldEdit[Instant | None] | None = None
    error_code: FieldEdit[OptionalName | None] | None = None
    end_reason: FieldEdit[TreatmentRunEndReason | None] | None = None
