import asyncio

import pytest

from test.support.builders import build_mutation, build_patch
from test.support.order_client import OrderClient


@pytest.fixture
def list_pending_visits(coordinator_client):
    async def list_pending_visits():
        return (await coordinator_client.get_json("/work-orders", status="pending"))["items"]

    return list_pending_visits


@pytest.fixture
def update_work_order(coordinator_client):
    async def update_work_order(work_order, **values):
        path = f"/work-orders/{work_order['id']}"
        (await coordinator_client.patch(path, json=build_patch(**values))).raise_for_status()

    return update_work_order


@pytest.fixture
async def first_visit(create_work_order, complete_work_order):
    """A completed monthly visit on 31 January."""
    work_order = await create_work_order(repeatInterval="month", scheduledAt="2027-01-31T07:30:00Z")
    await complete_work_order(work_order)
    return work_order


@pytest.fixture
async def second_visit(first_visit, list_pending_visits):
    [visit] = await list_pending_visits()
    return visit


def list_schedules(visits):
    return [(visit["scheduledAt"], visit["repeatInterval"]) for visit in visits]


async def test_work_order_without_an_interval_does_not_repeat(
    completed_work_order, list_pending_visits
):
    assert await list_pending_visits() == []


async def test_complete_creates_the_next_visit_of_the_series(first_visit, second_visit):
    assert second_visit["seriesId"] == first_visit["id"]
    assert list_schedules([second_visit]) == [("2027-02-28T07:30:00Z", "month")]


async def test_visit_after_february_returns_to_the_month_end(
    second_visit, complete_work_order, list_pending_visits
):
    await complete_work_order(second_visit)

    assert list_schedules(await list_pending_visits()) == [("2027-03-31T07:30:00Z", "month")]


async def test_rescheduled_visit_repeats_from_its_new_time(
    second_visit, update_work_order, complete_work_order, list_pending_visits
):
    await update_work_order(second_visit, scheduledAt="2027-02-10T14:00:00Z")

    await complete_work_order(second_visit)

    assert list_schedules(await list_pending_visits()) == [("2027-03-10T14:00:00Z", "month")]


async def test_visit_completed_months_late_repeats_in_the_future(
    create_work_order, complete_work_order, list_pending_visits
):
    work_order = await create_work_order(repeatInterval="month", scheduledAt="2026-09-05T07:30:00Z")

    await complete_work_order(work_order)

    assert list_schedules(await list_pending_visits()) == [("2027-02-05T07:30:00Z", "month")]


async def test_replayed_and_concurrent_completes_create_one_visit(
    technician_client, create_work_order, list_pending_visits
):
    work_order = await create_work_order(repeatInterval="week")
    await technician_client.post_json(f"/work-orders/{work_order['id']}/start")
    await technician_client.patch_site_data(work_order, areaM2=100)
    await technician_client.upload_photo(work_order)
    complete = build_mutation("workOrder.complete", work_order)
    mutations = [complete, complete, build_mutation("workOrder.complete", work_order)]

    await asyncio.gather(*map(technician_client.push_mutations, mutations))

    assert len(await list_pending_visits()) == 1


async def test_complete_added_from_late_records_creates_the_next_visit_of_the_new_assignee(
    technician_client,
    colleague_client,
    coordinator_client,
    create_work_order,
    reassign_work_order,
    list_pending_visits,
):
    work_order = await create_work_order(repeatInterval="week")
    await reassign_work_order(work_order)
    former_assignee = OrderClient(technician_client, work_order)
    await former_assignee.post_command("start")
    await technician_client.patch_site_data(work_order, areaM2=100)
    await technician_client.upload_photo(work_order)
    await former_assignee.post_command("complete")
    path = f"/work-orders/{work_order['id']}/late-records"
    entry_ids = [entry["id"] for entry in (await coordinator_client.get_json(path))["items"]]

    await coordinator_client.post(f"{path}/add", json={"ids": entry_ids})

    assert [visit["assigneeId"] for visit in await list_pending_visits()] == [
        colleague_client.user_id
    ]


async def test_visit_is_created_although_the_license_expires_before_it(
    create_license, create_work_order, complete_work_order, list_pending_visits
):
    license = await create_license(expiresAt="2027-01-20")
    work_order = await create_work_order(repeatInterval="month", licenseId=license["id"])

    await complete_work_order(work_order)

    assert [visit["licenseId"] for visit in await list_pending_visits()] == [license["id"]]


async def test_removing_the_interval_ends_the_series(
    second_visit, update_work_order, complete_work_order, list_pending_visits
):
    await update_work_order(second_visit, repeatInterval=None)

    await complete_work_order(second_visit)

    assert await list_pending_visits() == []


async def test_removing_the_interval_of_a_completed_visit_reaches_the_open_one(
    first_visit, update_work_order, list_pending_visits
):
    await update_work_order(first_visit, repeatInterval=None)

    assert list_schedules(await list_pending_visits()) == [("2027-02-28T07:30:00Z", None)]


async def test_follow_up_on_another_day_does_not_end_the_series(
    first_visit, second_visit, create_follow_up, complete_work_order, list_pending_visits
):
    await create_follow_up(first_visit, scheduledAt="2027-03-05T10:00:00Z")

    await complete_work_order(second_visit)

    assert list_schedules(await list_pending_visits()) == [
        ("2027-03-05T10:00:00Z", None),
        ("2027-03-31T07:30:00Z", "month"),
    ]


async def test_follow_up_on_the_repeat_day_becomes_the_recurring_visit(
    first_visit, second_visit, create_follow_up, complete_work_order, list_pending_visits
):
    await create_follow_up(first_visit, scheduledAt="2027-03-31T10:00:00Z")

    await complete_work_order(second_visit)

    assert list_schedules(await list_pending_visits()) == [("2027-03-31T10:00:00Z", "month")]


async def test_follow_ups_concurrent_with_complete_all_succeed(
    first_visit, second_visit, create_follow_up, complete_work_order, list_pending_visits
):
    async def create_follow_ups():
        for day in range(10, 20):
            await create_follow_up(first_visit, scheduledAt=f"2027-03-{day}T10:00:00Z")

    await asyncio.gather(create_follow_ups(), complete_work_order(second_visit))

    assert len({visit["code"] for visit in await list_pending_visits()}) == 11


async def test_completing_a_reopened_visit_creates_no_second_visit(
    technician_client,
    coordinator_client,
    first_visit,
    second_visit,
    fumigant_id,
    update_work_order,
    list_pending_visits,
    clock,
):
    await update_work_order(second_visit, repeatInterval=None)
    await OrderClient(coordinator_client, first_visit).create_record(
        "product-applications", productId=fumigant_id
    )
    order_client = OrderClient(technician_client, first_visit)
    await order_client.post_command("aeration")
    clock.advance_time(hours=1)
    await order_client.create_record("readings", pointId=await order_client.create_record("points"))
    await order_client.post_command("clearance")

    response = await order_client.post_command("complete")

    assert response.status_code == 200
    assert len(await list_pending_visits()) == 1
