import pytest

from test.support.builders import build_mutation, build_patch, generate_id
from test.support.responses import get_error, list_status_codes
from test.support.route_table import ORDER, ROUTES, TIME

ROUTES_BY_NAME = {str(route): route for route in ROUTES}
UNKNOWN_REFERENCE = (422, "unknown_reference")
RECORD_NOT_FOUND = (404, "record_not_found")
# In the order of their dependencies.
CREATE_ROUTE_NAMES = {
    "assignee": "POST /users",
    "license": "POST /licenses",
    "type": "POST /treatment-types",
    "profile": "POST /treatment-profiles",
    "product": "POST /products",
    "order": "POST /work-orders",
    "photo": "POST /photos",
    "point": f"POST {ORDER}/points",
}


@pytest.fixture
async def other_branch_ids(other_branch_client, create_device):
    record_ids = {"device": await create_device(other_branch_client)}
    for name, route_name in CREATE_ROUTE_NAMES.items():
        response = await ROUTES_BY_NAME[route_name].send_request(other_branch_client, record_ids)
        record_ids[name] = response.raise_for_status().json()["id"]
    return record_ids


async def send_with_fields(client, route_name, record_ids, fields):
    route = ROUTES_BY_NAME[route_name]
    return await route.send_request(client, record_ids, route.build_fields(record_ids) | fields)


async def test_reference_to_another_branch_is_refused(
    coordinator_client, record_ids, other_branch_ids
):
    expected_errors = {
        ("POST /licenses", "assignee"): UNKNOWN_REFERENCE,
        ("POST /work-orders", "assignee"): UNKNOWN_REFERENCE,
        ("POST /work-orders", "license"): UNKNOWN_REFERENCE,
        ("POST /work-orders", "type"): UNKNOWN_REFERENCE,
        (f"PATCH {ORDER}", "assignee"): UNKNOWN_REFERENCE,
        (f"PATCH {ORDER}", "license"): UNKNOWN_REFERENCE,
        (f"PATCH {ORDER}", "type"): UNKNOWN_REFERENCE,
        (f"PATCH {ORDER}/plan", "photo"): UNKNOWN_REFERENCE,
        (f"POST {ORDER}/readings", "point"): RECORD_NOT_FOUND,
        (f"POST {ORDER}/readings", "device"): UNKNOWN_REFERENCE,
        (f"POST {ORDER}/pest-entries", "point"): RECORD_NOT_FOUND,
        (f"POST {ORDER}/treatment-runs", "device"): UNKNOWN_REFERENCE,
        (f"POST {ORDER}/treatment-runs", "profile"): UNKNOWN_REFERENCE,
        (f"POST {ORDER}/product-applications", "product"): UNKNOWN_REFERENCE,
    }

    errors = {}
    for route_name, name in expected_errors:
        mixed_ids = record_ids | {name: other_branch_ids[name]}
        response = await ROUTES_BY_NAME[route_name].send_request(coordinator_client, mixed_ids)
        errors[route_name, name] = get_error(response)

    assert errors == expected_errors


async def test_follow_up_cannot_be_assigned_to_another_branch(
    coordinator_client, completed_work_order, other_branch_ids
):
    mixed_ids = other_branch_ids | {"order": completed_work_order["id"]}

    response = await send_with_fields(coordinator_client, f"POST {ORDER}/follow-up", mixed_ids, {})

    assert get_error(response) == UNKNOWN_REFERENCE


async def test_reference_to_another_work_order_is_refused(
    coordinator_client, record_ids, work_order
):
    mixed_ids = record_ids | {"order": work_order["id"]}
    expected_errors = {
        f"PATCH {ORDER}/plan": UNKNOWN_REFERENCE,
        f"PATCH {ORDER}/points/$point": RECORD_NOT_FOUND,
        f"PATCH {ORDER}/treatment-runs/$run": RECORD_NOT_FOUND,
        f"POST {ORDER}/readings": RECORD_NOT_FOUND,
        f"POST {ORDER}/pest-entries": RECORD_NOT_FOUND,
        f"GET {ORDER}/late-records/$late_record/content": (404, "not_found"),
    }

    errors = {
        name: get_error(await ROUTES_BY_NAME[name].send_request(coordinator_client, mixed_ids))
        for name in expected_errors
    }

    assert errors == expected_errors


@pytest.mark.parametrize("name", CREATE_ROUTE_NAMES)
async def test_create_with_an_id_of_another_branch_does_not_overwrite(
    coordinator_client, other_branch_client, record_ids, other_branch_ids, name
):
    pull = {"requestedWorkOrderIds": [record_ids["order"]]}
    expected_data = await coordinator_client.pull_changes(**pull)

    response = await send_with_fields(
        other_branch_client, CREATE_ROUTE_NAMES[name], other_branch_ids, {"id": record_ids[name]}
    )

    # A point's id is unique only within its work order.
    assert response.status_code == (201 if name == "point" else 409)
    assert await coordinator_client.pull_changes(**pull) == expected_data


@pytest.mark.parametrize(
    ("route_name", "fields"),
    [
        ("PATCH /me", build_patch(role="coordinator", branchId=generate_id())),
        ("PATCH /photos/$photo", build_patch(storageKey="a.jpg", isInherited=True)),
        (f"PATCH {ORDER}/site-data", build_patch(status="completed", reviewedAt=TIME)),
        (f"POST {ORDER}/readings", {"createdBy": generate_id()}),
        (f"POST {ORDER}/product-applications", {"applicatorName": "Someone else"}),
    ],
)
async def test_technician_cannot_set_a_reserved_field(
    technician_client, record_ids, route_name, fields
):
    response = await send_with_fields(technician_client, route_name, record_ids, fields)

    errors = {error["field"]: error["code"] for error in response.json()["details"]["fields"]}
    assert errors == dict.fromkeys(fields, "extra_forbidden")


async def test_push_cannot_choose_a_storage_key(technician_client, work_order):
    photo = {"id": generate_id(), "caption": "", "takenAt": TIME, "width": 1, "height": 1}
    mutation = build_mutation("photo.create", work_order, payload=photo | {"storageKey": "a.jpg"})

    assert list_status_codes(await technician_client.push_mutations(mutation)) == [422]
