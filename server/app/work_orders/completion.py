"""What Complete requires. test/fixtures/completionCases.json keeps the app's copy equal."""

from enum import StrEnum

from app.models import WorkOrder

MIN_OUTLINE_VERTEX_COUNT = 3


class CompletionRequirement(StrEnum):
    SIZE = "size"
    PHOTO = "photo"
    OUTLINE = "outline"
    POINT = "point"
    POINT_FINDINGS = "pointFindings"
    PRODUCT = "product"
    CLEARANCE = "clearance"


def list_missing_requirements(work_order: WorkOrder) -> list[CompletionRequirement]:
    site_data = work_order.site_data
    treatment_type = work_order.treatment_type
    outline = work_order.plan.outline if work_order.plan else []
    checked_point_ids = {reading.point_id for reading in work_order.readings}
    checked_point_ids |= {entry.point_id for entry in work_order.pest_entries}

    missing = []
    if site_data.area_m2 is None and site_data.volume_m3 is None:
        missing.append(CompletionRequirement.SIZE)
    if all(photo.is_inherited for photo in work_order.photos):
        missing.append(CompletionRequirement.PHOTO)
    if treatment_type.requires_plan and len(outline) < MIN_OUTLINE_VERTEX_COUNT:
        missing.append(CompletionRequirement.OUTLINE)
    if treatment_type.requires_plan and not work_order.points:
        missing.append(CompletionRequirement.POINT)
    if any(point.id not in checked_point_ids for point in work_order.points):
        missing.append(CompletionRequirement.POINT_FINDINGS)
    if treatment_type.requires_product and not work_order.product_applications:
        missing.append(CompletionRequirement.PRODUCT)
    if work_order.under_gas_since is not None:
        missing.append(CompletionRequirement.CLEARANCE)
    return missing
