"""The client, and the results that a reader looks for first."""

from dataclasses import replace
from typing import NamedTuple

from reportlab.platypus import Flowable, Spacer

from app.reports import theme
from app.reports.blocks import calculate_cell_width
from app.reports.data import ReportData
from app.reports.markers import LEVEL_NAMES
from app.reports.text import build_paragraph, draw_text
from app.reports.theme import DANGER_TONE, NEUTRAL_TONE, SUCCESS_TONE, WARNING_TONE, Tone

TILE_HEIGHT = 52
TILE_PADDING = 12
TILE_TONES_BY_LEVEL = (SUCCESS_TONE, WARNING_TONE, WARNING_TONE, DANGER_TONE, DANGER_TONE)


class Tile(NamedTuple):
    label: str
    value: str
    tone: Tone = NEUTRAL_TONE


class TileRow(Flowable):
    def __init__(self, tiles: list[Tile]) -> None:
        super().__init__()
        self.tiles = tiles
        self.width = theme.CONTENT_WIDTH
        self.height = TILE_HEIGHT

    def draw(self) -> None:
        width = calculate_cell_width(len(self.tiles))
        for index, tile in enumerate(self.tiles):
            left = index * (width + theme.GAP)
            self.canv.setFillColor(tile.tone.background)
            self.canv.roundRect(left, 0, width, self.height, theme.CORNER_RADIUS, stroke=0, fill=1)
            value_style = replace(theme.HEADING, color=tile.tone.foreground)
            draw_text(self.canv, left + TILE_PADDING, 33, tile.label, theme.LABEL)
            draw_text(self.canv, left + TILE_PADDING, 14, tile.value, value_style)


def build_summary_section(data: ReportData) -> list[Flowable]:
    flowables: list[Flowable] = [
        build_paragraph(data.work_order.client_name, theme.TITLE),
        Spacer(0, 2),
        build_paragraph(data.work_order.address_label, theme.SUBTITLE),
    ]
    tiles = list_tiles(data)
    return [*flowables, Spacer(0, 14), TileRow(tiles)] if tiles else flowables


def list_tiles(data: ReportData) -> list[Tile]:
    tiles = []
    if data.points_by_id:
        checked_count = len(data.measured_point_ids | data.point_levels.keys())
        tiles.append(Tile("Points checked", f"{checked_count} of {len(data.points_by_id)}"))
    if data.point_levels:
        level = max(data.point_levels.values())
        tiles.append(Tile("Highest pest level", LEVEL_NAMES[level], TILE_TONES_BY_LEVEL[level]))
    if data.exposure and data.exposure.is_reached:
        tiles.append(Tile("Exposure target", "Reached", SUCCESS_TONE))
    elif data.exposure_target:
        tiles.append(Tile("Exposure target", "Not reached", DANGER_TONE))
    if data.work_order.cleared_at:
        tiles.append(Tile("Gas clearance", "Cleared", SUCCESS_TONE))
    return tiles
