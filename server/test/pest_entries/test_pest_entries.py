import pytest


async def test_acceptance_11_level_3_is_saved(order_client, point_id):
    await order_client.create_record("pest-entries", pointId=point_id, level=3)

    [entry] = (await order_client.get_snapshot())["pestEntries"]
    assert (entry["level"], entry["createdAt"]) == (3, "2027-01-08T09:00:00Z")


async def test_acceptance_11_level_5_returns_422(order_client, point_id):
    response = await order_client.post_record("pest-entries", pointId=point_id, level=5)

    assert response.status_code == 422


@pytest.mark.parametrize("fields", [{"species": " "}, {"species": "a" * 81}, {"level": -1}])
async def test_invalid_field_returns_422(order_client, point_id, fields):
    response = await order_client.post_record("pest-entries", pointId=point_id, **fields)

    assert response.status_code == 422


async def test_point_of_another_order_is_refused(pending_order_client, point_id):
    response = await pending_order_client.post_record("pest-entries", pointId=point_id)

    assert response.json()["code"] == "record_not_found"


async def test_delete_removes_the_entry(order_client, point_id):
    entry_id = await order_client.create_record("pest-entries", pointId=point_id)

    await order_client.delete_record("pest-entries", entry_id)

    assert (await order_client.get_snapshot())["pestEntries"] == []


async def test_entry_past_the_limit_is_refused(order_client, point_id, monkeypatch):
    monkeypatch.setattr("app.pest_entries.mutations.MAX_PEST_ENTRY_COUNT", 1)
    await order_client.create_record("pest-entries", pointId=point_id)

    response = await order_client.post_record("pest-entries", pointId=point_id)

    assert response.json()["code"] == "too_many_pest_entries"
