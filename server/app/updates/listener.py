"""The process's one LISTEN connection. It is not taken from the pool."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from app.updates.notifications import CHANGE_CHANNEL, REVOCATION_CHANNEL, ChangeNotification
from app.updates.subscriptions import SubscriptionRegistry

logger = logging.getLogger(__name__)

APPLICATION_NAME = "pestmark-listener"
CONNECT_TIMEOUT_SECONDS = 5
KEEPALIVE_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[SubscriptionRegistry]:
    registry = SubscriptionRegistry()
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    task = asyncio.create_task(maintain_connection(url, registry))
    try:
        yield registry
    finally:
        task.cancel()
        await asyncio.wait([task])


async def maintain_connection(url: str, registry: SubscriptionRegistry) -> None:
    while True:
        try:
            await forward_notifications(url, registry)
        except (psycopg.Error, ValueError) as error:
            logger.warning("The LISTEN connection failed and will be reopened: %s", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def forward_notifications(url: str, registry: SubscriptionRegistry) -> None:
    async with await psycopg.AsyncConnection.connect(
        url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection only reads, so nothing else would detect a broken network path.
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {CHANGE_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
        # PostgreSQL does not keep the notifications that were sent while nothing listened.
        registry.signal_all()
        async for notification in connection.notifies():
            if notification.channel == REVOCATION_CHANNEL:
                registry.signal_session(UUID(notification.payload))
            else:
                registry.signal_change(ChangeNotification.model_validate_json(notification.payload))
