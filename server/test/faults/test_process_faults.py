import asyncio
import socket
from contextlib import suppress

import pytest
from httpx2 import TransportError
from sqlalchemy import text

from test.support.builders import build_mutation, generate_id
from test.support.processes import LOOPBACK_HOST, wait_until
from test.support.responses import list_status_codes

ACKNOWLEDGED_COUNT_BEFORE_FAULT = 6


class Outbox:
    """Sends point creates and photo uploads concurrently, and tracks which were acknowledged."""

    def __init__(self, client, work_order):
        self.client = client
        self.work_order = work_order
        self.senders = {
            generate_id(): send for _ in range(12) for send in (self.push_point, self.upload_photo)
        }
        self.acknowledged_ids = set()
        self.status_codes = set()

    async def push_point(self, record_id):
        payload = {"id": record_id, "label": "Bay"}
        mutation = build_mutation("point.create", self.work_order, payload=payload)
        body = {"mutations": [{**mutation, "mutationId": record_id}]}
        response = await self.client.post("/sync/push", json=body)
        if response.is_success:
            return response.json()["results"][0]["statusCode"]
        return response.status_code

    async def upload_photo(self, record_id):
        headers = {"Idempotency-Key": record_id}
        response = await self.client.upload_photo(self.work_order, id=record_id, headers=headers)
        return response.status_code

    async def send_record(self, record_id):
        with suppress(TransportError):
            status_code = await self.senders[record_id](record_id)
            self.status_codes.add(status_code)
            if status_code in {200, 201}:
                self.acknowledged_ids.add(record_id)

    async def send_pending_records(self):
        await asyncio.gather(*map(self.send_record, self.senders.keys() - self.acknowledged_ids))


async def list_stored_ids(client, work_order):
    """Return the ids of the points, and of the photos. Raise if a photo row lacks a file."""
    snapshot = await client.get_snapshot(work_order)
    for photo in snapshot["photos"]:
        for variant in ("content", "thumbnail"):
            (await client.get(f"/photos/{photo['id']}/{variant}")).raise_for_status()
    return [record["id"] for record in snapshot["points"] + snapshot["photos"]]


@pytest.fixture(params=["process killed", "connections terminated"])
async def inject_fault(request, start_api_process, process_environment, session):
    process = await start_api_process()

    async def kill_and_restart_process():
        process.kill()
        process.wait()
        await start_api_process()

    async def terminate_connections():
        statement = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        )
        await session.execute(statement, {"name": process_environment["PGAPPNAME"]})

    return kill_and_restart_process if request.param == "process killed" else terminate_connections


async def test_fault_during_pushes_and_uploads_loses_nothing(
    network_client, work_order, inject_fault
):
    outbox = Outbox(network_client, work_order)
    sending = asyncio.create_task(outbox.send_pending_records())
    await wait_until(lambda: len(outbox.acknowledged_ids) >= ACKNOWLEDGED_COUNT_BEFORE_FAULT)

    await inject_fault()
    await sending
    lost_ids = outbox.acknowledged_ids - set(await list_stored_ids(network_client, work_order))
    await outbox.send_pending_records()

    assert lost_ids == set()
    assert outbox.status_codes <= {200, 201, 500}
    assert sorted(await list_stored_ids(network_client, work_order)) == sorted(outbox.senders)


@pytest.fixture(params=["refusing", "unresponsive"])
def unavailable_redis(request, process_environment):
    with socket.socket() as server:
        server.bind((LOOPBACK_HOST, 0))
        if request.param == "unresponsive":
            server.listen()
        process_environment["REDIS_URL"] = f"redis://{LOOPBACK_HOST}:{server.getsockname()[1]}"
        yield


@pytest.mark.usefixtures("unavailable_redis")
async def test_field_work_syncs_while_redis_and_smtp_are_down(
    start_api_process, network_client, work_order
):
    await start_api_process()
    # More blocked mails than the event loop's default executor has threads.
    for index in range(33):
        body = {"email": f"user{index}@example.com", "displayName": "User"}
        await network_client.post_json("/users", body)

    upload = await network_client.upload_photo(work_order)
    results = await network_client.push_mutations(build_mutation("workOrder.start", work_order))

    assert (upload.status_code, list_status_codes(results)) == (201, [200])
