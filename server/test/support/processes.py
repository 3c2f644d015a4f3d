import asyncio
import socket

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.02


def reserve_port():
    """Return a port in TIME_WAIT: a server can bind it, but no parallel test is assigned it."""
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as server,
        socket.create_connection(server.getsockname()),
    ):
        connection, _ = server.accept()
        connection.close()
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        # Another process changes the condition, so there is no event to wait for.
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
