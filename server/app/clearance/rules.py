"""What clearance requires. test/fixtures/clearanceCases.json keeps the app's copy equal."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from app.models import (
    ProductApplication,
    Reading,
    ReadingMode,
    ReadingSource,
    ReadingTrend,
    WorkOrder,
)
from app.products.schemas import Fumigant
from app.readings.symbols import has_quantity_and_unit, is_same_symbol, normalize_symbol
from app.treatment_runs.state import is_run_open

MAX_READING_AGE = timedelta(hours=2)
# Each pull corrects a phone's clock, which can move it to just before its newest reading.
MAX_CLOCK_SKEW = timedelta(minutes=1)


class ClearanceBlocker(StrEnum):
    NO_FUMIGANT = "noFumigant"
    AERATION_NOT_STARTED = "aerationNotStarted"
    OPEN_RUN = "openRun"
    NO_POINTS = "noPoints"
    READINGS = "readings"


class ReadingReason(StrEnum):
    """Why a point's latest reading of a gas does not qualify. The first that applies is given."""

    NO_READING = "noReading"
    BEFORE_AERATION = "beforeAeration"
    TOO_OLD = "tooOld"
    IN_FUTURE = "inFuture"
    WRONG_UNIT = "wrongUnit"
    NEGATIVE = "negative"
    ABOVE_LIMIT = "aboveLimit"
    NO_INSTRUMENT = "noInstrument"
    NOT_STABILIZED = "notStabilized"
    RISING = "rising"


@dataclass(frozen=True)
class PointCheck:
    """One point's result for one limit. `reason` is None if `reading` qualifies."""

    point_id: UUID
    limit: Fumigant
    reading: Reading | None
    reason: ReadingReason | None


def list_fumigant_applications(work_order: WorkOrder) -> list[ProductApplication]:
    return [item for item in work_order.product_applications if item.product["fumigant"]]


def list_gas_limits(work_order: WorkOrder) -> list[Fumigant]:
    """Return the lowest limit of each applied gas and unit."""
    limits: dict[tuple[str, str], Fumigant] = {}
    for application in list_fumigant_applications(work_order):
        limit = Fumigant.model_validate(application.product["fumigant"])
        key = (normalize_symbol(limit.gas), normalize_symbol(limit.unit))
        if key not in limits or limit.clearance_limit < limits[key].clearance_limit:
            limits[key] = limit
    return list(limits.values())


def is_comparable(reading: Reading, limit: Fumigant) -> bool:
    return has_quantity_and_unit(reading, limit.gas, limit.unit)


def find_limit(reading: Reading, limits: Sequence[Fumigant]) -> Fumigant | None:
    return next((limit for limit in limits if is_comparable(reading, limit)), None)


def is_above_limit(reading: Reading, limits: Sequence[Fumigant]) -> bool:
    limit = find_limit(reading, limits)
    return limit is not None and reading.value > limit.clearance_limit


def get_time_reason(
    reading: Reading, aeration_started_at: datetime | None, now: datetime
) -> ReadingReason | None:
    if aeration_started_at is None or reading.taken_at <= aeration_started_at:
        return ReadingReason.BEFORE_AERATION
    if now - reading.taken_at > MAX_READING_AGE:
        return ReadingReason.TOO_OLD
    if reading.taken_at - now > MAX_CLOCK_SKEW:
        return ReadingReason.IN_FUTURE
    return None


def get_value_reason(reading: Reading, limit: Fumigant) -> ReadingReason | None:
    if not is_same_symbol(reading.unit, limit.unit):
        return ReadingReason.WRONG_UNIT
    if reading.value < 0:
        return ReadingReason.NEGATIVE
    if reading.value > limit.clearance_limit:
        return ReadingReason.ABOVE_LIMIT
    return None


def get_method_reason(reading: Reading) -> ReadingReason | None:
    if reading.source == ReadingSource.MANUAL:
        return None if reading.instrument.strip() else ReadingReason.NO_INSTRUMENT
    if reading.mode != ReadingMode.STABILIZED or reading.is_unstable:
        return ReadingReason.NOT_STABILIZED
    if reading.trend == ReadingTrend.RISING:
        return ReadingReason.RISING
    return None


def evaluate_point(
    point_id: UUID,
    limit: Fumigant,
    readings: Sequence[Reading],
    *,
    aeration_started_at: datetime | None,
    now: datetime,
) -> PointCheck:
    """Evaluate the latest of `readings`. If several share that time, each must qualify."""
    if not readings:
        return PointCheck(point_id, limit, None, ReadingReason.NO_READING)
    latest_time = max(reading.taken_at for reading in readings)
    latest_readings = [reading for reading in readings if reading.taken_at == latest_time]
    latest_readings.sort(key=lambda reading: reading.value, reverse=True)
    for reading in latest_readings:
        reason = (
            get_time_reason(reading, aeration_started_at, now)
            or get_value_reason(reading, limit)
            or get_method_reason(reading)
        )
        if reason:
            return PointCheck(point_id, limit, reading, reason)
    return PointCheck(point_id, limit, latest_readings[0], None)


def list_point_checks(work_order: WorkOrder, *, now: datetime) -> list[PointCheck]:
    """Return a check for every point and limit."""
    limits = list_gas_limits(work_order)
    readings: dict[tuple[UUID, int], list[Reading]] = defaultdict(list)
    for reading in work_order.readings:
        own_limit = find_limit(reading, limits)
        for index, limit in enumerate(limits):
            # Two labels can state one gas in different units. Each limit then has its own readings.
            if is_same_symbol(reading.quantity, limit.gas) and own_limit in (limit, None):
                readings[reading.point_id, index].append(reading)
    return [
        evaluate_point(
            point.id,
            limit,
            readings[point.id, index],
            aeration_started_at=work_order.aeration_started_at,
            now=now,
        )
        for point in work_order.points
        for index, limit in enumerate(limits)
    ]


def list_clearance_blockers(work_order: WorkOrder, *, now: datetime) -> list[ClearanceBlocker]:
    if not list_fumigant_applications(work_order):
        return [ClearanceBlocker.NO_FUMIGANT]
    blockers = []
    if work_order.aeration_started_at is None:
        blockers.append(ClearanceBlocker.AERATION_NOT_STARTED)
    if any(is_run_open(run) for run in work_order.treatment_runs):
        blockers.append(ClearanceBlocker.OPEN_RUN)
    if not work_order.points:
        blockers.append(ClearanceBlocker.NO_POINTS)
    if any(check.reason for check in list_point_checks(work_order, now=now)):
        blockers.append(ClearanceBlocker.READINGS)
    return blockers
