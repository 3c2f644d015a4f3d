from uuid import UUID

from fastapi import APIRouter

from app.clearance.mutations import IssueClearance, StartAeration
from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt

router = APIRouter(prefix="/work-orders/{work_order_id}", tags=["clearance"])


@router.post("/aeration")
async def start_aeration(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(StartAeration, work_order_id=work_order_id)


@router.post("/clearance")
async def issue_clearance(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(IssueClearance, work_order_id=work_order_id)
