from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import jwt
from pydantic import AwareDatetime, BaseModel, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import Caller
from app.errors import UnauthorizedError
from app.models import AuthSession, Branch, User
from app.updates.notifications import notify_revocation

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class TokenClaims(BaseModel):
    sid: UUID
    exp: AwareDatetime


def create_session_token(
    session: AsyncSession, *, user_id: UUID, secret_key: str, now: datetime
) -> str:
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, secret_key, TOKEN_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, *, token: str, secret_key: str, now: datetime
) -> Caller:
    claims = decode_token(token, secret_key)
    if claims.exp <= now:
        raise UnauthorizedError(f"The token expired at {claims.exp.isoformat()}")

    result = await session.execute(
        select(User.id, User.branch_id, User.role, User.last_synced_at, Branch.time_zone)
        .join(AuthSession, AuthSession.user_id == User.id)
        .join(Branch, Branch.id == User.branch_id)
        .where(AuthSession.id == claims.sid, AuthSession.expires_at > now, User.is_active)
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError("The token's session was revoked")
    return Caller(
        user_id=row.id,
        branch_id=row.branch_id,
        auth_session_id=claims.sid,
        role=row.role,
        time_zone=ZoneInfo(row.time_zone),
        last_synced_at=row.last_synced_at,
    )


def decode_token(token: str, secret_key: str) -> TokenClaims:
    try:
        # The caller compares exp with the injected clock; PyJWT would use the system's.
        payload = jwt.decode(token, secret_key, [TOKEN_ALGORITHM], options={"verify_exp": False})
        return TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise UnauthorizedError("The token is malformed or its signature is invalid") from error


async def revoke_session(session: AsyncSession, *, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await notify_revocation(session, auth_session_id=auth_session_id)


async def revoke_user_sessions(
    session: AsyncSession, *, user_id: UUID, excluded_session_id: UUID | None = None
) -> None:
    session_ids = await session.scalars(
        select(AuthSession.id).where(AuthSession.user_id == user_id)
    )
    for auth_session_id in session_ids.all():
        if auth_session_id != excluded_session_id:
            await revoke_session(session, auth_session_id=auth_session_id)
