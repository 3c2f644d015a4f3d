"""A second API process: `python -m test.support.api_process LISTENING_SOCKET_DESCRIPTOR`."""

import socket
import sys

import uvicorn

from app.context import Services
from app.main import create_app
from app.settings import Settings
from test.support.fakes import FakeClock, FakeJobQueue, FakeMediaStorage

if __name__ == "__main__":
    app = create_app(Settings(), Services(FakeJobQueue(), FakeMediaStorage(), FakeClock().get_time))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    server.run([socket.socket(fileno=int(sys.argv[1]))])
