import asyncio

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from app.cli import cli
from app.models import Branch


@pytest.fixture
def run_create_branch(app, database_url):
    async def run_create_branch(time_zone="Europe/London", email="dana@example.com"):
        arguments = [
            "create-branch",
            "--name=Harbor branch",
            f"--time-zone={time_zone}",
            f"--coordinator-email={email}",
            "--coordinator-name=Dana Reyes",
        ]
        # In a thread, because the command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
        )

    return run_create_branch


async def test_create_branch_adds_a_coordinator(run_create_branch, create_client):
    await run_create_branch(email=" Dana@Example.com ")

    user = await (await create_client("dana@example.com")).get_json("/me")
    assert (user["role"], user["hasPassword"]) == ("coordinator", False)


async def test_create_branch_adds_the_starter_setup(run_create_branch, create_client):
    await run_create_branch()

    pull = await (await create_client("dana@example.com")).pull_changes()
    assert pull["referenceData"]["treatmentTypes"] != []
    assert pull["referenceData"]["treatmentProfiles"] != []


async def test_create_branch_normalizes_the_time_zone(run_create_branch, session):
    await run_create_branch(time_zone="america/new york")

    assert await session.scalar(select(Branch.time_zone)) == "America/New_York"


@pytest.mark.parametrize(
    ("options", "expected_text"), [({"time_zone": "Mars"}, "IANA"), ({"email": "dana"}, "@-sign")]
)
async def test_invalid_option_names_its_cause(run_create_branch, options, expected_text):
    result = await run_create_branch(**options)

    assert result.exit_code == 2
    assert expected_text in result.output


async def test_address_in_use_leaves_no_second_branch(run_create_branch, session):
    await run_create_branch()

    result = await run_create_branch()

    assert result.exit_code == 2
    assert await session.scalar(select(func.count(Branch.id))) == 1
