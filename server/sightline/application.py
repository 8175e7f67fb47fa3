"""Assembles the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from sightline.cache_control import NoStoreMiddleware
from sightline.cleanup import run_cleanup_periodically
from sightline.clock import Clock, get_system_time
from sightline.database import create_engine
from sightline.encryption import EncryptedText
from sightline.error_responses import (
    DOCUMENTED_ERROR_RESPONSES,
    PayloadTooLargeMiddleware,
    add_error_handlers,
)
from sightline.mail import Mailer
from sightline.media.store import MediaStore
from sightline.realtime.listener import forward_database_events
from sightline.realtime.sockets import SocketServer
from sightline.request_logging import RequestLoggingMiddleware, configure_logging
from sightline.resources import Resources
from sightline.routers import ROUTERS
from sightline.settings import Settings

# Upload routes declare their own `max_body_size`.
MAX_JSON_BODY_SIZE = 256 * 1024


def create_app(settings: Settings, *, mailer: Mailer, clock: Clock = get_system_time) -> FastAPI:
    EncryptedText.set_secret(settings.data_encryption_key)
    engine = create_engine(settings.database_url)
    resources = Resources(
        settings=settings,
        engine=engine,
        database=async_sessionmaker(engine, expire_on_commit=False),
        media_store=MediaStore(settings.media_url),
        mailer=mailer,
        clock=clock,
    )
    app = create_api()
    app.state.resources = resources
    app.state.sockets = SocketServer(resources)
    app.mount("/socket.io", app.state.sockets.asgi_app)
    return app


def create_api() -> FastAPI:
    """Build the part that needs no settings: routes, error handlers and middleware."""
    app = FastAPI(
        title="Sightline",
        version=version("sightline"),
        lifespan=run_lifespan,
        responses=DOCUMENTED_ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        # Also turns off /docs and /redoc, which load scripts from a third party.
        openapi_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_SIZE)
    app.add_middleware(PayloadTooLargeMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # At startup, because uvicorn can configure its loggers after the application is built.
    configure_logging()
    resources: Resources = app.state.resources
    coroutines = (
        forward_database_events(resources.settings.database_url, app.state.sockets),
        run_cleanup_periodically(resources.database, resources.media_store, resources.clock),
    )
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
        yield
        for task in tasks:
            task.cancel()
    await resources.engine.dispose()
