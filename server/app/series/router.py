from uuid import UUID

from fastapi import APIRouter, status

from app.dependencies import CoordinatorContext
from app.mutations.rest import WriteRequest
from app.series.schemas import FollowUpCreate, SiteHistory
from app.series.trend import get_site_history
from app.work_orders.mutations import ScheduleFollowUp
from app.work_orders.schemas import WorkOrderReceipt
from app.work_orders.service import get_work_order_receipt

router = APIRouter(prefix="/work-orders/{work_order_id}", tags=["repeat visits"])


@router.post("/follow-up", status_code=status.HTTP_201_CREATED)
async def schedule_follow_up(
    work_order_id: UUID, body: FollowUpCreate, request: WriteRequest
) -> WorkOrderReceipt:
    await request.commit_mutation(ScheduleFollowUp, work_order_id=work_order_id, payload=body)
    return await get_work_order_receipt(
        request.context, work_order_id=body.id, mutation_id=request.mutation_id
    )


@router.get("/trend")
async def get_trend(work_order_id: UUID, context: CoordinatorContext) -> SiteHistory:
    return await get_site_history(context, work_order_id=work_order_id)
