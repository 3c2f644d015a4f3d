import pytest

from test.support.builders import build_mutation, generate_id
from test.support.order_client import RECORD_DEFAULTS


async def test_device_reading_is_stored(order_client, point_id, device_id):
    fields = {
        "source": "device",
        "deviceId": device_id,
        "mode": "stabilized",
        "value": 412.5,
        "trend": "rising",
        "takenAt": "2027-01-08T08:59:00Z",
    }

    await order_client.create_record("readings", pointId=point_id, **fields)

    [reading] = (await order_client.get_snapshot())["readings"]
    assert reading.items() >= fields.items()


async def test_future_time_is_replaced_by_the_edit_time(order_client, point_id):
    await order_client.create_record("readings", pointId=point_id, takenAt="2028-01-01T00:00:00Z")

    [reading] = (await order_client.get_snapshot())["readings"]
    assert reading["takenAt"] == "2027-01-08T09:00:00Z"


@pytest.mark.parametrize(
    "fields", [{"source": "device"}, {"source": "manual", "deviceId": generate_id()}]
)
async def test_source_that_contradicts_the_device_returns_422(order_client, point_id, fields):
    response = await order_client.post_record("readings", pointId=point_id, **fields)

    assert response.status_code == 422


async def test_device_of_another_branch_is_refused(
    order_client, point_id, create_device, other_branch_client
):
    device_id = await create_device(other_branch_client)

    response = await order_client.post_record(
        "readings", pointId=point_id, source="device", deviceId=device_id
    )

    assert response.json()["code"] == "unknown_reference"


async def test_reading_of_a_deleted_point_is_refused(order_client, point_id):
    await order_client.delete_record("points", point_id)

    response = await order_client.post_record("readings", pointId=point_id)

    assert response.json()["code"] == "record_deleted"


async def test_technician_cannot_delete_the_reading_of_another_user(
    order_client, coordinator_order_client, point_id
):
    reading_id = await coordinator_order_client.create_record("readings", pointId=point_id)

    response = await order_client.delete_record("readings", reading_id)

    assert response.json()["code"] == "not_record_owner"


async def test_push_of_many_readings_loads_their_device_once(
    technician_client, started_work_order, point_id, device_id, sql_statements
):
    fields = RECORD_DEFAULTS["readings"] | {
        "pointId": point_id,
        "source": "device",
        "deviceId": device_id,
    }
    mutations = [
        build_mutation(
            "reading.create", started_work_order, payload={"id": generate_id(), **fields}
        )
        for _ in range(50)
    ]
    sql_statements.clear()

    await technician_client.push_mutations(*mutations)

    assert sum("FROM devices" in statement for statement in sql_statements) == 1


async def test_reading_past_the_limit_is_refused(order_client, point_id, monkeypatch):
    monkeypatch.setattr("app.readings.mutations.MAX_READING_COUNT", 1)
    await order_client.create_record("readings", pointId=point_id)

    response = await order_client.post_record("readings", pointId=point_id)

    assert response.json()["code"] == "too_many_readings"
