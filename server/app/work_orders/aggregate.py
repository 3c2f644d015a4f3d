"""Loads a work order with all its records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from app.context import RequestContext
from app.errors import NotFoundError
from app.models import WorkOrder
from app.models.work_order import generate_version
from app.work_orders.visibility import build_known_condition

LockedOrder = aliased(WorkOrder, name="locked_order")

# Built once: building these statements costs more than running them, and every write runs them.
COLLECTION_STATEMENTS = {
    name: select(relationship.mapper)
    .filter_by(work_order_id=bindparam("work_order_id"))
    .execution_options(populate_existing=True)
    for name, relationship in inspect(WorkOrder).relationships.items()
    if relationship.uselist
}
ORDER_STATEMENT = (
    select(WorkOrder, *(statement.exists() for statement in COLLECTION_STATEMENTS.values()))
    .where(WorkOrder.id == bindparam("work_order_id"))
    .options(
        joinedload(WorkOrder.license),
        joinedload(WorkOrder.treatment_type),
        joinedload(WorkOrder.site_data),
        joinedload(WorkOrder.plan),
    )
    .execution_options(populate_existing=True)
)


async def lock_work_order(context: RequestContext, *, work_order_id: UUID) -> WorkOrder:
    """Lock the work order's row until the transaction ends, and load all its records.

    A visit can update other visits, so the first visit of its series is locked before it. The
    lock order is therefore: first visit, other visits, branch.
    """
    locked_ids = await context.session.scalars(
        select(LockedOrder.id)
        .join(WorkOrder, LockedOrder.id.in_([WorkOrder.series_id, WorkOrder.id]))
        .where(WorkOrder.id == work_order_id, build_known_condition(context.caller))
        .order_by(LockedOrder.id == work_order_id)
        .with_for_update(key_share=True, of=LockedOrder)
    )
    if not locked_ids.all():
        raise NotFoundError(f"No work order with id={work_order_id}")

    # A separate statement: rows joined to the locking one would predate the wait for the lock.
    return await load_work_order(context.session, work_order_id=work_order_id)


async def load_work_order(session: AsyncSession, *, work_order_id: UUID) -> WorkOrder:
    """Load the work order and all its records. The caller must have checked the access."""
    parameters = {"work_order_id": work_order_id}
    work_order: WorkOrder
    work_order, *flags = (await session.execute(ORDER_STATEMENT, parameters)).one()
    for (name, statement), has_records in zip(COLLECTION_STATEMENTS.items(), flags, strict=True):
        records = list(await session.scalars(statement, parameters)) if has_records else []
        set_committed_value(work_order, name, records)
    return work_order


def mark_changed(work_order: WorkOrder, *, now: datetime) -> None:
    """Give the work order a new version, so that every phone pulls its snapshot again."""
    work_order.version = generate_version()
    work_order.updated_at = now
