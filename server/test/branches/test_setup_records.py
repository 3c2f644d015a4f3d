import pytest

from test.support.builders import build_patch, generate_id

BODIES = {
    "/treatment-types": {
        "requiresPlan": True,
        "deviceTypes": ["treatment_unit"],
        "exposureTarget": {"quantity": "T", "unit": "°C", "threshold": 56, "durationMin": 30},
    },
    "/treatment-profiles": {
        "deviceType": "treatment_unit",
        "params": {"durationMin": 30, "setpoint": 60, "unit": "°C"},
    },
}


@pytest.fixture(params=BODIES)
def path(request):
    return request.param


@pytest.fixture
async def record(coordinator_client, path):
    body = {"id": generate_id(), "name": "Pallet heat", **BODIES[path]}
    await coordinator_client.post_json(path, body)
    return body


async def get_listed_record(client, path, record):
    items = (await client.get_json(path))["items"]
    return next(item for item in items if item["id"] == record["id"])


async def test_created_record_is_listed_for_technicians(technician_client, path, record):
    listed_record = await get_listed_record(technician_client, path, record)

    assert {field: listed_record[field] for field in record} == record


async def test_repeated_create_does_not_overwrite(coordinator_client, path, record):
    stored_record = await coordinator_client.post_json(path, {**record, "name": "Other"})

    assert stored_record["name"] == record["name"]


async def test_archived_record_stays_listed(coordinator_client, path, record):
    await coordinator_client.patch(f"{path}/{record['id']}", json=build_patch(isArchived=True))

    assert (await get_listed_record(coordinator_client, path, record))["isArchived"] is True
