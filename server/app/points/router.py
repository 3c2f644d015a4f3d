from uuid import UUID

from fastapi import APIRouter, status

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.points.mutations import CreatePoint, DeletePoint, UpdatePoint
from app.points.schemas import PointCreate, PointPatch

router = APIRouter(prefix="/work-orders/{work_order_id}/points", tags=["points"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_point(
    work_order_id: UUID, body: PointCreate, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        CreatePoint, work_order_id=work_order_id, record_id=body.id, payload=body
    )


@router.patch("/{record_id}")
async def update_point(
    work_order_id: UUID, record_id: UUID, body: PointPatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        UpdatePoint, work_order_id=work_order_id, record_id=record_id, payload=body
    )


@router.delete("/{record_id}")
async def delete_point(
    work_order_id: UUID, record_id: UUID, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        DeletePoint, work_order_id=work_order_id, record_id=record_id
    )
