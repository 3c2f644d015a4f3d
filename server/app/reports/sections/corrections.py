from typing import Any
from uuid import UUID

from reportlab.platypus import Flowable

from app.reports.blocks import build_table_section
from app.reports.corrections import Correction
from app.reports.data import ReportData
from app.reports.formatting import (
    format_count,
    format_measurement,
    format_number,
    format_point,
    join_parts,
)
from app.reports.table import Cell, Column, build_table

COLUMNS = (Column("When", 23), Column("By", 19), Column("Correction", 58))
# The types that change what a report prints. A review or a follow-up does not.
TYPE_LABELS = {
    "workOrder.update": "Order details changed",
    "siteData.update": "Site data changed",
    "plan.update": "Site plan changed",
    "point.create": "Point added",
    "point.update": "Point changed",
    "point.delete": "Point removed",
    "reading.create": "Reading added",
    "reading.delete": "Reading removed",
    "pestEntry.create": "Pest finding added",
    "pestEntry.delete": "Pest finding removed",
    "photo.create": "Photo added",
    "photo.update": "Photo changed",
    "photo.delete": "Photo removed",
    "productApplication.create": "Product application added",
    "productApplication.delete": "Product application removed",
    "treatmentRun.create": "Treatment run added",
    "treatmentRun.update": "Treatment run changed",
    "lateRecords.add": "Field records that arrived late added",
}
# Patched fields that are printed with their new value.
VALUE_FIELD_LABELS = {
    "clientName": "Client",
    "addressLabel": "Address",
    "areaM2": "Area (m²)",
    "volumeM3": "Volume (m³)",
    "temperatureC": "Temperature (°C)",
    "humidityPct": "Relative humidity (%)",
    "siteContactRole": "Responsible on site",
    "widthM": "Width (m)",
    "heightM": "Length (m)",
    "label": "Name",
    "caption": "Caption",
}
# Patched fields that are only named.
OTHER_FIELD_LABELS = {
    "assigneeId": "Technician",
    "licenseId": "License",
    "treatmentTypeId": "Treatment",
    "scheduledAt": "Scheduled time",
    "exposureTarget": "Exposure target",
    "outline": "Outline",
    "backgroundPhotoId": "Background",
    "x": "Position",
}


def build_corrections_section(data: ReportData) -> list[Flowable]:
    rows = [
        (
            data.format_instant(correction.received_at),
            correction.author_name,
            Cell(TYPE_LABELS[correction.type], (describe_correction(data, correction),)),
        )
        for correction in data.corrections
        if is_reported(correction)
    ]
    if not rows:
        return []
    description = "The rest of this report shows the corrected record."
    return build_table_section(
        build_table(COLUMNS, rows), "Corrections after completion", description
    )


def is_reported(correction: Correction) -> bool:
    if correction.type in ("workOrder.update", "siteData.update"):
        # The branch's notes, the access notes and the repeat interval are not part of the report.
        return bool(describe_patch(correction.payload))
    return correction.type in TYPE_LABELS


def describe_correction(data: ReportData, correction: Correction) -> str:
    if correction.type.endswith((".update", ".delete")):
        record_name = describe_record(data, correction.create_payload)
        return join_parts(record_name, describe_patch(correction.payload))
    return describe_record(data, correction.payload)


def describe_patch(patch: dict[str, Any]) -> str:
    changes = [
        f"{label}: {format_field_value(patch[name]['value'])}"
        for name, label in VALUE_FIELD_LABELS.items()
        if patch.get(name)
    ]
    changes += [label for name, label in OTHER_FIELD_LABELS.items() if patch.get(name)]
    return join_parts(*changes)


def format_field_value(value: str | float | None) -> str:
    return format_number(value) if isinstance(value, int | float) else value or "removed"


def describe_record(data: ReportData, payload: dict[str, Any]) -> str:
    point = data.points_by_id.get(UUID(payload["pointId"])) if "pointId" in payload else None
    location = f" ({format_point(point)})" if point else ""
    match payload:
        case {"quantity": quantity, "value": value, "unit": unit}:
            return f"{quantity} {format_measurement(value, unit)}{location}"
        case {"species": species, "level": level}:
            return f"{species}, level {level}{location}"
        case {"amount": amount, "unit": unit}:
            return format_measurement(amount, unit)
        case {"recordCount": record_count}:
            return format_count(record_count, "record")
        case {"label": str(name)} | {"caption": str(name)}:
            return name
        case _:
            return ""
