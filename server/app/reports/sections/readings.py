from reportlab.platypus import Flowable

from app.models import Reading, ReadingSource
from app.reports import theme
from app.reports.blocks import build_table_section
from app.reports.data import ReportData
from app.reports.formatting import format_count, format_measurement, format_point, format_quantity
from app.reports.table import Cell, Column, build_table
from app.reports.text import RIGHT

COLUMNS = (
    Column("Point", 23),
    Column("Taken", 20),
    Column("Quantity", 15),
    Column("Value", 13, RIGHT),
    Column("Method", 13),
    Column("Instrument", 16),
)
# A stabilized value is a mean, which has more digits than any instrument resolves.
VALUE_SIGNIFICANT_DIGITS = 6


def build_readings_section(data: ReportData) -> list[Flowable]:
    readings = sorted(
        data.work_order.readings,
        key=lambda reading: (data.points_by_id[reading.point_id].order, reading.taken_at),
    )
    if not readings:
        return []
    rows = [
        (
            format_point(data.points_by_id[reading.point_id]),
            data.format_instant(reading.taken_at),
            format_quantity(reading.quantity),
            format_value(reading),
            build_method_cell(reading),
            get_instrument_name(data, reading),
        )
        for reading in readings
    ]
    description = f"{format_count(len(readings), 'reading')}."
    if any(reading.source == ReadingSource.MANUAL for reading in readings):
        description += " A manual reading was typed in."
    if any(reading.is_unstable for reading in readings):
        description += " An unstable reading was saved before the value settled."
    return build_table_section(build_table(COLUMNS, rows), "Readings", description)


def format_value(reading: Reading) -> str:
    return format_measurement(reading.value, reading.unit, VALUE_SIGNIFICANT_DIGITS)


def build_method_cell(reading: Reading) -> Cell:
    trend = f"Still {reading.trend}" if reading.trend else ""
    if reading.source == ReadingSource.MANUAL:
        return Cell("Manual", ("Unstable" if reading.is_unstable else "",), theme.WARNING_CELL)
    if reading.is_unstable:
        return Cell("Unstable", (trend,), theme.WARNING_CELL)
    return Cell(reading.mode.capitalize(), (trend,))


def get_instrument_name(data: ReportData, reading: Reading) -> str:
    return data.device_serials[reading.device_id] if reading.device_id else reading.instrument
