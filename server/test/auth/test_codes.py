import asyncio

import pytest
from sqlalchemy import select

from app.models import SignInCode
from test.support.client import ApiClient
from test.support.responses import get_error
from test.support.sign_in import extract_code

EMAIL = "first.coordinator@example.com"
UNKNOWN_EMAIL = "nobody@example.com"
FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")

pytestmark = pytest.mark.usefixtures("coordinator_client")


@pytest.fixture
def request_code(anonymous_client, job_queue):
    async def request_code(email=EMAIL):
        await anonymous_client.post_json("/auth/code", {"email": email})
        return extract_code(job_queue.mails[-1].body)

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    async def verify_code(code, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return verify_code


async def test_mailed_code_returns_a_working_token(app, request_code, verify_code):
    response = await verify_code(await request_code())

    user = await ApiClient(app, token=response.json()["token"]).get_json("/me")
    assert user["email"] == EMAIL


async def test_address_is_trimmed_and_compared_without_case(request_code, verify_code):
    code = await request_code(f" {EMAIL.upper()} ")

    assert (await verify_code(code, EMAIL.title())).status_code == 200


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
async def test_code_is_accepted_with_a_separator(request_code, verify_code, separator):
    code = await request_code()

    assert (await verify_code(code[:3] + separator + code[3:])).status_code == 200


async def test_code_is_accepted_in_full_width_digits(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(code.translate(FULL_WIDTH_DIGITS))).status_code == 200


async def test_wrong_code_returns_401(request_code, verify_code):
    await request_code()

    assert get_error(await verify_code("wrong")) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_10_minutes(
    request_code, verify_code, clock, age_seconds, expected_status
):
    code = await request_code()
    clock.advance_time(seconds=age_seconds)

    assert (await verify_code(code)).status_code == expected_status


async def test_code_verified_concurrently_works_once(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_new_code_supersedes_the_previous_one(request_code, verify_code):
    previous_code = await request_code()
    await request_code()

    assert (await verify_code(previous_code)).status_code == 401


async def test_code_does_not_sign_in_another_address(
    request_code, verify_code, other_branch_client
):
    await request_code(other_branch_client.email)
    code = await request_code()

    assert (await verify_code(code, other_branch_client.email)).status_code == 401


async def test_code_and_address_are_stored_hashed(request_code, session):
    code = await request_code()

    stored_code = await session.scalar(select(SignInCode))
    assert code not in stored_code.code_hash
    assert EMAIL not in stored_code.email_hash


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_5_attempts(request_code, verify_code, failure_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(failure_count)))

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (60, 202)])
async def test_address_gets_5_codes_an_hour(
    anonymous_client, clock, email, elapsed_minutes, expected_status
):
    for _ in range(5):
        await anonymous_client.post_json("/auth/code", {"email": email})
    clock.advance_time(minutes=elapsed_minutes)

    response = await anonymous_client.post("/auth/code", json={"email": email})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
async def test_20_failures_block_codes_for_a_day(
    request_code, verify_code, clock, elapsed_hours, expected_status
):
    for _ in range(20):
        await verify_code("wrong")
    clock.advance_time(hours=elapsed_hours)

    assert (await verify_code(await request_code())).status_code == expected_status


@pytest.mark.parametrize(
    ("path", "fields"),
    [("/auth/code", {}), ("/auth/verify", {"code": "1"}), ("/auth/verify", {"password": "wrong"})],
)
async def test_unknown_address_gets_the_same_response(anonymous_client, path, fields):
    known = await anonymous_client.post(path, json={"email": EMAIL, **fields})
    unknown = await anonymous_client.post(path, json={"email": UNKNOWN_EMAIL, **fields})

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_unknown_address_gets_no_mail(anonymous_client, job_queue):
    await anonymous_client.post_json("/auth/code", {"email": UNKNOWN_EMAIL})

    assert job_queue.mails == []
