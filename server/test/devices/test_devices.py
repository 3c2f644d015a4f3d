from test.support.builders import build_patch, generate_id


async def list_devices(client):
    return (await client.get_json("/devices"))["items"]


async def test_model_defaults_to_the_bluetooth_name(technician_client, create_device):
    await create_device(technician_client)

    [device] = await list_devices(technician_client)
    assert device["model"] == "Heater"


async def test_one_serial_paired_by_two_users_is_one_device(
    technician_client, colleague_client, create_device
):
    await create_device(technician_client, "GM-1")

    await create_device(colleague_client, "GM-1")

    assert len(await list_devices(technician_client)) == 1


async def test_id_that_is_not_derived_from_the_serial_is_refused(technician_client):
    body = {"id": generate_id(), "serial": "GM-1", "deviceType": "gas_meter", "bleName": "Meter"}

    response = await technician_client.post("/devices", json=body)

    assert response.json()["code"] == "invalid_device_id"


async def test_technician_updates_the_battery_level(technician_client, device_id):
    await technician_client.patch(f"/devices/{device_id}", json=build_patch(batteryPct=78))

    [device] = await list_devices(technician_client)
    assert device["batteryPct"] == 78


async def test_device_is_hidden_from_another_branch(other_branch_client, device_id):
    response = await other_branch_client.patch(f"/devices/{device_id}", json=build_patch(model="X"))

    assert response.status_code == 404
    assert await list_devices(other_branch_client) == []
