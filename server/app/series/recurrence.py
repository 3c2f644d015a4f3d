from datetime import UTC, date, datetime
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from app.models import RepeatInterval

INTERVAL_DELTAS = {
    RepeatInterval.WEEK: relativedelta(weeks=1),
    RepeatInterval.TWO_WEEKS: relativedelta(weeks=2),
    RepeatInterval.MONTH: relativedelta(months=1),
    RepeatInterval.THREE_MONTHS: relativedelta(months=3),
}


def calculate_next_occurrence(
    *, anchor_at: datetime, interval: RepeatInterval, after_date: date, time_zone: ZoneInfo
) -> datetime:
    """Return the first repeat of `anchor_at`, at its local time, on a day after `after_date`.

    Every repeat is counted from `anchor_at`, so a short month does not shift the later ones.
    """
    local_anchor = anchor_at.astimezone(time_zone)
    occurrences = (local_anchor + INTERVAL_DELTAS[interval] * index for index in count(1))
    return next(item for item in occurrences if item.date() > after_date).astimezone(UTC)
