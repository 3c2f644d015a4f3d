import pytest

from test.support.builders import build_mutation, build_patch, generate_id

MUTATION_ID = generate_id()
HEADERS = {"Idempotency-Key": MUTATION_ID}


async def send_area(client, work_order, area_m2):
    path = f"/work-orders/{work_order['id']}/site-data"
    return await client.patch(path, json=build_patch(areaM2=area_m2), headers=HEADERS)


async def test_repeated_request_is_not_applied_again(technician_client, work_order):
    await send_area(technician_client, work_order, 10)
    await technician_client.patch_site_data(work_order, areaM2=12)

    await send_area(technician_client, work_order, 10)

    assert (await technician_client.get_snapshot(work_order))["siteData"]["areaM2"] == 12


async def test_request_repeated_in_a_push_is_not_applied_again(technician_client, work_order):
    await send_area(technician_client, work_order, 10)
    await technician_client.patch_site_data(work_order, areaM2=12)
    mutation = build_mutation("siteData.update", work_order, payload=build_patch(areaM2=10))

    await technician_client.push_mutations({**mutation, "mutationId": MUTATION_ID})

    assert (await technician_client.get_snapshot(work_order))["siteData"]["areaM2"] == 12


async def test_repeated_request_gets_its_stored_rejection(technician_client, work_order):
    path = f"/work-orders/{work_order['id']}/complete"
    first_response = await technician_client.post(path, headers=HEADERS)
    await technician_client.post_json(f"/work-orders/{work_order['id']}/start")

    second_response = await technician_client.post(path, headers=HEADERS)

    assert second_response.json() == first_response.json()


async def test_mutation_ids_are_scoped_to_the_user(
    coordinator_client, technician_client, work_order
):
    await send_area(coordinator_client, work_order, 10)

    await send_area(technician_client, work_order, 12)

    assert (await technician_client.get_snapshot(work_order))["siteData"]["areaM2"] == 12


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("POST", "/work-orders/{id}/start", None, 200),
        ("POST", "/work-orders/{id}/cancel", None, 403),
        ("DELETE", "/photos/{id}", None, 404),
        ("POST", "/work-orders/{id}/complete", None, 409),
        ("PATCH", "/work-orders/{id}/site-data", build_patch(accessNotes="x" * 2**21), 413),
        ("PATCH", "/work-orders/{id}/site-data", build_patch(areaM2=-1), 422),
    ],
)
async def test_response_repeats_the_mutation_id(
    technician_client, work_order, method, path, body, expected_status
):
    url = path.format(**work_order)

    response = await technician_client.request(method, url, json=body, headers=HEADERS)

    assert (response.status_code, response.json()["mutationId"]) == (expected_status, MUTATION_ID)


async def test_401_repeats_the_mutation_id(anonymous_client):
    response = await send_area(anonymous_client, {"id": generate_id()}, 10)

    assert (response.status_code, response.json()["mutationId"]) == (401, MUTATION_ID)


async def test_upload_repeats_the_mutation_id(technician_client, work_order):
    response = await technician_client.upload_photo(work_order, headers=HEADERS)

    assert response.json()["mutationId"] == MUTATION_ID
