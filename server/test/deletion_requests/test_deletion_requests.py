import pytest
from sqlalchemy import text

from app.auth.throttling import calculate_keyed_hash
from app.models import Base
from test.fixtures.application import SECRET_KEY
from test.support.builders import build_patch, generate_id


@pytest.fixture
async def deletion_request(technician_client):
    return await technician_client.post_json("/deletion-requests")


async def complete_request(client, deletion_request):
    return await client.post(f"/deletion-requests/{deletion_request['id']}/complete")


async def list_stored_values(session, values):
    """Return those of `values` that occur anywhere in the database."""
    statement = " UNION ALL ".join(
        f"SELECT {name}::text FROM {name}" for name in Base.metadata.tables
    )
    content = "\n".join(await session.scalars(text(statement)))
    return [value for value in values if value in content]


async def test_repeated_request_returns_the_first(technician_client, deletion_request):
    assert await technician_client.post_json("/deletion-requests") == deletion_request


async def test_technician_lists_only_their_own_request(
    technician_client, colleague_client, deletion_request
):
    await colleague_client.post_json("/deletion-requests")

    assert (await technician_client.get_json("/deletion-requests"))["items"] == [deletion_request]


@pytest.mark.usefixtures("deletion_request", "work_order", "completed_work_order")
async def test_coordinator_sees_the_open_order_count(coordinator_client):
    [item] = (await coordinator_client.get_json("/deletion-requests"))["items"]

    assert item["openOrderCount"] == 1


async def test_erasure_leaves_personal_data_in_no_table(
    coordinator_client, technician_client, deletion_request, license, completed_work_order, session
):
    email = technician_client.email
    await technician_client.post_json("/auth/code", {"email": email})
    await technician_client.post("/auth/verify", json={"email": email, "code": "wrong"})
    await coordinator_client.patch(f"/licenses/{license['id']}", json=build_patch(number="NEW-77"))
    values = [email, calculate_keyed_hash(email, SECRET_KEY), "Test Technician", "FUM-1", "NEW-77"]
    assert await list_stored_values(session, values) == values

    await complete_request(coordinator_client, deletion_request)

    assert await list_stored_values(session, values) == []


@pytest.fixture(params=["stored", "never stored"])
def queued_license_id(request, license):
    return license["id"] if request.param == "stored" else generate_id()


async def test_license_edit_that_arrives_after_erasure_is_not_stored(
    coordinator_client, deletion_request, queued_license_id, session
):
    await complete_request(coordinator_client, deletion_request)

    patch = build_patch(number="NEW-77")
    await coordinator_client.patch(f"/licenses/{queued_license_id}", json=patch)

    assert await list_stored_values(session, ["NEW-77"]) == []


async def test_license_that_arrives_after_erasure_is_not_stored(
    coordinator_client, deletion_request, license, queued_license_id, session
):
    await complete_request(coordinator_client, deletion_request)

    await coordinator_client.post("/licenses", json={**license, "id": queued_license_id})

    assert await list_stored_values(session, [license["number"]]) == []


async def test_erasure_revokes_the_token(coordinator_client, technician_client, deletion_request):
    await complete_request(coordinator_client, deletion_request)

    assert (await technician_client.get("/me")).status_code == 401


async def test_history_names_a_former_technician(
    coordinator_client, deletion_request, started_work_order
):
    await complete_request(coordinator_client, deletion_request)

    history = await coordinator_client.get_json(f"/work-orders/{started_work_order['id']}/history")

    assert history["items"][0]["authorName"] == "Former technician"


async def test_repeated_completion_succeeds(coordinator_client, deletion_request):
    await complete_request(coordinator_client, deletion_request)

    response = await complete_request(coordinator_client, deletion_request)

    assert response.json()["state"] == "done"


async def test_erased_user_cannot_be_reactivated(coordinator_client, deletion_request):
    await complete_request(coordinator_client, deletion_request)

    response = await coordinator_client.post(f"/users/{deletion_request['userId']}/reactivate")

    assert response.json()["code"] == "user_erased"


async def test_last_coordinator_cannot_be_erased(coordinator_client):
    own_request = await coordinator_client.post_json("/deletion-requests")

    response = await complete_request(coordinator_client, own_request)

    assert response.json()["code"] == "last_coordinator"
