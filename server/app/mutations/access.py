"""Who may change a work order, and when."""

from datetime import timedelta

from app.context import RequestContext, check_coordinator_role
from app.errors import ConflictError, ForbiddenError
from app.models import WorkOrder, WorkOrderStatus
from app.mutations.base import FieldMutation, OrderMutation
from app.work_orders.status import check_not_cancelled
from app.work_orders.visibility import check_not_reassigned

# How long after a license's expiry the work done under it is still accepted.
LICENSE_GRACE_PERIOD = timedelta(days=7)

# A FieldMutation that is rejected with one of these codes is retained as a late field record.
LATE_RECORD_CODES = {
    "work_order_reassigned",
    "work_order_cancelled",
    "work_order_completed",
    "license_expired",
}


def check_mutation_access(
    context: RequestContext, work_order: WorkOrder, mutation: OrderMutation
) -> None:
    caller = context.caller
    if not isinstance(mutation, FieldMutation):
        check_coordinator_role(caller)
        return

    check_not_reassigned(caller, work_order)
    check_not_cancelled(work_order)
    if work_order.status == WorkOrderStatus.COMPLETED:
        if caller.is_coordinator:
            return
        raise ConflictError(f"{work_order.code} has status=completed", code="work_order_completed")
    if work_order.assignee_id == caller.user_id:
        check_license_validity(context, work_order, mutation)


def check_license_validity(
    context: RequestContext, work_order: WorkOrder, mutation: FieldMutation
) -> None:
    expires_at = work_order.license.expires_at
    edited_on = mutation.get_effective_time(context.now).astimezone(context.caller.time_zone).date()
    if edited_on > expires_at or context.today > expires_at + LICENSE_GRACE_PERIOD:
        raise ForbiddenError(
            f"The license of {work_order.code} expired on {expires_at}", code="license_expired"
        )
