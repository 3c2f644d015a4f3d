from uuid import UUID

from sqlalchemy import Select, bindparam

from app.context import Caller, RequestContext
from app.errors import NotFoundError
from app.history.schemas import HistoryEntry
from app.history.service import select_log_entries, serialize_log_page
from app.models import LateRecordState, MutationLogEntry
from app.pagination import PageQuery, fetch_page
from app.photos.schemas import StoredPhoto
from app.schemas import Page
from app.work_orders.visibility import get_visible_work_order

# Inlined, because a prepared statement's parameter cannot match a partial index.
IS_OPEN_LATE_RECORD = MutationLogEntry.late_record_state == bindparam(
    None, LateRecordState.OPEN, MutationLogEntry.late_record_state.type, literal_execute=True
)
IS_PHOTO_UPLOAD = MutationLogEntry.type == "photo.create"


def select_late_records(caller: Caller, work_order_id: UUID) -> Select[MutationLogEntry]:
    return select_log_entries(caller, work_order_id).where(IS_OPEN_LATE_RECORD)


async def list_late_records(
    context: RequestContext, *, work_order_id: UUID, query: PageQuery
) -> Page[HistoryEntry]:
    await get_visible_work_order(context, work_order_id=work_order_id)
    page = await fetch_page(
        context.session,
        select_late_records(context.caller, work_order_id),
        sort_column=MutationLogEntry.sequence,
        query=query,
    )
    return await serialize_log_page(context, page, work_order_id=work_order_id)


async def get_late_photo(
    context: RequestContext, *, work_order_id: UUID, entry_id: UUID
) -> StoredPhoto:
    entry = await context.session.scalar(
        select_late_records(context.caller, work_order_id).where(
            MutationLogEntry.id == entry_id, IS_PHOTO_UPLOAD
        )
    )
    if entry is None:
        raise NotFoundError(f"No open late photo with id={entry_id}")
    return StoredPhoto.model_validate(entry.payload)
