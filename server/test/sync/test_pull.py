def list_snapshot_ids(pull):
    return [snapshot["id"] for snapshot in pull["snapshots"]]


async def test_first_pull_returns_the_open_work_orders(
    technician_client, work_order, completed_work_order
):
    pull = await technician_client.pull_changes()

    assert list_snapshot_ids(pull) == [work_order["id"]]


async def test_known_version_is_not_sent_again(technician_client, work_order):
    known_versions = {work_order["id"]: work_order["version"]}

    pull = await technician_client.pull_changes(knownVersions=known_versions)

    assert pull["snapshots"] == []


async def test_reassigned_work_order_is_listed_as_removed(
    technician_client, work_order, reassign_work_order
):
    known_versions = {work_order["id"]: work_order["version"]}
    await reassign_work_order(work_order)

    pull = await technician_client.pull_changes(knownVersions=known_versions)

    assert pull["removedWorkOrderIds"] == [work_order["id"]]


async def test_pages_hold_each_work_order_once(technician_client, create_work_order):
    expected_ids = [(await create_work_order())["id"] for _ in range(4)]

    first = await technician_client.pull_changes(pageSize=2)
    known_versions = {snapshot["id"]: snapshot["version"] for snapshot in first["snapshots"]}
    second = await technician_client.pull_changes(knownVersions=known_versions, pageSize=2)

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert sorted(list_snapshot_ids(first) + list_snapshot_ids(second)) == sorted(expected_ids)


async def test_requested_completed_work_order_is_returned(technician_client, completed_work_order):
    pull = await technician_client.pull_changes(requestedWorkOrderIds=[completed_work_order["id"]])

    assert list_snapshot_ids(pull) == [completed_work_order["id"]]


async def test_new_license_changes_the_reference_data(technician_client, create_license):
    known_hash = (await technician_client.pull_changes())["referenceDataHash"]
    license = await create_license()

    pull = await technician_client.pull_changes(referenceDataHash=known_hash)

    assert [item["id"] for item in pull["referenceData"]["licenses"]] == [license["id"]]
