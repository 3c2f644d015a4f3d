import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.mailer import Mail
from app.auth.throttling import calculate_keyed_hash, check_failure_limit, lock_address
from app.errors import RateLimitError
from app.models import SignInCode, SignInFailure, SignInMethod

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5


async def issue_code(session: AsyncSession, *, email: str, secret_key: str, now: datetime) -> str:
    """Store and return a new code for `email`. It supersedes the address's earlier codes."""
    email_hash = calculate_keyed_hash(email, secret_key)
    await lock_address(session, email_hash=email_hash)
    result = await session.execute(
        select(func.count()).where(
            SignInCode.email_hash == email_hash, SignInCode.created_at > now - timedelta(hours=1)
        )
    )
    if result.scalar_one() >= MAX_CODES_PER_HOUR:
        raise RateLimitError(
            f"The address reached {MAX_CODES_PER_HOUR} codes within an hour", code="too_many_codes"
        )

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = calculate_keyed_hash(f"{email}:{code}", secret_key)
    session.add(SignInCode(email_hash=email_hash, code_hash=code_hash, created_at=now))
    return code


async def consume_code(
    session: AsyncSession, *, email: str, code: str, secret_key: str, now: datetime
) -> bool:
    """Mark `code` as used and return True, or record a failure and return False."""
    email_hash = calculate_keyed_hash(email, secret_key)
    await lock_address(session, email_hash=email_hash)
    await check_failure_limit(session, email_hash=email_hash, method=SignInMethod.CODE, now=now)

    latest_code = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email_hash == email_hash)
        .order_by(SignInCode.id.desc())
        .limit(1)
    )
    if latest_code is not None and is_code_usable(latest_code, now):
        code_hash = calculate_keyed_hash(f"{email}:{code}", secret_key)
        if hmac.compare_digest(latest_code.code_hash, code_hash):
            latest_code.is_used = True
            return True
        latest_code.failure_count += 1

    session.add(SignInFailure(email_hash=email_hash, method=SignInMethod.CODE, created_at=now))
    return False


def is_code_usable(code: SignInCode, now: datetime) -> bool:
    is_expired = now >= code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return not is_expired and not code.is_used and code.failure_count < MAX_ATTEMPTS_PER_CODE


def build_code_mail(*, email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Pestmark sign-in code",
        body=(
            f"Your sign-in code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this e-mail.\n"
        ),
    )
