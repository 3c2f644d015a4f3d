from typing import Literal
from uuid import UUID

from app.branches.records import get_referenced_record
from app.clearance.service import (
    check_readings_deletable,
    review_added_reading,
    review_deleted_reading,
)
from app.context import RequestContext
from app.limits import MAX_READING_COUNT
from app.models import Device, Reading, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.records import (
    check_record_count,
    check_record_owner,
    find_record,
    get_record,
    is_new_record,
    remove_record,
)
from app.readings.schemas import ReadingCreate


class CreateReading(FieldMutation):
    type: Literal["reading.create"] = "reading.create"
    payload: ReadingCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        body = self.payload
        if not is_new_record(work_order, work_order.readings, body.id):
            return
        get_record(work_order, work_order.points, body.point_id)
        if body.device_id:
            await get_referenced_record(context, Device, body.device_id, field="deviceId")
        check_record_count(
            work_order.readings, max_count=MAX_READING_COUNT, code="too_many_readings"
        )
        reading = Reading(
            **body.model_dump(by_alias=False, exclude={"taken_at"}),
            taken_at=self.get_event_time(body.taken_at, context.now),
            created_by=context.caller.user_id,
        )
        work_order.readings.append(reading)
        review_added_reading(work_order=work_order, reading=reading)


class DeleteReading(FieldMutation):
    type: Literal["reading.delete"] = "reading.delete"
    record_id: UUID

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        reading = find_record(work_order.readings, self.record_id)
        if reading is None:
            remove_record(work_order, work_order.readings, self.record_id)
            return
        check_record_owner(context.caller, reading)
        check_readings_deletable(work_order=work_order, readings=[reading])
        remove_record(work_order, work_order.readings, reading.id)
        review_deleted_reading(work_order=work_order, reading=reading)


ReadingMutation = CreateReading | DeleteReading
