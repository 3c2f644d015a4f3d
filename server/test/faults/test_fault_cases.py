"""The server's side of the faults that lose work in field apps."""

import json
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from test.support.builders import build_mutation, build_patch, generate_id
from test.support.client import ApiClient
from test.support.fakes import START_TIME
from test.support.responses import list_status_codes

POINT_ID = generate_id()


def build_point_create(work_order):
    return build_mutation("point.create", work_order, payload={"id": POINT_ID, "label": "Bay"})


def build_reading_create(work_order):
    payload = {
        "id": generate_id(),
        "pointId": POINT_ID,
        "source": "manual",
        "mode": "instant",
        "quantity": "PH3",
        "unit": "ppm",
        "value": 12.4,
        "takenAt": START_TIME.isoformat(),
    }
    return build_mutation("reading.create", work_order, payload=payload)


@asynccontextmanager
async def fail_mutation_log_inserts(session, *, timing):
    """Make PostgreSQL raise after each insert (IMMEDIATE) or at its commit (DEFERRED)."""
    statement = f"""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'Injected failure'; END $$;
        CREATE CONSTRAINT TRIGGER raise_error AFTER INSERT ON mutation_log
            DEFERRABLE INITIALLY {timing} FOR EACH ROW EXECUTE FUNCTION raise_error()
    """
    await session.execute(text(statement))
    await session.commit()
    try:
        yield
    finally:
        await session.execute(text("DROP FUNCTION raise_error CASCADE"))
        await session.commit()


async def test_compound_retry_failure_stores_3_readings_and_the_completion(
    technician_client, started_work_order, create_client, clock
):
    await technician_client.patch_site_data(started_work_order, areaM2=1)
    await technician_client.upload_photo(started_work_order)
    await technician_client.push_mutations(build_point_create(started_work_order))
    mutations = [build_reading_create(started_work_order) for _ in range(3)]
    mutations.append(build_mutation("workOrder.complete", started_work_order))
    await technician_client.push_mutations(*mutations)
    clock.advance_time(days=90)

    expired_response = await technician_client.post("/sync/push", json={"mutations": mutations})
    new_client = await create_client(technician_client.email)
    results = await new_client.push_mutations(*mutations)

    snapshot = await new_client.get_snapshot(started_work_order)
    assert (expired_response.status_code, list_status_codes(results)) == (401, [200] * 4)
    assert (len(snapshot["readings"]), snapshot["status"]) == (3, "completed")


async def test_non_atomic_write_leaves_one_row_after_three_failures(
    technician_client, work_order, session
):
    mutation = build_point_create(work_order)
    results = []
    async with fail_mutation_log_inserts(session, timing="IMMEDIATE"):
        for _ in range(3):
            results += await technician_client.push_mutations(mutation)

    results += await technician_client.push_mutations(mutation)

    assert list_status_codes(results) == [500, 500, 500, 200]
    assert len((await technician_client.get_snapshot(work_order))["points"]) == 1


async def test_follow_up_retried_after_a_failed_commit_creates_one_visit(
    coordinator_client, completed_work_order, session
):
    payload = {"id": generate_id(), "scheduledAt": "2027-02-01T09:00:00Z"}
    mutation = build_mutation("workOrder.scheduleFollowUp", completed_work_order, payload=payload)
    async with fail_mutation_log_inserts(session, timing="DEFERRED"):
        results = await coordinator_client.push_mutations(mutation)

    results += await coordinator_client.push_mutations(mutation)

    trend = await coordinator_client.get_json(f"/work-orders/{completed_work_order['id']}/trend")
    assert list_status_codes(results) == [500, 200]
    assert [visit["id"] for visit in trend["openVisits"]] == [payload["id"]]


async def test_push_is_not_acknowledged_before_commit(technician_client, work_order, session):
    async with fail_mutation_log_inserts(session, timing="DEFERRED"):
        results = await technician_client.push_mutations(build_point_create(work_order))

    assert list_status_codes(results) == [500]


async def test_rest_write_is_not_acknowledged_before_commit(
    app, technician_client, work_order, session
):
    client = ApiClient(app, token=technician_client.token, raise_app_exceptions=False)
    mutation_id = generate_id()

    async with fail_mutation_log_inserts(session, timing="DEFERRED"):
        response = await client.upload_photo(work_order, headers={"Idempotency-Key": mutation_id})

    assert (response.status_code, response.json()["mutationId"]) == (500, mutation_id)


async def test_edit_of_a_deleted_point_is_not_a_misclassified_error(technician_client, work_order):
    delete = build_mutation("point.delete", work_order, record_id=POINT_ID)
    await technician_client.push_mutations(build_point_create(work_order), delete)
    patch = build_patch(label="Dock")

    [result] = await technician_client.push_mutations(
        build_mutation("point.update", work_order, record_id=POINT_ID, payload=patch)
    )

    assert (result["statusCode"], result["error"]["code"]) == (409, "record_deleted")
    assert (await technician_client.get_snapshot(work_order))["points"] == []


async def test_access_changed_offline_keeps_every_reading_and_photo(
    coordinator_client, technician_client, work_order, reassign_work_order
):
    await reassign_work_order(work_order)

    mutations = [build_point_create(work_order), build_reading_create(work_order)]
    results = await technician_client.push_mutations(*mutations)
    await technician_client.upload_photo(work_order)
    path = f"/work-orders/{work_order['id']}/late-records"
    entry_ids = [entry["id"] for entry in (await coordinator_client.get_json(path))["items"]]
    await coordinator_client.post_json(f"{path}/add", {"ids": entry_ids})

    snapshot = await coordinator_client.get_snapshot(work_order)
    assert {result["error"]["code"] for result in results} == {"work_order_reassigned"}
    assert (len(snapshot["readings"]), len(snapshot["photos"])) == (1, 1)


@pytest.mark.parametrize(
    ("pasted_text", "expected_text"),
    [
        ("Gate\x00 B", "Gate B"),
        ("Gate \ud83dB", "Gate B"),
        ("Gate\x1b B", "Gate B"),
        ("Gate\vB", "Gate\nB"),
        ("Gate\tB\r\n🐀", "Gate\tB\r\n🐀"),
    ],
    ids=["NUL", "unpaired surrogate", "escape", "vertical tab", "clean"],
)
async def test_pasted_text_is_cleaned(technician_client, work_order, pasted_text, expected_text):
    await technician_client.patch(
        f"/work-orders/{work_order['id']}/site-data",
        content=json.dumps(build_patch(accessNotes=pasted_text)),
        headers={"Content-Type": "application/json"},
    )

    snapshot = await technician_client.get_snapshot(work_order)
    assert snapshot["siteData"]["accessNotes"] == expected_text
