from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.throttling import FAILURE_LIMITS
from app.context import Services
from app.models import AuthSession, SignInCode, SignInFailure

# Codes and failures are kept while any rate limit can still count them.
LONGEST_LIMIT_WINDOW = max(limit.window for limit in FAILURE_LIMITS.values())


async def purge_expired_auth_records(session: AsyncSession, services: Services) -> None:
    now = services.get_time()
    cutoff = now - LONGEST_LIMIT_WINDOW
    await session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
    await session.execute(delete(SignInFailure).where(SignInFailure.created_at < cutoff))
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    await session.commit()
