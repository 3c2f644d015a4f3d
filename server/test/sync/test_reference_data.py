import pytest

from test.support.builders import build_patch


@pytest.fixture
async def known_pull(coordinator_client, license, device_id, fumigant_id):
    return await coordinator_client.pull_changes()


@pytest.fixture
def pull_reference_data(coordinator_client, known_pull):
    async def pull_reference_data():
        known_hash = known_pull["referenceDataHash"]
        pull = await coordinator_client.pull_changes(referenceDataHash=known_hash)
        return pull["referenceData"]

    return pull_reference_data


async def test_unchanged_reference_data_is_not_sent_again(pull_reference_data):
    assert await pull_reference_data() is None


async def test_sync_times_do_not_change_the_reference_data(
    technician_client, pull_reference_data, clock
):
    clock.advance_time(minutes=5)
    await technician_client.pull_changes()

    assert await pull_reference_data() is None


async def test_new_work_order_does_not_change_the_reference_data(
    create_work_order, pull_reference_data
):
    await create_work_order()

    assert await pull_reference_data() is None


@pytest.mark.parametrize(
    ("list_name", "path", "field"),
    [
        ("licenses", "/licenses", "number"),
        ("treatmentTypes", "/treatment-types", "name"),
        ("treatmentProfiles", "/treatment-profiles", "name"),
        ("devices", "/devices", "model"),
        ("products", "/products", "name"),
    ],
)
async def test_edited_record_is_sent(
    coordinator_client, known_pull, pull_reference_data, list_name, path, field
):
    record_id = known_pull["referenceData"][list_name][0]["id"]

    await coordinator_client.patch(f"{path}/{record_id}", json=build_patch(**{field: "Edited"}))

    assert (await pull_reference_data())[list_name][0][field] == "Edited"


async def test_renamed_branch_is_sent(coordinator_client, pull_reference_data):
    await coordinator_client.patch("/branch", json=build_patch(name="Edited"))

    assert (await pull_reference_data())["branch"]["name"] == "Edited"


async def test_renamed_user_is_sent(technician_client, pull_reference_data):
    await technician_client.patch("/me", json=build_patch(displayName="Edited"))

    assert "Edited" in [user["displayName"] for user in (await pull_reference_data())["users"]]


async def test_user_with_a_first_password_is_sent(coordinator_client, pull_reference_data):
    await coordinator_client.put("/me/password", json={"password": "a long password"})

    assert any(user["hasPassword"] for user in (await pull_reference_data())["users"])


async def test_license_that_expired_overnight_is_sent(technician_client, create_license, clock):
    await create_license(expiresAt=clock.get_time().date().isoformat())
    known_hash = (await technician_client.pull_changes())["referenceDataHash"]
    clock.advance_time(days=1)

    pull = await technician_client.pull_changes(referenceDataHash=known_hash)

    assert [item["status"] for item in pull["referenceData"]["licenses"]] == ["expired"]
