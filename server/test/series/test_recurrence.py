from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from app.models import RepeatInterval
from app.series.recurrence import calculate_next_occurrence

CASES = {
    "week": ("2027-01-08T07:30Z", "week", "2027-01-08", "2027-01-15T07:30Z"),
    "two weeks": ("2027-01-08T07:30Z", "two_weeks", "2027-01-08", "2027-01-22T07:30Z"),
    "short month": ("2027-01-31T07:30Z", "month", "2027-01-31", "2027-02-28T07:30Z"),
    "after a short month": ("2027-01-31T07:30Z", "month", "2027-02-28", "2027-03-31T07:30+01:00"),
    "leap day": ("2027-11-30T07:30Z", "three_months", "2027-11-30", "2028-02-29T07:30Z"),
    "summer time starts": ("2027-03-24T07:30Z", "week", "2027-03-24", "2027-03-31T07:30+01:00"),
    "summer time ends": ("2027-10-27T07:30+01:00", "week", "2027-10-27", "2027-11-03T07:30Z"),
    "skipped hour": ("2027-03-21T01:30Z", "week", "2027-03-21", "2027-03-28T02:30+01:00"),
    "after a skipped hour": ("2027-03-21T01:30Z", "week", "2027-03-28", "2027-04-04T01:30+01:00"),
    "local date": ("2027-07-01T00:30+01:00", "month", "2027-07-01", "2027-08-01T00:30+01:00"),
    "missed repeats": ("2027-01-08T07:30Z", "week", "2027-02-05", "2027-02-12T07:30Z"),
}


@pytest.mark.parametrize(
    ("anchor_at", "interval", "after_date", "expected"), CASES.values(), ids=CASES
)
def test_next_occurrence_keeps_the_local_day_and_time(anchor_at, interval, after_date, expected):
    occurrence = calculate_next_occurrence(
        anchor_at=datetime.fromisoformat(anchor_at),
        interval=RepeatInterval(interval),
        after_date=date.fromisoformat(after_date),
        time_zone=ZoneInfo("Europe/London"),
    )

    assert occurrence == datetime.fromisoformat(expected)
