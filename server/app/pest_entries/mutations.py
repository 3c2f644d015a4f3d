from typing import Literal
from uuid import UUID

from app.context import RequestContext
from app.limits import MAX_PEST_ENTRY_COUNT
from app.models import PestEntry, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.records import check_record_count, delete_own_record, get_record, is_new_record
from app.pest_entries.schemas import PestEntryCreate


class CreatePestEntry(FieldMutation):
    type: Literal["pestEntry.create"] = "pestEntry.create"
    payload: PestEntryCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        body = self.payload
        if not is_new_record(work_order, work_order.pest_entries, body.id):
            return
        get_record(work_order, work_order.points, body.point_id)
        check_record_count(
            work_order.pest_entries, max_count=MAX_PEST_ENTRY_COUNT, code="too_many_pest_entries"
        )
        pest_entry = PestEntry(
            **body.model_dump(by_alias=False, exclude={"created_at"}),
            created_at=self.get_event_time(body.created_at, context.now),
            created_by=context.caller.user_id,
        )
        work_order.pest_entries.append(pest_entry)


class DeletePestEntry(FieldMutation):
    type: Literal["pestEntry.delete"] = "pestEntry.delete"
    record_id: UUID

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        delete_own_record(context.caller, work_order, work_order.pest_entries, self.record_id)


PestEntryMutation = CreatePestEntry | DeletePestEntry
