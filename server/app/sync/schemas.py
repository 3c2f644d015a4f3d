from datetime import datetime
from uuid import UUID

from pydantic import Field, SkipValidation

from app.branches.schemas import Branch
from app.devices.schemas import Device
from app.licenses.schemas import License
from app.limits import MAX_PULL_ID_COUNT, MAX_PUSH_MUTATION_COUNT
from app.mutations.schemas import MutationResult
from app.products.schemas import Product
from app.schemas import ApiModel, OptionalName, RequestModel
from app.sync.mutation_types import PushMutation
from app.treatment_profiles.schemas import TreatmentProfile
from app.treatment_types.schemas import TreatmentType
from app.users.schemas import User
from app.work_orders.schemas import WorkOrderSnapshot

PULL_PAGE_SIZE = 50


class PushRequest(RequestModel):
    # Validated entry by entry in push_mutations, so that a bad entry does not fail the rest.
    mutations: list[SkipValidation[PushMutation]] = Field(max_length=MAX_PUSH_MUTATION_COUNT)


class PushResponse(ApiModel):
    results: list[MutationResult] = Field(description="One result per entry, in the same order.")


class PullRequest(RequestModel):
    known_versions: dict[UUID, OptionalName] = Field(
        default_factory=dict, max_length=MAX_PULL_ID_COUNT
    )
    requested_work_order_ids: list[UUID] = Field(default_factory=list, max_length=MAX_PULL_ID_COUNT)
    reference_data_hash: OptionalName | None = None
    page_size: int = Field(
        default=PULL_PAGE_SIZE,
        ge=1,
        le=PULL_PAGE_SIZE,
        description="The most snapshots to return. A phone on a slow link asks for fewer.",
    )


class ReferenceData(ApiModel):
    branch: Branch
    users: list[User]
    licenses: list[License]
    treatment_types: list[TreatmentType]
    treatment_profiles: list[TreatmentProfile]
    devices: list[Device]
    products: list[Product]


class PullResponse(ApiModel):
    snapshots: list[WorkOrderSnapshot]
    has_more: bool = Field(description="If true, pull again with the new versions.")
    removed_work_order_ids: list[UUID]
    reference_data: ReferenceData | None = Field(description="Null if the hash is unchanged.")
    reference_data_hash: str
    server_time: datetime
