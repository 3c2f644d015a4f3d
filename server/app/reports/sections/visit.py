from reportlab.platypus import Flowable

from app.reports.blocks import build_fields, build_heading
from app.reports.data import ReportData
from app.reports.formatting import format_measurement, join_parts


def build_visit_section(data: ReportData) -> list[Flowable]:
    work_order = data.work_order
    fields = {
        "Treatment": work_order.treatment_type.name,
        "Technician": data.user_names[work_order.assignee_id],
        "License": join_parts(work_order.license.type, work_order.license.number),
        "Scheduled": data.format_instant(work_order.scheduled_at),
        "Started": data.format_instant(work_order.started_at),
        "Completed": data.format_instant(work_order.completed_at),
    }
    return [*build_heading("Visit"), *build_fields(fields)]


def build_site_section(data: ReportData) -> list[Flowable]:
    """Omits the access notes, which can hold gate codes: a report leaves the branch."""
    site_data = data.work_order.site_data
    flowables = build_fields(
        {
            "Area": format_optional_measurement(site_data.area_m2, "m²"),
            "Volume": format_optional_measurement(site_data.volume_m3, "m³"),
            "Responsible on site": site_data.site_contact_role,
            "Temperature": format_optional_measurement(site_data.temperature_c, "°C"),
            "Relative humidity": format_optional_measurement(site_data.humidity_pct, "%"),
        }
    )
    return [*build_heading("Site"), *flowables] if flowables else []


def format_optional_measurement(value: float | None, unit: str) -> str:
    return "" if value is None else format_measurement(value, unit)
