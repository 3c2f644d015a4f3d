from io import BytesIO

import pytest
from PIL import Image

from test.support.builders import build_image, generate_id
from test.support.order_client import OrderClient


class LateRecordClient(OrderClient):
    async def list_entries(self):
        return (await self.client.get_json(f"{self.path}/late-records"))["items"]

    async def post_decision(self, action, entries=None):
        ids = [entry["id"] for entry in entries or await self.list_entries()]
        response = await self.client.post(f"{self.path}/late-records/{action}", json={"ids": ids})
        return response.raise_for_status()


@pytest.fixture
def reviewer(coordinator_client, work_order):
    return LateRecordClient(coordinator_client, work_order)


@pytest.fixture
def close_work_order(reviewer, work_order, reassign_work_order, complete_work_order):
    """Ends the technician's access to `work_order`."""

    async def close_work_order(cause):
        if cause == "reassigned":
            await reassign_work_order(work_order)
        elif cause == "completed":
            await complete_work_order(work_order)
        else:
            await reviewer.post_command("cancel")

    return close_work_order


@pytest.fixture
async def former_assignee(pending_order_client, close_work_order):
    await close_work_order("reassigned")
    return pending_order_client


async def test_list_shows_the_reading_and_its_author(reviewer, former_assignee):
    await former_assignee.post_record("readings", pointId=generate_id(), value=412)

    [entry] = await reviewer.list_entries()

    assert (entry["payload"]["value"], entry["authorName"]) == (412, "Test Technician")


@pytest.mark.parametrize(("variant", "expected_width"), [("content", 800), ("thumbnail", 400)])
async def test_late_photo_opens_before_it_is_added(
    reviewer, former_assignee, work_order, variant, expected_width
):
    await former_assignee.client.upload_photo(work_order, content=build_image((800, 600)))
    [entry] = await reviewer.list_entries()

    response = await reviewer.client.get(f"{reviewer.path}/late-records/{entry['id']}/{variant}")

    assert Image.open(BytesIO(response.content)).width == expected_width


async def test_add_replays_in_order_as_the_author(reviewer, former_assignee):
    point_id = generate_id()
    await former_assignee.post_record("points", id=point_id)
    await former_assignee.post_record("readings", pointId=point_id)

    await reviewer.post_decision("add")

    [reading] = (await reviewer.get_snapshot())["readings"]
    assert reading["createdBy"] == former_assignee.client.user_id


async def test_whole_late_visit_completes_a_reassigned_order(reviewer, former_assignee, work_order):
    await former_assignee.post_command("start")
    await former_assignee.client.patch_site_data(work_order, areaM2=40)
    await former_assignee.client.upload_photo(work_order)
    await former_assignee.post_command("complete")

    await reviewer.post_decision("add")

    assert (await reviewer.get_snapshot())["status"] == "completed"


async def test_refused_record_is_reported_and_stays_listed(reviewer, former_assignee):
    await former_assignee.post_record("readings", pointId=generate_id())
    await former_assignee.post_record("points")

    [refusal] = (await reviewer.post_decision("add")).json()["refused"]

    assert refusal["error"]["code"] == "record_not_found"
    assert [entry["id"] for entry in await reviewer.list_entries()] == [refusal["id"]]


@pytest.mark.parametrize("status", ["cancelled", "completed"])
async def test_late_start_and_complete_have_no_effect_on_a_closed_order(
    reviewer, pending_order_client, close_work_order, status
):
    await close_work_order(status)
    await pending_order_client.post_command("start")
    await pending_order_client.post_command("complete")

    await reviewer.post_decision("add")

    assert await reviewer.list_entries() == []
    assert (await reviewer.get_snapshot())["status"] == status


@pytest.mark.parametrize("cause", ["reassigned", "cancelled", "completed"])
async def test_late_fumigant_puts_the_order_in_progress_under_gas(
    reviewer, pending_order_client, close_work_order, fumigant_id, cause
):
    await close_work_order(cause)
    await pending_order_client.post_record("product-applications", productId=fumigant_id)

    await reviewer.post_decision("add")

    snapshot = await reviewer.get_snapshot()
    assert snapshot["status"] == "in_progress"
    assert snapshot["underGasSince"] is not None


@pytest.fixture
def send_cleared_fumigation(pending_order_client, fumigant_id, clock):
    async def send_cleared_fumigation():
        point_id = generate_id()
        await pending_order_client.post_record("points", id=point_id)
        await pending_order_client.post_record("product-applications", productId=fumigant_id)
        await pending_order_client.post_command("aeration")
        clock.advance_time(hours=1)
        await pending_order_client.post_record("readings", pointId=point_id)
        await pending_order_client.post_command("clearance")
        clock.advance_time(days=1)

    return send_cleared_fumigation


@pytest.mark.parametrize("cause", ["reassigned", "cancelled", "completed"])
async def test_late_clearance_is_added(
    reviewer, technician_client, close_work_order, send_cleared_fumigation, cause
):
    await close_work_order(cause)
    await send_cleared_fumigation()

    await reviewer.post_decision("add")

    assert (await reviewer.get_snapshot())["clearedBy"] == technician_client.user_id


async def test_late_cleared_fumigation_keeps_the_completion_time(
    reviewer, close_work_order, send_cleared_fumigation
):
    await close_work_order("completed")
    expected_time = (await reviewer.get_snapshot())["completedAt"]
    await send_cleared_fumigation()

    await reviewer.post_decision("add")

    snapshot = await reviewer.get_snapshot()
    assert (snapshot["status"], snapshot["completedAt"]) == ("completed", expected_time)


@pytest.mark.parametrize("cause", ["reassigned", "cancelled", "completed"])
async def test_late_treatment_run_is_added(
    reviewer, pending_order_client, close_work_order, device_id, cause
):
    [profile, *_] = (await reviewer.client.get_json("/treatment-profiles"))["items"]
    await close_work_order(cause)
    await pending_order_client.post_record(
        "treatment-runs", deviceId=device_id, profileId=profile["id"]
    )

    await reviewer.post_decision("add")

    assert len((await reviewer.get_snapshot())["treatmentRuns"]) == 1


async def test_dismiss_leaves_a_record_that_arrived_after_the_listing(reviewer, former_assignee):
    await former_assignee.post_command("start")
    listed_entries = await reviewer.list_entries()
    await former_assignee.post_record("points")

    await reviewer.post_decision("dismiss", listed_entries)

    assert [entry["type"] for entry in await reviewer.list_entries()] == ["point.create"]


@pytest.mark.parametrize("action", ["add", "dismiss"])
async def test_history_records_the_decision(reviewer, former_assignee, action):
    await former_assignee.post_record("points")

    await reviewer.post_decision(action)

    [entry, *_] = (await reviewer.client.get_json(f"{reviewer.path}/history"))["items"]
    assert (entry["type"], entry["payload"]) == (f"lateRecords.{action}", {"recordCount": 1})
