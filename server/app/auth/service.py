from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from app.auth.codes import consume_code
from app.auth.passwords import verify_password
from app.auth.schemas import SignInRequest
from app.errors import UnauthorizedError
from app.models import Credential, User


async def find_active_user(session: AsyncSession, *, email: str) -> User | None:
    users = await session.scalars(
        select(User)
        .join(User.credential)
        .options(contains_eager(User.credential))
        .where(Credential.email == email, User.is_active)
    )
    return users.one_or_none()


async def verify_credentials(
    session: AsyncSession, *, body: SignInRequest, secret_key: str, now: datetime
) -> User | None:
    """Return the user that `body` authenticates, or record the failure and return None."""
    user = await find_active_user(session, email=body.email)
    if body.code is not None:
        is_verified = await consume_code(
            session, email=body.email, code=body.code, secret_key=secret_key, now=now
        )
    else:
        is_verified = await verify_password(
            session,
            email=body.email,
            password=body.password or "",
            password_hash=user.credential.password_hash if user and user.credential else None,
            secret_key=secret_key,
            now=now,
        )
    return user if is_verified else None


def build_sign_in_error(body: SignInRequest) -> UnauthorizedError:
    if body.code is not None:
        return UnauthorizedError("The code is wrong, expired or already used", code="invalid_code")
    return UnauthorizedError("The e-mail or password is wrong", code="invalid_password")
