import pytest

from test.support.responses import get_error


async def list_codes(client, **params):
    return [item["code"] for item in (await client.get_json("/work-orders", **params))["items"]]


async def test_list_is_sorted_by_scheduled_time(technician_client, create_work_order):
    later = await create_work_order(scheduledAt="2027-02-02T09:00:00Z")
    earlier = await create_work_order(scheduledAt="2027-02-01T09:00:00Z")

    assert await list_codes(technician_client) == [earlier["code"], later["code"]]


async def test_list_filters_by_status(technician_client, work_order, started_work_order):
    assert await list_codes(technician_client, status="pending") == [work_order["code"]]


async def test_list_filters_by_license(
    technician_client, work_order, create_license, create_work_order
):
    await create_work_order(licenseId=(await create_license())["id"])

    codes = await list_codes(technician_client, licenseId=work_order["licenseId"])

    assert codes == [work_order["code"]]


async def test_scheduled_range_excludes_its_end(coordinator_client, create_work_order):
    first = await create_work_order(scheduledAt="2027-02-01T00:00:00Z")
    second = await create_work_order(scheduledAt="2027-02-02T00:00:00Z")

    codes = await list_codes(
        coordinator_client, scheduledFrom=first["scheduledAt"], scheduledTo=second["scheduledAt"]
    )

    assert codes == [first["code"]]


@pytest.mark.parametrize(
    "search", ["wo-1002", "MULLER", "mu\u0308ller", " quay  café ", "müller's", "%", "_", "\\"]
)
async def test_search_matches_text_as_typed(
    coordinator_client, work_order, create_work_order, search
):
    await create_work_order(clientName="Müller’s 100% Cafe", addressLabel="Unit_4\\B North Quay")

    assert await list_codes(coordinator_client, search=search) == ["WO-1002"]


@pytest.mark.parametrize("direction", ["ascending", "descending"])
async def test_pages_hold_each_simultaneous_work_order_once(
    coordinator_client, create_work_order, direction
):
    expected_codes = [(await create_work_order())["code"] for _ in range(4)]
    params = {"limit": 2, "direction": direction}

    first = await coordinator_client.get_json("/work-orders", **params)
    second = await coordinator_client.get_json("/work-orders", cursor=first["nextCursor"], **params)

    assert sorted(item["code"] for item in first["items"] + second["items"]) == expected_codes
    assert second["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "é", "WzEsMl0="])
async def test_invalid_cursor_returns_422(coordinator_client, cursor):
    response = await coordinator_client.get("/work-orders", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")
