from uuid import UUID

from fastapi import APIRouter

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.supervision.mutations import ReportProblem, ResolveProblem, ReviewWorkOrder
from app.supervision.schemas import ProblemReport

router = APIRouter(prefix="/work-orders/{work_order_id}", tags=["work orders"])


@router.post("/report-problem")
async def report_problem(
    work_order_id: UUID, body: ProblemReport, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(ReportProblem, work_order_id=work_order_id, payload=body)


@router.post("/resolve-problem")
async def resolve_problem(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(ResolveProblem, work_order_id=work_order_id)


@router.post("/review")
async def review_work_order(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(ReviewWorkOrder, work_order_id=work_order_id)
