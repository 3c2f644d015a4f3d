import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from app.auth.sessions import SESSION_LIFETIME
from app.updates.listener import APPLICATION_NAME
from test.support.processes import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS

CHANGED = {"type": "changed"}
HEARTBEAT = {"type": "heartbeat"}


async def receive_message(websocket, ignored_message=HEARTBEAT):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            message = json.loads(await websocket.recv())
            if message != ignored_message:
                return message


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_message(websocket)
    return websocket.close_code


def open_websocket(port):
    url = f"ws://{LOOPBACK_HOST}:{port}/updates"
    return connect(url, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS)


async def send_token(websocket, token):
    await websocket.send(json.dumps({"token": token}))
    assert await receive_message(websocket) == {"type": "ready"}


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr("app.updates.router.HEARTBEAT_INTERVAL_SECONDS", 0.01)


@pytest.fixture
async def server_port(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        yield server_socket.getsockname()[1]
        server.should_exit = True
        await task


@pytest.fixture
async def subscribe_client(server_port):
    async def subscribe_client(client):
        websocket = await exit_stack.enter_async_context(open_websocket(server_port))
        await send_token(websocket, client.token)
        return websocket

    async with AsyncExitStack() as exit_stack:
        yield subscribe_client


async def test_new_work_order_reaches_an_assignee_connected_to_another_process(
    start_api_process, api_port, create_process_token, technician_client, create_work_order
):
    await start_api_process()
    async with open_websocket(api_port) as websocket:
        await send_token(websocket, await create_process_token(technician_client))

        await create_work_order()

        assert await receive_message(websocket) == CHANGED


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON", b"\x00"])
async def test_invalid_first_message_closes_with_4401(server_port, message):
    async with open_websocket(server_port) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_missing_first_message_closes_with_4408(server_port, monkeypatch):
    monkeypatch.setattr("app.updates.router.TOKEN_TIMEOUT_SECONDS", 0)

    async with open_websocket(server_port) as websocket:
        assert await receive_close_code(websocket) == 4408


async def test_sign_out_closes_with_4401(subscribe_client, technician_client):
    websocket = await subscribe_client(technician_client)

    await technician_client.post("/auth/sign-out")

    assert await receive_close_code(websocket) == 4401


async def test_deactivation_closes_with_4401(
    subscribe_client, technician_client, coordinator_client
):
    websocket = await subscribe_client(technician_client)

    await coordinator_client.post_json(f"/users/{technician_client.user_id}/deactivate")

    assert await receive_close_code(websocket) == 4401


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_idle_websocket_gets_a_heartbeat(subscribe_client, technician_client):
    websocket = await subscribe_client(technician_client)

    assert await receive_message(websocket, ignored_message=CHANGED) == HEARTBEAT


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_token_expiry_closes_with_4401(subscribe_client, technician_client, clock):
    websocket = await subscribe_client(technician_client)

    clock.advance_time(days=SESSION_LIFETIME.days)

    assert await receive_close_code(websocket) == 4401


async def test_open_websocket_holds_no_pooled_connection(app, subscribe_client, technician_client):
    await subscribe_client(technician_client)

    assert app.state.engine.pool.checkedout() == 0


async def test_listener_signals_every_client_after_reconnecting(
    subscribe_client, technician_client, session
):
    websocket = await subscribe_client(technician_client)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )

    assert await receive_message(websocket) == CHANGED
