"""Loads everything that a report prints, so that rendering needs no database connection."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from app.branches.service import get_branch
from app.context import RequestContext
from app.database import begin_consistent_read
from app.errors import ConflictError
from app.exposure.rules import Exposure, evaluate_exposure
from app.models import Device, MeasurementPoint, User, WorkOrder, WorkOrderStatus
from app.overview.attention import build_attention_condition
from app.reports.corrections import Correction, load_corrections
from app.reports.formatting import format_date_time
from app.series.schemas import Trend
from app.series.trend import load_trend
from app.treatment_types.schemas import ExposureTarget
from app.work_orders.aggregate import load_work_order
from app.work_orders.schemas import AttentionKind
from app.work_orders.status import check_status
from app.work_orders.visibility import get_visible_work_order

TREND_VISIT_COUNT = 6


@dataclass
class ReportData:
    work_order: WorkOrder
    branch_name: str
    time_zone: ZoneInfo
    issued_at: datetime
    user_names: dict[UUID, str]
    device_serials: dict[UUID, str]
    trend: Trend
    corrections: list[Correction]
    # By photo id. A photo whose file is missing from media storage has no entry.
    photo_contents: dict[UUID, bytes] = field(default_factory=dict)

    @cached_property
    def points_by_id(self) -> dict[UUID, MeasurementPoint]:
        """In the order of their numbers."""
        points = sorted(self.work_order.points, key=lambda point: point.order)
        return {point.id: point for point in points}

    @cached_property
    def point_levels(self) -> dict[UUID, int]:
        """The highest level of each point that has a pest entry."""
        entries = sorted(self.work_order.pest_entries, key=lambda entry: entry.level)
        return {entry.point_id: entry.level for entry in entries}

    @cached_property
    def measured_point_ids(self) -> set[UUID]:
        return {reading.point_id for reading in self.work_order.readings}

    @cached_property
    def exposure_target(self) -> ExposureTarget | None:
        target = self.work_order.exposure_target or self.work_order.treatment_type.exposure_target
        return ExposureTarget.model_validate(target) if target else None

    @cached_property
    def exposure(self) -> Exposure | None:
        target = self.exposure_target
        return evaluate_exposure(self.work_order, target) if target else None

    def format_instant(self, instant: datetime | None) -> str:
        return format_date_time(instant, self.time_zone)


async def check_no_late_gas_record(context: RequestContext, work_order: WorkOrder) -> None:
    """Refuse to report a site as safe while an open late field record shows gas on it."""
    is_possibly_under_gas = build_attention_condition(context, AttentionKind.POSSIBLY_UNDER_GAS)
    if await context.session.scalar(
        select(WorkOrder.id).where(WorkOrder.id == work_order.id, is_possibly_under_gas)
    ):
        raise ConflictError(
            f"{work_order.code} has an open late fumigant application or high reading",
            code="report_unavailable",
        )


async def load_report_data(context: RequestContext, *, work_order_id: UUID) -> ReportData:
    session = context.session
    await begin_consistent_read(session)
    work_order = await get_visible_work_order(context, work_order_id=work_order_id)
    check_status(work_order, WorkOrderStatus.COMPLETED)
    await check_no_late_gas_record(context, work_order)
    work_order = await load_work_order(session, work_order_id=work_order_id)

    user_ids = [work_order.assignee_id, work_order.cleared_by]
    users = await session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    devices = await session.execute(
        select(Device.id, Device.serial).where(Device.branch_id == work_order.branch_id)
    )
    return ReportData(
        work_order=work_order,
        branch_name=(await get_branch(context)).name,
        time_zone=context.caller.time_zone,
        issued_at=context.now,
        user_names=dict(users.all()),
        device_serials=dict(devices.all()),
        trend=await load_trend(
            session,
            series_id=work_order.series_id or work_order.id,
            visit_count=TREND_VISIT_COUNT,
            last_visit=work_order,
        ),
        corrections=await load_corrections(context, work_order_id=work_order_id),
    )
