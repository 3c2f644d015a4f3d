from app.limits import MAX_POINT_COUNT
from test.support.builders import build_mutation, generate_id
from test.support.order_client import RECORD_DEFAULTS


async def list_points(order_client):
    return (await order_client.get_snapshot())["points"]


async def test_named_point_has_no_plan(order_client):
    await order_client.create_record("points", label="Kitchen", x=None, y=None)

    [point] = await list_points(order_client)
    assert (point["label"], point["planId"]) == ("Kitchen", None)


async def test_create_with_one_coordinate_is_refused(order_client):
    response = await order_client.post_record("points", y=None)

    assert response.json()["code"] == "incomplete_coordinates"


async def test_update_that_leaves_one_coordinate_is_refused(order_client, point_id):
    response = await order_client.patch_record("points", point_id, x=None)

    assert response.json()["code"] == "incomplete_coordinates"


async def test_number_in_use_is_replaced_by_the_next_one(order_client):
    await order_client.create_record("points", order=4)

    await order_client.create_record("points", order=4)

    assert [point["order"] for point in await list_points(order_client)] == [4, 5]


async def test_update_moves_and_renames_the_point(order_client, point_id):
    await order_client.patch_record("points", point_id, label="Pit", x=0, y=1)

    [point] = await list_points(order_client)
    assert (point["label"], point["x"], point["y"]) == ("Pit", 0, 1)


async def test_point_past_the_limit_is_refused(order_client, technician_client):
    mutations = [
        build_mutation("point.create", order_client.work_order, payload={"id": generate_id()})
        for _ in range(MAX_POINT_COUNT)
    ]
    await technician_client.push_mutations(*mutations)

    response = await order_client.post_record("points")

    assert response.json()["code"] == "too_many_points"
    assert len(await list_points(order_client)) == MAX_POINT_COUNT


async def test_acceptance_12_deleting_a_point_deletes_its_readings_and_pests(
    order_client, point_id
):
    await order_client.create_record("readings", pointId=point_id)
    await order_client.create_record("pest-entries", pointId=point_id)

    await order_client.delete_record("points", point_id)

    snapshot = await order_client.get_snapshot()
    assert snapshot["points"] == snapshot["readings"] == snapshot["pestEntries"] == []


async def test_point_created_measured_and_deleted_in_one_push_leaves_nothing(
    technician_client, work_order, device_id
):
    point_id = generate_id()
    reading = RECORD_DEFAULTS["readings"] | {
        "id": generate_id(),
        "pointId": point_id,
        "source": "device",
        "deviceId": device_id,
    }

    results = await technician_client.push_mutations(
        build_mutation("point.create", work_order, payload={"id": point_id}),
        build_mutation("reading.create", work_order, payload=reading),
        build_mutation("point.delete", work_order, record_id=point_id),
    )

    snapshot = await technician_client.get_snapshot(work_order)
    assert [result["statusCode"] for result in results] == [200, 200, 200]
    assert snapshot["points"] == snapshot["readings"] == []


async def test_create_after_delete_has_no_effect(order_client):
    point_id = generate_id()
    await order_client.delete_record("points", point_id)

    await order_client.create_record("points", id=point_id)

    assert await list_points(order_client) == []


async def test_update_of_a_deleted_point_is_refused(order_client, point_id):
    await order_client.delete_record("points", point_id)

    response = await order_client.patch_record("points", point_id, x=0.1, y=0.1)

    assert response.json()["code"] == "record_deleted"


async def test_technician_cannot_delete_the_point_of_another_user(
    order_client, coordinator_order_client
):
    point_id = await coordinator_order_client.create_record("points")

    response = await order_client.delete_record("points", point_id)

    assert response.json()["code"] == "not_record_owner"
