"""A branch's named setup records. They are edited online, outside the mutation log."""

from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel

from app.branches.records import get_branch_record, is_already_created, select_branch_records
from app.branches.schemas import SetupRecordCreate
from app.branches.service import lock_branch
from app.context import RequestContext
from app.models import Product, TreatmentProfile, TreatmentType
from app.mutations.patches import Patch, apply_patch
from app.pagination import PageQuery, RowPage, fetch_page
from app.updates.notifications import notify_change

RecordT = TypeVar("RecordT", Product, TreatmentProfile, TreatmentType)


async def list_setup_records(
    context: RequestContext, model: type[RecordT], *, query: PageQuery
) -> RowPage[RecordT]:
    statement = select_branch_records(context.caller, model)
    return await fetch_page(context.session, statement, sort_column=model.name, query=query)


async def create_setup_record(
    context: RequestContext, model: type[RecordT], *, body: SetupRecordCreate
) -> RecordT:
    """Create the record, or return the existing one with `body.id` unchanged."""
    await lock_branch(context)
    if await is_already_created(context, model, body.id):
        return await get_branch_record(context, model, body.id)
    values = {
        name: value.model_dump() if isinstance(value, BaseModel) else value for name, value in body
    }
    record = model(branch_id=context.caller.branch_id, **values)
    context.session.add(record)
    await notify_change(context, technician_ids=None)
    return record


async def update_setup_record(
    context: RequestContext, model: type[RecordT], *, record_id: UUID, patch: Patch
) -> RecordT:
    await lock_branch(context)
    record = await get_branch_record(context, model, record_id)
    apply_patch(record, patch, now=context.now)
    await notify_change(context, technician_ids=None)
    return record
