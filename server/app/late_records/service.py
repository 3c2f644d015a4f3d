from uuid import UUID, uuid4

from app.clearance.service import reopen_if_under_gas
from app.context import RequestContext
from app.errors import ApiError
from app.late_records.queries import select_late_records
from app.late_records.replay import replay_entry
from app.late_records.schemas import LateRecordDecision, RefusedLateRecord, ReplayResult
from app.models import LateRecordState, MutationLogEntry, User, WorkOrder
from app.mutations.base import Mutation
from app.mutations.executor import build_log_entry
from app.schemas import ErrorBody
from app.series.visits import refresh_later_visits
from app.updates.notifications import notify_change
from app.work_orders.aggregate import lock_work_order, mark_changed


async def add_late_records(
    context: RequestContext, *, work_order_id: UUID, entry_ids: list[UUID]
) -> ReplayResult:
    """Replay the open entries in their order of arrival. Those that a rule refuses stay open."""
    work_order = await lock_work_order(context, work_order_id=work_order_id)
    initial_status = work_order.status
    result = ReplayResult(added_ids=[], refused=[])
    for entry in await load_open_entries(context, work_order, entry_ids):
        author = await context.session.get_one(User, entry.user_id)
        try:
            await replay_entry(context, work_order=work_order, entry=entry, author=author)
        except ApiError as error:
            body = ErrorBody.model_validate(error)
            result.refused.append(RefusedLateRecord(id=entry.id, error=body))
            continue
        entry.late_record_state = LateRecordState.ADDED
        result.added_ids.append(entry.id)

    if result.added_ids:
        reopen_if_under_gas(work_order)
        mark_changed(work_order, now=context.now)
        log_decision(context, work_order, "lateRecords.add", record_count=len(result.added_ids))
        assignee_ids = await refresh_later_visits(
            context.session, work_order=work_order, initial_status=initial_status
        )
        await notify_change(context, technician_ids={work_order.assignee_id, *assignee_ids})
    return result


async def dismiss_late_records(
    context: RequestContext, *, work_order_id: UUID, entry_ids: list[UUID]
) -> None:
    work_order = await lock_work_order(context, work_order_id=work_order_id)
    entries = await load_open_entries(context, work_order, entry_ids)
    for entry in entries:
        entry.late_record_state = LateRecordState.DISMISSED
    if entries:
        log_decision(context, work_order, "lateRecords.dismiss", record_count=len(entries))
        await notify_change(context, technician_ids=[])


async def load_open_entries(
    context: RequestContext, work_order: WorkOrder, entry_ids: list[UUID]
) -> list[MutationLogEntry]:
    entries = await context.session.scalars(
        select_late_records(context.caller, work_order.id)
        .where(MutationLogEntry.id.in_(entry_ids))
        .order_by(MutationLogEntry.sequence)
    )
    return list(entries)


def log_decision(
    context: RequestContext, work_order: WorkOrder, type: str, *, record_count: int
) -> None:
    decision = Mutation(
        mutation_id=uuid4(),
        type=type,
        work_order_id=work_order.id,
        edited_at=context.now,
        payload=LateRecordDecision(record_count=record_count),
    )
    context.session.add(build_log_entry(context, decision))
