from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel, ErrorBody


class MutationResult(ApiModel):
    mutation_id: UUID | None = Field(description="Null if the entry had no valid mutationId.")
    status_code: int = Field(description="200, or the error status that the REST route gives.")
    error: ErrorBody | None = None


class MutationReceipt(ApiModel):
    """The response of a REST route that applied a mutation."""

    mutation_id: UUID
    id: UUID | None = Field(description="The id of the record, or else of the work order.")
