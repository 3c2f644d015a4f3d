from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app.dependencies import UserContext
from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.schemas import Page
from app.work_orders import listing, mutations
from app.work_orders.schemas import (
    WorkOrder,
    WorkOrderCreate,
    WorkOrderPatch,
    WorkOrderQuery,
    WorkOrderReceipt,
    WorkOrderSnapshot,
)
from app.work_orders.service import get_work_order_receipt
from app.work_orders.snapshots import get_snapshot

router = APIRouter(prefix="/work-orders", tags=["work orders"])


@router.get("")
async def list_work_orders(
    query: Annotated[WorkOrderQuery, Query()], context: UserContext
) -> Page[WorkOrder]:
    return Page[WorkOrder].model_validate(await listing.list_work_orders(context, query=query))


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_work_order(body: WorkOrderCreate, request: WriteRequest) -> WorkOrderReceipt:
    receipt = await request.commit_mutation(
        mutations.CreateWorkOrder, work_order_id=body.id, payload=body
    )
    return await get_work_order_receipt(
        request.context, work_order_id=body.id, mutation_id=receipt.mutation_id
    )


@router.get("/{work_order_id}")
async def get_work_order(work_order_id: UUID, context: UserContext) -> WorkOrderSnapshot:
    return await get_snapshot(context, work_order_id=work_order_id)


@router.patch("/{work_order_id}")
async def update_work_order(
    work_order_id: UUID, body: WorkOrderPatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        mutations.UpdateWorkOrder, work_order_id=work_order_id, payload=body
    )


@router.post("/{work_order_id}/start")
async def start_work_order(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(mutations.StartWorkOrder, work_order_id=work_order_id)


@router.post("/{work_order_id}/complete")
async def complete_work_order(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(mutations.CompleteWorkOrder, work_order_id=work_order_id)


@router.post("/{work_order_id}/cancel")
async def cancel_work_order(work_order_id: UUID, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(mutations.CancelWorkOrder, work_order_id=work_order_id)
