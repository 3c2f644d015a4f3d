"""Round intervals for the plan's grid and the chart's axes."""

from datetime import UTC, datetime, timedelta
from math import ceil, floor, log10
from zoneinfo import ZoneInfo

DAY = timedelta(days=1)
TIME_STEPS = [timedelta(minutes=count) for count in (1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720)]


def calculate_tick_step(span: float, max_tick_count: int) -> float:
    """Return 1, 2 or 5 times a power of ten."""
    min_step = span / max_tick_count
    magnitude = 10.0 ** floor(log10(min_step))
    return next(magnitude * factor for factor in (1, 2, 5, 10) if magnitude * factor >= min_step)


def list_value_ticks(low: float, high: float, max_tick_count: int) -> list[float]:
    """Return ticks that enclose `low` and `high`, with room above `high`."""
    step = calculate_tick_step(max(high - low, 0.01), max_tick_count)
    return [index * step for index in range(floor(low / step), floor(high / step) + 2)]


def list_time_ticks(
    start: datetime, end: datetime, max_tick_count: int, time_zone: ZoneInfo
) -> list[datetime]:
    """Return the round local times from `start` to `end`."""
    min_step = (end - start) / max_tick_count
    step = next((item for item in TIME_STEPS if item >= min_step), DAY * ceil(min_step / DAY))
    midnight = start.astimezone(time_zone).replace(hour=0, minute=0, second=0, microsecond=0)
    step_count = (end.astimezone(time_zone) - midnight) // step
    ticks = {(midnight + step * index).astimezone(UTC) for index in range(step_count + 1)}
    return sorted(tick for tick in ticks if start <= tick <= end)
