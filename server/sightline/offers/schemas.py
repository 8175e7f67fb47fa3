from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sightline.media.schemas import Photo
from sightline.models import OfferStatus, VehicleColour, VehicleType
from sightline.pagination import Page
from sightline.schemas import Schema, Text


class OfferCreate(Schema):
    statement: Annotated[Text, Field(min_length=20, max_length=2000)]


class AppealSummary(Schema):
    """What a witness keeps of an appeal, also after it has closed."""

    id: UUID
    occurred_at: datetime
    """In UTC, rounded down to 5 minutes."""
    vehicle_type: VehicleType
    vehicle_colour: VehicleColour | None
    is_open: bool


class OwnOffer(Schema):
    """An offer as its witness sees it."""

    id: UUID
    appeal: AppealSummary
    statement: str | None
    """Null after a withdrawal."""
    photos: list[Photo]
    status: OfferStatus
    contact_request_id: UUID | None
    created_at: datetime


class ReceivedPhoto(Schema):
    """A witness's photo as the reporter sees it."""

    id: UUID
    width: int
    height: int


class ReceivedOffer(Schema):
    """An offer as the reporter sees it."""

    id: UUID
    report_id: UUID
    witness_number: int
    statement: str
    """With contact details masked."""
    photos: list[ReceivedPhoto]
    status: OfferStatus
    contact_request_id: UUID | None
    created_at: datetime


class OwnOfferPage(Page[OwnOffer]):
    pass


class ReceivedOfferPage(Page[ReceivedOffer]):
    pass
