from datetime import datetime
from unicodedata import normalize

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.throttling import calculate_keyed_hash, check_failure_limit, lock_address
from app.cpu_pool import run_in_cpu_pool
from app.models import SignInFailure, SignInMethod

password_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    # NFKC, because keyboards encode the same accented letter in different ways.
    return await run_in_cpu_pool(password_context.hash, normalize("NFKC", password))


async def verify_password(
    session: AsyncSession,
    *,
    email: str,
    password: str,
    password_hash: str | None,
    secret_key: str,
    now: datetime,
) -> bool:
    """Return whether `password` matches. A null `password_hash` takes the same time to fail.

    The attempt is committed as a failure before hashing, and removed on success. Concurrent
    guesses are therefore all counted, and no connection is held while Argon2 runs.
    """
    email_hash = calculate_keyed_hash(email, secret_key)
    await lock_address(session, email_hash=email_hash)
    await check_failure_limit(session, email_hash=email_hash, method=SignInMethod.PASSWORD, now=now)
    failure = SignInFailure(email_hash=email_hash, method=SignInMethod.PASSWORD, created_at=now)
    session.add(failure)
    await session.commit()

    is_match = await run_in_cpu_pool(
        password_context.verify, normalize("NFKC", password), password_hash
    )
    if is_match:
        await session.delete(failure)
    return is_match
