from test.support.builders import build_mutation, build_patch


def build_history_path(work_order):
    return f"/work-orders/{work_order['id']}/history"


async def test_lists_changes_with_their_authors_newest_first(
    coordinator_client, started_work_order
):
    page = await coordinator_client.get_json(build_history_path(started_work_order))

    assert [(entry["type"], entry["authorName"]) for entry in page["items"]] == [
        ("workOrder.start", "Test Technician"),
        ("workOrder.create", "Test Coordinator"),
    ]


async def test_omits_a_rejected_change(coordinator_client, technician_client, work_order):
    await technician_client.post(f"/work-orders/{work_order['id']}/complete")

    page = await coordinator_client.get_json(build_history_path(work_order))

    assert [entry["type"] for entry in page["items"]] == ["workOrder.create"]


async def test_marks_changes_after_completion(coordinator_client, completed_work_order):
    await coordinator_client.patch_site_data(completed_work_order, areaM2=120)

    page = await coordinator_client.get_json(build_history_path(completed_work_order), limit=3)

    assert [entry["isAfterCompletion"] for entry in page["items"]] == [True, False, False]


async def test_cursor_continues_within_one_push(coordinator_client, technician_client, work_order):
    patches = [build_patch(areaM2=area_m2) for area_m2 in (1, 2, 3, 4)]
    await technician_client.push_mutations(
        *(build_mutation("siteData.update", work_order, payload=patch) for patch in patches)
    )
    path = build_history_path(work_order)
    first_page = await coordinator_client.get_json(path, limit=2)

    page = await coordinator_client.get_json(path, limit=2, cursor=first_page["nextCursor"])

    assert [entry["payload"]["areaM2"]["value"] for entry in page["items"]] == [2, 1]
