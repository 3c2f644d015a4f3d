from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from app.models import MeasurementPoint
from app.readings.symbols import normalize_symbol

QUANTITY_NAMES = {
    "ph3": "PH₃",
    "co2": "CO₂",
    "o2": "O₂",
    "t": "Temperature",
    "temperature": "Temperature",
    "rh": "Humidity",
    "humidity": "Humidity",
}
DURATION_UNIT_SECONDS = {"d": 86_400, "h": 3600, "min": 60}


def format_number(value: float, significant_digits: int = 9) -> str:
    return f"{Decimal(f'{value:.{significant_digits}g}'):z,f}"


def format_measurement(value: float, unit: str, significant_digits: int = 9) -> str:
    return f"{format_number(value, significant_digits)} {unit}"


def format_quantity(quantity: str) -> str:
    return QUANTITY_NAMES.get(normalize_symbol(quantity), quantity)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_duration(seconds: float) -> str:
    """Round down, so that a missed exposure target never reads as reached."""
    parts = []
    remaining_seconds = int(seconds)
    for unit, unit_seconds in DURATION_UNIT_SECONDS.items():
        count, remaining_seconds = divmod(remaining_seconds, unit_seconds)
        if count:
            parts.append(f"{count} {unit}")
    return " ".join(parts) or f"{remaining_seconds} s"


def format_day(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%d %b}".removeprefix("0")


def format_date(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%d %b %Y}".removeprefix("0")


def format_date_time(instant: datetime | None, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%d %b %Y, %H:%M}".removeprefix("0") if instant else ""


def format_point(point: MeasurementPoint) -> str:
    return format_point_name(point.order, point.label)


def format_point_name(order: int, label: str) -> str:
    return f"Point {order}" if label in ("", f"Point {order}") else f"{order} · {label}"


def join_parts(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)
