from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select, update

from app.models import Branch, LateRecordState, MutationLogEntry
from test.support.responses import get_error

ONE_SECOND = timedelta(seconds=1)
SEVEN_DAYS = timedelta(days=7)


@pytest.fixture
async def license(create_license):
    return await create_license(expiresAt="2027-01-10")


@pytest.fixture(params=["Pacific/Pago_Pago", "Pacific/Tongatapu"], ids=["UTC-11", "UTC+13"])
async def expiry_time(request, session, license):
    """The first instant at which `license` is expired in the branch's time zone."""
    await session.execute(update(Branch).values(time_zone=request.param))
    await session.commit()
    return datetime(2027, 1, 11, tzinfo=ZoneInfo(request.param))


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, "active"), (0, "expired")])
async def test_license_expires_at_midnight_in_the_branch_time_zone(
    technician_client, clock, expiry_time, offset_seconds, expected_status
):
    clock.now = expiry_time + timedelta(seconds=offset_seconds)

    [license] = (await technician_client.get_json("/licenses"))["items"]

    assert license["status"] == expected_status


async def test_work_order_stays_visible_after_expiry(
    technician_client, work_order, clock, expiry_time
):
    clock.now = expiry_time

    [snapshot] = (await technician_client.pull_changes())["snapshots"]

    assert snapshot["id"] == work_order["id"]


async def test_edit_made_after_expiry_returns_403(
    technician_client, work_order, clock, expiry_time
):
    clock.now = expiry_time

    response = await technician_client.patch_site_data(work_order, expiry_time, areaM2=1)

    assert get_error(response) == (403, "license_expired")


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(SEVEN_DAYS - ONE_SECOND, 200), (SEVEN_DAYS, 403)]
)
async def test_edit_made_before_expiry_is_accepted_for_7_days(
    technician_client, work_order, clock, expiry_time, delay, expected_status
):
    clock.now = expiry_time + delay

    response = await technician_client.patch_site_data(
        work_order, expiry_time - ONE_SECOND, areaM2=1
    )

    assert response.status_code == expected_status


async def test_refused_edit_is_retained_as_a_late_field_record(
    technician_client, work_order, clock, session
):
    clock.advance_time(days=30)

    await technician_client.patch_site_data(work_order, areaM2=132)

    is_late = MutationLogEntry.late_record_state == LateRecordState.OPEN
    payload = await session.scalar(select(MutationLogEntry.payload).where(is_late))
    assert payload["areaM2"]["value"] == 132
