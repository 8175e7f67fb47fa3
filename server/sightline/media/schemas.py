from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sightline.schemas import Schema, Text


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class Photo(Schema):
    """A photo as its uploader sees it."""

    id: UUID
    idempotency_key: str | None
    """The Idempotency-Key of the request that created it."""
    width: int
    height: int
    sha256: str
    """Hexadecimal SHA-256 of the bytes that `GET /photos/{id}` returns."""
    created_at: datetime


class VoiceAttachment(Schema):
    id: UUID
    idempotency_key: str | None
    """The Idempotency-Key of the request that created it."""
    report_id: UUID
    enc_key_ref: str
    """Names the key in the owner's secure store. The server never receives the key."""
    duration_sec: int
    transcript: str
    created_at: datetime


class VoiceAttachmentUpdate(Schema):
    transcript: Annotated[Text, Field(max_length=20_000)]
