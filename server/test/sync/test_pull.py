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


async def test_statement_count_does_not_depend_on_the_work_order_count(
    technician_client, create_work_order, sql_statements
):
    async def count_pull_statements(new_order_count):
        for _ in range(new_order_count):
            await create_work_order()
        sql_statements.clear()
        await technician_client.pull_changes()
        return len(sql_statements)

    assert await count_pull_statements(1) == await count_pull_statements(10)
