import re

from sqlalchemy import update

from app.auth.passwords import password_context
from app.models import Credential


def extract_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body).group()


async def store_password(session, *, email, password):
    """Store a hash with Argon2's lowest cost, so that each verification is quick."""
    hasher = password_context.handler().using(memory_cost=8, rounds=1, parallelism=1)
    statement = update(Credential).where(Credential.email == email)
    await session.execute(statement.values(password_hash=hasher.hash(password)))
    await session.commit()
