import pytest

from test.support.builders import build_patch


async def get_application(order_client):
    [application] = (await order_client.get_snapshot())["productApplications"]
    return application


async def test_applicator_is_the_license_holder_when_a_coordinator_records_it(
    coordinator_order_client, fumigant_id
):
    await coordinator_order_client.create_record("product-applications", productId=fumigant_id)

    application = await get_application(coordinator_order_client)
    assert application["applicatorName"] == "Test Technician"
    assert application["applicatorLicenseNumber"] == "FUM-1"


async def test_late_application_names_the_former_assignee(
    order_client, coordinator_order_client, coordinator_client, reassign_work_order, fumigant_id
):
    await reassign_work_order(order_client.work_order)
    await order_client.post_record("product-applications", productId=fumigant_id)
    path = f"{order_client.path}/late-records"
    [entry] = (await coordinator_client.get_json(path))["items"]

    await coordinator_client.post_json(f"{path}/add", {"ids": [entry["id"]]})

    application = await get_application(coordinator_order_client)
    assert application["applicatorName"] == "Test Technician"
    assert application["applicatorLicenseNumber"] == "FUM-1"


@pytest.mark.usefixtures("application_id")
async def test_product_edit_does_not_change_the_application(
    order_client, coordinator_client, fumigant_id
):
    await coordinator_client.patch(f"/products/{fumigant_id}", json=build_patch(fumigant=None))

    assert (await get_application(order_client))["product"]["fumigant"]["gas"] == "PH3"


async def test_application_on_a_pending_order_is_refused(pending_order_client, fumigant_id):
    response = await pending_order_client.post_record("product-applications", productId=fumigant_id)

    assert response.json()["code"] == "invalid_status"


async def test_product_of_another_branch_is_refused(
    order_client, other_branch_client, build_product
):
    product = await other_branch_client.post_json("/products", build_product())

    response = await order_client.post_record("product-applications", productId=product["id"])

    assert response.json()["code"] == "unknown_reference"


async def test_fumigant_puts_the_order_under_gas(order_client, fumigant_id):
    applied_at = "2027-01-08T08:40:00Z"

    await order_client.create_record(
        "product-applications", productId=fumigant_id, appliedAt=applied_at
    )

    assert (await order_client.get_snapshot())["underGasSince"] == applied_at


async def test_other_product_does_not_put_the_order_under_gas(
    order_client, coordinator_client, build_product
):
    product = await coordinator_client.post_json("/products", build_product(fumigant=None))

    await order_client.create_record("product-applications", productId=product["id"])

    assert (await order_client.get_snapshot())["underGasSince"] is None


async def test_deleting_the_only_fumigant_before_aeration_ends_under_gas(
    order_client, application_id
):
    await order_client.delete_record("product-applications", application_id)

    assert (await order_client.get_snapshot())["underGasSince"] is None


async def test_application_past_the_limit_is_refused(order_client, fumigant_id, monkeypatch):
    monkeypatch.setattr("app.product_applications.mutations.MAX_PRODUCT_APPLICATION_COUNT", 1)
    await order_client.create_record("product-applications", productId=fumigant_id)

    response = await order_client.post_record("product-applications", productId=fumigant_id)

    assert response.json()["code"] == "too_many_product_applications"
