"""A site with six months of monitoring visits, and the next one tomorrow."""

from dataclasses import replace
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from app.models import WorkOrder, WorkOrderStatus
from app.pest_entries.schemas import NO_PESTS_SPECIES
from app.work_orders.aggregate import load_work_order
from dev.demo.branch import DemoBranch
from dev.demo.orders import DemoOrder, add_order
from dev.demo.photos import draw_warehouse
from dev.demo.site_visit import DemoPoint, SiteVisit

COMPLETED_VISIT_COUNT = 6
OUTLINE_M: list[tuple[float, float]] = [(0, 0), (22, 0), (22, 9), (15, 9), (15, 14), (0, 14)]
NEXT_ORDER = DemoOrder(
    "Alder & Rye Bakery", "Unit 6, Foundry Park", "Monitoring visit", "FUM-20418", 1, "07:30"
)

# Label, position, and each species' level per visit, oldest first.
POINTS: list[tuple[str, tuple[float, float], dict[str, list[int]]]] = [
    (
        "Flour store",
        (3, 2.5),
        {"Indian meal moth": [4, 3, 2, 2, 1, 1], "Confused flour beetle": [2, 2, 1, 1, 0, 0]},
    ),
    ("Sifter", (9, 2), {"Confused flour beetle": [3, 2, 2, 1, 1, 0]}),
    ("Mixing room", (8, 7), {"Indian meal moth": [2, 1, 1, 0, 0, 0]}),
    ("Ovens", (15, 3.5), {}),
    ("Loading door", (20.5, 6.5), {"House mouse": [0, 0, 1, 1, 2, 3]}),
    ("Wash area", (2.5, 11.5), {"German cockroach": [1, 2, 1, 0, 0, 0]}),
    ("Packing bench", (12.5, 11), {"House mouse": [0, 0, 0, 0, 0, 1]}),
]


async def add_repeat_visits(branch: DemoBranch) -> None:
    next_visit_at = branch.get_local_time(NEXT_ORDER.day_offset, NEXT_ORDER.clock_time)
    first_visit_at = next_visit_at - relativedelta(months=COMPLETED_VISIT_COUNT)
    day_offset = NEXT_ORDER.day_offset - (next_visit_at - first_visit_at).days
    series_id = await add_order(branch, replace(NEXT_ORDER, day_offset=day_offset))

    coordinator_branch = replace(branch, technician=branch.coordinator)
    booking = SiteVisit(coordinator_branch, series_id, first_visit_at)
    await booking.push_patch("workOrder.update", repeat_interval="month")
    await add_site_details(SiteVisit(branch, series_id, first_visit_at))

    work_order_id = series_id
    for visit_index in range(COMPLETED_VISIT_COUNT):
        await complete_visit(branch, work_order_id, visit_index)
        pending_visits = await branch.session.scalars(
            select(WorkOrder).filter_by(series_id=series_id, status=WorkOrderStatus.PENDING)
        )
        work_order_id = pending_visits.one().id

    # The first visit's month can be too short to have tomorrow's day.
    if first_visit_at.day != next_visit_at.day:
        booking = SiteVisit(coordinator_branch, work_order_id, branch.now)
        await booking.push_patch("workOrder.update", scheduled_at=next_visit_at)


async def add_site_details(visit: SiteVisit) -> None:
    await visit.push_patch(
        "siteData.update",
        area_m2=273,
        volume_m3=1230,
        site_contact_role="Head baker",
        access_notes="Ring at the loading door. Hairnet and overshoes inside.",
    )
    await visit.add_plan(OUTLINE_M, [DemoPoint(label, position) for label, position, _ in POINTS])


async def complete_visit(branch: DemoBranch, work_order_id: UUID, visit_index: int) -> None:
    work_order = await load_work_order(branch.session, work_order_id=work_order_id)
    point_ids = {point.label: point.id for point in work_order.points}
    visit = SiteVisit(branch, work_order_id, work_order.scheduled_at)
    await visit.push_edit("workOrder.start")
    await visit.add_photo(draw_warehouse(), "Flour store, emptied for cleaning")
    for label, _, species_levels in POINTS:
        visit.advance_time(minutes=7)
        findings = [(name, levels[visit_index]) for name, levels in species_levels.items()]
        active_findings = [(species, level) for species, level in findings if level]
        for species, level in active_findings or [(NO_PESTS_SPECIES, 0)]:
            await visit.push_create(
                "pestEntry.create", point_id=point_ids[label], species=species, level=level
            )
    await visit.push_edit("workOrder.complete")
