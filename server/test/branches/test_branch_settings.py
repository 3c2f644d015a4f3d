import pytest

from test.support.builders import build_patch


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", " North ", "North"),
        ("timeZone", "america/new york", "America/New_York"),
        ("retentionYears", 5, 5),
    ],
)
async def test_setting_is_stored(coordinator_client, field, value, expected):
    await coordinator_client.patch("/branch", json=build_patch(**{field: value}))

    assert (await coordinator_client.get_json("/branch"))[field] == expected


@pytest.mark.parametrize("values", [{"name": ""}, {"timeZone": "Mars"}, {"retentionYears": 0}])
async def test_invalid_setting_returns_422(coordinator_client, values):
    response = await coordinator_client.patch("/branch", json=build_patch(**values))

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("name", "is_listed"), [("Europe/Oslo", True), ("UTC", True), ("Etc/GMT+5", False)]
)
async def test_time_zone_list_omits_fixed_offsets(coordinator_client, name, is_listed):
    page = await coordinator_client.get_json("/branch/time-zones")

    assert (name in page["items"]) == is_listed
