from datetime import timedelta

import pytest

from test.support.fakes import START_TIME


@pytest.fixture(autouse=True)
def fumigation(application_id):
    """The fumigant was applied at 09:00, before any other fixture of this module runs."""
    return application_id


@pytest.fixture
async def high_reading_id(order_client, point_id):
    return await order_client.create_record("readings", pointId=point_id, value=400)


@pytest.fixture
async def aeration(order_client, clock):
    """Aeration began at 10:00, and the time is 11:00."""
    clock.advance_time(hours=1)
    response = await order_client.post_command("aeration")
    clock.advance_time(hours=1)
    return response.raise_for_status()


@pytest.fixture
async def low_reading_id(order_client, point_id):
    return await order_client.create_record("readings", pointId=point_id, value=0.1)


@pytest.fixture
async def clearance(order_client, clock):
    """Clearance was issued at 11:10, and the time is 11:20."""
    clock.advance_time(minutes=10)
    response = await order_client.post_command("clearance")
    clock.advance_time(minutes=10)
    return response.raise_for_status()


aerated_order = pytest.mark.usefixtures("aeration")
measured_order = pytest.mark.usefixtures("aeration", "low_reading_id")
cleared_order = pytest.mark.usefixtures("aeration", "low_reading_id", "clearance")


async def is_under_gas(order_client):
    snapshot = await order_client.get_snapshot()
    return snapshot["underGasSince"] is not None and snapshot["clearedAt"] is None


async def test_order_under_gas_cannot_be_completed(order_client):
    response = await order_client.post_command("complete")

    assert "clearance" in response.json()["details"]["missing"]


async def test_aeration_without_a_fumigant_is_refused(pending_order_client):
    response = await pending_order_client.post_command("aeration")

    assert response.json()["code"] == "not_under_gas"


async def test_aeration_from_before_the_application_is_refused(order_client):
    response = await order_client.post_command("aeration", START_TIME - timedelta(hours=1))

    assert response.json()["code"] == "aeration_before_application"


@aerated_order
async def test_repeated_aeration_keeps_the_first_time(order_client):
    await order_client.post_command("aeration")

    assert (await order_client.get_snapshot())["aerationStartedAt"] == "2027-01-08T10:00:00Z"


@aerated_order
async def test_blocked_clearance_names_the_point_gas_and_reason(order_client, point_id):
    response = await order_client.post_command("clearance")

    expected_check = {"pointId": point_id, "gas": "PH3", "reason": "noReading"}
    assert response.json()["details"] == {"blockers": ["readings"], "checks": [expected_check]}


@measured_order
async def test_license_holder_issues_clearance(order_client, technician_client):
    await order_client.post_command("clearance")

    snapshot = await order_client.get_snapshot()
    assert snapshot["underGasSince"] is None
    assert snapshot["clearedAt"] == "2027-01-08T11:00:00Z"
    assert snapshot["clearedBy"] == technician_client.user_id


@measured_order
async def test_coordinator_without_the_license_cannot_issue_clearance(coordinator_order_client):
    response = await coordinator_order_client.post_command("clearance")

    assert response.json()["code"] == "not_license_holder"


@measured_order
async def test_clearance_3_hours_after_the_reading_is_refused(order_client, clock):
    clock.advance_time(hours=3)

    response = await order_client.post_command("clearance")

    assert response.json()["details"]["checks"][0]["reason"] == "tooOld"


@measured_order
async def test_offline_clearance_is_judged_at_its_edit_time(order_client, clock):
    issued_at = clock.now
    clock.advance_time(hours=8)

    response = await order_client.post_command("clearance", issued_at)

    assert response.status_code == 200


@cleared_order
@pytest.mark.parametrize(
    ("value", "clock_time", "is_withdrawn"),
    [
        (0.4, "11:20", True),
        (0.4, "11:05", True),
        (0.4, "11:00", True),
        (0.4, "10:30", False),
        (0.3, "11:20", False),
    ],
)
async def test_only_a_high_reading_that_is_not_superseded_withdraws_clearance(
    order_client, point_id, value, clock_time, is_withdrawn
):
    taken_at = f"2027-01-08T{clock_time}:00Z"

    await order_client.create_record("readings", pointId=point_id, value=value, takenAt=taken_at)

    assert await is_under_gas(order_client) == is_withdrawn


@cleared_order
async def test_another_application_withdraws_clearance_and_aeration(order_client, fumigant_id):
    await order_client.create_record("product-applications", productId=fumigant_id)

    assert await is_under_gas(order_client)
    assert (await order_client.get_snapshot())["aerationStartedAt"] is None


@cleared_order
async def test_deleting_the_qualifying_reading_withdraws_clearance(order_client, low_reading_id):
    await order_client.delete_record("readings", low_reading_id)

    assert await is_under_gas(order_client)


@cleared_order
async def test_deleting_the_last_point_withdraws_clearance(order_client, point_id):
    await order_client.delete_record("points", point_id)

    assert await is_under_gas(order_client)


@cleared_order
async def test_high_reading_reopens_a_completed_order(
    order_client, coordinator_order_client, complete_work_order, point_id
):
    await complete_work_order(order_client.work_order)

    await coordinator_order_client.create_record("readings", pointId=point_id, value=5)

    assert await is_under_gas(order_client)
    assert (await order_client.get_snapshot())["status"] == "in_progress"


async def test_high_reading_can_be_deleted_before_aeration(order_client, high_reading_id):
    await order_client.delete_record("readings", high_reading_id)

    assert (await order_client.get_snapshot())["readings"] == []


@pytest.fixture(params=["readings", "points", "product-applications"])
def protected_record(request, high_reading_id, point_id, application_id):
    record_ids = {
        "readings": high_reading_id,
        "points": point_id,
        "product-applications": application_id,
    }
    return request.param, record_ids[request.param]


@aerated_order
async def test_aeration_prevents_deletion(order_client, protected_record):
    response = await order_client.delete_record(*protected_record)

    assert response.json()["code"] == "locked_by_aeration"


@aerated_order
async def test_another_application_does_not_allow_deletion(
    order_client, protected_record, fumigant_id
):
    await order_client.create_record("product-applications", productId=fumigant_id)

    response = await order_client.delete_record(*protected_record)

    assert response.json()["code"] == "locked_by_aeration"
