from datetime import timedelta

import pytest

from test.support.fakes import START_TIME

ONE_MINUTE = timedelta(minutes=1)


async def get_site_data(client, work_order):
    return (await client.get_snapshot(work_order))["siteData"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("areaM2", 100_000), ("volumeM3", 0), ("temperatureC", -30), ("humidityPct", 55.5)],
)
async def test_value_within_range_is_stored(technician_client, work_order, field, value):
    await technician_client.patch_site_data(work_order, **{field: value})

    assert (await get_site_data(technician_client, work_order))[field] == value


@pytest.mark.parametrize(
    ("field", "value"),
    [("areaM2", 100_001), ("volumeM3", -1), ("temperatureC", 70.1), ("humidityPct", 101)],
)
async def test_value_out_of_range_returns_422(technician_client, work_order, field, value):
    response = await technician_client.patch_site_data(work_order, **{field: value})

    assert response.status_code == 422
    assert response.json()["details"]["fields"][0]["field"] == f"{field}.value"


async def test_older_edit_does_not_overwrite_newer_edit(technician_client, work_order):
    await technician_client.patch_site_data(work_order, START_TIME, areaM2=12)

    await technician_client.patch_site_data(work_order, START_TIME - ONE_MINUTE, areaM2=10)

    assert (await get_site_data(technician_client, work_order))["areaM2"] == 12


async def test_older_edit_of_another_field_is_applied(technician_client, work_order):
    await technician_client.patch_site_data(work_order, START_TIME, areaM2=12)

    await technician_client.patch_site_data(work_order, START_TIME - ONE_MINUTE, volumeM3=40)

    assert (await get_site_data(technician_client, work_order))["volumeM3"] == 40


async def test_edit_from_the_future_does_not_block_later_edits(
    technician_client, work_order, clock
):
    await technician_client.patch_site_data(work_order, clock.now + timedelta(days=365), areaM2=10)
    clock.advance_time(minutes=1)

    await technician_client.patch_site_data(work_order, clock.now, areaM2=12)

    assert (await get_site_data(technician_client, work_order))["areaM2"] == 12
