import pytest

from test.support.builders import build_mutation, generate_id
from test.support.order_client import OrderClient
from test.support.responses import get_error, list_status_codes

OUTLINE = [{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}]


def select_fields(record, *names):
    return [record[name] for name in names]


@pytest.fixture
async def source(technician_client, order_client, point_id, complete_work_order):
    """The snapshot of a completed work order with a plan, a background and findings."""
    work_order = order_client.work_order
    photo = (await technician_client.upload_photo(work_order)).json()
    await order_client.patch_plan(
        widthM=30, heightM=12, outline=OUTLINE, backgroundPhotoId=photo["id"]
    )
    await order_client.create_record("readings", pointId=point_id)
    await order_client.create_record("pest-entries", pointId=point_id)
    await technician_client.patch_site_data(
        work_order, temperatureC=18, humidityPct=60, accessNotes="Side gate"
    )
    await complete_work_order(work_order)
    return await order_client.get_snapshot()


@pytest.fixture
async def visit(technician_client, source, create_follow_up):
    return await technician_client.get_snapshot(await create_follow_up(source))


async def test_follow_up_is_a_pending_visit_of_the_same_site(source, visit):
    names = ("clientName", "addressLabel", "treatmentTypeId", "assigneeId", "licenseId")

    assert select_fields(visit, *names) == select_fields(source, *names)
    assert select_fields(visit, "status", "seriesId") == ["pending", source["id"]]


async def test_follow_up_copies_the_site_data_but_not_the_conditions(visit):
    names = ("areaM2", "accessNotes", "temperatureC", "humidityPct")

    assert select_fields(visit["siteData"], *names) == [100, "Side gate", None, None]


async def test_follow_up_copies_the_plan_but_no_findings(visit):
    assert select_fields(visit["plan"], "widthM", "heightM", "outline") == [30, 12, OUTLINE]
    assert select_fields(visit, "readings", "pestEntries") == [[], []]


async def test_copied_point_keeps_its_series_identity(source, visit):
    names = ("seriesPointId", "label", "x", "y", "order")

    assert select_fields(visit["points"][0], *names) == select_fields(source["points"][0], *names)


async def test_copied_background_can_be_downloaded(technician_client, visit):
    response = await technician_client.get(f"/photos/{visit['plan']['backgroundPhotoId']}/content")

    assert response.status_code == 200


async def test_copied_background_is_not_the_photo_of_the_visit(technician_client, visit):
    visit_client = OrderClient(technician_client, visit)
    await visit_client.post_command("start")

    response = await visit_client.post_command("complete")

    assert "photo" in response.json()["details"]["missing"]


async def test_deleting_a_copied_point_leaves_the_earlier_visit(technician_client, source, visit):
    visit_client = OrderClient(technician_client, visit)

    await visit_client.delete_record("points", visit["points"][0]["id"])

    assert (await visit_client.get_snapshot())["points"] == []
    assert (await technician_client.get_snapshot(source))["points"] == source["points"]


async def test_new_assignee_can_delete_a_copied_point(colleague_client, visit, reassign_work_order):
    await reassign_work_order(visit)
    visit_client = OrderClient(colleague_client, visit)

    response = await visit_client.delete_record("points", visit["points"][0]["id"])

    assert response.status_code == 200


async def test_follow_up_pushed_twice_creates_one_visit(coordinator_client, completed_work_order):
    payload = {"id": generate_id(), "scheduledAt": "2027-02-01T09:00:00Z"}

    results = await coordinator_client.push_mutations(
        build_mutation("workOrder.scheduleFollowUp", completed_work_order, payload=payload),
        build_mutation("workOrder.scheduleFollowUp", completed_work_order, payload=payload),
    )

    page = await coordinator_client.get_json("/work-orders", status="pending")
    assert list_status_codes(results) == [200, 200]
    assert [item["id"] for item in page["items"]] == [payload["id"]]


async def test_id_of_an_unrelated_work_order_returns_409(
    completed_work_order, work_order, post_follow_up
):
    response = await post_follow_up(completed_work_order, id=work_order["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_follow_up_of_an_open_work_order_returns_409(work_order, post_follow_up):
    assert get_error(await post_follow_up(work_order)) == (409, "invalid_status")


async def test_follow_up_after_the_license_expiry_returns_422(completed_work_order, post_follow_up):
    response = await post_follow_up(completed_work_order, scheduledAt="2031-01-01T09:00:00Z")

    assert get_error(response) == (422, "license_expires_before_visit")
