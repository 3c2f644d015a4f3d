from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app.dependencies import UserContext
from app.devices import service
from app.devices.mutations import CreateDevice, UpdateDevice
from app.devices.schemas import Device, DeviceCreate, DevicePatch
from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.pagination import PageQuery
from app.schemas import Page

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
async def list_devices(query: Annotated[PageQuery, Query()], context: UserContext) -> Page[Device]:
    return Page[Device].model_validate(await service.list_devices(context, query=query))


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_device(body: DeviceCreate, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(CreateDevice, record_id=body.id, payload=body)


@router.patch("/{record_id}")
async def update_device(
    record_id: UUID, body: DevicePatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(UpdateDevice, record_id=record_id, payload=body)
