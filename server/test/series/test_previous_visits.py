import pytest

from test.support.order_client import OrderClient


def list_previous_levels(snapshot):
    series_point_id = snapshot["points"][0]["seriesPointId"]
    return [visit["findings"][series_point_id][0]["level"] for visit in snapshot["previousVisits"]]


@pytest.fixture
async def earlier_visit(technician_client, create_series):
    [visit] = await create_series({"Door": {"Rice weevil": 1, "House mouse": 3, "house mouse": 2}})
    return await technician_client.get_snapshot(visit)


@pytest.fixture
async def colleague_visit(colleague_client, earlier_visit, create_license, create_follow_up):
    license = await create_license(holderId=colleague_client.user_id, number="FUM-2")
    return await create_follow_up(
        earlier_visit, assigneeId=colleague_client.user_id, licenseId=license["id"]
    )


@pytest.fixture
def pull_changed_snapshots(colleague_client, colleague_visit):
    async def pull_changed_snapshots():
        known_versions = {colleague_visit["id"]: colleague_visit["version"]}
        return (await colleague_client.pull_changes(knownVersions=known_versions))["snapshots"]

    return pull_changed_snapshots


async def test_snapshot_has_only_the_date_and_findings_of_an_earlier_visit(
    colleague_client, colleague_visit
):
    snapshot = await colleague_client.get_snapshot(colleague_visit)

    findings = [{"species": "House mouse", "level": 3}, {"species": "Rice weevil", "level": 1}]
    series_point_id = snapshot["points"][0]["seriesPointId"]
    assert snapshot["previousVisits"] == [
        {"completedAt": "2027-01-08T09:00:00Z", "findings": {series_point_id: findings}}
    ]


async def test_series_gives_no_access_to_the_earlier_work_order(
    colleague_client, earlier_visit, colleague_visit
):
    response = await colleague_client.get(f"/work-orders/{earlier_visit['id']}")

    assert response.status_code == 404


async def test_snapshot_has_the_last_six_visits_newest_first(technician_client, create_series):
    visits = await create_series(*({"Door": {"Rat": level}} for level in (4, 0, 1, 2, 3, 2, 1, 4)))

    snapshot = await technician_client.get_snapshot(visits[-1])

    assert list_previous_levels(snapshot) == [1, 2, 3, 2, 1, 0]


async def test_snapshot_of_a_completed_visit_omits_later_visits(technician_client, create_series):
    visits = await create_series(*({"Door": {"Rat": level}} for level in (1, 2, 3)))

    snapshot = await technician_client.get_snapshot(visits[1])

    assert list_previous_levels(snapshot) == [1]


async def test_correction_of_an_earlier_visit_reaches_the_open_visit(
    coordinator_client, earlier_visit, pull_changed_snapshots
):
    await OrderClient(coordinator_client, earlier_visit).create_record(
        "pest-entries", pointId=earlier_visit["points"][0]["id"], level=4
    )

    [snapshot] = await pull_changed_snapshots()

    assert list_previous_levels(snapshot) == [4]


async def test_reopened_visit_leaves_the_previous_visits(
    coordinator_client, earlier_visit, fumigant_id, pull_changed_snapshots
):
    await OrderClient(coordinator_client, earlier_visit).create_record(
        "product-applications", productId=fumigant_id
    )

    [snapshot] = await pull_changed_snapshots()

    assert snapshot["previousVisits"] == []
