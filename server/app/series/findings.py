"""Pest entries, reduced to what visits are compared by."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import accumulate
from unicodedata import normalize
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.limits import MAX_PREVIOUS_VISITS_BYTES
from app.models import MeasurementPoint, PestEntry, WorkOrder
from app.series.schemas import PestFinding, PreviousVisit
from app.series.visits import EarlierVisit, build_earlier_visit_condition

MAX_PREVIOUS_VISIT_COUNT = 6

FindingsByPoint = dict[UUID, list[PestFinding]]


def normalize_species(species: str) -> str:
    """Return a key that is equal for spellings that differ only in case or spacing."""
    return " ".join(normalize("NFC", species).casefold().split())


async def load_findings(
    session: AsyncSession, *, work_order_ids: Iterable[UUID]
) -> defaultdict[UUID, FindingsByPoint]:
    """Return the findings by work order id and series point id, highest level first."""
    rows = await session.execute(
        select(
            PestEntry.work_order_id,
            MeasurementPoint.series_point_id,
            PestEntry.species,
            PestEntry.level,
        )
        .join_from(PestEntry, MeasurementPoint)
        .where(PestEntry.work_order_id.in_(work_order_ids))
        .order_by(PestEntry.level.desc(), PestEntry.species)
    )
    findings: defaultdict[UUID, FindingsByPoint] = defaultdict(dict)
    seen_keys = set()
    for work_order_id, series_point_id, species, level in rows.all():
        key = (work_order_id, series_point_id, normalize_species(species))
        if key not in seen_keys:
            seen_keys.add(key)
            point_findings = findings[work_order_id].setdefault(series_point_id, [])
            point_findings.append(PestFinding(species=species, level=level))
    return findings


async def load_previous_visits(
    session: AsyncSession, *, work_order_ids: Sequence[UUID]
) -> defaultdict[UUID, list[PreviousVisit]]:
    """Return each work order's latest earlier visits, newest first, in two statements."""
    if not work_order_ids:
        return defaultdict(list)
    latest_visits = (
        select(EarlierVisit.id, EarlierVisit.completed_at, EarlierVisit.scheduled_at)
        .where(build_earlier_visit_condition())
        .order_by(EarlierVisit.completed_at.desc(), EarlierVisit.scheduled_at.desc())
        .limit(MAX_PREVIOUS_VISIT_COUNT)
        .lateral()
    )
    result = await session.execute(
        select(WorkOrder.id, latest_visits.c.id.label("visit_id"), latest_visits.c.completed_at)
        .join_from(WorkOrder, latest_visits, true())
        .where(WorkOrder.id.in_(work_order_ids))
        .order_by(latest_visits.c.completed_at.desc(), latest_visits.c.scheduled_at.desc())
    )
    rows = result.all()
    findings = await load_findings(session, work_order_ids={row.visit_id for row in rows})

    previous_visits = defaultdict(list)
    for row in rows:
        visit = PreviousVisit(completed_at=row.completed_at, findings=findings[row.visit_id])
        previous_visits[row.id].append(visit)
    for work_order_id, visits in previous_visits.items():
        previous_visits[work_order_id] = truncate_visits(visits)
    return previous_visits


def truncate_visits(visits: list[PreviousVisit]) -> list[PreviousVisit]:
    """Return the leading `visits` whose JSON fits in MAX_PREVIOUS_VISITS_BYTES."""
    cumulative_sizes = accumulate(len(visit.model_dump_json().encode()) for visit in visits)
    return [
        visit
        for visit, size_bytes in zip(visits, cumulative_sizes, strict=True)
        if size_bytes <= MAX_PREVIOUS_VISITS_BYTES
    ]
