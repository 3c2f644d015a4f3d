from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel, ErrorBody, RequestModel

MAX_SELECTED_ID_COUNT = 10_000


class LateRecordSelection(RequestModel):
    ids: list[UUID] = Field(
        max_length=MAX_SELECTED_ID_COUNT,
        description="The listed entries to act on. One that arrived since then stays open.",
    )


class LateRecordDecision(RequestModel):
    """The history payload of lateRecords.add and lateRecords.dismiss."""

    record_count: int


class RefusedLateRecord(ApiModel):
    id: UUID
    error: ErrorBody


class ReplayResult(ApiModel):
    added_ids: list[UUID]
    refused: list[RefusedLateRecord] = Field(description="These stay open.")
