"""A fumigation under gas, a cleared fumigation and a completed heat treatment."""

from datetime import datetime, timedelta

from sqlalchemy import select

from app.models import Product, TreatmentProfile
from app.pest_entries.schemas import NO_PESTS_SPECIES
from app.treatment_types.schemas import ExposureTarget
from dev.demo import photos
from dev.demo.branch import DemoBranch
from dev.demo.equipment import (
    FUMIGANT_NAME,
    GAS_METER_SERIAL,
    THERMO_HYGROMETER_SERIAL,
    TREATMENT_UNIT_SERIAL,
    get_device_id,
)
from dev.demo.orders import DemoOrder, add_order
from dev.demo.site_visit import DemoPoint, SiteVisit

GAS_TARGET = ExposureTarget(quantity="PH3", unit="ppm", threshold=300, duration_min=7 * 24 * 60)
HEAT_TARGET = ExposureTarget(quantity="temperature", unit="°C", threshold=50, duration_min=90)

# Each row of a VALUES table is one round of readings, with one column per point.
# fmt: off
GRAIN_STORE = DemoOrder("Northfield Grain Co-op", "Flat store 3, 14 Mill Lane",
                        "Phosphine fumigation", "FUM-20418", 0, "08:00",
                        "410 t of milling wheat. Read the sampling lines from outside the store.")
GRAIN_STORE_POINTS = [
    DemoPoint("North door", (1.9, 2), NO_PESTS_SPECIES),
    DemoPoint("Roof vent", (6, 2), "Indian meal moth", 1),
    DemoPoint("Fan duct", (10, 2)),
    DemoPoint("Elevator boot", (10, 5.2), "Rice weevil", 3),
    DemoPoint("Intake pit", (5.7, 6.3), "Rice weevil", 4, "Live adults along the conveyor"),
    DemoPoint("West wall", (1.9, 6.3), "House mouse", 2, "Droppings on the ledge"),
    DemoPoint("Loading door", (1.9, 11)),
    DemoPoint("South bay", (6.1, 11)),
]
GRAIN_STORE_VALUES: list[list[float]] = [
    [0, 0, 0, 0, 0, 0, 0, 0],
    [352, 421, 388, 335, 190, 364, 318, 402],
    [590, 692, 641, 552, 381, 604, 515, 668],
    [661, 742, 705, 618, 480, 676, 574, 721],
    [622, 701, 668, 590, 471, 640, 548, 684],
    [571, 648, 615, 546, 438, 588, 507, 633],
    [520, 601, 566, 502, 412, 541, 468, 584],
]

FLOUR_STORE = DemoOrder("Millbrook Foods", "Flour warehouse, 3 Station Yard",
                        "Phosphine fumigation", "FUM-20418", -11, "09:00",
                        "Bagged flour under sheets. Quality assurance needs the report.")
FLOUR_STORE_POINTS = [
    DemoPoint("Stack top, west", (2, 2), "Mediterranean flour moth (mill moth)", 1),
    DemoPoint("Stack core", (7, 2.5), "Red flour beetle", 3, "Larvae in the bag seams"),
    DemoPoint("Stack top, east", (12, 2), NO_PESTS_SPECIES),
    DemoPoint("Dock door", (12, 6), NO_PESTS_SPECIES),
    DemoPoint("Pallet base", (7, 6), "Red flour beetle", 2, "Spillage under the pallets"),
    DemoPoint("Floor drain", (2, 6), "Sawtoothed grain beetle", 1),
]
FLOUR_STORE_VALUES: list[list[float]] = [
    [540, 410, 562, 388, 455, 430],
    [735, 648, 751, 590, 672, 640],
    [702, 661, 718, 561, 650, 612],
    [648, 627, 660, 512, 603, 566],
    [590, 581, 604, 463, 552, 515],
    [537, 534, 548, 418, 503, 468],
    [486, 489, 497, 377, 458, 424],
    [441, 446, 450, 339, 416, 385],
    [398, 407, 408, 306, 377, 348],
]

GUEST_HOUSE = DemoOrder("Kestrel Guest House", "Room 4, 9 Heron Walk", "Heat treatment",
                        "FUM-20418", -2, "09:30", "Bed bugs confirmed by housekeeping.")
GUEST_HOUSE_POINTS = [
    DemoPoint("Headboard", (1.5, 0.7), "Common bed bug", 3, "Live insects behind the fixings"),
    DemoPoint("Mattress core", (1.5, 2.2), "Common bed bug", 2),
    DemoPoint("Curtain hem", (4.8, 0.7), "Common bed bug", 1),
    DemoPoint("Wardrobe", (4.8, 4), NO_PESTS_SPECIES),
]
GUEST_HOUSE_VALUES: list[list[float]] = [
    [41.2, 33.5, 43.8, 38.1],
    [52.4, 45.9, 53.6, 50.3],
    [55.7, 51.2, 56.1, 54.4],
    [56.2, 53.8, 56.4, 55.6],
    [56.3, 55.1, 56.5, 56.0],
    [56.1, 55.6, 56.3, 56.1],
]
# fmt: on


async def start_visit(
    branch: DemoBranch, order: DemoOrder, target: ExposureTarget, started_at: datetime
) -> SiteVisit:
    visit = SiteVisit(branch, await add_order(branch, order), started_at)
    edited_at = started_at - timedelta(days=1)
    await branch.push_edit(
        branch.coordinator,
        edited_at,
        "workOrder.update",
        work_order_id=visit.work_order_id,
        payload={"exposure_target": {"value": target, "edited_at": edited_at}},
    )
    await visit.push_edit("workOrder.start")
    visit.advance_time(minutes=15)
    return visit


async def apply_fumigant(visit: SiteVisit, **values: object) -> None:
    products = await visit.branch.session.scalars(select(Product).filter_by(name=FUMIGANT_NAME))
    product = products.one()
    visit.advance_time(minutes=25)
    await visit.push_create(
        "productApplication.create",
        product_id=product.id,
        unit=product.default_unit,
        method=product.default_method,
        **values,
    )


async def add_active_fumigation(branch: DemoBranch) -> None:
    started_at = branch.now - timedelta(days=3, hours=3)
    visit = await start_visit(branch, GRAIN_STORE, GAS_TARGET, started_at)
    await visit.push_patch(
        "siteData.update",
        area_m2=132,
        volume_m3=790,
        temperature_c=21.5,
        humidity_pct=58,
        site_contact_role="Store manager",
        access_notes="Gate B, ask at the weighbridge",
    )
    await visit.add_plan([(0, 0), (12, 0), (12, 7), (8, 7), (8, 13), (0, 13)], GRAIN_STORE_POINTS)
    await visit.add_photo(photos.draw_grain_store(), "Sampling lines in place before sealing")
    await apply_fumigant(
        visit, amount=3.55, lot="A2291", treated_site="Milling wheat", target_pest="Rice weevil"
    )
    for values in GRAIN_STORE_VALUES:
        await visit.add_readings(GAS_METER_SERIAL, GAS_TARGET.quantity, GAS_TARGET.unit, values)
        visit.advance_time(hours=12)


async def add_cleared_fumigation(branch: DemoBranch) -> None:
    started_at = branch.get_local_time(FLOUR_STORE.day_offset, FLOUR_STORE.clock_time)
    visit = await start_visit(branch, FLOUR_STORE, GAS_TARGET, started_at)
    await visit.push_patch(
        "siteData.update",
        area_m2=112,
        volume_m3=390,
        temperature_c=22,
        humidity_pct=54,
        site_contact_role="Quality manager",
        access_notes="Sign in at the gatehouse. Hairnets are required.",
    )
    await visit.add_plan([(0, 0), (14, 0), (14, 8), (0, 8)], FLOUR_STORE_POINTS)
    await apply_fumigant(
        visit, amount=1.75, lot="A2264", treated_site="Bagged flour", target_pest="Red flour beetle"
    )
    await visit.add_photo(photos.draw_sheeted_stack(), "Stack sheeted, sealed and signed")
    for values in FLOUR_STORE_VALUES:
        visit.advance_time(days=1)
        await visit.add_readings(GAS_METER_SERIAL, GAS_TARGET.quantity, GAS_TARGET.unit, values)

    visit.advance_time(minutes=30)
    await visit.push_edit("aeration.start")
    visit.advance_time(hours=25)
    residual_values = [0, 0.12, 0, 0, 0.08, 0.05]
    await visit.add_readings(
        GAS_METER_SERIAL, GAS_TARGET.quantity, GAS_TARGET.unit, residual_values
    )
    visit.advance_time(minutes=12)
    await visit.push_edit("clearance.issue")
    visit.advance_time(minutes=20)
    await visit.push_edit("workOrder.complete")


async def add_heat_treatment(branch: DemoBranch) -> None:
    started_at = branch.get_local_time(GUEST_HOUSE.day_offset, GUEST_HOUSE.clock_time)
    visit = await start_visit(branch, GUEST_HOUSE, HEAT_TARGET, started_at)
    await visit.push_patch(
        "siteData.update",
        area_m2=30,
        volume_m3=78,
        temperature_c=19.5,
        humidity_pct=47,
        site_contact_role="Head housekeeper",
        access_notes="Collect the key at reception.",
    )
    await visit.add_plan([(0, 0), (6, 0), (6, 5), (0, 5)], GUEST_HOUSE_POINTS)
    await visit.add_photo(photos.draw_heated_bedroom(), "Bed stripped and heater in position")

    profile_id = await branch.session.scalar(
        select(TreatmentProfile.id).filter_by(name="Bed bug heat")
    )
    device_id = get_device_id(branch, TREATMENT_UNIT_SERIAL)
    run_id = await visit.push_create(
        "treatmentRun.create", device_id=device_id, profile_id=profile_id
    )
    await visit.push_patch("treatmentRun.update", run_id, state="running")
    for values in GUEST_HOUSE_VALUES:
        visit.advance_time(minutes=30)
        await visit.add_readings(
            THERMO_HYGROMETER_SERIAL, HEAT_TARGET.quantity, HEAT_TARGET.unit, values
        )
    await visit.push_patch("treatmentRun.update", run_id, state="finished")
    visit.advance_time(minutes=35)
    await visit.push_edit("workOrder.complete")
