"""Each request is a valid one with a single arbitrary value, so that it gets past validation."""

from datetime import timedelta, timezone

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from test.support.builders import build_patch
from test.support.openapi import SCHEMAS, list_field_names
from test.support.responses import list_status_codes
from test.support.route import Route
from test.support.route_table import ROUTES

# One example calls every route, and the examples of a test share their records.
seeded_settings = settings(
    max_examples=30,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

ENUM_VALUES = [value for schema in SCHEMAS.values() for value in schema.get("enum", [])]
BOUNDARY_TEXTS = [
    "",
    " ",
    "a\x00b",
    "%_\\'\"",
    "🐀" * 120,
    "1970-01-01",
    "2200-01-01",
    "1970-01-01T00:00:00Z",
    "2200-01-01T00:00:00+23:59",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
BOUNDARY_NUMBERS = [0, -1, 1, 2**31, 2**63, 10**400, 5e-324, float("nan"), float("inf")]

time_zones = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
instants = st.datetimes(timezones=time_zones).map(lambda instant: instant.isoformat())
scalars = st.one_of(
    st.sampled_from(BOUNDARY_TEXTS),
    st.sampled_from(BOUNDARY_NUMBERS),
    st.sampled_from(ENUM_VALUES),
    st.sampled_from([None, True, False]),
    st.text(),
    st.floats(),
    st.uuids().map(str),
    instants,
)
json_scalars = scalars | st.just("a\ud800b")
json_values = st.one_of(
    json_scalars,
    st.lists(json_scalars, max_size=2),
    st.dictionaries(json_scalars.map(str), json_scalars, max_size=2),
)


def replace_nested_value(data, original, replacement):
    """Return `original` with itself or, more often, one of its descendants replaced."""
    if not original or not isinstance(original, dict | list) or data.draw(st.integers(0, 4)) == 4:
        return replacement
    keys = list(original) if isinstance(original, dict) else range(len(original))
    key = data.draw(st.sampled_from(keys))
    result = original.copy()
    result[key] = replace_nested_value(data, original[key], replacement)
    return result


def draw_fields(data, route, record_ids):
    fields = route.build_fields(record_ids)
    name = data.draw(st.sampled_from(list_field_names(route)))
    if route.method == "PATCH":
        fields = build_patch(**{name: None}) | fields
    is_json = route.method != "GET" and route.path != "/photos"
    value = data.draw(json_values if is_json else scalars)
    return fields | {name: replace_nested_value(data, fields.get(name), value)}


@pytest.mark.parametrize("method", ["GET", "POST", "PATCH", "PUT"])
@seeded_settings
@given(data=st.data())
async def test_arbitrary_field_never_returns_5xx(coordinator_client, record_ids, method, data):
    for route in ROUTES:
        if route.method == method and list_field_names(route):
            fields = draw_fields(data, route, record_ids)

            response = await route.send_request(coordinator_client, record_ids, fields)

            assert response.status_code < 500, (str(route), fields)


@seeded_settings
@given(data=st.data())
async def test_arbitrary_mutation_never_returns_5xx(coordinator_client, record_ids, data):
    mutations = [
        replace_nested_value(data, route.build_mutation(record_ids), data.draw(json_values))
        for route in ROUTES
        if route.mutation_type
    ]

    response = await Route("POST", "/sync/push").send_request(
        coordinator_client, record_ids, {"mutations": mutations}
    )

    assert max(list_status_codes(response.json()["results"])) < 500


@seeded_settings
@given(
    name=st.sampled_from(["Idempotency-Key", "X-Edited-At"]),
    value=instants.map(str.encode) | st.binary(),
)
async def test_arbitrary_header_never_returns_5xx(technician_client, work_order, name, value):
    path = f"/work-orders/{work_order['id']}/start"

    assert (await technician_client.post(path, headers={name: value})).status_code < 500
