from typing import Literal

from app.context import RequestContext
from app.errors import InvalidStatusError
from app.models import OPEN_STATUSES, WorkOrder, WorkOrderStatus
from app.mutations.base import CoordinatorMutation, FieldMutation
from app.supervision.problems import clear_problem
from app.supervision.schemas import ProblemReport
from app.work_orders.status import check_status


class ReportProblem(FieldMutation):
    type: Literal["workOrder.reportProblem"] = "workOrder.reportProblem"
    payload: ProblemReport

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        if work_order.status not in OPEN_STATUSES:
            raise InvalidStatusError(
                f"Expected an open work order, got status={work_order.status}",
                details={"status": work_order.status},
            )
        work_order.problem_reason = self.payload.reason
        work_order.problem_reported_at = self.get_effective_time(context.now)


class ResolveProblem(CoordinatorMutation):
    type: Literal["workOrder.resolveProblem"] = "workOrder.resolveProblem"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        clear_problem(work_order)


class ReviewWorkOrder(CoordinatorMutation):
    type: Literal["workOrder.review"] = "workOrder.review"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        check_status(work_order, WorkOrderStatus.COMPLETED)
        work_order.reviewed_at = work_order.reviewed_at or self.get_effective_time(context.now)


SupervisionMutation = ReportProblem | ResolveProblem | ReviewWorkOrder
