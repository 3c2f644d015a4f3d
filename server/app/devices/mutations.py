from typing import Literal
from uuid import UUID, uuid5

from app.branches.records import get_branch_record, is_already_created
from app.context import RequestContext
from app.devices.schemas import DeviceCreate, DevicePatch
from app.errors import InvalidFieldError
from app.models import Device
from app.mutations.base import BranchMutation
from app.mutations.patches import apply_patch


class CreateDevice(BranchMutation):
    type: Literal["device.create"] = "device.create"
    payload: DeviceCreate

    async def apply(self, context: RequestContext) -> set[UUID]:
        body = self.payload
        expected_id = uuid5(context.caller.branch_id, body.serial)
        if body.id != expected_id:
            raise InvalidFieldError(
                f"Expected id={expected_id} for serial={body.serial}, got id={body.id}",
                field="id",
                code="invalid_device_id",
            )
        if await is_already_created(context, Device, body.id):
            return set()
        device = Device(
            **body.model_dump(by_alias=False, exclude={"model", "last_seen_at"}),
            branch_id=context.caller.branch_id,
            model=body.model or body.ble_name,
            last_seen_at=self.get_event_time(body.last_seen_at, context.now),
        )
        context.session.add(device)
        return {context.caller.user_id}


class UpdateDevice(BranchMutation):
    type: Literal["device.update"] = "device.update"
    record_id: UUID
    payload: DevicePatch

    async def apply(self, context: RequestContext) -> set[UUID]:
        device = await get_branch_record(context, Device, self.record_id)
        apply_patch(device, self.payload, now=context.now)
        return {context.caller.user_id}


DeviceMutation = CreateDevice | UpdateDevice
