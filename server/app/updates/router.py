"""WS /updates. The client sends {"token"}, and gets {"type": "ready" | "changed" | "heartbeat"}."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from app.auth.sessions import authenticate_token
from app.context import Caller, Services
from app.dependencies import AppServices, SecretKey
from app.errors import RateLimitError, UnauthorizedError
from app.updates.subscriptions import SubscriptionRegistry

TOKEN_TIMEOUT_SECONDS = 5
# JavaScript cannot see protocol pings, so only a message shows the app that its socket is alive.
HEARTBEAT_INTERVAL_SECONDS = 20
UNAUTHORIZED_CLOSE_CODE = 4401
# Distinct from 4401: a slow network must make the client reconnect, not sign in again.
TIMEOUT_CLOSE_CODE = 4408

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


@router.websocket("/updates")
async def stream_updates(
    websocket: WebSocket, services: AppServices, secret_key: SecretKey
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            await UpdateStream(websocket, services, token, secret_key).send_updates()
        except (TimeoutError, RateLimitError):
            await websocket.close(TIMEOUT_CLOSE_CODE)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthorizedError("The first message has no token") from error


async def wait_for_signal(event: asyncio.Event) -> bool:
    """Return whether `event` was set before the next heartbeat became due, and clear it."""
    with suppress(TimeoutError):
        await asyncio.wait_for(event.wait(), HEARTBEAT_INTERVAL_SECONDS)
    is_signaled = event.is_set()
    event.clear()
    return is_signaled


class UpdateStream:
    def __init__(
        self, websocket: WebSocket, services: Services, token: str, secret_key: str
    ) -> None:
        self.websocket = websocket
        self.services = services
        self.token = token
        self.secret_key = secret_key
        self.is_connected = True

    async def send_updates(self) -> None:
        """Send until the client disconnects. Raise UnauthorizedError once the token is invalid."""
        registry: SubscriptionRegistry = self.websocket.app.state.subscription_registry
        with registry.open_subscription(await self.authenticate_caller()) as event:
            disconnect_task = asyncio.create_task(self.detect_disconnect(event))
            try:
                await self.send_message("ready")
                while True:
                    is_signaled = await wait_for_signal(event)
                    await self.send_message("changed" if is_signaled else "heartbeat")
            finally:
                disconnect_task.cancel()

    async def send_message(self, message_type: str) -> None:
        try:
            await self.authenticate_caller()
        finally:
            # After a disconnect, the socket accepts neither a message nor a close frame.
            if not self.is_connected:
                raise WebSocketDisconnect
        await self.websocket.send_json({"type": message_type})

    async def authenticate_caller(self) -> Caller:
        async with self.websocket.app.state.session_factory() as session:
            return await authenticate_token(
                session, token=self.token, secret_key=self.secret_key, now=self.services.get_time()
            )

    async def detect_disconnect(self, event: asyncio.Event) -> None:
        while self.is_connected:
            message = await self.websocket.receive()
            self.is_connected = message["type"] != "websocket.disconnect"
        event.set()
