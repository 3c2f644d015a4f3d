import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from uvicorn.config import STARTUP_FAILURE

from app.adapters.job_queue import CeleryJobQueue
from app.adapters.media_storage import DiskMediaStorage
from app.body_limit import BodyLimitMiddleware
from app.cache_control import NoStoreMiddleware
from app.context import Services
from app.database import create_database_engine, create_session_factory
from app.error_handlers import register_error_handlers
from app.interpreter import tune_interpreter
from app.routes import ROUTERS
from app.schemas import ErrorBody
from app.settings import AdapterSettings, Settings
from app.updates.listener import run_listener

GZIP_LEVEL = 4


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    tune_interpreter()
    engine = create_database_engine(app.state.settings)
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    async with run_listener(app.state.settings.database_url) as subscription_registry:
        app.state.subscription_registry = subscription_registry
        yield
    await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Pestmark API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    return app


def create_production_services(settings: AdapterSettings) -> Services:
    return Services(
        job_queue=CeleryJobQueue(settings.redis_url),
        media_storage=DiskMediaStorage(settings.media_directory),
    )


def create_production_app() -> FastAPI:
    """The factory for `uvicorn --factory app.main:create_production_app`."""
    try:
        settings, adapter_settings = Settings(), AdapterSettings()
    except ValidationError as error:
        print(error, file=sys.stderr)
        # With any other exit code, `uvicorn --workers` restarts the process forever.
        sys.exit(STARTUP_FAILURE)
    return create_app(settings, create_production_services(adapter_settings))
