import pytest

from test.support.builders import build_patch
from test.support.responses import get_error


@pytest.mark.usefixtures("work_order", "started_work_order", "completed_work_order")
async def test_counts_work_orders_by_status(coordinator_client):
    overview = await coordinator_client.get_json("/overview")

    assert overview["counts"] == {"pending": 1, "inProgress": 1, "completedToday": 1}


@pytest.mark.usefixtures("completed_work_order")
async def test_completed_today_restarts_at_the_branch_midnight(coordinator_client, clock):
    await coordinator_client.patch("/branch", json=build_patch(timeZone="Pacific/Auckland"))
    clock.advance_time(hours=2)

    overview = await coordinator_client.get_json("/overview")

    assert overview["counts"]["completedToday"] == 0


@pytest.mark.usefixtures("completed_work_order")
async def test_completed_today_list_omits_earlier_days(
    coordinator_client, create_work_order, complete_work_order, clock
):
    clock.advance_time(days=1)
    work_order = await create_work_order()
    await complete_work_order(work_order)

    page = await coordinator_client.get_json("/work-orders", attention="completed_today")

    assert [item["id"] for item in page["items"]] == [work_order["id"]]


async def test_review_count_is_capped(
    coordinator_client, create_work_order, complete_work_order, monkeypatch
):
    monkeypatch.setattr("app.overview.service.MAX_COUNT", 4)
    for _ in range(5):
        await complete_work_order(await create_work_order())

    overview = await coordinator_client.get_json("/overview")

    assert overview["unreviewed"]["count"] == 4


async def test_review_example_has_its_point_count(
    coordinator_client, order_client, point_id, complete_work_order
):
    await order_client.create_record("readings", pointId=point_id)
    await complete_work_order(order_client.work_order)

    [example] = (await coordinator_client.get_json("/overview"))["unreviewed"]["examples"]

    assert example["pointCount"] == 1


@pytest.mark.parametrize(
    ("expires_at", "expected_count"), [("2027-01-07", 0), ("2027-02-07", 1), ("2027-02-08", 0)]
)
async def test_counts_licenses_that_expire_within_30_days(
    coordinator_client, create_license, expires_at, expected_count
):
    await create_license(expiresAt=expires_at)

    overview = await coordinator_client.get_json("/overview")

    assert overview["expiringLicenses"]["count"] == expected_count


async def test_names_the_user_of_an_open_deletion_request(coordinator_client, technician_client):
    await technician_client.post_json("/deletion-requests")

    [example] = (await coordinator_client.get_json("/overview"))["deletionRequests"]["examples"]

    assert example["userName"] == "Test Technician"


@pytest.mark.usefixtures("license")
async def test_setup_shows_the_remaining_step(coordinator_client):
    overview = await coordinator_client.get_json("/overview")

    assert overview["setup"] == {"hasInvitedUser": True, "hasLicense": True, "hasWorkOrder": False}


@pytest.mark.usefixtures("application_id")
async def test_shows_nothing_of_another_branch(other_branch_client):
    overview = await other_branch_client.get_json("/overview")

    assert not any([*overview["counts"].values(), *overview["setup"].values()])
    assert overview["attention"] == []


@pytest.mark.parametrize("search", ["CAFE", "ca"])
async def test_suggests_each_matching_site_once(coordinator_client, create_work_order, search):
    await create_work_order(clientName="Café Lumière")
    await create_work_order(clientName="Café Lumière")
    await create_work_order(clientName="Eastgate Timber")

    page = await coordinator_client.get_json("/site-suggestions", search=search)

    assert page["items"] == [{"clientName": "Café Lumière", "addressLabel": "1 Test Street"}]


async def test_technician_cannot_list_by_attention(technician_client):
    response = await technician_client.get("/work-orders?attention=overdue")

    assert get_error(response) == (403, "coordinator_only")
