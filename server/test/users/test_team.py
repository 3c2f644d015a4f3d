import asyncio

from sqlalchemy import func, select

from app.models import User


async def post_action(client, member, action):
    return await client.post(f"/users/{member.user_id}/{action}")


async def test_invitation_is_mailed_to_the_normalized_address(coordinator_client, job_queue):
    await coordinator_client.post_json("/users", {"email": " New@Example.com", "displayName": "N"})

    assert [mail.recipient for mail in job_queue.mails] == ["new@example.com"]


async def test_duplicate_email_is_refused(coordinator_client, technician_client):
    body = {"email": technician_client.email.upper(), "displayName": "N"}

    response = await coordinator_client.post("/users", json=body)

    assert response.json()["code"] == "email_in_use"


async def test_invitation_is_sent_again(coordinator_client, technician_client, job_queue):
    await post_action(coordinator_client, technician_client, "resend-invitation")

    assert [mail.recipient for mail in job_queue.mails] == [technician_client.email]


async def test_deactivated_user_gets_no_invitation(coordinator_client, technician_client):
    await post_action(coordinator_client, technician_client, "deactivate")

    response = await post_action(coordinator_client, technician_client, "resend-invitation")

    assert response.json()["code"] == "user_inactive"


async def test_token_stays_revoked_after_reactivation(coordinator_client, technician_client):
    await post_action(coordinator_client, technician_client, "deactivate")

    await post_action(coordinator_client, technician_client, "reactivate")

    assert (await technician_client.get("/me")).status_code == 401


async def test_reactivated_user_can_open_a_new_session(
    coordinator_client, technician_client, create_client
):
    await post_action(coordinator_client, technician_client, "deactivate")
    await post_action(coordinator_client, technician_client, "reactivate")

    client = await create_client(technician_client.email)

    assert (await client.get("/me")).status_code == 200


async def test_last_coordinator_cannot_be_deactivated(coordinator_client):
    response = await post_action(coordinator_client, coordinator_client, "deactivate")

    assert response.json()["code"] == "last_coordinator"


async def test_one_coordinator_remains_when_two_deactivate_each_other(
    coordinator_client, create_member_client, session
):
    second_client = await create_member_client("second@example.com", "Second", "coordinator")

    await asyncio.gather(
        post_action(coordinator_client, second_client, "deactivate"),
        post_action(second_client, coordinator_client, "deactivate"),
    )

    assert await session.scalar(select(func.count()).where(User.is_active)) == 1
