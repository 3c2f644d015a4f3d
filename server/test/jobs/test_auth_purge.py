import pytest
from sqlalchemy import func, select

from app.jobs.auth_purge import purge_expired_auth_records
from app.models import AuthSession, SignInCode, SignInFailure


@pytest.mark.parametrize(
    ("model", "elapsed_hours", "expected_count"),
    [
        (SignInCode, 0.5, 1),
        (SignInCode, 25, 0),
        (SignInFailure, 23, 1),
        (SignInFailure, 25, 0),
        (AuthSession, 89 * 24, 1),
        (AuthSession, 90 * 24, 0),
    ],
)
async def test_purges_only_expired_records(
    app, session, clock, coordinator_client, model, elapsed_hours, expected_count
):
    email = coordinator_client.email
    await coordinator_client.post_json("/auth/code", {"email": email})
    await coordinator_client.post("/auth/verify", json={"email": email, "code": "wrong"})
    clock.advance_time(hours=elapsed_hours)

    await purge_expired_auth_records(session, app.state.services)

    assert await session.scalar(select(func.count(model.id))) == expected_count
