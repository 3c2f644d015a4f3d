from uuid import UUID

from fastapi import APIRouter, status

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.product_applications.mutations import (
    CreateProductApplication,
    DeleteProductApplication,
)
from app.product_applications.schemas import ProductApplicationCreate

router = APIRouter(
    prefix="/work-orders/{work_order_id}/product-applications", tags=["product applications"]
)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_product_application(
    work_order_id: UUID, body: ProductApplicationCreate, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        CreateProductApplication, work_order_id=work_order_id, record_id=body.id, payload=body
    )


@router.delete("/{record_id}")
async def delete_product_application(
    work_order_id: UUID, record_id: UUID, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        DeleteProductApplication, work_order_id=work_order_id, record_id=record_id
    )
