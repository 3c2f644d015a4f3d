"""The rules that all field records share: a create never overwrites and a delete always wins."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from app.context import Caller
from app.errors import ConflictError, ForbiddenError, NotFoundError
from app.models import OrderRecord, Tombstone, WorkOrder

RecordT = TypeVar("RecordT", bound=OrderRecord)


def find_record(records: Sequence[RecordT], record_id: UUID) -> RecordT | None:
    return next((record for record in records if record.id == record_id), None)


def is_deleted(work_order: WorkOrder, record_id: UUID) -> bool:
    return any(tombstone.record_id == record_id for tombstone in work_order.tombstones)


def is_new_record(work_order: WorkOrder, records: Sequence[OrderRecord], record_id: UUID) -> bool:
    """Return False if a create of `record_id` must succeed with no effect."""
    return find_record(records, record_id) is None and not is_deleted(work_order, record_id)


def get_record(work_order: WorkOrder, records: Sequence[RecordT], record_id: UUID) -> RecordT:
    record = find_record(records, record_id)
    if record is not None:
        return record
    if is_deleted(work_order, record_id):
        raise ConflictError(f"The record with id={record_id} was deleted", code="record_deleted")
    raise NotFoundError(
        f"The work order has no record with id={record_id}", code="record_not_found"
    )


def check_record_count(records: Sequence[OrderRecord], *, max_count: int, code: str) -> None:
    if len(records) >= max_count:
        raise ConflictError(
            f"The work order already has the maximum of {max_count} records of this type",
            code=code,
            details={"maxCount": max_count},
        )


def check_record_owner(caller: Caller, record: OrderRecord) -> None:
    if record.created_by != caller.user_id and not caller.is_coordinator:
        raise ForbiddenError(
            f"The record with id={record.id} was created by another user", code="not_record_owner"
        )


def remove_record(work_order: WorkOrder, records: list[RecordT], record_id: UUID) -> None:
    """Remove the record if it exists. Leave a tombstone even if its create has not arrived."""
    record = find_record(records, record_id)
    if record is not None:
        records.remove(record)
    if not is_deleted(work_order, record_id):
        work_order.tombstones.append(Tombstone(record_id=record_id))


def delete_own_record(
    caller: Caller, work_order: WorkOrder, records: list[RecordT], record_id: UUID
) -> None:
    record = find_record(records, record_id)
    if record is not None:
        check_record_owner(caller, record)
    remove_record(work_order, records, record_id)
