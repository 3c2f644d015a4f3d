import pytest

from test.support.openapi import OPERATIONS, SCHEMAS, build_operation_key
from test.support.responses import get_error
from test.support.route_table import ROUTES, ROUTES_BY_ACCESS, Access

CALLERS = ["anonymous", "deactivated", "colleague", "former assignee", "other branch"]
SIGNED_IN_CALLERS = CALLERS[2:]
# In the order of CALLERS. 200 stands for any 2xx.
EXPECTED_STATUS_CODES = {
    Access.ASSIGNEE: [401, 401, 404, 403, 404],
    Access.COORDINATOR: [401, 401, 403, 403, 200],
    Access.COORDINATOR_OF_BODY: [401, 401, 403, 403, 422],
    Access.COORDINATOR_OF_PATH: [401, 401, 403, 403, 404],
    Access.MEMBER: [401, 401, 200, 200, 200],
    Access.MEMBER_OF_BODY: [401, 401, 200, 200, 422],
    Access.MEMBER_OF_PATH: [401, 401, 200, 200, 404],
}
PROTECTED_ROUTES = [route for route in ROUTES if route not in ROUTES_BY_ACCESS[Access.PUBLIC]]
MUTATION_ROUTES = [route for route in ROUTES if route.mutation_type]


def get_expected_status_code(route, caller):
    # A mutation looks up its work order before the role, and a colleague was never assigned it.
    if caller == "colleague" and route.mutation_type and "$order" in route.path:
        return 404
    [access] = [access for access, routes in ROUTES_BY_ACCESS.items() if route in routes]
    return EXPECTED_STATUS_CODES[access][CALLERS.index(caller)]


@pytest.fixture
def client(
    caller,
    anonymous_client,
    deactivated_client,
    colleague_client,
    former_assignee_client,
    other_branch_client,
):
    return {
        "anonymous": anonymous_client,
        "deactivated": deactivated_client,
        "colleague": colleague_client,
        "former assignee": former_assignee_client,
        "other branch": other_branch_client,
    }[caller]


async def call_every_route(client, record_ids):
    return {str(route): await route.send_request(client, record_ids) for route in PROTECTED_ROUTES}


async def push_every_mutation(client, record_ids):
    mutations = [route.build_mutation(record_ids) for route in MUTATION_ROUTES]
    return await client.push_mutations(*mutations)


def test_table_has_every_route():
    assert {build_operation_key(route.method, route.path) for route in ROUTES} == set(OPERATIONS)


def test_table_has_every_mutation_type():
    discriminator = SCHEMAS["PushRequest"]["properties"]["mutations"]["items"]["discriminator"]

    assert {route.mutation_type for route in MUTATION_ROUTES} == set(discriminator["mapping"])


async def test_table_requests_are_valid_for_the_coordinator(coordinator_client, record_ids):
    responses = await call_every_route(coordinator_client, record_ids)

    assert {
        name: response.text
        for name, response in responses.items()
        if response.status_code in {401, 404, 422}
    } == {}


@pytest.mark.parametrize("caller", CALLERS)
async def test_route_status_codes(client, caller, record_ids):
    responses = await call_every_route(client, record_ids)

    assert {
        name: 200 if response.is_success else response.status_code
        for name, response in responses.items()
    } == {str(route): get_expected_status_code(route, caller) for route in PROTECTED_ROUTES}


@pytest.mark.parametrize("caller", SIGNED_IN_CALLERS)
async def test_mutation_status_codes(client, caller, record_ids):
    results = await push_every_mutation(client, record_ids)

    assert {
        route.mutation_type: result["statusCode"]
        for route, result in zip(MUTATION_ROUTES, results, strict=True)
    } == {route.mutation_type: get_expected_status_code(route, caller) for route in MUTATION_ROUTES}


async def test_assignee_gets_403_from_every_coordinator_route(technician_client, record_ids):
    accesses = [Access.COORDINATOR, Access.COORDINATOR_OF_BODY, Access.COORDINATOR_OF_PATH]
    names = [str(route) for access in accesses for route in ROUTES_BY_ACCESS[access]]

    responses = await call_every_route(technician_client, record_ids)

    errors = {name: get_error(responses[name]) for name in names}
    assert errors == dict.fromkeys(names, (403, "coordinator_only"))


@pytest.mark.parametrize("caller", SIGNED_IN_CALLERS)
async def test_no_response_reveals_the_client_or_another_user(client, record_ids):
    private_texts = ["Test client", "Test Street", "FUM-1", "first.technician", "Deactivated User"]

    responses = await call_every_route(client, record_ids)

    assert [
        (name, text)
        for name, response in responses.items()
        for text in private_texts
        if text in response.text
    ] == []


async def test_lists_hold_no_record_of_another_branch(other_branch_client, record_ids):
    list_routes = [route for route in ROUTES if route.method == "GET" and "$" not in route.path]

    responses = [await route.send_request(other_branch_client, record_ids) for route in list_routes]

    text = "".join(response.text for response in responses)
    assert [name for name, record_id in record_ids.items() if record_id in text] == []


@pytest.mark.parametrize("caller", SIGNED_IN_CALLERS)
async def test_no_request_changes_the_work_order(client, order_client, record_ids):
    expected_snapshot = await order_client.get_snapshot()

    await push_every_mutation(client, record_ids)
    await call_every_route(client, record_ids)

    assert await order_client.get_snapshot() == expected_snapshot


@pytest.mark.parametrize("caller", ["colleague", "other branch"])
async def test_no_mutation_enters_the_history(client, coordinator_client, order_client, record_ids):
    expected_history = await coordinator_client.get_json(f"{order_client.path}/history")

    await push_every_mutation(client, record_ids)

    assert await coordinator_client.get_json(f"{order_client.path}/history") == expected_history
