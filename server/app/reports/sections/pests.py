from reportlab.platypus import Flowable

from app.reports.blocks import build_table_section
from app.reports.data import ReportData
from app.reports.formatting import format_count, format_point
from app.reports.markers import LEVEL_NAMES
from app.reports.table import Cell, Column, build_table

COLUMNS = (Column("Point", 23), Column("Pest", 26), Column("Level", 13), Column("Note", 38))


def build_pests_section(data: ReportData) -> list[Flowable]:
    entries = sorted(
        data.work_order.pest_entries,
        key=lambda entry: (data.points_by_id[entry.point_id].order, -entry.level, entry.species),
    )
    if not entries:
        return []
    rows = [
        (
            format_point(data.points_by_id[entry.point_id]),
            entry.species,
            Cell(LEVEL_NAMES[entry.level], level=entry.level),
            entry.note,
        )
        for entry in entries
    ]
    active_count = sum(level > 0 for level in data.point_levels.values())
    inspected_points = format_count(len(data.point_levels), "inspected point")
    description = f"Pest activity at {active_count} of {inspected_points}."
    return build_table_section(build_table(COLUMNS, rows), "Pest findings", description)
