"""Loads a work order with all its records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload, selectinload

from app.context import RequestContext
from app.errors import NotFoundError
from app.models import WorkOrder
from app.models.work_order import generate_version
from app.work_orders.visibility import build_known_condition

LOAD_OPTIONS = (
    joinedload(WorkOrder.license),
    joinedload(WorkOrder.treatment_type),
    joinedload(WorkOrder.site_data),
    joinedload(WorkOrder.plan),
    selectinload(WorkOrder.photos),
    selectinload(WorkOrder.points),
    selectinload(WorkOrder.readings),
    selectinload(WorkOrder.pest_entries),
    selectinload(WorkOrder.treatment_runs),
    selectinload(WorkOrder.product_applications),
    selectinload(WorkOrder.tombstones),
)


async def lock_work_order(context: RequestContext, *, work_order_id: UUID) -> WorkOrder:
    """Lock the work order's row until the transaction ends, and load all its records.

    A visit can update other visits, so the first visit of its series is locked before it. The
    lock order is therefore: first visit, other visits, branch.
    """
    locked = aliased(WorkOrder)
    locked_ids = await context.session.scalars(
        select(locked.id)
        .join(WorkOrder, locked.id.in_([WorkOrder.series_id, WorkOrder.id]))
        .where(WorkOrder.id == work_order_id, build_known_condition(context.caller))
        .order_by(locked.id == work_order_id)
        .with_for_update(key_share=True, of=locked)
    )
    if not locked_ids.all():
        raise NotFoundError(f"No work order with id={work_order_id}")

    # A separate statement: rows joined to the locking one would predate the wait for the lock.
    return await load_work_order(context.session, work_order_id=work_order_id)


async def load_work_order(session: AsyncSession, *, work_order_id: UUID) -> WorkOrder:
    """Load the work order and all its records. The caller must have checked the access."""
    work_orders = await session.scalars(
        select(WorkOrder)
        .where(WorkOrder.id == work_order_id)
        .options(*LOAD_OPTIONS)
        .execution_options(populate_existing=True)
    )
    return work_orders.one()


def mark_changed(work_order: WorkOrder, *, now: datetime) -> None:
    """Give the work order a new version, so that every phone pulls its snapshot again."""
    work_order.version = generate_version()
    work_order.updated_at = now
