from datetime import datetime
from uuid import UUID

from app.branches.records import get_referenced_record
from app.branches.service import get_branch
from app.context import RequestContext
from app.errors import InvalidFieldError
from app.models import License, SiteData, TreatmentType, User, WorkOrder, WorkOrderStatus
from app.mutations.patches import apply_edits, select_newer_edits
from app.series.copying import assign_inherited_records
from app.series.visits import list_open_visits
from app.supervision.problems import clear_problem
from app.work_orders import schemas
from app.work_orders.schemas import WorkOrderCreate, WorkOrderPatch, WorkOrderReceipt
from app.work_orders.search import update_search_text
from app.work_orders.status import check_not_cancelled
from app.work_orders.visibility import get_visible_work_order

ASSIGNMENT_FIELDS = ("assignee_id", "license_id", "scheduled_at")


async def create_work_order(context: RequestContext, *, body: WorkOrderCreate) -> WorkOrder:
    await get_referenced_record(
        context, TreatmentType, body.treatment_type_id, field="treatmentTypeId"
    )
    await get_assignable_license(
        context,
        assignee_id=body.assignee_id,
        license_id=body.license_id,
        scheduled_at=body.scheduled_at,
    )
    work_order = WorkOrder(
        **body.model_dump(by_alias=False, exclude={"exposure_target"}),
        exposure_target=body.exposure_target and body.exposure_target.model_dump(),
        site_data=SiteData(),
    )
    await insert_work_order(context, work_order=work_order)
    return work_order


async def insert_work_order(context: RequestContext, *, work_order: WorkOrder) -> None:
    """Add `work_order` with the branch's next code, without checking its references."""
    work_order.branch_id = context.caller.branch_id
    work_order.code = await issue_order_code(context)
    work_order.updated_at = context.now
    update_search_text(work_order)
    context.session.add(work_order)


async def get_work_order_receipt(
    context: RequestContext, *, work_order_id: UUID, mutation_id: UUID
) -> WorkOrderReceipt:
    work_order = await get_visible_work_order(context, work_order_id=work_order_id)
    summary = schemas.WorkOrder.model_validate(work_order)
    return WorkOrderReceipt(**dict(summary), mutation_id=mutation_id)


async def issue_order_code(context: RequestContext) -> str:
    branch = await get_branch(context)
    await context.session.refresh(branch, with_for_update={"key_share": True})
    order_number = branch.next_order_number
    branch.next_order_number += 1
    await context.session.flush()
    return f"WO-{order_number}"


async def update_work_order(
    context: RequestContext, *, work_order: WorkOrder, patch: WorkOrderPatch
) -> None:
    check_not_cancelled(work_order)
    edits = select_newer_edits(work_order, patch)

    treatment_type = work_order.treatment_type
    if "treatment_type_id" in edits:
        treatment_type = await get_referenced_record(
            context, TreatmentType, edits["treatment_type_id"].value, field="treatmentTypeId"
        )
    license = work_order.license
    if any(name in edits for name in ASSIGNMENT_FIELDS):
        assignment = {
            name: edits[name].value if name in edits else getattr(work_order, name)
            for name in ASSIGNMENT_FIELDS
        }
        license = await get_assignable_license(context, **assignment)

    is_reassigned = license.holder_id != work_order.assignee_id
    if is_reassigned:
        former_ids = {*work_order.former_assignee_ids, work_order.assignee_id}
        work_order.former_assignee_ids = sorted(former_ids)
    initial_scheduled_at = work_order.scheduled_at
    initial_interval = work_order.repeat_interval
    apply_edits(work_order, edits, now=context.now)
    work_order.license = license
    work_order.treatment_type = treatment_type
    update_search_text(work_order)
    assign_inherited_records(work_order)

    is_rescheduled = work_order.scheduled_at != initial_scheduled_at
    if is_reassigned or is_rescheduled:
        clear_problem(work_order)
    is_interval_changed = work_order.repeat_interval != initial_interval
    if is_interval_changed or is_rescheduled:
        work_order.repeat_anchor_at = work_order.scheduled_at
    if is_interval_changed and work_order.status == WorkOrderStatus.COMPLETED:
        await propagate_repeat_interval(context, work_order=work_order)


async def propagate_repeat_interval(context: RequestContext, *, work_order: WorkOrder) -> None:
    """Copy the interval of a completed `work_order` to the visit that continues its series."""
    for visit in await list_open_visits(context.session, work_order=work_order):
        if visit.repeat_interval:
            visit.repeat_interval = work_order.repeat_interval
            visit.repeat_anchor_at = visit.scheduled_at


async def get_assignable_license(
    context: RequestContext, *, assignee_id: UUID, license_id: UUID, scheduled_at: datetime
) -> License:
    """Return the license if an active assignee holds it and it is valid on the scheduled date."""
    assignee = await get_referenced_record(context, User, assignee_id, field="assigneeId")
    if not assignee.is_active:
        raise InvalidFieldError(
            f"The user with id={assignee_id} is deactivated",
            field="assigneeId",
            code="assignee_inactive",
        )
    license = await get_referenced_record(context, License, license_id, field="licenseId")
    if license.holder_id != assignee_id:
        raise InvalidFieldError(
            f"The license with id={license_id} is not held by assigneeId={assignee_id}",
            field="licenseId",
            code="license_not_held",
        )
    scheduled_date = scheduled_at.astimezone(context.caller.time_zone).date()
    if license.expires_at < scheduled_date:
        raise InvalidFieldError(
            f"The license expires on {license.expires_at}, before the date {scheduled_date}",
            field="licenseId",
            code="license_expires_before_visit",
        )
    return license
