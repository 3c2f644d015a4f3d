import pytest

from test.support.builders import generate_id
from test.support.order_client import OrderClient

TWO_VERTICES = [{"x": 0, "y": 0}, {"x": 1, "y": 0.5}]


async def get_plan(order_client):
    return (await order_client.get_snapshot())["plan"]


async def test_first_patch_without_sides_uses_the_default_size(order_client):
    await order_client.patch_plan(outline=TWO_VERTICES)

    plan = await get_plan(order_client)
    assert (plan["widthM"], plan["heightM"]) == (20, 15)


async def test_resizing_keeps_the_outline(order_client):
    await order_client.patch_plan(outline=TWO_VERTICES)

    await order_client.patch_plan(widthM=40)

    plan = await get_plan(order_client)
    assert (plan["widthM"], plan["outline"]) == (40, TWO_VERTICES)


@pytest.mark.parametrize(
    "values",
    [
        {"widthM": 0},
        {"heightM": 2001},
        {"outline": [{"x": 1.1, "y": 0}]},
        {"outline": [{"x": 0, "y": 0}] * 201},
    ],
)
async def test_value_out_of_range_returns_422(order_client, values):
    response = await order_client.patch_plan(**values)

    assert response.status_code == 422


async def test_background_can_be_set_before_its_photo_is_uploaded(order_client):
    photo_id = generate_id()

    await order_client.patch_plan(backgroundPhotoId=photo_id)

    assert (await get_plan(order_client))["backgroundPhotoId"] == photo_id


async def test_background_of_another_order_is_refused_without_creating_a_plan(
    order_client, technician_client, work_order
):
    photo_id = (await technician_client.upload_photo(work_order)).json()["id"]

    response = await order_client.patch_plan(backgroundPhotoId=photo_id)

    assert response.json()["code"] == "unknown_reference"
    assert await get_plan(order_client) is None


async def test_deleted_photo_gives_no_background(order_client, technician_client):
    photo_id = (await technician_client.upload_photo(order_client.work_order)).json()["id"]
    await technician_client.delete(f"/photos/{photo_id}")

    await order_client.patch_plan(backgroundPhotoId=photo_id)

    assert (await get_plan(order_client))["backgroundPhotoId"] is None


async def test_acceptance_7_outline_of_2_vertices_blocks_completion(
    technician_client, create_work_order
):
    work_order = await create_work_order(treatment_type="Monitoring visit")
    order_client = OrderClient(technician_client, work_order)
    await order_client.post_command("start")
    await order_client.patch_plan(outline=TWO_VERTICES)

    response = await order_client.post_command("complete")

    assert "outline" in response.json()["details"]["missing"]


async def test_point_can_be_placed_before_the_plan_arrives(order_client):
    await order_client.create_record("points", x=0.25, y=0.5)

    await order_client.patch_plan(widthM=40)

    snapshot = await order_client.get_snapshot()
    [point] = snapshot["points"]
    assert (point["x"], point["planId"]) == (0.25, snapshot["plan"]["id"])
