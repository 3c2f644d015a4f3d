from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from app.models import LateRecordState
from app.schemas import ApiModel


class HistoryEntry(ApiModel):
    id: UUID
    type: str = Field(description="The mutation type, such as reading.create.")
    record_id: UUID | None
    payload: dict[str, Any] = Field(description="The mutation's payload, as it was sent.")
    author_id: UUID
    author_name: str
    edited_at: datetime
    received_at: datetime
    is_after_completion: bool = Field(description="Whether it arrived after the last Complete.")
    late_record_state: LateRecordState | None = Field(description="Null unless it arrived late.")
    late_record_code: str | None = Field(description="The error code that made it late.")
