from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from sightline.schemas import Schema, Text


class User(Schema):
    id: UUID
    pseudonym: str
    created_at: datetime
    notify_matches: bool
    notify_appeals: bool
    appeal_radius_km: int
    push_enabled: bool


class UserUpdate(Schema):
    """An omitted field is unchanged."""

    pseudonym: Annotated[Text, Field(min_length=2, max_length=30)] | MISSING = MISSING
    notify_matches: bool | MISSING = MISSING
    notify_appeals: bool | MISSING = MISSING
    appeal_radius_km: Annotated[int, Field(ge=1, le=10)] | MISSING = MISSING
    push_enabled: bool | MISSING = MISSING
