"""Branch-scoped access to rows that belong directly to a branch."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select

from app.context import Caller, RequestContext
from app.errors import IdConflictError, InvalidFieldError, NotFoundError
from app.models import BranchRecord

RecordT = TypeVar("RecordT", bound=BranchRecord)


def select_branch_records(caller: Caller, model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(model.branch_id == caller.branch_id)


async def find_branch_record(
    context: RequestContext, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    record = await context.session.get(model, record_id)
    return record if record and record.branch_id == context.caller.branch_id else None


async def get_branch_record(
    context: RequestContext, model: type[RecordT], record_id: UUID
) -> RecordT:
    """Return the record that a route's path names, or raise 404."""
    record = await find_branch_record(context, model, record_id)
    if record is None:
        raise NotFoundError(f"No {model.__name__} with id={record_id}")
    return record


async def get_referenced_record(
    context: RequestContext, model: type[RecordT], record_id: UUID, *, field: str
) -> RecordT:
    """Return the record that the body's `field` names, or raise 422."""
    record = await find_branch_record(context, model, record_id)
    if record is None:
        raise InvalidFieldError(
            f"No {model.__name__} with id={record_id}", field=field, code="unknown_reference"
        )
    # The identity map holds weak references, so each mutation of a push would load it again.
    context.session.info.setdefault("referenced_records", set()).add(record)
    return record


async def is_already_created(
    context: RequestContext, model: type[BranchRecord], record_id: UUID
) -> bool:
    """Return whether the branch has `record_id`. Raise 409 if another branch uses that id."""
    record = await context.session.get(model, record_id)
    if record is not None and record.branch_id != context.caller.branch_id:
        raise IdConflictError(record_id)
    return record is not None
