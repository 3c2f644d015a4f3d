from reportlab.platypus import Flowable

from app.models import ProductApplication, SiteData
from app.products.schemas import ProductDetails
from app.reports import theme
from app.reports.blocks import build_table_section
from app.reports.data import ReportData
from app.reports.formatting import format_measurement
from app.reports.table import Cell, Column, build_table

COLUMNS = (
    Column("Product", 25),
    Column("Registration", 17),
    Column("Amount", 14),
    Column("Treated", 24),
    Column("Applied", 20),
)
DOSE_SIGNIFICANT_DIGITS = 3
# Each value is a thousandth of its key.
SMALLER_UNITS = {"kg": "g", "l": "mL"}


def build_products_section(data: ReportData) -> list[Flowable]:
    applications = sorted(data.work_order.product_applications, key=lambda item: item.applied_at)
    if not applications:
        return []
    rows = [build_row(data, application) for application in applications]
    return build_table_section(build_table(COLUMNS, rows), "Products applied")


def build_row(data: ReportData, application: ProductApplication) -> list[Cell]:
    product = ProductDetails.model_validate(application.product)
    concentration = format_measurement(product.active_ingredient_pct, "%")
    lot = application.lot and f"Lot {application.lot}"
    dose = format_dose(application, data.work_order.site_data)
    target_pest = application.target_pest and f"Target: {application.target_pest}"
    applicator = (application.applicator_name or "", application.applicator_license_number or "")
    return [
        Cell(product.name, (f"{product.active_ingredient} {concentration}",), theme.BOLD_CELL),
        Cell(product.registration_number, (lot,)),
        Cell(format_measurement(application.amount, application.unit), (dose,)),
        Cell(application.treated_site, (application.method, target_pest)),
        Cell(data.format_instant(application.applied_at), applicator),
    ]


def format_dose(application: ProductApplication, site_data: SiteData) -> str:
    """Divide a fumigant by the volume and any other product by the area, if that size is known."""
    is_by_volume = site_data.volume_m3 and (
        application.product["fumigant"] or not site_data.area_m2
    )
    size, size_unit = (site_data.volume_m3, "m³") if is_by_volume else (site_data.area_m2, "m²")
    if not size:
        return ""
    dose, unit = application.amount / size, application.unit
    if dose < 1 and unit.lower() in SMALLER_UNITS:
        dose, unit = dose * 1000, SMALLER_UNITS[unit.lower()]
    return format_measurement(dose, f"{unit}/{size_unit}", DOSE_SIGNIFICANT_DIGITS)
