"""What a visit inherits from the one before it."""

from datetime import datetime
from uuid import UUID, uuid4

from app.models import MeasurementPoint, Photo, Plan, SiteData, WorkOrder
from app.mutations.records import find_record


def build_next_visit(
    source: WorkOrder, *, id: UUID, scheduled_at: datetime, assignee_id: UUID, license_id: UUID
) -> WorkOrder:
    visit = WorkOrder(
        id=id,
        series_id=source.series_id,
        scheduled_at=scheduled_at,
        assignee_id=assignee_id,
        license_id=license_id,
        client_name=source.client_name,
        address_label=source.address_label,
        treatment_type_id=source.treatment_type_id,
        exposure_target=source.exposure_target,
        site_data=copy_site_data(source.site_data),
        points=[copy_point(point, plan_id=id) for point in source.points],
        photos=[],
    )
    if source.plan:
        background_id = source.plan.background_photo_id
        background = find_record(source.photos, background_id) if background_id else None
        visit.plan = copy_plan(source.plan)
        if background:
            visit.photos = [copy_background(background)]
            visit.plan.background_photo_id = visit.photos[0].id
    assign_inherited_records(visit)
    return visit


def assign_inherited_records(visit: WorkOrder) -> None:
    """Make the assignee the owner of the copied records. Only an owner may delete a record."""
    for point in visit.points:
        if point.series_point_id != point.id:
            point.created_by = visit.assignee_id
    for photo in visit.photos:
        if photo.is_inherited:
            photo.created_by = visit.assignee_id


def copy_site_data(site_data: SiteData) -> SiteData:
    return SiteData(
        area_m2=site_data.area_m2,
        volume_m3=site_data.volume_m3,
        access_notes=site_data.access_notes,
        site_contact_role=site_data.site_contact_role,
    )


def copy_plan(plan: Plan) -> Plan:
    return Plan(width_m=plan.width_m, height_m=plan.height_m, outline=plan.outline)


def copy_point(point: MeasurementPoint, *, plan_id: UUID) -> MeasurementPoint:
    return MeasurementPoint(
        id=uuid4(),
        series_point_id=point.series_point_id,
        plan_id=plan_id if point.plan_id else None,
        label=point.label,
        x=point.x,
        y=point.y,
        order=point.order,
    )


def copy_background(photo: Photo) -> Photo:
    return Photo(
        id=uuid4(),
        storage_key=photo.storage_key,
        taken_at=photo.taken_at,
        width=photo.width,
        height=photo.height,
        is_inherited=True,
    )
