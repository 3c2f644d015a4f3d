from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CoordinatorContext
from app.history import service
from app.history.schemas import HistoryEntry
from app.pagination import PageQuery
from app.schemas import Page

router = APIRouter(tags=["history"])


@router.get("/work-orders/{work_order_id}/history")
async def list_history(
    work_order_id: UUID, query: Annotated[PageQuery, Query()], context: CoordinatorContext
) -> Page[HistoryEntry]:
    return await service.list_history(context, work_order_id=work_order_id, query=query)
