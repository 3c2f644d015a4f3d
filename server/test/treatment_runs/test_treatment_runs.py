from datetime import timedelta

import pytest

from test.support.builders import generate_id
from test.support.fakes import START_TIME


@pytest.fixture
async def profile(technician_client):
    return (await technician_client.get_json("/treatment-profiles"))["items"][0]


@pytest.fixture
def run_fields(profile, device_id):
    return {"deviceId": device_id, "profileId": profile["id"]}


@pytest.fixture
async def run_id(order_client, run_fields):
    return await order_client.create_record("treatment-runs", **run_fields)


async def get_run(order_client):
    [run] = (await order_client.get_snapshot())["treatmentRuns"]
    return run


async def test_new_run_copies_its_profile(order_client, run_fields, profile):
    await order_client.create_record("treatment-runs", **run_fields)

    run = await get_run(order_client)
    assert (run["profileName"], run["params"]) == (profile["name"], profile["params"])


async def test_sent_params_take_precedence_over_the_profile(order_client, run_fields):
    params = {"durationMin": 90, "setpoint": 52, "unit": "°C"}

    await order_client.create_record("treatment-runs", **run_fields, params=params)

    assert (await get_run(order_client))["params"] == params


async def test_run_on_a_pending_order_is_refused(pending_order_client, run_fields):
    response = await pending_order_client.post_record("treatment-runs", **run_fields)

    assert response.json()["code"] == "invalid_status"


@pytest.mark.parametrize("field", ["deviceId", "profileId"])
async def test_unknown_reference_is_refused(order_client, run_fields, field):
    run_fields[field] = generate_id()

    response = await order_client.post_record("treatment-runs", **run_fields)

    assert response.json()["code"] == "unknown_reference"


async def test_acceptance_10_run_goes_from_sent_to_running(order_client, run_id):
    initial_state = (await get_run(order_client))["state"]

    await order_client.patch_record("treatment-runs", run_id, state="running")

    assert (initial_state, (await get_run(order_client))["state"]) == ("sent", "running")


@pytest.mark.parametrize("ended_state", ["finished", "error"])
async def test_ended_run_does_not_return_to_running(order_client, run_id, clock, ended_state):
    await order_client.patch_record("treatment-runs", run_id, state=ended_state)
    clock.advance_time(minutes=1)

    await order_client.patch_record("treatment-runs", run_id, clock.now, state="running")

    assert (await get_run(order_client))["state"] == ended_state


async def test_end_with_an_older_timestamp_still_ends_the_run(order_client, run_id):
    await order_client.patch_record("treatment-runs", run_id, state="running")
    earlier_time = START_TIME - timedelta(minutes=1)

    await order_client.patch_record("treatment-runs", run_id, earlier_time, state="finished")

    run = await get_run(order_client)
    assert (run["state"], run["endedAt"]) == ("finished", run["startedAt"])


async def test_run_past_the_limit_is_refused(order_client, run_fields, monkeypatch):
    monkeypatch.setattr("app.treatment_runs.mutations.MAX_TREATMENT_RUN_COUNT", 1)
    await order_client.create_record("treatment-runs", **run_fields)

    response = await order_client.post_record("treatment-runs", **run_fields)

    assert response.json()["code"] == "too_many_treatment_runs"
