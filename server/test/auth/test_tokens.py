import jwt
import pytest

from test.support.client import ApiClient
from test.support.responses import get_error


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def alter_expiry(token):
    altered_token = jwt.encode({**read_claims(token), "exp": 4_000_000_000}, "k" * 32)
    return f"{altered_token.rpartition('.')[0]}.{token.rpartition('.')[2]}"


def remove_signature(token):
    return jwt.encode(read_claims(token), None, "none")


def sign_with_another_key(token):
    return jwt.encode(read_claims(token), "k" * 32)


def truncate_token(token):
    return token[:20]


@pytest.mark.parametrize(
    "modify_token", [alter_expiry, remove_signature, sign_with_another_key, truncate_token]
)
async def test_modified_token_returns_401(app, coordinator_client, modify_token):
    response = await ApiClient(app, token=modify_token(coordinator_client.token)).get("/me")

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Basic YTpi", b"Bearer \xff.\xfe.\xfd"])
async def test_malformed_authorization_header_returns_401(anonymous_client, header):
    response = await anonymous_client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
async def test_token_expires_after_90_days(coordinator_client, clock, age_days, expected_status):
    clock.advance_time(days=age_days)

    assert (await coordinator_client.get("/me")).status_code == expected_status


async def test_sign_out_revokes_the_token(coordinator_client):
    await coordinator_client.post("/auth/sign-out")

    assert get_error(await coordinator_client.get("/me")) == (401, "invalid_token")


async def test_sign_out_keeps_the_session_of_another_phone(coordinator_client, create_client):
    second_client = await create_client(coordinator_client.email)

    await coordinator_client.post("/auth/sign-out")

    assert (await second_client.get("/me")).status_code == 200
