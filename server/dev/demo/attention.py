"""A reported problem, late field records and a deletion request, for the overview."""

from dataclasses import replace
from datetime import timedelta

from app.models import DeletionRequest
from app.users.schemas import UserInvite
from app.users.service import create_user
from dev.demo.branch import DemoBranch
from dev.demo.orders import DemoOrder, add_order
from dev.demo.photos import draw_warehouse
from dev.demo.site_visit import SiteVisit

BLOCKED_ORDER = DemoOrder(
    "Canalside Logistics", "Unit 4, Canal Wharf", "General inspection", "STR-8054", -1, "14:00"
)
CANCELLED_ORDER = DemoOrder(
    "Ashby Flour Mill", "Packing hall, 9 Mill Lane", "General inspection", "STR-8054", -1, "09:30"
)


async def add_reported_problem(branch: DemoBranch) -> None:
    visit = await add_colleague_visit(branch, BLOCKED_ORDER)
    await visit.push_edit("workOrder.start")
    visit.advance_time(minutes=20)
    reason = "The bonded store is locked and the key holder is away until next week."
    await visit.push_edit("workOrder.reportProblem", payload={"reason": reason})


async def add_late_records(branch: DemoBranch) -> None:
    """The coordinator cancels a visit that the colleague, who is offline, then carries out."""
    visit = await add_colleague_visit(
        replace(branch, expected_error_code="work_order_cancelled"), CANCELLED_ORDER
    )
    await branch.push_edit(
        branch.coordinator, visit.now, "workOrder.cancel", work_order_id=visit.work_order_id
    )
    visit.advance_time(minutes=10)
    await visit.push_edit("workOrder.start")
    await visit.push_patch("siteData.update", area_m2=310, site_contact_role="Shift manager")
    await visit.add_photo(draw_warehouse(), "Racking beside the bagging line")
    visit.advance_time(minutes=15)
    point_id = await visit.push_create("point.create", label="Bagging line")
    await visit.push_create(
        "pestEntry.create", point_id=point_id, species="Red flour beetle", level=2
    )
    await visit.push_create(
        "reading.create",
        point_id=point_id,
        source="manual",
        instrument="Probe thermometer",
        mode="instant",
        quantity="T",
        unit="°C",
        value=23.5,
    )


async def add_deletion_request(branch: DemoBranch) -> None:
    invite = UserInvite(email="leaver@example.com", display_name="Priya Nair")
    requested_at = branch.now - timedelta(days=1)
    user = await create_user(
        branch.session, branch_id=branch.coordinator.branch_id, body=invite, now=requested_at
    )
    user.last_synced_at = requested_at
    branch.session.add(
        DeletionRequest(branch_id=user.branch_id, user_id=user.id, created_at=requested_at)
    )
    await branch.session.commit()


async def add_colleague_visit(branch: DemoBranch, order: DemoOrder) -> SiteVisit:
    return SiteVisit(
        replace(branch, technician=branch.colleague),
        await add_order(branch, order),
        branch.get_local_time(order.day_offset, order.clock_time),
    )
