import subprocess

import pytest
from sqlalchemy import make_url

from app.main import create_app
from dev.database import create_database_if_absent, drop_database
from test.support.builders import build_mutation, build_patch
from test.support.client import ApiClient


async def pull_snapshots(client, snapshots):
    """Return `snapshots`, by work order id, after the changes of one pull."""
    known_versions = {key: snapshot["version"] for key, snapshot in snapshots.items()}
    pull = await client.pull_changes(knownVersions=known_versions)
    merged = snapshots | {snapshot["id"]: snapshot for snapshot in pull["snapshots"]}
    return {key: merged[key] for key in merged.keys() - pull["removedWorkOrderIds"]}


@pytest.fixture
def restored_database_url(database_url):
    url = make_url(database_url)
    restored_url = url.set(database=f"{url.database}_restored").render_as_string(
        hide_password=False
    )
    create_database_if_absent(restored_url)
    yield restored_url
    drop_database(restored_url)


@pytest.fixture
def back_up_and_restore(database_url, restored_database_url):
    def back_up_and_restore():
        dump = subprocess.check_output(["pg_dump", "--format=custom", database_url])
        arguments = ["--single-transaction", "--no-owner", f"--dbname={restored_database_url}"]
        subprocess.run(["pg_restore", *arguments], input=dump, check=True)

    return back_up_and_restore


@pytest.fixture
async def restored_client(app, settings, restored_database_url, technician_client):
    """The technician's client of an API on the restored database."""
    restored_settings = settings.model_copy(update={"database_url": restored_database_url})
    restored_app = create_app(restored_settings, app.state.services)
    async with restored_app.router.lifespan_context(restored_app):
        yield ApiClient(restored_app, token=technician_client.token)


async def test_client_with_newer_versions_converges_on_the_restored_data(
    technician_client, restored_client, work_order, create_work_order, back_up_and_restore
):
    back_up_and_restore()
    await technician_client.patch_site_data(work_order, areaM2=10)
    await create_work_order()
    newer_snapshots = await pull_snapshots(technician_client, {})
    # One edit on each side: a version counter would now be equal.
    await restored_client.patch_site_data(work_order, volumeM3=40)

    [snapshot] = (await pull_snapshots(restored_client, newer_snapshots)).values()

    assert (snapshot["siteData"]["areaM2"], snapshot["siteData"]["volumeM3"]) == (None, 40)


async def test_mutation_in_the_backup_is_not_applied_again(
    technician_client, restored_client, work_order, back_up_and_restore
):
    mutation = build_mutation("siteData.update", work_order, payload=build_patch(areaM2=10))
    await technician_client.push_mutations(mutation)
    await technician_client.patch_site_data(work_order, areaM2=12)
    back_up_and_restore()

    await restored_client.push_mutations(mutation)

    assert (await restored_client.get_snapshot(work_order))["siteData"]["areaM2"] == 12
