"""Each count includes the statement that authenticates the request."""

import pytest

from test.support.builders import build_mutation, build_patch, generate_id
from test.support.order_client import RECORD_DEFAULTS


@pytest.fixture
def count_statements(sql_statements):
    async def count_statements(request):
        sql_statements.clear()
        await request
        return len(sql_statements)

    return count_statements


@pytest.fixture
async def reference_data_hash(technician_client, license):
    return (await technician_client.pull_changes())["referenceDataHash"]


async def test_pull_with_no_changes_runs_3_statements(
    technician_client, work_order, reference_data_hash, count_statements
):
    pull = technician_client.pull_changes(
        knownVersions={work_order["id"]: work_order["version"]},
        referenceDataHash=reference_data_hash,
    )

    assert await count_statements(pull) == 3


@pytest.mark.parametrize("order_count", [1, 10])
async def test_pull_of_changed_orders_runs_4_statements(
    technician_client, create_work_order, reference_data_hash, count_statements, order_count
):
    for _ in range(order_count):
        await create_work_order()

    pull = technician_client.pull_changes(referenceDataHash=reference_data_hash)

    assert await count_statements(pull) == 4


async def test_field_edit_runs_8_statements(order_client, count_statements):
    edit = order_client.client.patch(f"{order_client.path}/site-data", json=build_patch(areaM2=5))

    assert await count_statements(edit) == 8


@pytest.mark.parametrize("reading_count", [2, 20])
async def test_push_of_readings_for_one_order_runs_9_statements(
    technician_client, started_work_order, point_id, count_statements, reading_count
):
    fields = {**RECORD_DEFAULTS["readings"], "pointId": point_id}
    mutations = [
        build_mutation(
            "reading.create", started_work_order, payload={"id": generate_id(), **fields}
        )
        for _ in range(reading_count)
    ]

    assert await count_statements(technician_client.push_mutations(*mutations)) == 9


@pytest.mark.parametrize("order_count", [1, 10])
async def test_list_page_runs_2_statements(
    coordinator_client, create_work_order, count_statements, order_count
):
    for _ in range(order_count):
        await create_work_order()

    assert await count_statements(coordinator_client.get_json("/work-orders")) == 2
