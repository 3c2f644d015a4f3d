from math import floor

from reportlab.platypus import Flowable

from app.models import MeasurementPoint, Plan
from app.reports import theme
from app.reports.blocks import build_heading
from app.reports.data import ReportData
from app.reports.formatting import format_measurement, format_number
from app.reports.images import draw_photo
from app.reports.markers import LEVEL_NAMES, LEVEL_TONES, draw_marker
from app.reports.paths import build_polyline
from app.reports.text import RIGHT, draw_text, measure_text
from app.reports.theme import Tone
from app.reports.ticks import calculate_tick_step

PADDING = 12
LEGEND_HEIGHT = 22
MAX_GRID_LINE_COUNT = 30
# A plan with more points gets a taller figure and smaller markers.
MAX_COMPACT_POINT_COUNT = 30
COMPACT_HEIGHT, COMPACT_MARKER_RADIUS = 230, 8.5
TALL_HEIGHT, TALL_MARKER_RADIUS = 560, 7
READINGS_ONLY_TONE = Tone(theme.SURFACE, theme.PRIMARY)
UNCHECKED_TONE = Tone(theme.TEXT_PRIMARY, theme.SURFACE)


class PlanFigure(Flowable):
    def __init__(self, data: ReportData, plan: Plan) -> None:
        super().__init__()
        self.data = data
        self.plan = plan
        is_compact = len(data.points_by_id) <= MAX_COMPACT_POINT_COUNT
        max_height = COMPACT_HEIGHT if is_compact else TALL_HEIGHT
        self.marker_radius = COMPACT_MARKER_RADIUS if is_compact else TALL_MARKER_RADIUS
        self.width = theme.CONTENT_WIDTH
        scale = min((self.width - 2 * PADDING) / plan.width_m, max_height / plan.height_m)
        self.plan_width = plan.width_m * scale
        self.plan_height = plan.height_m * scale
        self.height = self.plan_height + 2 * PADDING + LEGEND_HEIGHT
        self.grid_step_m = calculate_tick_step(
            max(plan.width_m, plan.height_m), MAX_GRID_LINE_COUNT
        )
        self.grid_step = self.grid_step_m * scale

    def draw(self) -> None:
        canvas = self.canv
        canvas.setFillColor(theme.BACKGROUND)
        panel_height = self.height - LEGEND_HEIGHT
        canvas.roundRect(
            0, LEGEND_HEIGHT, self.width, panel_height, theme.CORNER_RADIUS, stroke=0, fill=1
        )
        self.draw_legend()
        self.draw_scale_bar()

        canvas.translate((self.width - self.plan_width) / 2, LEGEND_HEIGHT + PADDING)
        self.draw_background()
        self.draw_outline()
        for point in self.data.points_by_id.values():
            if point.x is not None and point.y is not None:
                x, y = self.project_position(point.x, point.y)
                self.draw_point(x, y, self.marker_radius, str(point.order), self.get_tone(point))

    def project_position(self, x: float, y: float) -> tuple[float, float]:
        """Convert normalized coordinates, whose origin is at the top left."""
        return x * self.plan_width, (1 - y) * self.plan_height

    def get_tone(self, point: MeasurementPoint) -> Tone:
        if point.id in self.data.point_levels:
            return LEVEL_TONES[self.data.point_levels[point.id]]
        return READINGS_ONLY_TONE if point.id in self.data.measured_point_ids else UNCHECKED_TONE

    def draw_background(self) -> None:
        canvas, width, height, step = self.canv, self.plan_width, self.plan_height, self.grid_step
        canvas.setFillColor(theme.SURFACE)
        canvas.setStrokeColor(theme.BORDER)
        canvas.setLineWidth(0.4)
        canvas.rect(0, 0, width, height, fill=1)
        for index in range(1, floor(width / step) + 1):
            canvas.line(index * step, 0, index * step, height)
        for index in range(1, floor(height / step) + 1):
            canvas.line(0, height - index * step, width, height - index * step)

        photo_id = self.plan.background_photo_id
        if photo_id in self.data.photo_contents:
            canvas.setFillAlpha(0.6)
            draw_photo(canvas, self.data.photo_contents[photo_id], width, height)

    def draw_outline(self) -> None:
        if not self.plan.outline:
            return
        vertices = [self.project_position(**vertex) for vertex in self.plan.outline]
        path = build_polyline(self.canv, vertices)
        path.close()
        self.canv.setFillColor(theme.PRIMARY, alpha=0.09)
        self.canv.setStrokeColor(theme.PRIMARY)
        self.canv.setLineWidth(1.5)
        self.canv.setLineJoin(1)
        self.canv.drawPath(path, fill=1)

    def draw_point(self, x: float, y: float, radius: float, text: str, tone: Tone) -> None:
        is_unchecked = tone is UNCHECKED_TONE
        draw_marker(self.canv, x, y, radius, text, tone)
        self.canv.setStrokeColor(theme.TEXT_SECONDARY if is_unchecked else theme.SURFACE)
        self.canv.setLineWidth(0.9)
        self.canv.setDash([2, 1.5] if is_unchecked else [])
        self.canv.circle(x, y, radius)
        self.canv.setDash([])

    def draw_legend(self) -> None:
        tones = dict(zip(LEVEL_NAMES, LEVEL_TONES, strict=True))
        tones |= {"Readings only": READINGS_ONLY_TONE, "Not checked": UNCHECKED_TONE}
        x = 0.0
        for name, tone in tones.items():
            self.draw_point(x + 5, 7, 4.5, "", tone)
            draw_text(self.canv, x + 13, 4, name, theme.LABEL)
            x += measure_text(name, theme.LABEL) + 24

    def draw_scale_bar(self) -> None:
        left, right = self.width - self.grid_step, self.width
        self.canv.setStrokeColor(theme.TEXT_SECONDARY)
        self.canv.drawPath(
            build_polyline(self.canv, [(left, 9), (left, 5), (right, 5), (right, 9)])
        )
        label = format_measurement(self.grid_step_m, "m")
        draw_text(self.canv, left - 5, 4, label, theme.LABEL, RIGHT)


def build_plan_section(data: ReportData) -> list[Flowable]:
    plan = data.work_order.plan
    if plan is None:
        return []
    figure = PlanFigure(data, plan)
    size = f"{format_number(plan.width_m)} × {format_number(plan.height_m)} m"
    description = f"{size}, drawn to scale. Each point is colored by its highest pest level."
    return [*build_heading("Site plan", description, content_height=figure.height), figure]
