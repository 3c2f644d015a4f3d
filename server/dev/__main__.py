"""The dev API: creates and migrates the database, seeds it once, and serves."""

import asyncio
import socket
import sys
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from app.adapters.media_storage import DiskMediaStorage
from app.context import Services
from app.database import migrate_database
from app.main import create_app
from dev.database import create_database_if_absent
from dev.demo.seed import seed_empty_database
from dev.job_queue import PrintingJobQueue
from dev.settings import DevSettings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_absent(database_url)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)}: {cause}")
    migrate_database(database_url)


def main(
    is_seeded: Annotated[
        bool, typer.Option("--seed/--no-seed", help="Add the demo branch.")
    ] = True,
) -> None:
    settings = DevSettings()
    services = Services(
        job_queue=PrintingJobQueue(), media_storage=DiskMediaStorage(settings.media_directory)
    )
    prepare_database(settings.database_url)
    if is_seeded:
        asyncio.run(seed_empty_database(settings, services))

    app = CORSMiddleware(
        create_app(settings, services),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    # Bound before the address is printed, so that the first request is not refused.
    listener = socket.create_server((settings.api_host, settings.api_port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"API: http://{settings.api_host}:{settings.api_port}", flush=True)
    uvicorn.Server(uvicorn.Config(app, log_level="warning")).run([listener])


typer.run(main)
