from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, AwareDatetime, BeforeValidator, Field

from sightline.errors import ApiError, ErrorCode
from sightline.media.schemas import Photo, VoiceAttachment
from sightline.models import VehicleColour, VehicleType
from sightline.pagination import Page
from sightline.plates import normalize_plate
from sightline.schemas import Latitude, Longitude, Schema, Text


def parse_plate(text: str) -> str:
    plate = normalize_plate(text)
    if plate is None:
        raise ApiError(ErrorCode.INVALID_PLATE, field="plate")
    return plate


def parse_iso_datetime(value: object) -> datetime:
    """Accept only ISO 8601. Pydantic alone also accepts Unix timestamps, which have no offset."""
    try:
        return datetime.fromisoformat(str(value).strip().upper())
    except ValueError:
        raise ValueError("expected an ISO 8601 date and time with a UTC offset") from None


Plate = Annotated[str, Field(max_length=200), AfterValidator(parse_plate)]
DatetimeWithOffset = Annotated[AwareDatetime, BeforeValidator(parse_iso_datetime)]
Description = Annotated[Text, Field(min_length=10, max_length=4000)]


class AppealStatus(StrEnum):
    NONE = auto()
    OPEN = auto()
    CLOSED = auto()


class ReportCreate(Schema):
    occurred_at: DatetimeWithOffset
    lat: Latitude
    lng: Longitude
    description: Description
    vehicle_type: VehicleType
    plate: Plate | None = None
    vehicle_colour: VehicleColour | None = None
    seek_witnesses: bool = False
    share_description_with_matches: bool = False


class ReportUpdate(Schema):
    """An omitted field is unchanged; null removes the plate or the colour."""

    occurred_at: DatetimeWithOffset | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    description: Description | MISSING = MISSING
    vehicle_type: VehicleType | MISSING = MISSING
    plate: Plate | MISSING | None = MISSING
    vehicle_colour: VehicleColour | MISSING | None = MISSING
    seek_witnesses: bool | MISSING = MISSING
    share_description_with_matches: bool | MISSING = MISSING


class Report(Schema):
    """A report as its owner receives it."""

    id: UUID
    idempotency_key: str | None
    """The Idempotency-Key of the request that created it."""
    case_number: str
    status: Literal["active"]
    """A draft exists only on the phone and a deleted report leaves no row."""
    occurred_at: datetime
    """With the UTC offset that it was reported in."""
    lat: float
    lng: float
    description: str
    vehicle_type: VehicleType
    vehicle_colour: VehicleColour | None
    has_plate: bool
    plate_version: int
    """Increases whenever the plate is changed, added or removed."""
    share_description_with_matches: bool
    seek_witnesses: bool
    appeal_status: AppealStatus
    appeal_closes_at: datetime | None
    """60 days after the appeal was first opened; null if it never was."""
    match_count: int
    offer_count: int
    photos: list[Photo]
    voice_attachments: list[VoiceAttachment]
    has_verification_link: bool
    created_at: datetime
    updated_at: datetime
    content_edited_at: datetime | None
    """The last change of time, position, plate, vehicle or description."""
    editable_until: datetime


class ReportPage(Page[Report]):
    total_count: int


class SharedView(Schema):
    """The caller's own report, with the values that other users receive."""

    description: str
    occurred_at: datetime
    cell_lat: float
    cell_lng: float
    vehicle_type: VehicleType
    vehicle_colour: VehicleColour | None
