"""The caller-scoped queries from which every read and write of work order data starts."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, literal, or_, select

from app.context import Caller, RequestContext
from app.errors import ForbiddenError, NotFoundError
from app.models import WorkOrder


def build_visible_condition(caller: Caller) -> ColumnElement[bool]:
    """Match the work orders that `caller` may read."""
    is_in_branch = WorkOrder.branch_id == caller.branch_id
    if caller.is_coordinator:
        return is_in_branch
    return is_in_branch & (WorkOrder.assignee_id == caller.user_id)


def build_known_condition(caller: Caller) -> ColumnElement[bool]:
    """Match the visible work orders and those that were once assigned to `caller`."""
    was_assigned = literal(caller.user_id) == any_(WorkOrder.former_assignee_ids)
    return or_(build_visible_condition(caller), was_assigned)


def select_visible_work_orders(caller: Caller) -> Select[WorkOrder]:
    return select(WorkOrder).where(build_visible_condition(caller))


async def get_known_work_order(context: RequestContext, *, work_order_id: UUID) -> WorkOrder:
    work_order = await context.session.scalar(
        select(WorkOrder).where(
            WorkOrder.id == work_order_id, build_known_condition(context.caller)
        )
    )
    if work_order is None:
        raise NotFoundError(f"No work order with id={work_order_id}")
    return work_order


async def get_visible_work_order(context: RequestContext, *, work_order_id: UUID) -> WorkOrder:
    """Return the work order. Raise 403 for a former assignee and 404 for anyone else."""
    work_order = await get_known_work_order(context, work_order_id=work_order_id)
    check_not_reassigned(context.caller, work_order)
    return work_order


def check_not_reassigned(caller: Caller, work_order: WorkOrder) -> None:
    if not caller.is_coordinator and work_order.assignee_id != caller.user_id:
        raise ForbiddenError(
            f"{work_order.code} is assigned to another user", code="work_order_reassigned"
        )
