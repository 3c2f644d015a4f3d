from typing import Literal
from uuid import UUID

from app.clearance.service import check_readings_deletable, withdraw_clearance
from app.context import RequestContext
from app.errors import InvalidFieldError
from app.limits import MAX_POINT_COUNT
from app.models import MeasurementPoint, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.patches import apply_edits, select_newer_edits
from app.mutations.records import (
    check_record_count,
    check_record_owner,
    find_record,
    get_record,
    is_new_record,
    remove_record,
)
from app.points.schemas import PointCreate, PointPatch


class CreatePoint(FieldMutation):
    type: Literal["point.create"] = "point.create"
    payload: PointCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        body = self.payload
        if not is_new_record(work_order, work_order.points, body.id):
            return
        check_coordinate_pair(body.x, body.y)
        check_record_count(work_order.points, max_count=MAX_POINT_COUNT, code="too_many_points")
        point = MeasurementPoint(
            **body.model_dump(by_alias=False, exclude={"order"}),
            order=select_point_order(work_order.points, body.order),
            plan_id=None if body.x is None else work_order.id,
            series_point_id=body.id,
            created_by=context.caller.user_id,
        )
        work_order.points.append(point)


class UpdatePoint(FieldMutation):
    type: Literal["point.update"] = "point.update"
    record_id: UUID
    payload: PointPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        point = get_record(work_order, work_order.points, self.record_id)
        edits = select_newer_edits(point, self.payload)
        x = edits["x"].value if "x" in edits else point.x
        y = edits["y"].value if "y" in edits else point.y
        check_coordinate_pair(x, y)
        apply_edits(point, edits, now=context.now)
        point.plan_id = None if x is None else work_order.id


class DeletePoint(FieldMutation):
    """Also deletes the point's readings and pest entries."""

    type: Literal["point.delete"] = "point.delete"
    record_id: UUID

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        point = find_record(work_order.points, self.record_id)
        readings = [item for item in work_order.readings if item.point_id == self.record_id]
        pest_entries = [item for item in work_order.pest_entries if item.point_id == self.record_id]
        if point is not None:
            check_record_owner(context.caller, point)
        check_readings_deletable(work_order=work_order, readings=readings)

        for reading in readings:
            remove_record(work_order, work_order.readings, reading.id)
        for pest_entry in pest_entries:
            remove_record(work_order, work_order.pest_entries, pest_entry.id)
        remove_record(work_order, work_order.points, self.record_id)
        if work_order.cleared_at and not work_order.points:
            withdraw_clearance(work_order)


def check_coordinate_pair(x: float | None, y: float | None) -> None:
    if (x is None) != (y is None):
        raise InvalidFieldError(
            f"Expected both coordinates or neither, got x={x} and y={y}",
            field="x" if x is None else "y",
            code="incomplete_coordinates",
        )


def select_point_order(points: list[MeasurementPoint], requested_order: int | None) -> int:
    """Two offline phones can request the same number. The later point gets the next one."""
    used_orders = {point.order for point in points}
    if requested_order is None or requested_order in used_orders:
        return max(used_orders, default=0) + 1
    return requested_order


PointMutation = CreatePoint | UpdatePoint | DeletePoint
