import pytest

from app.jobs.schedule import run_job
from test.support.builders import build_patch


@pytest.fixture
def send_reminders(app, settings, job_queue):
    """Runs the job and returns the recipients of that run."""

    async def send_reminders():
        job_queue.mails.clear()
        await run_job("send_license_reminders", settings, app.state.services)
        return sorted(mail.recipient for mail in job_queue.mails)

    return send_reminders


@pytest.mark.usefixtures("colleague_client", "other_branch_client")
@pytest.mark.parametrize("expires_at", ["2027-01-08", "2027-02-07"])
async def test_reminds_the_holder_and_coordinators_within_30_days(
    send_reminders, create_license, coordinator_client, technician_client, expires_at
):
    await create_license(expiresAt=expires_at)

    assert await send_reminders() == [coordinator_client.email, technician_client.email]


@pytest.mark.parametrize("expires_at", ["2027-01-07", "2027-02-08"])
async def test_sends_nothing_outside_the_warning_period(send_reminders, create_license, expires_at):
    await create_license(expiresAt=expires_at)

    assert await send_reminders() == []


async def test_second_run_sends_nothing(send_reminders, create_license):
    await create_license(expiresAt="2027-01-20")
    await send_reminders()

    assert await send_reminders() == []


async def test_renewed_license_gets_another_reminder(
    send_reminders, create_license, coordinator_client
):
    license = await create_license(expiresAt="2027-01-20")
    await send_reminders()

    await coordinator_client.patch(
        f"/licenses/{license['id']}", json=build_patch(expiresAt="2027-02-01")
    )

    assert len(await send_reminders()) == 2
