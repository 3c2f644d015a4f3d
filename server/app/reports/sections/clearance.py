from collections import defaultdict

from reportlab.platypus import Flowable, Spacer

from app.clearance.rules import list_gas_limits
from app.clearance.service import select_clearance_reading
from app.models import Reading
from app.products.schemas import Fumigant
from app.reports import theme
from app.reports.blocks import build_fields, build_heading
from app.reports.data import ReportData
from app.reports.formatting import format_measurement, format_point, format_quantity
from app.reports.sections.readings import build_method_cell, format_value, get_instrument_name
from app.reports.table import Cell, Column, build_table
from app.reports.text import RIGHT

COLUMNS = (
    Column("Point", 23),
    Column("Taken", 20),
    Column("Limit", 15),
    Column("Value", 13, RIGHT),
    Column("Method", 13),
    Column("Instrument", 16),
)
MIN_CONTENT_HEIGHT = 120


def build_clearance_section(data: ReportData) -> list[Flowable]:
    work_order = data.work_order
    if work_order.cleared_at is None or work_order.cleared_by is None:
        return []
    fields = {
        "Aeration started": data.format_instant(work_order.aeration_started_at),
        "Cleared for entry": data.format_instant(work_order.cleared_at),
        "Cleared by": data.user_names[work_order.cleared_by],
    }
    limits = list_gas_limits(work_order)
    readings_by_point = defaultdict(list)
    for point_reading in work_order.readings:
        readings_by_point[point_reading.point_id].append(point_reading)
    rows = []
    for point in data.points_by_id.values():
        for limit in limits:
            reading = select_clearance_reading(
                work_order, readings_by_point[point.id], limit, work_order.cleared_at
            )
            rows.append([format_point(point), *build_reading_cells(data, limit, reading)])
    description = "The gas readings on which the license holder issued the clearance."
    return [
        *build_heading("Clearance", description, content_height=MIN_CONTENT_HEIGHT),
        *build_fields(fields),
        Spacer(0, theme.GAP),
        build_table(COLUMNS, rows),
    ]


def build_reading_cells(
    data: ReportData, limit: Fumigant, reading: Reading | None
) -> list[Cell | str]:
    limit_text = (
        f"{format_measurement(limit.clearance_limit, limit.unit)} {format_quantity(limit.gas)}"
    )
    if reading is None:
        return ["No reading", limit_text, "", "", ""]
    return [
        data.format_instant(reading.taken_at),
        limit_text,
        Cell(format_value(reading), style=theme.SUCCESS_CELL),
        build_method_cell(reading),
        get_instrument_name(data, reading),
    ]
