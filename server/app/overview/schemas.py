from typing import Generic

from pydantic import Field

from app.deletion_requests.schemas import DeletionRequest
from app.licenses.schemas import License
from app.schemas import ApiModel, ItemT, OptionalName, RequestModel
from app.work_orders.schemas import AttentionKind, WorkOrder

MAX_COUNT = 1000


class StatusCounts(ApiModel):
    pending: int
    in_progress: int
    completed_today: int


class Summary(ApiModel, Generic[ItemT]):
    count: int = Field(description=f"Capped: {MAX_COUNT} means {MAX_COUNT} or more.")
    examples: list[ItemT]


class AttentionSummary(Summary[WorkOrder]):
    """The examples are the earliest scheduled. GET /work-orders?attention={kind} lists all."""

    kind: AttentionKind


class UnreviewedWorkOrder(WorkOrder):
    point_count: int


class SetupProgress(ApiModel):
    has_invited_user: bool
    has_license: bool
    has_work_order: bool


class Overview(ApiModel):
    counts: StatusCounts
    attention: list[AttentionSummary] = Field(description="Non-empty kinds, most urgent first.")
    expiring_licenses: Summary[License]
    deletion_requests: Summary[DeletionRequest]
    unreviewed: Summary[UnreviewedWorkOrder] = Field(description="Most recently completed first.")
    setup: SetupProgress


class SiteSuggestionQuery(RequestModel):
    search: OptionalName = ""


class SiteSuggestion(ApiModel):
    client_name: str
    address_label: str
