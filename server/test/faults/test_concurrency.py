import asyncio

import pytest
from sqlalchemy import func, select

from app.models import MutationLogEntry
from test.support.builders import build_mutation, generate_id
from test.support.responses import get_error


async def test_mutation_sent_many_times_at_once_is_applied_once(
    coordinator_client, work_order, session
):
    mutation = build_mutation("workOrder.cancel", work_order)

    pushes = await asyncio.gather(*(coordinator_client.push_mutations(mutation) for _ in range(20)))

    is_cancel = MutationLogEntry.type == "workOrder.cancel"
    assert [result["statusCode"] for [result] in pushes] == [200] * 20
    assert await session.scalar(select(func.count()).where(is_cancel)) == 1


async def test_one_of_two_uploads_becomes_the_30th_photo(technician_client, work_order):
    for _ in range(29):
        await technician_client.upload_photo(work_order)

    uploads = await asyncio.gather(*(technician_client.upload_photo(work_order) for _ in range(2)))

    assert sorted(map(get_error, uploads)) == [(201, None), (409, "too_many_photos")]


@pytest.mark.parametrize("step", [1, -1], ids=["complete first", "delete first"])
async def test_complete_and_delete_of_the_only_photo_never_both_succeed(
    technician_client, started_work_order, step
):
    photo_id = generate_id()
    await technician_client.patch_site_data(started_work_order, areaM2=1)
    await technician_client.upload_photo(started_work_order, id=photo_id)
    complete = build_mutation("workOrder.complete", started_work_order)
    delete = build_mutation("photo.delete", started_work_order, record_id=photo_id)

    await asyncio.gather(*map(technician_client.push_mutations, [complete, delete][::step]))

    snapshot = await technician_client.get_snapshot(started_work_order)
    assert (snapshot["status"], len(snapshot["photos"])) in {("completed", 1), ("in_progress", 0)}


async def test_concurrent_creates_get_distinct_codes(create_work_order):
    work_orders = await asyncio.gather(*(create_work_order() for _ in range(8)))

    assert len({work_order["code"] for work_order in work_orders}) == 8


async def test_concurrent_edits_keep_the_timestamp_of_every_field(technician_client, work_order):
    fields = {"areaM2", "volumeM3", "temperatureC", "humidityPct"}

    await asyncio.gather(
        *(technician_client.patch_site_data(work_order, **{field: 1}) for field in fields)
    )

    site_data = (await technician_client.get_snapshot(work_order))["siteData"]
    assert site_data["fieldEditedAt"].keys() == fields
