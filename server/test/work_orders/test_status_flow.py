from test.support.responses import get_error


async def send_command(client, work_order, command, headers=None):
    return await client.post(f"/work-orders/{work_order['id']}/{command}", headers=headers)


async def test_start_records_the_time_of_the_edit(technician_client, work_order):
    headers = {"X-Edited-At": "2027-01-08T09:30:00+02:00"}

    await send_command(technician_client, work_order, "start", headers)

    snapshot = await technician_client.get_snapshot(work_order)
    assert (snapshot["status"], snapshot["startedAt"]) == ("in_progress", "2027-01-08T07:30:00Z")


async def test_second_start_succeeds_with_no_effect(technician_client, started_work_order, clock):
    clock.advance_time(hours=1)

    response = await send_command(technician_client, started_work_order, "start")

    snapshot = await technician_client.get_snapshot(started_work_order)
    assert (response.status_code, snapshot["startedAt"]) == (200, "2027-01-08T09:00:00Z")


async def test_pending_work_order_cannot_be_completed(technician_client, work_order):
    response = await send_command(technician_client, work_order, "complete")

    assert get_error(response) == (409, "invalid_status")


async def test_incomplete_work_order_lists_what_is_missing(technician_client, started_work_order):
    response = await send_command(technician_client, started_work_order, "complete")

    assert get_error(response) == (409, "work_order_incomplete")
    assert response.json()["details"]["missing"] == ["size", "photo"]


async def test_zero_volume_and_a_photo_complete_a_work_order(technician_client, started_work_order):
    await technician_client.patch_site_data(started_work_order, volumeM3=0)
    await technician_client.upload_photo(started_work_order)

    await send_command(technician_client, started_work_order, "complete")

    assert (await technician_client.get_snapshot(started_work_order))["status"] == "completed"


async def test_technician_cannot_edit_a_completed_work_order(
    technician_client, completed_work_order
):
    response = await technician_client.patch_site_data(completed_work_order, areaM2=1)

    assert get_error(response) == (409, "work_order_completed")


async def test_coordinator_corrects_a_completed_work_order(
    coordinator_client, completed_work_order
):
    await coordinator_client.patch_site_data(completed_work_order, areaM2=1)

    snapshot = await coordinator_client.get_snapshot(completed_work_order)
    assert (snapshot["status"], snapshot["siteData"]["areaM2"]) == ("completed", 1)


async def test_cancelled_work_order_cannot_be_started(
    coordinator_client, technician_client, work_order
):
    await send_command(coordinator_client, work_order, "cancel")

    response = await send_command(technician_client, work_order, "start")

    assert get_error(response) == (409, "work_order_cancelled")


async def test_started_work_order_cannot_be_cancelled(coordinator_client, started_work_order):
    response = await send_command(coordinator_client, started_work_order, "cancel")

    assert get_error(response) == (409, "invalid_status")
