"""One statement per export. The column labels are the CSV headers."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from app.exports.schemas import ExportType
from app.models import (
    Device,
    License,
    MeasurementPoint,
    PestEntry,
    ProductApplication,
    Reading,
    SiteData,
    TreatmentType,
    User,
    WorkOrder,
)

ORDER_COLUMNS = (
    WorkOrder.code.label("Order"),
    WorkOrder.client_name.label("Client"),
    WorkOrder.address_label.label("Address"),
)
POINT_COLUMNS = (
    MeasurementPoint.order.label("Point"),
    MeasurementPoint.label.label("Point name"),
)

ORDERS = (
    select(
        *ORDER_COLUMNS,
        TreatmentType.name.label("Treatment"),
        WorkOrder.status.label("Status"),
        User.display_name.label("Technician"),
        License.number.label("License"),
        WorkOrder.scheduled_at.label("Scheduled"),
        WorkOrder.started_at.label("Started"),
        WorkOrder.cleared_at.label("Cleared"),
        WorkOrder.completed_at.label("Completed"),
        SiteData.area_m2.label("Area (m²)"),
        SiteData.volume_m3.label("Volume (m³)"),
        SiteData.temperature_c.label("Temperature (°C)"),
        SiteData.humidity_pct.label("Humidity (%)"),
        WorkOrder.notes.label("Notes"),
    )
    .join(WorkOrder.treatment_type)
    .join(WorkOrder.license)
    .join(WorkOrder.site_data)
    .join(User, User.id == WorkOrder.assignee_id)
)

PRODUCT_APPLICATIONS = (
    select(
        *ORDER_COLUMNS,
        ProductApplication.applied_at.label("Applied"),
        ProductApplication.product["name"].as_string().label("Product"),
        ProductApplication.product["registrationNumber"].as_string().label("Registration number"),
        ProductApplication.product["activeIngredient"].as_string().label("Active ingredient"),
        ProductApplication.product["activeIngredientPct"].as_float().label("Active ingredient (%)"),
        ProductApplication.amount.label("Amount"),
        ProductApplication.unit.label("Unit"),
        ProductApplication.lot.label("Lot"),
        ProductApplication.method.label("Method"),
        ProductApplication.treated_site.label("Commodity or site treated"),
        ProductApplication.target_pest.label("Target pest"),
        SiteData.area_m2.label("Area (m²)"),
        SiteData.volume_m3.label("Volume (m³)"),
        ProductApplication.applicator_name.label("Applicator"),
        ProductApplication.applicator_license_number.label("License"),
    )
    .join(WorkOrder.product_applications)
    .join(WorkOrder.site_data)
)

READINGS = (
    select(
        *ORDER_COLUMNS,
        *POINT_COLUMNS,
        Reading.taken_at.label("Taken"),
        Reading.quantity.label("Quantity"),
        Reading.value.label("Value"),
        Reading.unit.label("Unit"),
        Reading.mode.label("Mode"),
        Reading.source.label("Source"),
        Reading.is_unstable.label("Unstable"),
        Reading.trend.label("Trend"),
        Device.serial.label("Device"),
        Reading.instrument.label("Instrument"),
        User.display_name.label("Recorded by"),
    )
    .join(WorkOrder.readings)
    .join_from(Reading, MeasurementPoint)
    .outerjoin(Device, Device.id == Reading.device_id)
    .join(User, User.id == Reading.created_by)
)

PEST_FINDINGS = (
    select(
        *ORDER_COLUMNS,
        *POINT_COLUMNS,
        PestEntry.created_at.label("Recorded"),
        PestEntry.species.label("Species"),
        PestEntry.level.label("Level"),
        PestEntry.note.label("Note"),
        User.display_name.label("Recorded by"),
    )
    .join(WorkOrder.pest_entries)
    .join_from(PestEntry, MeasurementPoint)
    .join(User, User.id == PestEntry.created_by)
)


@dataclass(frozen=True)
class ExportDefinition:
    statement: Select[*tuple[Any, ...]]
    # The column that the date range filters and that sorts the rows.
    time_column: InstrumentedAttribute[datetime]


EXPORT_DEFINITIONS = {
    ExportType.ORDERS: ExportDefinition(ORDERS, WorkOrder.scheduled_at),
    ExportType.PRODUCT_APPLICATIONS: ExportDefinition(
        PRODUCT_APPLICATIONS, ProductApplication.applied_at
    ),
    ExportType.READINGS: ExportDefinition(READINGS, Reading.taken_at),
    ExportType.PEST_FINDINGS: ExportDefinition(PEST_FINDINGS, PestEntry.created_at),
}
