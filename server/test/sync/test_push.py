from test.support.builders import build_mutation, build_patch, generate_id
from test.support.responses import list_status_codes


def build_area_mutation(work_order, area_m2):
    return build_mutation("siteData.update", work_order, payload=build_patch(areaM2=area_m2))


async def test_results_repeat_the_mutation_ids_in_order(technician_client, create_work_order):
    first, second = await create_work_order(), await create_work_order()
    mutations = [build_area_mutation(work_order, 1) for work_order in (first, second, first)]

    results = await technician_client.push_mutations(*mutations)

    assert [result["mutationId"] for result in results] == [
        mutation["mutationId"] for mutation in mutations
    ]


async def test_invalid_entry_does_not_stop_the_others(technician_client, work_order):
    results = await technician_client.push_mutations(
        build_area_mutation(work_order, -1), "not an entry", build_area_mutation(work_order, 5)
    )

    assert list_status_codes(results) == [422, 422, 200]


async def test_unknown_work_order_does_not_stop_the_others(technician_client, work_order):
    results = await technician_client.push_mutations(
        build_area_mutation({"id": generate_id()}, 1), build_area_mutation(work_order, 5)
    )

    assert list_status_codes(results) == [404, 200]


async def test_repeated_mutation_is_not_applied_again(technician_client, work_order):
    first_mutation = build_area_mutation(work_order, 10)
    await technician_client.push_mutations(first_mutation, build_area_mutation(work_order, 12))

    await technician_client.push_mutations(first_mutation)

    assert (await technician_client.get_snapshot(work_order))["siteData"]["areaM2"] == 12


async def test_repeated_mutation_gets_its_stored_result_after_reassignment(
    technician_client, work_order, reassign_work_order
):
    mutation = build_area_mutation(work_order, 10)
    await technician_client.push_mutations(mutation)
    await reassign_work_order(work_order)

    results = await technician_client.push_mutations(mutation)

    assert list_status_codes(results) == [200]


async def test_work_order_is_created_before_its_edits(coordinator_client, build_work_order):
    body = build_work_order()

    results = await coordinator_client.push_mutations(
        build_area_mutation(body, 5), build_mutation("workOrder.create", body, payload=body)
    )

    assert list_status_codes(results) == [200, 200]
