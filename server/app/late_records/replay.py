"""Applies a late field record under every rule except those of access and status."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

from app.context import RequestContext
from app.models import OPEN_STATUSES, MutationLogEntry, User, WorkOrder, WorkOrderStatus
from app.mutations.base import FieldMutation
from app.photos.mutations import CreatePhoto
from app.supervision.mutations import ReportProblem
from app.sync.mutation_types import mutation_adapter
from app.work_orders.mutations import CompleteWorkOrder, StartWorkOrder

# These record no field data, so they have no effect on a completed or cancelled work order.
WORKFLOW_MUTATIONS = (StartWorkOrder, CompleteWorkOrder, ReportProblem)
STATUS_FIELDS = ("status", "started_at", "completed_at", "reviewed_at")


async def replay_entry(
    context: RequestContext, *, work_order: WorkOrder, entry: MutationLogEntry, author: User
) -> None:
    """Apply `entry` as `author` at the time it arrived. Raise ApiError if a rule refuses it."""
    mutation = parse_entry(entry)
    caller = replace(context.caller, user_id=author.id, role=author.role)
    author_context = replace(context, caller=caller, now=entry.received_at)
    if isinstance(mutation, WORKFLOW_MUTATIONS):
        if work_order.status in OPEN_STATUSES:
            await mutation.apply(author_context, work_order)
        return

    # Products and treatment runs require the status that the author's phone showed.
    with override_status(work_order, WorkOrderStatus.IN_PROGRESS):
        await mutation.apply(author_context, work_order)


@contextmanager
def override_status(work_order: WorkOrder, status: WorkOrderStatus) -> Iterator[None]:
    """Also restore the status times, which a fumigant or a high reading resets meanwhile."""
    initial_values = {name: getattr(work_order, name) for name in STATUS_FIELDS}
    work_order.status = status
    try:
        yield
    finally:
        for name, value in initial_values.items():
            setattr(work_order, name, value)


def parse_entry(entry: MutationLogEntry) -> FieldMutation:
    fields = {name: getattr(entry, name) for name in FieldMutation.model_fields}
    if entry.type == "photo.create":
        return CreatePhoto.model_validate(fields)
    mutation = mutation_adapter.validate_python(fields)
    if not isinstance(mutation, FieldMutation):
        raise TypeError(f"Expected a field mutation, got type={entry.type}")
    return mutation
