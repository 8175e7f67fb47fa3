"""Fills an empty database with test logins and their reports."""

import logging

from sqlalchemy import select

from sightline.models import UserRecord
from sightline.resources import Resources
from sightline.settings import Settings
from sightline_dev.seed.client import SeedClient
from sightline_dev.seed.timeline import RIDER, WALKER, WITNESS, replay_timeline

TEST_LOGINS = (RIDER, WALKER, WITNESS)


async def seed_database(settings: Settings) -> None:
    """Create the seed data, unless the database already has a user."""
    client = SeedClient(settings)
    resources: Resources = client.app.state.resources
    logging.disable(logging.INFO)
    try:
        async with resources.database.begin() as session:
            user_id = await session.scalar(select(UserRecord.id).limit(1))
        if user_id is None:
            await replay_timeline(client)
    finally:
        logging.disable(logging.NOTSET)
        await resources.engine.dispose()
