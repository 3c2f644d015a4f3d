import pytest

from test.support.builders import build_patch
from test.support.responses import get_error


async def patch_work_order(client, work_order, **values):
    return await client.patch(f"/work-orders/{work_order['id']}", json=build_patch(**values))


async def test_assignee_sees_a_new_work_order_as_pending(technician_client, work_order):
    assert (await technician_client.get_snapshot(work_order))["status"] == "pending"


async def test_codes_are_sequential(create_work_order):
    codes = [(await create_work_order())["code"] for _ in range(2)]

    assert codes == ["WO-1001", "WO-1002"]


async def test_repeated_create_does_not_overwrite(work_order, create_work_order):
    repeated = await create_work_order(id=work_order["id"], clientName="Other client")

    assert (repeated["code"], repeated["clientName"]) == ("WO-1001", "Test client")


@pytest.mark.parametrize(
    ("field", "value"),
    [("clientName", "  "), ("addressLabel", "x" * 301), ("scheduledAt", "2027-01-08T09:00:00")],
    ids=["blank", "too long", "no offset"],
)
async def test_invalid_field_is_named(coordinator_client, build_work_order, field, value):
    body = build_work_order(**{field: value})

    response = await coordinator_client.post("/work-orders", json=body)

    assert [error["field"] for error in response.json()["details"]["fields"]] == [field]


async def test_license_must_be_held_by_the_assignee(
    coordinator_client, colleague_client, build_work_order
):
    body = build_work_order(assigneeId=colleague_client.user_id)

    response = await coordinator_client.post("/work-orders", json=body)

    assert get_error(response) == (422, "license_not_held")


async def test_license_must_be_valid_on_the_scheduled_date(coordinator_client, work_order):
    response = await patch_work_order(
        coordinator_client, work_order, scheduledAt="2030-01-02T09:00:00Z"
    )

    assert get_error(response) == (422, "license_expires_before_visit")


async def test_edit_reaches_the_next_pull(coordinator_client, technician_client, work_order):
    known_versions = {work_order["id"]: work_order["version"]}

    await patch_work_order(coordinator_client, work_order, notes="Use gate B")

    [snapshot] = (await technician_client.pull_changes(knownVersions=known_versions))["snapshots"]
    assert snapshot["notes"] == "Use gate B"


async def test_rejected_edit_changes_no_field(coordinator_client, work_order):
    expected_snapshot = await coordinator_client.get_snapshot(work_order)

    await patch_work_order(
        coordinator_client, work_order, notes="Changed", scheduledAt="2030-01-02T09:00:00Z"
    )

    assert await coordinator_client.get_snapshot(work_order) == expected_snapshot


async def test_assignee_cannot_change_without_the_license(
    coordinator_client, colleague_client, work_order
):
    response = await patch_work_order(
        coordinator_client, work_order, assigneeId=colleague_client.user_id
    )

    assert response.status_code == 422


async def test_new_assignee_sees_the_earlier_field_work(
    technician_client, colleague_client, work_order, reassign_work_order
):
    await technician_client.patch_site_data(work_order, areaM2=132)

    await reassign_work_order(work_order)

    assert (await colleague_client.get_snapshot(work_order))["siteData"]["areaM2"] == 132
