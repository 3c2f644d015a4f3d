from dataclasses import replace

from reportlab.platypus import Flowable, Spacer

from app.exposure.rules import SECONDS_PER_MINUTE, Exposure
from app.reports import theme
from app.reports.blocks import build_fields, build_heading
from app.reports.data import ReportData
from app.reports.formatting import (
    format_duration,
    format_measurement,
    format_point,
    format_quantity,
)
from app.reports.sections.exposure_chart import CHART_HEIGHT, ExposureChart
from app.reports.text import build_paragraph

RESULT_HEIGHT = 65
REACHED_STYLE = replace(theme.BODY, font=theme.BOLD_FONT, color=theme.SUCCESS)
MISSED_STYLE = replace(REACHED_STYLE, color=theme.DANGER)


def build_exposure_section(data: ReportData) -> list[Flowable]:
    target, exposure = data.exposure_target, data.exposure
    if target is None:
        return []
    threshold = format_measurement(target.threshold, target.unit)
    duration = format_duration(target.duration_min * SECONDS_PER_MINUTE)
    quantity = format_quantity(target.quantity)
    description = f"Target: {quantity} at {threshold} or more for {duration}, at every point."

    if exposure is None or not any(point.readings for point in exposure.points):
        text = f"The target was not reached: there is no {quantity} reading in {target.unit}."
        return [*build_heading("Exposure", description), build_paragraph(text, MISSED_STYLE)]
    return [
        *build_heading("Exposure", description, content_height=RESULT_HEIGHT + CHART_HEIGHT),
        *build_result(exposure),
        Spacer(0, theme.GAP),
        ExposureChart(exposure, data.time_zone),
    ]


def build_result(exposure: Exposure) -> list[Flowable]:
    if exposure.is_reached:
        result = build_paragraph("The target was reached at every point.", REACHED_STYLE)
    else:
        result = build_paragraph("The target was not reached.", MISSED_STYLE)
    gap_seconds = exposure.longest_gap_seconds
    fields = {
        "Shortest exposure": format_duration(exposure.worst.hold_duration_seconds),
        "At point": format_point(exposure.worst.point),
        "Longest gap between its readings": (
            "Fewer than two readings" if gap_seconds is None else format_duration(gap_seconds)
        ),
    }
    return [result, Spacer(0, 6), *build_fields(fields)]
