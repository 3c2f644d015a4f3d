from uuid import UUID

from fastapi import APIRouter

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.plans.mutations import UpdatePlan
from app.plans.schemas import PlanPatch

router = APIRouter(tags=["plans"])


@router.patch("/work-orders/{work_order_id}/plan")
async def update_plan(
    work_order_id: UUID, body: PlanPatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(UpdatePlan, work_order_id=work_order_id, payload=body)
