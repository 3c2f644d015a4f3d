from test.support.builders import build_patch


async def list_licenses(client):
    return (await client.get_json("/licenses"))["items"]


async def test_new_technician_has_no_licenses(technician_client):
    assert await list_licenses(technician_client) == []


async def test_technician_lists_only_their_own_licenses(
    technician_client, colleague_client, license, create_license
):
    await create_license(holderId=colleague_client.user_id)

    assert [item["id"] for item in await list_licenses(technician_client)] == [license["id"]]


async def test_repeated_create_does_not_overwrite(coordinator_client, license, create_license):
    await create_license(id=license["id"], number="OTHER")

    assert [item["number"] for item in await list_licenses(coordinator_client)] == ["FUM-1"]


async def test_renewal_makes_an_expired_license_active(coordinator_client, create_license):
    license = await create_license(expiresAt="2020-01-01")

    patch = build_patch(expiresAt="2031-05-01")
    await coordinator_client.patch(f"/licenses/{license['id']}", json=patch)

    [item] = await list_licenses(coordinator_client)
    assert (item["expiresAt"], item["status"]) == ("2031-05-01", "active")
