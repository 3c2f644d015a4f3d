"""The visits of a series. Its `series_id` is the id of its first visit."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.models import OPEN_STATUSES, WorkOrder, WorkOrderStatus
from app.models.work_order import generate_version

EarlierVisit = aliased(WorkOrder, name="earlier_visit")


def build_earlier_visit_condition() -> ColumnElement[bool]:
    """Match each EarlierVisit that was completed before WorkOrder, in the same series."""
    earlier_key = tuple_(EarlierVisit.completed_at, EarlierVisit.scheduled_at)
    later_key = tuple_(WorkOrder.completed_at, WorkOrder.scheduled_at)
    return (
        (EarlierVisit.series_id == WorkOrder.series_id)
        & (EarlierVisit.status == WorkOrderStatus.COMPLETED)
        & or_(WorkOrder.status.in_(OPEN_STATUSES), earlier_key < later_key)
    )


async def list_open_visits(session: AsyncSession, *, work_order: WorkOrder) -> list[WorkOrder]:
    if work_order.series_id is None:
        return []
    visits = await session.scalars(
        select(WorkOrder)
        .where(WorkOrder.series_id == work_order.series_id, WorkOrder.status.in_(OPEN_STATUSES))
        .order_by(WorkOrder.scheduled_at)
        .execution_options(populate_existing=True)
    )
    return list(visits)


async def refresh_later_visits(
    session: AsyncSession, *, work_order: WorkOrder, initial_status: WorkOrderStatus
) -> set[UUID]:
    """Give a new version to the visits whose snapshots can hold the findings of `work_order`.

    `initial_status` is its status before the change. Return the ids of those visits' assignees.
    """
    statuses = (initial_status, work_order.status)
    if work_order.series_id is None or WorkOrderStatus.COMPLETED not in statuses:
        return set()
    if work_order.status == WorkOrderStatus.COMPLETED:
        condition = (EarlierVisit.id == work_order.id) & build_earlier_visit_condition()
    else:
        # A reopened visit has lost the completed_at that gave its position in the series.
        condition = (WorkOrder.series_id == work_order.series_id) & (WorkOrder.id != work_order.id)
    assignee_ids = await session.scalars(
        update(WorkOrder)
        .where(condition)
        .values(version=generate_version())
        .returning(WorkOrder.assignee_id)
        .execution_options(synchronize_session="fetch")
    )
    return set(assignee_ids)
