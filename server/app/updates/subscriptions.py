"""The open websockets of one API process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from app.context import Caller
from app.updates.notifications import ChangeNotification


class SubscriptionRegistry:
    """A subscription is an event, so a burst of changes coalesces and nothing queues up."""

    def __init__(self) -> None:
        self.subscriptions: dict[asyncio.Event, Caller] = {}

    @contextmanager
    def open_subscription(self, caller: Caller) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        self.subscriptions[event] = caller
        try:
            yield event
        finally:
            del self.subscriptions[event]

    def signal_change(self, notification: ChangeNotification) -> None:
        for event, caller in self.subscriptions.items():
            if is_recipient(caller, notification):
                event.set()

    def signal_session(self, auth_session_id: UUID) -> None:
        for event, caller in self.subscriptions.items():
            if caller.auth_session_id == auth_session_id:
                event.set()

    def signal_all(self) -> None:
        for event in self.subscriptions:
            event.set()


def is_recipient(caller: Caller, notification: ChangeNotification) -> bool:
    if caller.branch_id != notification.branch_id:
        return False
    if caller.auth_session_id == notification.source_auth_session_id:
        return False
    technician_ids = notification.technician_ids
    return caller.is_coordinator or technician_ids is None or caller.user_id in technician_ids
