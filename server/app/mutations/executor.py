"""Applies mutations exactly once. The REST routes and /sync/push both end here."""

from collections.abc import Awaitable, Callable, Sequence
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from app.branches.service import lock_branch
from app.context import RequestContext
from app.errors import ApiError
from app.models import LateRecordState, MutationLogEntry
from app.mutations.access import LATE_RECORD_CODES, check_mutation_access
from app.mutations.base import BranchMutation, FieldMutation, Mutation, OrderMutation
from app.mutations.schemas import MutationResult
from app.schemas import ErrorBody
from app.series.visits import refresh_later_visits
from app.updates.notifications import notify_change
from app.work_orders.aggregate import lock_work_order, mark_changed

MutationT = TypeVar("MutationT", bound=Mutation)


async def commit_single_mutation(
    context: RequestContext, mutation: BranchMutation | OrderMutation
) -> MutationResult:
    if isinstance(mutation, BranchMutation):
        [result] = await commit_branch_mutations(context, [mutation])
    else:
        [result] = await commit_order_mutations(context, [mutation])
    return result


async def commit_branch_mutations(
    context: RequestContext, mutations: Sequence[BranchMutation]
) -> list[MutationResult]:
    """Apply `mutations` in one transaction under the branch's row lock."""
    await lock_branch(context)

    async def apply_mutation(mutation: BranchMutation) -> None:
        await notify_change(context, technician_ids=await mutation.apply(context))

    results = await execute_new_mutations(context, mutations, apply_mutation)
    await context.session.commit()
    return results


async def commit_order_mutations(
    context: RequestContext, mutations: Sequence[OrderMutation]
) -> list[MutationResult]:
    """Apply `mutations`, all of one work order, in one transaction under its row lock."""
    work_order = await lock_work_order(context, work_order_id=mutations[0].work_order_id)
    initial_version = work_order.version
    initial_status = work_order.status
    initial_assignee_id = work_order.assignee_id

    async def apply_mutation(mutation: OrderMutation) -> None:
        check_mutation_access(context, work_order, mutation)
        await mutation.apply(context, work_order)
        mark_changed(work_order, now=context.now)

    results = await execute_new_mutations(context, mutations, apply_mutation)
    assignee_ids: set[UUID] = set()
    if work_order.version != initial_version:
        assignee_ids = await refresh_later_visits(
            context.session, work_order=work_order, initial_status=initial_status
        )
        assignee_ids |= {initial_assignee_id, work_order.assignee_id}
    # Coordinators are notified of rejections too, which can be late field records.
    await notify_change(context, technician_ids=assignee_ids)
    await context.session.commit()
    return results


async def execute_new_mutations(
    context: RequestContext,
    mutations: Sequence[MutationT],
    apply_mutation: Callable[[MutationT], Awaitable[None]],
) -> list[MutationResult]:
    """Return one result per mutation. A logged mutation gets its stored result, before any rule."""
    stored_entries = await context.session.scalars(
        select(MutationLogEntry).where(
            MutationLogEntry.user_id == context.caller.user_id,
            MutationLogEntry.mutation_id.in_(mutation.mutation_id for mutation in mutations),
        )
    )
    entries: dict[UUID, MutationLogEntry] = {entry.mutation_id: entry for entry in stored_entries}
    for mutation in mutations:
        if mutation.mutation_id not in entries:
            entries[mutation.mutation_id] = await execute_mutation(
                context, mutation, apply_mutation
            )
    return [MutationResult.model_validate(entries[mutation.mutation_id]) for mutation in mutations]


async def execute_mutation(
    context: RequestContext,
    mutation: MutationT,
    apply_mutation: Callable[[MutationT], Awaitable[None]],
) -> MutationLogEntry:
    """Apply `mutation` and log it with its payload and result, a rejection included."""
    entry = build_log_entry(context, mutation)
    try:
        await apply_mutation(mutation)
    except ApiError as error:
        entry.status_code = error.status_code
        entry.error = ErrorBody.model_validate(error).model_dump(mode="json")
        if isinstance(mutation, FieldMutation) and error.code in LATE_RECORD_CODES:
            entry.late_record_state = LateRecordState.OPEN
        if isinstance(mutation, BranchMutation):
            # The payload can hold the license number of a user who is erased.
            entry.payload = {}
    context.session.add(entry)
    return entry


def build_log_entry(context: RequestContext, mutation: Mutation) -> MutationLogEntry:
    payload = mutation.payload
    return MutationLogEntry(
        branch_id=context.caller.branch_id,
        user_id=context.caller.user_id,
        mutation_id=mutation.mutation_id,
        type=mutation.type,
        work_order_id=mutation.get_history_work_order_id(),
        record_id=mutation.record_id,
        payload=payload.model_dump(mode="json", exclude_unset=True) if payload else {},
        edited_at=mutation.get_effective_time(context.now),
        received_at=context.now,
        status_code=HTTPStatus.OK.value,
    )
