import pytest

from test.support.builders import build_patch

PASSWORD = "correct horse battery"


async def test_display_name_is_stored_trimmed(technician_client):
    await technician_client.patch("/me", json=build_patch(displayName=" Zoë Ng "))

    assert (await technician_client.get_json("/me"))["displayName"] == "Zoë Ng"


@pytest.mark.parametrize(
    "values", [{"displayName": " "}, {"displayName": "x" * 121}, {"role": "coordinator"}]
)
async def test_invalid_profile_patch_returns_422(technician_client, values):
    assert (await technician_client.patch("/me", json=build_patch(**values))).status_code == 422


async def test_new_password_signs_in(technician_client, anonymous_client):
    await technician_client.put("/me/password", json={"password": PASSWORD})

    response = await anonymous_client.post(
        "/auth/verify", json={"email": technician_client.email, "password": PASSWORD}
    )

    assert response.json()["user"]["hasPassword"] is True


async def test_password_change_revokes_only_the_other_sessions(technician_client, create_client):
    other_client = await create_client(technician_client.email)

    await technician_client.put("/me/password", json={"password": PASSWORD})

    assert (await other_client.get("/me")).status_code == 401
    assert (await technician_client.get("/me")).status_code == 200


async def test_short_password_returns_422(technician_client):
    response = await technician_client.put("/me/password", json={"password": "too short"})

    assert response.status_code == 422
