import pytest

from test.support.builders import build_patch


@pytest.fixture
async def former_assignee_client(
    coordinator_client, create_member_client, create_license, license, order_client
):
    client = await create_member_client("former@example.com", "Former Assignee")
    for held_license in (await create_license(holderId=client.user_id, number="OLD-1"), license):
        patch = build_patch(assigneeId=held_license["holderId"], licenseId=held_license["id"])
        (await coordinator_client.patch(order_client.path, json=patch)).raise_for_status()
    return client


@pytest.fixture
async def deactivated_client(coordinator_client, create_member_client):
    client = await create_member_client("left@example.com", "Deactivated User", "coordinator")
    await client.post_json("/deletion-requests")
    await coordinator_client.post_json(f"/users/{client.user_id}/deactivate")
    return client


@pytest.fixture
async def record_ids(
    coordinator_client,
    former_assignee_client,
    deactivated_client,
    order_client,
    point_id,
    device_id,
    fumigant_id,
    application_id,
):
    """One record of each kind, by the name that the route table uses."""
    work_order = order_client.work_order
    create_record = order_client.create_record

    async def get_first_id(path):
        return (await coordinator_client.get_json(path))["items"][0]["id"]

    await former_assignee_client.upload_photo(work_order)
    profile_id = await get_first_id("/treatment-profiles")
    return {
        "application": application_id,
        "assignee": work_order["assigneeId"],
        "deletion_request": await get_first_id("/deletion-requests"),
        "device": device_id,
        "export_type": "orders",
        "late_record": await get_first_id(f"{order_client.path}/late-records"),
        "license": work_order["licenseId"],
        "order": work_order["id"],
        "pest_entry": await create_record("pest-entries", pointId=point_id),
        "photo": (await order_client.client.upload_photo(work_order)).json()["id"],
        "point": point_id,
        "product": fumigant_id,
        "profile": profile_id,
        "reading": await create_record("readings", pointId=point_id),
        "run": await create_record("treatment-runs", deviceId=device_id, profileId=profile_id),
        "type": work_order["treatmentTypeId"],
        "user": deactivated_client.user_id,
    }
