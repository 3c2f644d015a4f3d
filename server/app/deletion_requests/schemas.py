from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models import DeletionRequestState
from app.pagination import PageQuery
from app.schemas import ApiModel


class DeletionRequest(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    state: DeletionRequestState
    created_at: datetime
    open_order_count: int = Field(description="The user's pending and in-progress work orders.")


class DeletionRequestQuery(PageQuery):
    user_id: UUID | None = None
    state: DeletionRequestState | None = None
