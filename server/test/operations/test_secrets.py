import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from test.support.processes import wait_until
from test.support.sign_in import extract_code, store_password

SECRET = "correct-horse-battery"
EMAIL = "dana@example.com"


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {"email": EMAIL, "code": SECRET}},
        {"json": {"email": EMAIL, "code": SECRET, "password": SECRET}},
        {"json": {"email": EMAIL, "password": SECRET * 20}},
        {"json": {"email": SECRET, "password": [SECRET]}},
        {"json": {"password": SECRET}},
        {"content": f'{{"password": "{SECRET}', "headers": {"Content-Type": "application/json"}},
    ],
)
async def test_error_body_does_not_repeat_a_secret(anonymous_client, request_options):
    response = await anonymous_client.post("/auth/verify", **request_options)

    assert response.is_client_error
    assert SECRET not in response.text


async def test_error_body_does_not_repeat_a_token(coordinator_client):
    await coordinator_client.post("/auth/sign-out")

    assert coordinator_client.token not in (await coordinator_client.get("/me")).text


async def test_database_error_does_not_hold_statement_parameters(session):
    with pytest.raises(DBAPIError) as error_info:
        await session.execute(text("SELECT :secret, 1 / 0"), {"secret": SECRET})

    assert SECRET not in str(error_info.value)


async def test_debug_log_holds_no_code(coordinator_client, job_queue, caplog):
    caplog.set_level(logging.DEBUG)
    body = {"email": coordinator_client.email}

    await coordinator_client.post_json("/auth/code", body)
    code = extract_code(job_queue.mails[-1].body)
    await coordinator_client.post_json("/auth/verify", {**body, "code": code})

    assert code not in caplog.text


async def test_process_log_holds_no_password_token_or_undelivered_mail(
    start_api_process, network_client, technician_client, session, process_log_path
):
    email = technician_client.email
    await store_password(session, email=email, password=SECRET)
    await start_api_process()

    sign_in = await network_client.post_json("/auth/verify", {"email": email, "password": SECRET})
    await network_client.post_json("/auth/code", {"email": email})
    await wait_until(lambda: "Mail was not queued" in process_log_path.read_text())

    secrets = [SECRET, sign_in["token"], technician_client.token, email, "sign-in code"]
    assert [secret for secret in secrets if secret in process_log_path.read_text()] == []
