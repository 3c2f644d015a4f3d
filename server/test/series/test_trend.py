import pytest

from test.support.order_client import OrderClient


@pytest.fixture
def get_trend(coordinator_client):
    async def get_trend(work_order):
        return await coordinator_client.get_json(f"/work-orders/{work_order['id']}/trend")

    return get_trend


@pytest.fixture
async def visits(create_series):
    return await create_series(
        {"Door": {"No pests": 0}, "Store": {"Rice weevil": 3, "Rat": 0}},
        {"Door": {"Rat": 2}, "Store": {"rice weevil": 1}, "Yard": {"Rice weevil": 1}},
    )


async def test_trend_lists_the_completed_visits_oldest_first(visits, create_follow_up, get_trend):
    open_visit = await create_follow_up(visits[-1])

    trend = await get_trend(visits[0])

    assert [visit["code"] for visit in trend["visits"]] == [visit["code"] for visit in visits]
    assert [visit["code"] for visit in trend["openVisits"]] == [open_visit["code"]]


async def test_grid_has_the_highest_level_per_point_and_visit(visits, get_trend):
    trend = await get_trend(visits[-1])

    levels = {point["label"]: point["levels"] for point in trend["points"]}
    assert levels == {"Door": [0, 2], "Store": [3, 1], "Yard": [None, 1]}


async def test_renamed_point_stays_one_row(coordinator_client, create_series, get_trend):
    visits = await create_series({"Door": {"Rat": 1}}, {"Door": {"Rat": 2}})
    order_client = OrderClient(coordinator_client, visits[-1])
    [point] = (await order_client.get_snapshot())["points"]
    await order_client.patch_record("points", point["id"], label="Back door")

    trend = await get_trend(visits[-1])

    assert [(row["label"], row["levels"]) for row in trend["points"]] == [("Back door", [1, 2])]


async def test_totals_count_active_findings_without_regard_to_case(visits, get_trend):
    trend = await get_trend(visits[-1])

    assert trend["speciesTotals"] == [
        {"species": "Rice weevil", "pointCounts": [1, 2], "totalCount": 3, "maxLevel": 3},
        {"species": "Rat", "pointCounts": [0, 1], "totalCount": 1, "maxLevel": 2},
    ]


async def test_only_a_point_whose_level_rose_got_worse(visits, get_trend):
    [point] = (await get_trend(visits[-1]))["worsenedPoints"]

    assert (point["label"], point["previousLevel"], point["level"]) == ("Door", 0, 2)


async def test_trend_of_a_pending_single_order_is_empty(work_order, get_trend):
    trend = await get_trend(work_order)

    assert (trend["visits"], trend["points"]) == ([], [])


async def test_statement_count_does_not_depend_on_the_visit_count(
    create_series, get_trend, sql_statements
):
    async def count_trend_statements(visit_count):
        visits = await create_series(*[{"Door": {"Rat": 1}}] * visit_count)
        await get_trend(visits[-1])
        sql_statements.clear()
        await get_trend(visits[-1])
        return len(sql_statements)

    assert await count_trend_statements(2) == await count_trend_statements(5)
