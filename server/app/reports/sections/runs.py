from reportlab.platypus import Flowable

from app.exposure.rules import SECONDS_PER_MINUTE
from app.models import TreatmentRun, TreatmentRunEndReason, TreatmentRunState
from app.reports import theme
from app.reports.blocks import build_table_section
from app.reports.data import ReportData
from app.reports.formatting import format_duration, format_measurement, join_parts
from app.reports.table import Cell, Column, build_table
from app.treatment_profiles.schemas import TreatmentParams

COLUMNS = (
    Column("Profile", 25),
    Column("Device", 17),
    Column("Started", 20),
    Column("Ended", 20),
    Column("Result", 18),
)
END_REASON_LABELS = {
    TreatmentRunEndReason.STOPPED_EARLY: "Stopped early",
    TreatmentRunEndReason.CLOSED_MANUALLY: "Closed manually",
    TreatmentRunEndReason.NOT_STARTED: "Did not start",
}


def build_runs_section(data: ReportData) -> list[Flowable]:
    runs = sorted(data.work_order.treatment_runs, key=lambda run: run.started_at)
    if not runs:
        return []
    rows = [build_row(data, run) for run in runs]
    return build_table_section(build_table(COLUMNS, rows), "Treatment runs")


def build_row(data: ReportData, run: TreatmentRun) -> list[Cell | str]:
    params = TreatmentParams.model_validate(run.params)
    setpoint = format_measurement(params.setpoint, params.unit)
    duration = format_duration(params.duration_min * SECONDS_PER_MINUTE)
    return [
        Cell(run.profile_name, (f"{setpoint} for {duration}",), theme.BOLD_CELL),
        data.device_serials[run.device_id],
        data.format_instant(run.started_at),
        data.format_instant(run.ended_at),
        build_result_cell(run),
    ]


def build_result_cell(run: TreatmentRun) -> Cell:
    if run.end_reason:
        return Cell(END_REASON_LABELS[run.end_reason], style=theme.WARNING_CELL)
    if run.state == TreatmentRunState.ERROR:
        return Cell(join_parts("Error", run.error_code), style=theme.DANGER_CELL)
    if run.state == TreatmentRunState.FINISHED:
        return Cell("Finished", style=theme.SUCCESS_CELL)
    return Cell("End not recorded", style=theme.WARNING_CELL)
