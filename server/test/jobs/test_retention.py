import pytest
from sqlalchemy import select

from app.jobs.retention import remove_erased_applicators
from app.models import ProductApplication
from test.support.builders import build_patch

pytestmark = pytest.mark.usefixtures("application_id")

APPLICATOR = ("Test Technician", "FUM-1")


@pytest.fixture
def apply_retention(app, session, clock):
    """Runs the job after `elapsed_days`, and returns the applicator's name and license number."""

    async def apply_retention(elapsed_days):
        clock.advance_time(days=elapsed_days)
        await remove_erased_applicators(session, app.state.services)
        application = await session.scalar(select(ProductApplication))
        return application.applicator_name, application.applicator_license_number

    return apply_retention


@pytest.mark.parametrize(("elapsed_days", "expected"), [(364, APPLICATOR), (365, (None, None))])
async def test_erased_applicator_is_removed_when_the_period_ends(
    apply_retention, coordinator_client, technician_client, elapsed_days, expected
):
    await coordinator_client.patch("/branch", json=build_patch(retentionYears=1))
    deletion_request = await technician_client.post_json("/deletion-requests")
    await coordinator_client.post_json(f"/deletion-requests/{deletion_request['id']}/complete")

    assert await apply_retention(elapsed_days) == expected


async def test_applicator_who_was_not_erased_is_kept(apply_retention):
    assert await apply_retention(elapsed_days=4000) == APPLICATOR
