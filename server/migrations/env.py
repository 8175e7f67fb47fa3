"""Alembic environment. Needs DATABASE_URL and no other variable."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from sightline.database import create_engine
from sightline.models import Record


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Record.metadata)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Environment variable DATABASE_URL: Field required")
asyncio.run(migrate_database(database_url))
