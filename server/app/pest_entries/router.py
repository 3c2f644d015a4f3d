from uuid import UUID

from fastapi import APIRouter, status

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.pest_entries.mutations import CreatePestEntry, DeletePestEntry
from app.pest_entries.schemas import PestEntryCreate

router = APIRouter(prefix="/work-orders/{work_order_id}/pest-entries", tags=["pest entries"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_pest_entry(
    work_order_id: UUID, body: PestEntryCreate, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        CreatePestEntry, work_order_id=work_order_id, record_id=body.id, payload=body
    )


@router.delete("/{record_id}")
async def delete_pest_entry(
    work_order_id: UUID, record_id: UUID, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        DeletePestEntry, work_order_id=work_order_id, record_id=record_id
    )
