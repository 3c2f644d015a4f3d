from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from app.exposure.rules import Exposure, PointExposure
from app.reports import theme
from app.reports.formatting import format_day, format_measurement, format_number
from app.reports.paths import build_polyline
from app.reports.text import CENTER, RIGHT, draw_text, measure_text
from app.reports.ticks import list_time_ticks, list_value_ticks

CHART_HEIGHT = 200
PLOT_BOTTOM = 50
PLOT_TOP = CHART_HEIGHT - 8
PLOT_RIGHT = theme.CONTENT_WIDTH - 14
LABEL_GAP = 8
MAX_VALUE_TICK_COUNT = 5
MAX_TIME_TICK_COUNT = 8
MIN_TIME_SPAN = timedelta(minutes=1)


def list_tick_labels(ticks: list[datetime], time_zone: ZoneInfo) -> list[list[str]]:
    """Return each tick's time, unless all are at midnight, and its day where that changes."""
    days = [format_day(tick, time_zone) for tick in ticks]
    clock_times = [f"{tick.astimezone(time_zone):%H:%M}" for tick in ticks]
    if set(clock_times) == {"00:00"}:
        return [[day] for day in days]
    return [
        [clock_times[index]] if day in days[:index] else [clock_times[index], day]
        for index, day in enumerate(days)
    ]


class ExposureChart(Flowable):
    """Every point's readings against the threshold. At least one point must have a reading."""

    def __init__(self, exposure: Exposure, time_zone: ZoneInfo) -> None:
        super().__init__()
        self.exposure = exposure
        self.time_zone = time_zone
        self.width = theme.CONTENT_WIDTH
        self.height = CHART_HEIGHT

        readings = [reading for point in exposure.points for reading in point.readings]
        self.start = min(reading.taken_at for reading in readings)
        self.end = max(self.start + MIN_TIME_SPAN, *(reading.taken_at for reading in readings))
        values = [exposure.target.threshold, *(reading.value for reading in readings)]
        self.value_ticks = list_value_ticks(min(values), max(values), MAX_VALUE_TICK_COUNT)
        label_widths = [measure_text(format_number(tick), theme.LABEL) for tick in self.value_ticks]
        self.plot_left = max(label_widths) + LABEL_GAP

    def draw(self) -> None:
        self.draw_axes()
        self.canv.setLineCap(1)
        self.canv.setLineJoin(1)
        for point in self.exposure.points:
            if point is not self.exposure.worst:
                self.draw_series(point, theme.STRONG_BORDER, line_width=0.6)
        y = self.project_value(self.exposure.target.threshold)
        self.draw_horizontal_line(self.plot_left, PLOT_RIGHT, y, theme.WARNING, is_dashed=True)
        self.draw_series(self.exposure.worst, theme.PRIMARY, line_width=1.6)
        self.draw_legend()

    def project_time(self, instant: datetime) -> float:
        fraction = (instant - self.start) / (self.end - self.start)
        return self.plot_left + fraction * (PLOT_RIGHT - self.plot_left)

    def project_value(self, value: float) -> float:
        fraction = (value - self.value_ticks[0]) / (self.value_ticks[-1] - self.value_ticks[0])
        return PLOT_BOTTOM + fraction * (PLOT_TOP - PLOT_BOTTOM)

    def draw_axes(self) -> None:
        canvas = self.canv
        canvas.setStrokeColor(theme.BORDER)
        canvas.setLineWidth(0.5)
        label_right = self.plot_left - LABEL_GAP
        for value in self.value_ticks:
            y = self.project_value(value)
            canvas.line(self.plot_left, y, PLOT_RIGHT, y)
            draw_text(canvas, label_right, y - 3, format_number(value), theme.LABEL, RIGHT)

        ticks = list_time_ticks(self.start, self.end, MAX_TIME_TICK_COUNT, self.time_zone)
        for instant, labels in zip(ticks, list_tick_labels(ticks, self.time_zone), strict=True):
            x = self.project_time(instant)
            canvas.line(x, PLOT_BOTTOM, x, PLOT_BOTTOM - 4)
            for index, label in enumerate(labels):
                y = PLOT_BOTTOM - 14 - index * theme.LABEL.leading
                draw_text(canvas, x, y, label, theme.LABEL, CENTER)

    def draw_series(self, point: PointExposure, color: Color, *, line_width: float) -> None:
        vertices = [
            (self.project_time(reading.taken_at), self.project_value(reading.value))
            for reading in point.readings
        ]
        if not vertices:
            return
        self.canv.setStrokeColor(color)
        self.canv.setLineWidth(line_width)
        self.canv.drawPath(build_polyline(self.canv, vertices))
        # A zero-length line with round caps is a dot, at a fraction of the cost of a circle.
        self.canv.setLineWidth(line_width * 3)
        self.canv.lines([(x, y, x, y) for x, y in vertices])

    def draw_horizontal_line(
        self, left: float, right: float, y: float, color: Color, *, is_dashed: bool
    ) -> None:
        self.canv.setStrokeColor(color)
        self.canv.setLineWidth(1.2)
        self.canv.setDash([3, 3.5] if is_dashed else [])
        self.canv.line(left, y, right, y)
        self.canv.setDash([])

    def draw_legend(self) -> None:
        target, worst = self.exposure.target, self.exposure.worst
        colors = {f"Threshold, {format_measurement(target.threshold, target.unit)}": theme.WARNING}
        if worst.readings:
            colors[f"Point {worst.point.order}, the shortest exposure"] = theme.PRIMARY
        if len(self.exposure.points) > 1:
            colors["Other points"] = theme.STRONG_BORDER
        x = self.plot_left
        for label, color in colors.items():
            self.draw_horizontal_line(x, x + 16, 6, color, is_dashed=color is theme.WARNING)
            draw_text(self.canv, x + 22, 3, label, theme.LABEL)
            x += measure_text(label, theme.LABEL) + 38
