from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.errors import RateLimitError
from app.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

SessionFactory = async_sessionmaker[AsyncSession]


class LoadSheddingPool(AsyncAdaptedQueuePool):
    """Reports a pool timeout as 429, which makes phones back off and keep their edits queued."""

    def connect(self) -> PoolProxiedConnection:
        try:
            return super().connect()
        except PoolTimeoutError as error:
            message = f"No database connection was free within {self.timeout()} seconds"
            raise RateLimitError(message, code="server_busy") from error


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        poolclass=LoadSheddingPool,
        pool_size=settings.database_pool_size,
        pool_timeout=settings.database_pool_timeout_seconds,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold password hashes and personal data, which must stay out of logs.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Yield a session with its own engine: connections cannot be shared between event loops."""
    engine = create_database_engine(settings)
    try:
        async with create_session_factory(engine)() as session:
            yield session
    finally:
        await engine.dispose()


async def begin_consistent_read(session: AsyncSession) -> None:
    """Start a transaction whose statements all see the database at one instant."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
