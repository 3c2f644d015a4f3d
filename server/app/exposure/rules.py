"""The exposure result. test/fixtures/exposureCases.json keeps the app's copy equal."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from uuid import UUID

from app.models import MeasurementPoint, Reading, WorkOrder
from app.readings.symbols import has_quantity_and_unit
from app.treatment_types.schemas import ExposureTarget

SECONDS_PER_MINUTE = 60


@dataclass(frozen=True)
class PointExposure:
    point: MeasurementPoint
    # The point's readings of the target's quantity and unit, oldest first.
    readings: list[Reading]
    hold_duration_seconds: float


@dataclass(frozen=True)
class Exposure:
    target: ExposureTarget
    points: list[PointExposure]
    worst: PointExposure
    # Between the worst point's readings. None if it has fewer than two.
    longest_gap_seconds: float | None
    is_reached: bool


def calculate_hold_duration_seconds(readings: Iterable[Reading], threshold: float) -> float:
    """Return the longest continuous interval at or above `threshold`, never extrapolated.

    Of several readings with the same `taken_at`, the lowest counts.
    """
    lowest_values: dict[datetime, float] = {}
    for reading in sorted(readings, key=lambda reading: (reading.taken_at, reading.value)):
        lowest_values.setdefault(reading.taken_at, reading.value)

    longest_seconds = 0.0
    started_at: datetime | None = None
    for taken_at, value in lowest_values.items():
        if value < threshold:
            started_at = None
            continue
        started_at = started_at or taken_at
        longest_seconds = max(longest_seconds, (taken_at - started_at).total_seconds())
    return longest_seconds


def calculate_longest_gap_seconds(readings: Iterable[Reading]) -> float | None:
    times = sorted(reading.taken_at for reading in readings)
    return max(((end - start).total_seconds() for start, end in pairwise(times)), default=None)


def evaluate_exposure(work_order: WorkOrder, target: ExposureTarget) -> Exposure | None:
    """Return None without points. Of equally bad points, the lowest number is the worst."""
    points = work_order.points
    if not points:
        return None
    readings_by_point: dict[UUID, list[Reading]] = {point.id: [] for point in points}
    for reading in sorted(work_order.readings, key=lambda reading: reading.taken_at):
        if has_quantity_and_unit(reading, target.quantity, target.unit):
            readings_by_point[reading.point_id].append(reading)

    exposures = []
    for point in points:
        point_readings = readings_by_point[point.id]
        duration_seconds = calculate_hold_duration_seconds(point_readings, target.threshold)
        exposures.append(PointExposure(point, point_readings, duration_seconds))
    worst = min(exposures, key=lambda item: (item.hold_duration_seconds, item.point.order))
    return Exposure(
        target=target,
        points=exposures,
        worst=worst,
        longest_gap_seconds=calculate_longest_gap_seconds(worst.readings),
        is_reached=worst.hold_duration_seconds >= target.duration_min * SECONDS_PER_MINUTE,
    )
