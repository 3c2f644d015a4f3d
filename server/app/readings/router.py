from uuid import UUID

from fastapi import APIRouter, status

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.readings.mutations import CreateReading, DeleteReading
from app.readings.schemas import ReadingCreate

router = APIRouter(prefix="/work-orders/{work_order_id}/readings", tags=["readings"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_reading(
    work_order_id: UUID, body: ReadingCreate, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        CreateReading, work_order_id=work_order_id, record_id=body.id, payload=body
    )


@router.delete("/{record_id}")
async def delete_reading(
    work_order_id: UUID, record_id: UUID, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        DeleteReading, work_order_id=work_order_id, record_id=record_id
    )
