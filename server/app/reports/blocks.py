"""Layout blocks that several sections use."""

from collections.abc import Mapping, Sequence

from reportlab.platypus import CondPageBreak, Flowable, Spacer, Table

from app.reports import theme
from app.reports.table import TextTable
from app.reports.text import build_paragraph

SECTION_SPACING = 20
HEADING_HEIGHT = 60
MIN_CONTENT_HEIGHT = 85
FIELD_COLUMN_COUNT = 3


def build_heading(
    title: str, description: str = "", *, content_height: float = MIN_CONTENT_HEIGHT
) -> list[Flowable]:
    """Start a section, on a new page unless `content_height` fits below the heading."""
    heading = build_paragraph(title, theme.HEADING)
    heading.spaceBefore = SECTION_SPACING
    return [
        CondPageBreak(HEADING_HEIGHT + content_height),
        heading,
        build_paragraph(description, theme.LABEL),
        Spacer(0, 7),
    ]


def build_table_section(table: TextTable, title: str, description: str = "") -> list[Flowable]:
    """Keep the heading on the page of the table's header and first row."""
    content_height = max(MIN_CONTENT_HEIGHT, sum(row.height for row in table.rows[:2]))
    return [*build_heading(title, description, content_height=content_height), table]


def build_grid(cells: Sequence[list[Flowable]], column_count: int) -> Table:
    padded_cells = [*cells, *[[] for _ in range(-len(cells) % column_count)]]
    rows = [
        padded_cells[index : index + column_count] for index in range(0, len(cells), column_count)
    ]
    cell_width = calculate_cell_width(column_count)
    return Table(
        rows,
        colWidths=[cell_width + theme.GAP] * (column_count - 1) + [cell_width],
        style=[
            ("FONTNAME", (0, 0), (-1, -1), theme.REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), theme.GAP),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), theme.GAP),
            ("TOPPADDING", (0, 0), (-1, 0), 0),
        ],
    )


def calculate_cell_width(column_count: int) -> float:
    return (theme.CONTENT_WIDTH - theme.GAP * (column_count - 1)) / column_count


def build_fields(values_by_label: Mapping[str, str]) -> list[Flowable]:
    """Lay out labelled values, omitting the empty ones."""
    cells: list[list[Flowable]] = [
        [build_paragraph(label, theme.LABEL), build_paragraph(value, theme.BODY)]
        for label, value in values_by_label.items()
        if value
    ]
    return [build_grid(cells, FIELD_COLUMN_COUNT)] if cells else []
