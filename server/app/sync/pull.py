from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update

from app.context import RequestContext
from app.database import begin_consistent_read
from app.models import OPEN_STATUSES, User, WorkOrder
from app.sync.reference_data import calculate_reference_data_hash, load_reference_data
from app.sync.schemas import PullRequest, PullResponse
from app.work_orders.snapshots import load_snapshots
from app.work_orders.visibility import build_visible_condition

LAST_SYNC_RESOLUTION = timedelta(minutes=1)


async def record_sync_time(context: RequestContext) -> None:
    last_synced_at = context.caller.last_synced_at
    if last_synced_at is None or last_synced_at < context.now - LAST_SYNC_RESOLUTION:
        await context.session.execute(
            update(User).where(User.id == context.caller.user_id).values(last_synced_at=context.now)
        )


async def pull_changes(context: RequestContext, *, body: PullRequest) -> PullResponse:
    """Compare versions per work order. A cursor would miss a transaction that commits late."""
    await begin_consistent_read(context.session)
    versions = await load_current_versions(context, requested_ids=body.requested_work_order_ids)
    changed_ids = [
        work_order_id
        for work_order_id, version in versions.items()
        if body.known_versions.get(work_order_id) != version
    ]
    removed_ids = {*body.known_versions, *body.requested_work_order_ids} - versions.keys()

    reference_data_hash = await calculate_reference_data_hash(context)
    is_reference_data_known = reference_data_hash == body.reference_data_hash
    return PullResponse(
        snapshots=await load_snapshots(context, work_order_ids=changed_ids[: body.page_size]),
        has_more=len(changed_ids) > body.page_size,
        removed_work_order_ids=sorted(removed_ids),
        reference_data=None if is_reference_data_known else await load_reference_data(context),
        reference_data_hash=reference_data_hash,
        server_time=context.now,
    )


async def load_current_versions(
    context: RequestContext, *, requested_ids: list[UUID]
) -> dict[UUID, str]:
    """Return the versions of the caller's open work orders and of the visible requested ones."""
    is_own = WorkOrder.assignee_id == context.caller.user_id
    rows = await context.session.execute(
        select(WorkOrder.id, WorkOrder.version)
        .where(
            build_visible_condition(context.caller),
            or_(is_own & WorkOrder.status.in_(OPEN_STATUSES), WorkOrder.id.in_(requested_ids)),
        )
        .order_by(WorkOrder.scheduled_at)
    )
    return {row.id: row.version for row in rows}
