import asyncio
from unicodedata import normalize

import pytest

from app.auth.passwords import hash_password
from test.support.responses import get_error
from test.support.sign_in import extract_code, store_password

PASSWORD = "café au grain 42"


@pytest.fixture
async def sign_in(anonymous_client, coordinator_client, session):
    await store_password(session, email=coordinator_client.email, password=PASSWORD)

    async def sign_in(**fields):
        body = {"email": coordinator_client.email, **fields}
        return await anonymous_client.post("/auth/verify", json=body)

    return sign_in


async def test_password_is_hashed_with_argon2id():
    assert (await hash_password(PASSWORD)).startswith("$argon2id$")


@pytest.mark.parametrize("form", ["NFC", "NFD"])
async def test_password_signs_in_with_either_unicode_form(sign_in, form):
    assert (await sign_in(password=normalize(form, PASSWORD))).status_code == 200


@pytest.mark.parametrize(
    "password", ["", PASSWORD.upper(), pytest.param("\ufdfa" * 200, id="long")]
)
async def test_wrong_password_returns_401(sign_in, password):
    assert get_error(await sign_in(password=password)) == (401, "invalid_password")


@pytest.mark.parametrize("fields", [{}, {"password": PASSWORD, "code": "123456"}])
async def test_sign_in_needs_exactly_one_method(sign_in, fields):
    assert (await sign_in(**fields)).status_code == 422


async def test_concurrent_guesses_stop_at_10(sign_in):
    responses = await asyncio.gather(*(sign_in(password="wrong") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_10_failures_block_passwords_for_15_minutes(
    sign_in, clock, elapsed_minutes, expected_status
):
    for _ in range(10):
        await sign_in(password="wrong")
    clock.advance_time(minutes=elapsed_minutes)

    assert (await sign_in(password=PASSWORD)).status_code == expected_status


async def test_successful_sign_ins_are_not_throttled(sign_in):
    responses = [await sign_in(password=PASSWORD) for _ in range(11)]

    assert responses[-1].status_code == 200


async def test_code_signs_in_while_passwords_are_blocked(sign_in, coordinator_client, job_queue):
    for _ in range(10):
        await sign_in(password="wrong")
    await coordinator_client.post_json("/auth/code", {"email": coordinator_client.email})

    assert (await sign_in(code=extract_code(job_queue.mails[-1].body))).status_code == 200
