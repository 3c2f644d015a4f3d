async def test_responses_forbid_caching(coordinator_client):
    response = await coordinator_client.get("/users")

    assert response.headers["Cache-Control"] == "no-store"
