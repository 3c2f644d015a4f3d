from uuid import uuid5

from app.context import RequestContext
from app.errors import IdConflictError
from app.models import WorkOrder, WorkOrderStatus
from app.series.copying import build_next_visit
from app.series.recurrence import calculate_next_occurrence
from app.series.schemas import FollowUpCreate
from app.series.visits import list_open_visits
from app.work_orders.service import get_assignable_license, insert_work_order
from app.work_orders.status import check_status


async def schedule_follow_up(
    context: RequestContext, *, work_order: WorkOrder, body: FollowUpCreate
) -> None:
    check_status(work_order, WorkOrderStatus.COMPLETED)
    series_id = work_order.series_id or work_order.id
    existing_visit = await context.session.get(WorkOrder, body.id)
    if existing_visit is not None:
        if existing_visit is work_order or existing_visit.series_id != series_id:
            raise IdConflictError(body.id)
        return
    license = await get_assignable_license(
        context,
        assignee_id=body.assignee_id or work_order.assignee_id,
        license_id=body.license_id or work_order.license_id,
        scheduled_at=body.scheduled_at,
    )

    work_order.series_id = series_id
    visit = build_next_visit(
        work_order,
        id=body.id,
        scheduled_at=body.scheduled_at,
        assignee_id=license.holder_id,
        license_id=license.id,
    )
    await insert_work_order(context, work_order=visit)


async def schedule_recurring_visit(context: RequestContext, *, work_order: WorkOrder) -> None:
    """Continue the series of a just completed `work_order`, unless another open visit does."""
    if work_order.repeat_interval is None:
        return
    # A reopened work order is completed again. A derived id finds the visit of the first time.
    visit_id = uuid5(work_order.id, "recurring visit")
    if await context.session.get(WorkOrder, visit_id):
        return
    open_visits = await list_open_visits(context.session, work_order=work_order)
    if any(visit.repeat_interval for visit in open_visits):
        return

    time_zone = context.caller.time_zone
    anchor_at = work_order.repeat_anchor_at or work_order.scheduled_at
    scheduled_at = calculate_next_occurrence(
        anchor_at=anchor_at,
        interval=work_order.repeat_interval,
        after_date=max(context.today, work_order.scheduled_at.astimezone(time_zone).date()),
        time_zone=time_zone,
    )
    # A follow-up that is already booked for that day becomes the recurring visit.
    follow_ups = {visit.scheduled_at.astimezone(time_zone).date(): visit for visit in open_visits}
    visit = follow_ups.get(scheduled_at.astimezone(time_zone).date())
    if visit is None:
        work_order.series_id = work_order.series_id or work_order.id
        # The assignment is not validated: an invalid one is listed under "Needs attention".
        visit = build_next_visit(
            work_order,
            id=visit_id,
            scheduled_at=scheduled_at,
            assignee_id=work_order.assignee_id,
            license_id=work_order.license_id,
        )
        await insert_work_order(context, work_order=visit)
    visit.repeat_interval = work_order.repeat_interval
    visit.repeat_anchor_at = anchor_at
