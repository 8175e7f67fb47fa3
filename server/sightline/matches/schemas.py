from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sightline.models import MatchReason, VehicleColour, VehicleType
from sightline.pagination import Page
from sightline.schemas import Schema


class DistanceBand(StrEnum):
    UNDER_100_M = auto()
    UNDER_300_M = auto()
    OVER_300_M = auto()


class Match(Schema):
    """What the caller may know about another user's matching report."""

    id: UUID
    report_id: UUID
    """The caller's own report."""
    reason: MatchReason
    created_at: datetime
    contact_request_id: UUID | None
    """The accepted or unexpired contact request of this match."""
    occurred_at: datetime
    """In UTC, rounded down to 5 minutes."""
    distance_band: DistanceBand
    vehicle_type: VehicleType
    vehicle_colour: VehicleColour | None
    description: str | None
    """Masked; null unless its author shares it."""


class MatchPage(Page[Match]):
    pass
