from reportlab.platypus import Flowable

from app.reports import theme
from app.reports.blocks import build_table_section
from app.reports.data import ReportData
from app.reports.formatting import format_count, format_date, format_day, format_point_name
from app.reports.table import Cell, Column, build_table
from app.reports.text import CENTER, RIGHT

VISIT_COLUMN_WIDTH = 9


def build_trend_section(data: ReportData) -> list[Flowable]:
    if len(data.trend.visits) < 2:
        return []
    return [*build_point_grid(data), *build_species_totals(data)]


def list_columns(data: ReportData, first_title: str, last_title: str) -> list[Column]:
    visit_columns = [
        Column(format_day(visit.completed_at, data.time_zone), VISIT_COLUMN_WIDTH, CENTER)
        for visit in data.trend.visits
    ]
    return [Column(first_title, 30), *visit_columns, Column(last_title, 16, RIGHT)]


def build_point_grid(data: ReportData) -> list[Flowable]:
    trend = data.trend
    changes = {
        point.series_point_id: f"Worse: {point.previous_level} to {point.level}"
        for point in trend.worsened_points
    }
    # A removed point is not on this visit's plan, and another point can have its number.
    current_ids = {point.series_point_id for point in data.work_order.points}
    rows = [
        [
            Cell(format_point_name(point.order, point.label)),
            *(Cell("–") if level is None else Cell(level=level) for level in point.levels),
            Cell(changes.get(point.series_point_id, ""), style=theme.DANGER_CELL),
        ]
        for point in trend.points
        if point.series_point_id in current_ids
    ]
    if not rows:
        return []
    first_date = format_date(trend.visits[0].completed_at, data.time_zone)
    worsened_points = format_count(len(changes), "point") if changes else "No point"
    description = (
        f"Highest level at each point, from 0 (none) to 4 (severe), over {len(trend.visits)} "
        f"visits since {first_date}. {worsened_points} got worse."
    )
    columns = list_columns(data, "Point", "Change")
    return build_table_section(build_table(columns, rows), "Trend", description)


def build_species_totals(data: ReportData) -> list[Flowable]:
    rows = [
        [
            Cell(total.species),
            *(Cell(str(count)) for count in total.point_counts),
            Cell(str(total.total_count), style=theme.BOLD_CELL),
        ]
        for total in data.trend.species_totals
    ]
    if not rows:
        return []
    description = "Number of points with activity at each visit."
    return build_table_section(
        build_table(list_columns(data, "Species", "Total"), rows), "Totals by species", description
    )
