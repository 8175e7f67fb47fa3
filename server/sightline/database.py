"""The connection pool, and the errors that mean "retry later"."""

from functools import partial

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection, ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

# `async with database.begin() as session` runs one transaction.
Database = async_sessionmaker[AsyncSession]


class DatabaseUnavailableError(Exception):
    """A connection could not be opened, or was lost during a transaction."""


UNAVAILABILITY_ERRORS = (DatabaseUnavailableError, PoolTimeoutError)


async def open_connection(database_url: str) -> asyncpg.Connection:
    # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings={"timezone": "UTC"}
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(repr(error)) from error


def create_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _translate_disconnect)
    return engine


def _reject_closed_connection(
    connection: AdaptedConnection, _entry: object, _proxy: object
) -> None:
    """Make the pool reconnect. `pool_pre_ping` would cost three round trips per request."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def _translate_disconnect(context: ExceptionContext) -> None:
    if context.is_disconnect:
        raise DatabaseUnavailableError(repr(context.original_exception))
