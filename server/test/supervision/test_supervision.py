import pytest

from test.support.builders import build_mutation, build_patch


@pytest.fixture
async def reported_work_order(technician_client, started_work_order):
    path = f"/work-orders/{started_work_order['id']}/report-problem"
    await technician_client.post_json(path, {"reason": "No access"})
    return started_work_order


async def get_problem_reason(client, work_order):
    return (await client.get_snapshot(work_order))["problemReason"]


async def test_report_stores_the_reason_and_keeps_the_status(
    coordinator_client, reported_work_order
):
    snapshot = await coordinator_client.get_snapshot(reported_work_order)

    assert (snapshot["problemReason"], snapshot["status"]) == ("No access", "in_progress")


async def test_blank_reason_returns_422(technician_client, work_order):
    mutation = build_mutation("workOrder.reportProblem", work_order, payload={"reason": " "})

    [result] = await technician_client.push_mutations(mutation)

    assert result["statusCode"] == 422


async def test_resolving_clears_the_problem(coordinator_client, reported_work_order):
    await coordinator_client.post_json(f"/work-orders/{reported_work_order['id']}/resolve-problem")

    assert await get_problem_reason(coordinator_client, reported_work_order) is None


async def test_reassigning_clears_the_problem(
    coordinator_client, reported_work_order, reassign_work_order
):
    await reassign_work_order(reported_work_order)

    assert await get_problem_reason(coordinator_client, reported_work_order) is None


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [({"scheduledAt": "2027-01-11T09:00:00Z"}, None), ({"notes": "Call first"}, "No access")],
)
async def test_edit_clears_the_problem_only_if_it_reschedules(
    coordinator_client, reported_work_order, values, expected_reason
):
    await coordinator_client.patch(
        f"/work-orders/{reported_work_order['id']}", json=build_patch(**values)
    )

    assert await get_problem_reason(coordinator_client, reported_work_order) == expected_reason


async def test_reviewed_work_order_leaves_the_review_list(coordinator_client, completed_work_order):
    await coordinator_client.post_json(f"/work-orders/{completed_work_order['id']}/review")

    page = await coordinator_client.get_json("/work-orders", attention="unreviewed")

    assert page["items"] == []


async def test_review_of_a_pending_work_order_returns_409(coordinator_client, work_order):
    response = await coordinator_client.post(f"/work-orders/{work_order['id']}/review")

    assert response.status_code == 409
