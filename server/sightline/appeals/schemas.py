from datetime import datetime
from uuid import UUID

from sightline.models import VehicleColour, VehicleType
from sightline.pagination import Page
from sightline.schemas import Schema


class Appeal(Schema):
    """Everything that other users learn about a report with an open witness appeal."""

    id: UUID
    occurred_at: datetime
    """In UTC, rounded down to 5 minutes."""
    cell_lat: float
    cell_lng: float
    vehicle_type: VehicleType
    vehicle_colour: VehicleColour | None
    description: str
    """With plates and contact details masked."""
    is_own: bool
    own_offer_id: UUID | None
    """The caller's offer on this appeal, also after its withdrawal."""


class AppealPage(Page[Appeal]):
    pass
