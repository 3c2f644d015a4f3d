"""Loads snapshots with a fixed number of statements, however many work orders are requested."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from app import models
from app.context import RequestContext
from app.series.findings import load_previous_visits
from app.work_orders import schemas
from app.work_orders.schemas import WorkOrderSnapshot
from app.work_orders.visibility import get_visible_work_order, select_visible_work_orders

# Each collection of a snapshot, and the column that sorts it.
SORT_COLUMNS: dict[str, InstrumentedAttribute[Any]] = {
    "photos": models.Photo.taken_at,
    "points": models.MeasurementPoint.order,
    "readings": models.Reading.taken_at,
    "pest_entries": models.PestEntry.created_at,
    "treatment_runs": models.TreatmentRun.started_at,
    "product_applications": models.ProductApplication.applied_at,
}


async def begin_consistent_read(session: AsyncSession) -> None:
    """Start a transaction whose statements all see the database at one instant."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def get_snapshot(context: RequestContext, *, work_order_id: UUID) -> WorkOrderSnapshot:
    await begin_consistent_read(context.session)
    await get_visible_work_order(context, work_order_id=work_order_id)
    [snapshot] = await load_snapshots(context, work_order_ids=[work_order_id])
    return snapshot


async def load_snapshots(
    context: RequestContext, *, work_order_ids: Sequence[UUID]
) -> list[WorkOrderSnapshot]:
    if not work_order_ids:
        return []
    work_orders = await context.session.scalars(
        select_visible_work_orders(context.caller)
        .where(models.WorkOrder.id.in_(work_order_ids))
        .options(joinedload(models.WorkOrder.site_data), joinedload(models.WorkOrder.plan))
    )
    collections = {
        name: await load_collection(context.session, sort_column, work_order_ids)
        for name, sort_column in SORT_COLUMNS.items()
    }
    previous_visits = await load_previous_visits(context.session, work_order_ids=work_order_ids)
    return [
        WorkOrderSnapshot.model_validate(
            {
                **dict(schemas.WorkOrder.model_validate(work_order)),
                "site_data": work_order.site_data,
                "plan": work_order.plan,
                "previous_visits": previous_visits[work_order.id],
                **{name: records[work_order.id] for name, records in collections.items()},
            }
        )
        for work_order in work_orders
    ]


async def load_collection(
    session: AsyncSession, sort_column: InstrumentedAttribute[Any], work_order_ids: Sequence[UUID]
) -> defaultdict[UUID, list[dict[str, Any]]]:
    """Return the rows of the column's table by work order id, without building ORM objects."""
    table = sort_column.class_.__table__
    result = await session.execute(
        select(table)
        .where(table.c.work_order_id.in_(work_order_ids))
        .order_by(table.c[sort_column.key], table.c.id)
    )
    column_names = list(result.keys())
    records = defaultdict(list)
    for row in result.all():
        record = dict(zip(column_names, row, strict=True))
        records[record["work_order_id"]].append(record)
    return records
