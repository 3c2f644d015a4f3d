import pytest

from app.work_orders.schemas import COMPLETED_KINDS, AttentionKind
from test.support.builders import build_patch


@pytest.fixture
def list_kinds(coordinator_client):
    """Returns the overview's attention kinds, after checking that the list filters agree."""

    async def list_kinds():
        overview = await coordinator_client.get_json("/overview")
        examples = {summary["kind"]: summary["examples"] for summary in overview["attention"]}
        for kind in set(AttentionKind) - set(COMPLETED_KINDS):
            page = await coordinator_client.get_json("/work-orders", attention=kind)
            assert page["items"] == examples.get(kind, [])
        return list(examples)

    return list_kinds


@pytest.mark.usefixtures("application_id", "work_order")
async def test_fumigant_application_is_under_gas(list_kinds):
    assert await list_kinds() == ["under_gas"]


async def test_late_fumigant_on_a_cancelled_order_is_possibly_under_gas(
    list_kinds, coordinator_client, pending_order_client, fumigant_id
):
    await coordinator_client.post_json(f"{pending_order_client.path}/cancel")

    await pending_order_client.post_record("product-applications", productId=fumigant_id)

    assert await list_kinds() == ["possibly_under_gas", "late_records"]


async def test_late_product_without_gas_is_only_a_late_record(
    list_kinds, coordinator_client, pending_order_client, build_product
):
    product = await coordinator_client.post_json("/products", build_product(fumigant=None))
    await coordinator_client.post_json(f"{pending_order_client.path}/cancel")

    await pending_order_client.post_record("product-applications", productId=product["id"])

    assert await list_kinds() == ["late_records"]


@pytest.mark.usefixtures("application_id")
@pytest.mark.parametrize(
    ("reading", "is_flagged"),
    [
        ({"value": 0.31}, True),
        ({"value": 12, "quantity": "PH₃", "unit": "PPM"}, True),
        ({"value": 0.3}, False),
        ({"value": 400, "quantity": "CO2"}, False),
    ],
)
async def test_late_reading_above_the_limit_is_possibly_under_gas(
    list_kinds, order_client, point_id, reassign_work_order, reading, is_flagged
):
    await reassign_work_order(order_client.work_order)

    await order_client.post_record("readings", pointId=point_id, **reading)

    assert ("possibly_under_gas" in await list_kinds()) == is_flagged


@pytest.mark.parametrize(
    ("scheduled_at", "expected_kinds"),
    [("2027-01-07T23:59:00+13:00", ["overdue"]), ("2027-01-08T00:00:00+13:00", [])],
)
async def test_overdue_follows_the_branch_time_zone(
    list_kinds, coordinator_client, create_work_order, scheduled_at, expected_kinds
):
    await coordinator_client.patch("/branch", json=build_patch(timeZone="Pacific/Auckland"))

    await create_work_order(scheduledAt=scheduled_at)

    assert await list_kinds() == expected_kinds


@pytest.mark.usefixtures("completed_work_order")
async def test_completed_work_order_is_never_overdue(list_kinds, clock):
    clock.advance_time(days=2)

    assert await list_kinds() == []


@pytest.mark.usefixtures("application_id")
async def test_work_order_under_gas_is_not_overdue(list_kinds, clock):
    clock.advance_time(days=3)

    assert await list_kinds() == ["under_gas"]


async def test_reported_problem_needs_attention(list_kinds, technician_client, work_order):
    await technician_client.post_json(
        f"/work-orders/{work_order['id']}/report-problem", {"reason": "No access"}
    )

    assert await list_kinds() == ["problem_reported"]


@pytest.mark.parametrize(
    ("expires_at", "expected_kinds"),
    [
        ("2027-01-07", ["expired_license"]),
        ("2027-01-19", ["invalid_assignment"]),
        ("2027-01-20", []),
    ],
)
async def test_license_must_be_valid_through_the_visit(
    list_kinds, coordinator_client, create_work_order, license, expires_at, expected_kinds
):
    await create_work_order(scheduledAt="2027-01-20T23:00:00Z")

    await coordinator_client.patch(
        f"/licenses/{license['id']}", json=build_patch(expiresAt=expires_at)
    )

    assert await list_kinds() == expected_kinds


async def test_inactive_assignee_is_an_invalid_assignment(
    list_kinds, coordinator_client, work_order
):
    await coordinator_client.post_json(f"/users/{work_order['assigneeId']}/deactivate")

    assert await list_kinds() == ["invalid_assignment"]
