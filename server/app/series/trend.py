"""Compares the pest findings of a series, with a fixed number of statements."""

from collections.abc import Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import or_, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import RequestContext
from app.database import begin_consistent_read
from app.models import MeasurementPoint, WorkOrder, WorkOrderStatus
from app.pest_entries.schemas import NO_PESTS_SPECIES
from app.series.findings import FindingsByPoint, load_findings, normalize_species
from app.series.schemas import (
    OpenVisit,
    SeriesPoint,
    SiteHistory,
    SpeciesTotal,
    Trend,
    TrendPoint,
    TrendVisit,
    WorsenedPoint,
)
from app.series.visits import list_open_visits
from app.work_orders.visibility import get_visible_work_order

# Five years of monthly visits.
MAX_TREND_VISIT_COUNT = 60
NEWEST_FIRST = (WorkOrder.completed_at.desc(), WorkOrder.scheduled_at.desc())


async def get_site_history(context: RequestContext, *, work_order_id: UUID) -> SiteHistory:
    session = context.session
    await begin_consistent_read(session)
    work_order = await get_visible_work_order(context, work_order_id=work_order_id)
    trend = await load_trend(
        session, series_id=work_order.series_id or work_order.id, visit_count=MAX_TREND_VISIT_COUNT
    )
    open_visits = await list_open_visits(session, work_order=work_order)
    return SiteHistory(
        **dict(trend), open_visits=[OpenVisit.model_validate(visit) for visit in open_visits]
    )


async def load_trend(
    session: AsyncSession, *, series_id: UUID, visit_count: int, last_visit: WorkOrder | None = None
) -> Trend:
    """Compare the latest `visit_count` completed visits, up to `last_visit` if it is given."""
    statement = select(WorkOrder).where(
        or_(WorkOrder.series_id == series_id, WorkOrder.id == series_id),
        WorkOrder.status == WorkOrderStatus.COMPLETED,
    )
    if last_visit:
        sort_key = tuple_(WorkOrder.completed_at, WorkOrder.scheduled_at)
        statement = statement.where(sort_key <= (last_visit.completed_at, last_visit.scheduled_at))
    work_orders = await session.scalars(statement.order_by(*NEWEST_FIRST).limit(visit_count))
    visits = [TrendVisit.model_validate(work_order) for work_order in reversed(work_orders.all())]

    visit_ids = [visit.id for visit in visits]
    points = await load_series_points(session, work_order_ids=visit_ids)
    findings = await load_findings(session, work_order_ids=visit_ids)
    visit_findings = [findings[visit_id] for visit_id in visit_ids]
    return Trend(
        visits=visits,
        points=[
            TrendPoint(**dict(point), levels=list_levels(point, visit_findings)) for point in points
        ],
        species_totals=calculate_species_totals(visit_findings),
        worsened_points=list_worsened_points(points, visit_findings),
    )


async def load_series_points(
    session: AsyncSession, *, work_order_ids: Sequence[UUID]
) -> list[SeriesPoint]:
    rows = await session.execute(
        select(MeasurementPoint.series_point_id, MeasurementPoint.label, MeasurementPoint.order)
        .join(WorkOrder)
        .where(WorkOrder.id.in_(work_order_ids))
        .ext(distinct_on(MeasurementPoint.series_point_id))
        .order_by(MeasurementPoint.series_point_id, *NEWEST_FIRST)
    )
    return sorted((SeriesPoint.model_validate(row) for row in rows), key=lambda point: point.order)


def list_levels(point: SeriesPoint, visit_findings: Sequence[FindingsByPoint]) -> list[int | None]:
    point_findings = (findings.get(point.series_point_id) for findings in visit_findings)
    return [findings[0].level if findings else None for findings in point_findings]


def list_worsened_points(
    points: Sequence[SeriesPoint], visit_findings: Sequence[FindingsByPoint]
) -> list[WorsenedPoint]:
    worsened_points = []
    for point in points:
        *earlier_levels, level = list_levels(point, visit_findings)
        previous_level = next((item for item in reversed(earlier_levels) if item is not None), None)
        if level is None or previous_level is None or level <= previous_level:
            continue
        worst_finding = visit_findings[-1][point.series_point_id][0]
        worsened_points.append(
            WorsenedPoint(**dict(point), **dict(worst_finding), previous_level=previous_level)
        )
    return sorted(worsened_points, key=lambda point: -point.level)


def calculate_species_totals(visit_findings: Sequence[FindingsByPoint]) -> list[SpeciesTotal]:
    totals: dict[str, SpeciesTotal] = {}
    for visit_index, findings in enumerate(visit_findings):
        for finding in chain.from_iterable(findings.values()):
            if finding.level == 0:
                continue
            key = normalize_species(finding.species)
            if key not in totals:
                totals[key] = SpeciesTotal(
                    species=finding.species,
                    point_counts=[0] * len(visit_findings),
                    total_count=0,
                    max_level=0,
                )
            total = totals[key]
            total.point_counts[visit_index] += 1
            total.total_count += 1
            total.max_level = max(total.max_level, finding.level)
    totals.pop(normalize_species(NO_PESTS_SPECIES), None)
    return sorted(totals.values(), key=lambda total: (-total.total_count, total.species))
