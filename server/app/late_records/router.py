from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from app.dependencies import AppServices, CoordinatorContext
from app.history.schemas import HistoryEntry
from app.late_records import queries, service
from app.late_records.schemas import LateRecordSelection, ReplayResult
from app.pagination import PageQuery
from app.photos.router import JpegResponse
from app.photos.service import get_thumbnail_key
from app.schemas import Page

router = APIRouter(prefix="/work-orders/{work_order_id}/late-records", tags=["late field records"])


@router.get("")
async def list_late_records(
    work_order_id: UUID, query: Annotated[PageQuery, Query()], context: CoordinatorContext
) -> Page[HistoryEntry]:
    """List the open late field records, oldest first."""
    return await queries.list_late_records(context, work_order_id=work_order_id, query=query)


@router.post("/add")
async def add_late_records(
    work_order_id: UUID, body: LateRecordSelection, context: CoordinatorContext
) -> ReplayResult:
    """A completed or cancelled work order keeps its status, unless it ends up under gas."""
    result = await service.add_late_records(
        context, work_order_id=work_order_id, entry_ids=body.ids
    )
    await context.session.commit()
    return result


@router.post("/dismiss", status_code=status.HTTP_204_NO_CONTENT)
async def dismiss_late_records(
    work_order_id: UUID, body: LateRecordSelection, context: CoordinatorContext
) -> None:
    await service.dismiss_late_records(context, work_order_id=work_order_id, entry_ids=body.ids)
    await context.session.commit()


@router.get("/{record_id}/content", response_class=JpegResponse)
async def get_late_photo_content(
    work_order_id: UUID, record_id: UUID, context: CoordinatorContext, services: AppServices
) -> Response:
    """`record_id` is the id of the listed entry, not of its photo."""
    photo = await queries.get_late_photo(context, work_order_id=work_order_id, entry_id=record_id)
    return JpegResponse(await services.media_storage.read_file(photo.storage_key))


@router.get("/{record_id}/thumbnail", response_class=JpegResponse)
async def get_late_photo_thumbnail(
    work_order_id: UUID, record_id: UUID, context: CoordinatorContext, services: AppServices
) -> Response:
    photo = await queries.get_late_photo(context, work_order_id=work_order_id, entry_id=record_id)
    thumbnail_key = get_thumbnail_key(photo.storage_key)
    return JpegResponse(await services.media_storage.read_file(thumbnail_key))
