from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from sightline.clock import Clock
from sightline.database import Database
from sightline.mail import Mailer
from sightline.media.store import MediaStore
from sightline.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What `create_app` builds once for all requests, stored as `app.state.resources`."""

    settings: Settings
    engine: AsyncEngine
    database: Database
    media_store: MediaStore
    mailer: Mailer
    clock: Clock
