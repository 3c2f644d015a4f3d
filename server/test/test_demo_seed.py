from dev.demo.seed import seed_empty_database


async def test_demo_technician_has_one_order_under_gas_and_one_cleared(
    app, settings, create_client
):
    await seed_empty_database(settings, app.state.services)

    client = await create_client("technician@example.com")
    orders = (await client.get_json("/work-orders"))["items"]
    assert [item["clientName"] for item in orders if item["underGasSince"]] == [
        "Northfield Grain Co-op"
    ]
    assert [item["status"] for item in orders if item["clearedAt"]] == ["completed"]
