from typing import Literal
from uuid import UUID

from app.branches.records import is_already_created
from app.context import RequestContext, check_coordinator_role
from app.models import WorkOrder
from app.mutations.base import BranchMutation, CoordinatorMutation, FieldMutation
from app.series.schemas import FollowUpCreate
from app.series.service import schedule_follow_up, schedule_recurring_visit
from app.work_orders.schemas import WorkOrderCreate, WorkOrderPatch
from app.work_orders.service import create_work_order, update_work_order
from app.work_orders.status import cancel_work_order, complete_work_order, start_work_order


class CreateWorkOrder(BranchMutation):
    type: Literal["workOrder.create"] = "workOrder.create"
    payload: WorkOrderCreate

    def get_history_work_order_id(self) -> UUID:
        return self.payload.id

    async def apply(self, context: RequestContext) -> set[UUID]:
        check_coordinator_role(context.caller)
        if await is_already_created(context, WorkOrder, self.payload.id):
            return set()
        await create_work_order(context, body=self.payload)
        return {self.payload.assignee_id}


class UpdateWorkOrder(CoordinatorMutation):
    type: Literal["workOrder.update"] = "workOrder.update"
    payload: WorkOrderPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        await update_work_order(context, work_order=work_order, patch=self.payload)


class CancelWorkOrder(CoordinatorMutation):
    type: Literal["workOrder.cancel"] = "workOrder.cancel"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        cancel_work_order(work_order=work_order)


class StartWorkOrder(FieldMutation):
    type: Literal["workOrder.start"] = "workOrder.start"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        start_work_order(work_order=work_order, started_at=self.get_effective_time(context.now))


class CompleteWorkOrder(FieldMutation):
    type: Literal["workOrder.complete"] = "workOrder.complete"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        completed_at = self.get_effective_time(context.now)
        complete_work_order(work_order=work_order, completed_at=completed_at)
        await schedule_recurring_visit(context, work_order=work_order)


class ScheduleFollowUp(CoordinatorMutation):
    """`workOrderId` is the completed work order, and the payload's `id` is the new visit."""

    type: Literal["workOrder.scheduleFollowUp"] = "workOrder.scheduleFollowUp"
    payload: FollowUpCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        await schedule_follow_up(context, work_order=work_order, body=self.payload)


WorkOrderMutation = (
    CreateWorkOrder
    | UpdateWorkOrder
    | CancelWorkOrder
    | StartWorkOrder
    | CompleteWorkOrder
    | ScheduleFollowUp
)
