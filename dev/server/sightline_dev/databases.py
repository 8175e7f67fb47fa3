"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

import sightline
from sightline.database import DatabaseUnavailableError, open_connection

DEFAULT_DATABASE_URL = "postgresql:///sightline"
SERVER_DIRECTORY = Path(sightline.__file__).parent.parent

# DROP DATABASE (FORCE) would need a superuser whenever autovacuum is connected.
TERMINATE_OWN_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '{name}' AND usename = current_user
"""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    if not asyncio.run(_check_database_exists(database_url)):
        asyncio.run(_execute_on_server(database_url, "CREATE DATABASE {name}"))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL; then drop it."""
    name = f"sightline_temporary_{secrets.token_hex(6)}"
    database_url = _replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        asyncio.run(_execute_on_server(database_url, TERMINATE_OWN_CONNECTIONS))
        asyncio.run(_execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}"))


def remove_credentials(database_url: str) -> str:
    """Return `database_url` without user, password and query, which can hold a password too."""
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc.rpartition('@')[2]}{parts.path}"


def _replace_database_name(database_url: str, name: str) -> str:
    # urlunsplit would drop the empty host of a URL such as postgresql:///sightline.
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


async def _check_database_exists(database_url: str) -> bool:
    try:
        connection = await open_connection(database_url)
    except DatabaseUnavailableError as error:
        if isinstance(error.__cause__, asyncpg.InvalidCatalogNameError):
            return False
        raise
    await connection.close()
    return True


async def _execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement` in the `postgres` database, with `{name}` set to the URL's database."""
    connection = await open_connection(_replace_database_name(database_url, "postgres"))
    try:
        name = get_database_name(database_url)
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", name)
        await connection.execute(statement.format(name=quoted_name))
    finally:
        await connection.close()
