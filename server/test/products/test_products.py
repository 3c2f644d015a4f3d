import pytest

from test.support.builders import build_patch


async def test_new_product_reaches_the_technician(
    coordinator_client, technician_client, build_product
):
    body = build_product()

    await coordinator_client.post_json("/products", body)

    [product] = (await technician_client.pull_changes())["referenceData"]["products"]
    assert product.items() >= body.items()


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"activeIngredientPct": 101}, {"fumigant": {"gas": "PH3", "unit": "ppm"}}],
)
async def test_invalid_field_returns_422(coordinator_client, build_product, fields):
    response = await coordinator_client.post("/products", json=build_product(**fields))

    assert response.status_code == 422


async def test_archived_product_stays_listed(coordinator_client, fumigant_id):
    await coordinator_client.patch(f"/products/{fumigant_id}", json=build_patch(isArchived=True))

    [product] = (await coordinator_client.get_json("/products"))["items"]
    assert product["isArchived"]
