from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from sightline.models import ContactRequestStatus
from sightline.pagination import Page
from sightline.schemas import Schema, Text

ContactDetail = Annotated[
    Text, Field(max_length=254, description="The caller's e-mail address or phone number.")
]


class ContactDirection(StrEnum):
    INCOMING = auto()
    OUTGOING = auto()


class ContactParty(StrEnum):
    MATCHED_REPORTER = auto()
    WITNESS = auto()
    APPEAL_REPORTER = auto()


class ContactRequestCreate(Schema):
    """Takes exactly one of `matchId` and `offerId`."""

    match_id: UUID | None = None
    offer_id: UUID | None = None
    detail: ContactDetail

    @model_validator(mode="after")
    def require_one_parent(self) -> Self:
        if (self.match_id is None) == (self.offer_id is None):
            raise ValueError("exactly one of matchId and offerId is required")
        return self


class ContactRequestAccept(Schema):
    detail: ContactDetail


class ContactRequest(Schema):
    id: UUID
    direction: ContactDirection
    status: ContactRequestStatus
    """`declined` is shown to the recipient only, who can still accept until `expiresAt`."""
    other_party: ContactParty
    match_id: UUID | None
    offer_id: UUID | None
    report_id: UUID | None
    """The caller's own report; null when the caller is the witness."""
    case_number: str | None
    """The case number of `reportId`."""
    own_detail: str | None
    other_detail: str | None
    """Null until both sides have accepted."""
    created_at: datetime
    expires_at: datetime


class ContactRequestPage(Page[ContactRequest]):
    unanswered_count: int
    """The incoming requests on all pages whose status is `pending`."""
