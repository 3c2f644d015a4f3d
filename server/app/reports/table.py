"""A table of plain text that continues over pages.

ReportLab's Table wraps text only through a Paragraph per cell, and lays the remaining cells out
again at each page break, which is too slow for 1,000 readings.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import accumulate
from typing import NamedTuple

from reportlab.platypus import Flowable

from app.reports import theme
from app.reports.markers import LEVEL_MARKER_RADIUS, draw_level_marker
from app.reports.text import LEFT, measure_text, wrap_text
from app.reports.theme import TextStyle

HORIZONTAL_PADDING = 6
VERTICAL_PADDING = 4
LINE_HEIGHT = theme.CELL.leading
BASELINE_OFFSET = 8.8
MARKER_INDENT = 18
HEADER_STYLE = TextStyle(theme.BOLD_FONT, 8, LINE_HEIGHT, theme.TEXT_SECONDARY)


class Column(NamedTuple):
    title: str
    relative_width: float
    alignment: float = LEFT


class Cell(NamedTuple):
    """`details` are printed below `text`, and the marker of the pest `level` before it."""

    text: str = ""
    details: tuple[str, ...] = ()
    style: TextStyle = theme.CELL
    level: int | None = None


class Line(NamedTuple):
    x: float
    text: str
    style: TextStyle


@dataclass(frozen=True)
class CellLayout:
    lines: list[Line]
    level: int | None
    marker_x: float


@dataclass(frozen=True)
class RowLayout:
    cells: list[CellLayout]
    height: float


class TextTable(Flowable):
    """`rows` starts with the header, which each page repeats."""

    def __init__(self, rows: list[RowLayout]) -> None:
        super().__init__()
        self.rows = rows
        self.width = theme.CONTENT_WIDTH
        self.height = sum(row.height for row in rows)

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        row_bottoms = accumulate(row.height for row in self.rows)
        row_count = sum(bottom <= available_height for bottom in row_bottoms)
        if row_count < 2:
            return []
        return [TextTable(self.rows[:row_count]), TextTable([self.rows[0], *self.rows[row_count:]])]

    def draw(self) -> None:
        row_bottoms = [self.height - y for y in accumulate(row.height for row in self.rows)]
        self.canv.setFillColor(theme.BACKGROUND)
        self.canv.roundRect(0, row_bottoms[0], self.width, self.rows[0].height, 4, stroke=0, fill=1)
        self.canv.setStrokeColor(theme.BORDER)
        self.canv.setLineWidth(0.5)
        self.canv.lines([(0, y, self.width, y) for y in row_bottoms[1:]])

        cells = [
            (cell, bottom + row.height - VERTICAL_PADDING)
            for row, bottom in zip(self.rows, row_bottoms, strict=True)
            for cell in row.cells
        ]
        self.draw_lines(cells)
        for cell, top in cells:
            if cell.level is not None:
                draw_level_marker(self.canv, cell.marker_x, top - LINE_HEIGHT / 2, cell.level)

    def draw_lines(self, cells: Iterable[tuple[CellLayout, float]]) -> None:
        text_object = self.canv.beginText()
        style = None
        for cell, top in cells:
            for index, line in enumerate(cell.lines):
                if line.style is not style:
                    style = line.style
                    text_object.setFont(style.font, style.size)
                    text_object.setFillColor(style.color)
                text_object.setTextOrigin(line.x, top - BASELINE_OFFSET - index * LINE_HEIGHT)
                text_object.textLine(line.text)
        self.canv.drawText(text_object)


def lay_out_cell(cell: Cell, *, left: float, width: float, alignment: float) -> CellLayout:
    indent = 0 if cell.level is None else MARKER_INDENT
    text_left = left + HORIZONTAL_PADDING + indent
    text_width = width - 2 * HORIZONTAL_PADDING - indent
    texts = [(cell.text, cell.style), *((detail, theme.LABEL) for detail in cell.details)]
    lines = [
        Line(text_left + alignment * (text_width - measure_text(line, style)), line, style)
        for text, style in texts
        for line in wrap_text(text, style, text_width)
    ]
    marker_offset = HORIZONTAL_PADDING + LEVEL_MARKER_RADIUS if lines else width / 2
    return CellLayout(lines, cell.level, left + marker_offset)


def build_table(columns: Sequence[Column], rows: Iterable[Sequence[Cell | str]]) -> TextTable:
    scale = theme.CONTENT_WIDTH / sum(column.relative_width for column in columns)
    widths = [column.relative_width * scale for column in columns]
    lefts = list(accumulate(widths, initial=0.0))

    @cache
    def get_cell_layout(index: int, content: Cell | str) -> CellLayout:
        cell = Cell(content) if isinstance(content, str) else content
        alignment = columns[index].alignment
        return lay_out_cell(cell, left=lefts[index], width=widths[index], alignment=alignment)

    def lay_out_row(row: Sequence[Cell | str]) -> RowLayout:
        cells = [get_cell_layout(index, content) for index, content in enumerate(row)]
        line_count = max(len(cell.lines) for cell in cells)
        return RowLayout(cells, line_count * LINE_HEIGHT + 2 * VERTICAL_PADDING)

    header = [Cell(column.title, style=HEADER_STYLE) for column in columns]
    return TextTable([lay_out_row(row) for row in (header, *rows)])
