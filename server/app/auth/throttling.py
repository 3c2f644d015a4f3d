"""Per-address limits on sign-in. Addresses are stored only as keyed hashes."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import RateLimitError
from app.models import SignInFailure, SignInMethod


@dataclass(frozen=True)
class FailureLimit:
    max_count: int
    window: timedelta


FAILURE_LIMITS = {
    SignInMethod.CODE: FailureLimit(max_count=20, window=timedelta(days=1)),
    SignInMethod.PASSWORD: FailureLimit(max_count=10, window=timedelta(minutes=15)),
}


def calculate_keyed_hash(text: str, secret_key: str) -> str:
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()


async def lock_address(session: AsyncSession, *, email_hash: str) -> None:
    """Serialize the sign-in attempts of one address until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_hash, 0))))


async def check_failure_limit(
    session: AsyncSession, *, email_hash: str, method: SignInMethod, now: datetime
) -> None:
    limit = FAILURE_LIMITS[method]
    result = await session.execute(
        select(func.count()).where(
            SignInFailure.email_hash == email_hash,
            SignInFailure.method == method,
            SignInFailure.created_at > now - limit.window,
        )
    )
    if result.scalar_one() >= limit.max_count:
        raise RateLimitError(
            f"The address reached {limit.max_count} failed {method} attempts within {limit.window}",
            code=f"too_many_{method}_failures",
        )
