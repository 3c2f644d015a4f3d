from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.limits import MAX_ADDRESS_LENGTH
from app.models import RepeatInterval, WorkOrderStatus
from app.mutations.patches import FieldEdit, Patch, PatchableSchema
from app.pagination import PageQuery
from app.pest_entries.schemas import PestEntry
from app.photos.schemas import Photo
from app.plans.schemas import Plan
from app.points.schemas import MeasurementPoint
from app.product_applications.schemas import ProductApplication
from app.readings.schemas import Reading
from app.schemas import Instant, Name, Notes, OptionalName, RequestModel
from app.series.schemas import PreviousVisit
from app.site_data.schemas import SiteData
from app.treatment_runs.schemas import TreatmentRun
from app.treatment_types.schemas import ExposureTarget

Address = Annotated[str, Field(min_length=1, max_length=MAX_ADDRESS_LENGTH)]


class WorkOrder(PatchableSchema):
    id: UUID
    code: str
    version: str
    branch_id: UUID
    license_id: UUID
    assignee_id: UUID
    client_name: str
    address_label: str
    treatment_type_id: UUID
    scheduled_at: datetime
    notes: str
    status: WorkOrderStatus
    started_at: datetime | None
    completed_at: datetime | None
    reviewed_at: datetime | None
    updated_at: datetime
    problem_reason: str | None
    problem_reported_at: datetime | None
    exposure_target: ExposureTarget | None
    under_gas_since: datetime | None
    aeration_started_at: datetime | None
    last_aerated_at: datetime | None
    cleared_at: datetime | None
    cleared_by: UUID | None
    series_id: UUID | None
    repeat_interval: RepeatInterval | None


class WorkOrderReceipt(WorkOrder):
    mutation_id: UUID


class WorkOrderSnapshot(WorkOrder):
    site_data: SiteData
    plan: Plan | None
    photos: list[Photo]
    points: list[MeasurementPoint]
    readings: list[Reading]
    pest_entries: list[PestEntry]
    treatment_runs: list[TreatmentRun]
    product_applications: list[ProductApplication]
    previous_visits: list[PreviousVisit] = Field(description="At most six, newest first.")


class WorkOrderCreate(RequestModel):
    id: UUID
    license_id: UUID
    assignee_id: UUID
    client_name: Name
    address_label: Address
    treatment_type_id: UUID
    scheduled_at: Instant
    notes: Notes = ""
    exposure_target: ExposureTarget | None = None
    repeat_interval: RepeatInterval | None = None


class WorkOrderPatch(Patch):
    license_id: FieldEdit[UUID] | None = None
    assignee_id: FieldEdit[UUID] | None = None
    client_name: FieldEdit[Name] | None = None
    address_label: FieldEdit[Address] | None = None
    treatment_type_id: FieldEdit[UUID] | None = None
    scheduled_at: FieldEdit[Instant] | None = None
    notes: FieldEdit[Notes] | None = None
    exposure_target: FieldEdit[ExposureTarget | None] | None = None
    repeat_interval: FieldEdit[RepeatInterval | None] | None = None

    @model_validator(mode="after")
    def check_assignee_has_license(self) -> Self:
        if self.assignee_id and not self.license_id:
            raise ValueError("A change of assigneeId must also set licenseId")
        return self


class AttentionKind(StrEnum):
    """Why a work order needs a coordinator, most urgent first."""

    UNDER_GAS = "under_gas"
    POSSIBLY_UNDER_GAS = "possibly_under_gas"
    PROBLEM_REPORTED = "problem_reported"
    LATE_RECORDS = "late_records"
    OVERDUE = "overdue"
    EXPIRED_LICENSE = "expired_license"
    INVALID_ASSIGNMENT = "invalid_assignment"
    UNREVIEWED = "unreviewed"
    COMPLETED_TODAY = "completed_today"


COMPLETED_KINDS = (AttentionKind.UNREVIEWED, AttentionKind.COMPLETED_TODAY)


class WorkOrderQuery(PageQuery):
    attention: AttentionKind | None = Field(
        default=None,
        description="For coordinators. unreviewed and completed_today are sorted by completedAt.",
    )
    license_id: UUID | None = None
    assignee_id: UUID | None = None
    status: list[WorkOrderStatus] = Field(default_factory=list, max_length=len(WorkOrderStatus))
    search: OptionalName = ""
    scheduled_from: Instant | None = Field(default=None, description="Inclusive.")
    scheduled_to: Instant | None = Field(default=None, description="Exclusive.")
    direction: Literal["ascending", "descending"] = "ascending"
