from uuid import UUID

from sqlalchemy import Select, func, select

from app.branches.records import select_branch_records
from app.context import Caller, RequestContext
from app.history.schemas import HistoryEntry
from app.models import LateRecordState, MutationLogEntry, User
from app.pagination import PageQuery, RowPage, fetch_page
from app.schemas import Page
from app.work_orders.visibility import get_visible_work_order


def select_log_entries(caller: Caller, work_order_id: UUID) -> Select[MutationLogEntry]:
    statement = select_branch_records(caller, MutationLogEntry)
    return statement.where(MutationLogEntry.work_order_id == work_order_id)


def select_applied_entries(caller: Caller, work_order_id: UUID) -> Select[MutationLogEntry]:
    is_added = MutationLogEntry.late_record_state == LateRecordState.ADDED
    statement = select_log_entries(caller, work_order_id)
    return statement.where(MutationLogEntry.error.is_(None) | is_added)


def select_completion_sequence(caller: Caller, work_order_id: UUID) -> Select[int]:
    return (
        select_applied_entries(caller, work_order_id)
        .with_only_columns(func.max(MutationLogEntry.sequence))
        .where(MutationLogEntry.type == "workOrder.complete")
    )


async def list_history(
    context: RequestContext, *, work_order_id: UUID, query: PageQuery
) -> Page[HistoryEntry]:
    """Return the accepted mutations and the late field records, newest first."""
    await get_visible_work_order(context, work_order_id=work_order_id)
    is_listed = MutationLogEntry.error.is_(None) | MutationLogEntry.late_record_state.is_not(None)
    page = await fetch_page(
        context.session,
        select_log_entries(context.caller, work_order_id).where(is_listed),
        sort_column=MutationLogEntry.sequence,
        query=query,
        is_descending=True,
    )
    return await serialize_log_page(context, page, work_order_id=work_order_id)


async def serialize_log_page(
    context: RequestContext, page: RowPage[MutationLogEntry], *, work_order_id: UUID
) -> Page[HistoryEntry]:
    author_ids = {entry.user_id for entry in page.items}
    rows = await context.session.execute(
        select(User.id, User.display_name).where(User.id.in_(author_ids))
    )
    author_names = dict(rows.all())
    completion_sequence = await context.session.scalar(
        select_completion_sequence(context.caller, work_order_id)
    )
    items = [
        HistoryEntry(
            id=entry.id,
            type=entry.type,
            record_id=entry.record_id,
            payload=entry.payload,
            author_id=entry.user_id,
            author_name=author_names[entry.user_id],
            edited_at=entry.edited_at,
            received_at=entry.received_at,
            is_after_completion=entry.sequence > (completion_sequence or entry.sequence),
            late_record_state=entry.late_record_state,
            late_record_code=entry.error["code"] if entry.error else None,
        )
        for entry in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)
