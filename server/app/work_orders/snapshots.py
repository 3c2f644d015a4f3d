"""Loads snapshots with a fixed number of statements, however many work orders are requested."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from app import models
from app.context import RequestContext
from app.database import begin_consistent_read
from app.series.findings import load_previous_visits
from app.work_orders import schemas
from app.work_orders.schemas import WorkOrderSnapshot
from app.work_orders.visibility import get_visible_work_order, select_visible_work_orders


def select_json_records(sort_column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """Select a work order's rows in the table of `sort_column` as a sorted JSON array."""
    table = sort_column.class_.__table__
    records = (
        select(table.table_valued())
        .where(table.c.work_order_id == models.WorkOrder.id)
        .order_by(sort_column, table.c.id)
    )
    return func.to_json(func.array(records.scalar_subquery()))


COLLECTIONS_JSON = func.json_build_object(
    *("photos", select_json_records(models.Photo.taken_at)),
    *("points", select_json_records(models.MeasurementPoint.order)),
    *("readings", select_json_records(models.Reading.taken_at)),
    *("pest_entries", select_json_records(models.PestEntry.created_at)),
    *("treatment_runs", select_json_records(models.TreatmentRun.started_at)),
    *("product_applications", select_json_records(models.ProductApplication.applied_at)),
)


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
    result = await context.session.execute(
        select_visible_work_orders(context.caller)
        .add_columns(COLLECTIONS_JSON)
        .where(models.WorkOrder.id.in_(work_order_ids))
        .options(joinedload(models.WorkOrder.site_data), joinedload(models.WorkOrder.plan))
    )
    rows = result.all()
    visit_ids = [work_order.id for work_order, _ in rows if work_order.series_id]
    previous_visits = await load_previous_visits(context.session, work_order_ids=visit_ids)
    return [
        WorkOrderSnapshot.model_validate(
            {
                **dict(schemas.WorkOrder.model_validate(work_order)),
                "site_data": work_order.site_data,
                "plan": work_order.plan,
                "previous_visits": previous_visits[work_order.id],
                **collections,
            }
        )
        for work_order, collections in rows
    ]
