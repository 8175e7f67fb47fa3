from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sightline.encryption import EncryptedText
from sightline.models.base import RandomId, Record, build_foreign_key


class VehicleType(StrEnum):
    CAR = auto()
    VAN = auto()
    TRUCK = auto()
    BUS = auto()
    MOTORCYCLE = auto()
    BICYCLE = auto()
    OTHER = auto()


class VehicleColour(StrEnum):
    WHITE = auto()
    SILVER = auto()
    GREY = auto()
    BLACK = auto()
    BLUE = auto()
    RED = auto()
    GREEN = auto()
    YELLOW = auto()
    ORANGE = auto()
    BROWN = auto()


class ReportRecord(Record):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("owner_id", "idempotency_key"),
        Index("ix_reports_owner", "owner_id", "occurred_at", "id"),
        Index("ix_reports_proximity", "occurred_at", "lat", "lng"),
        Index("ix_reports_plate", "plate_hash", "occurred_at"),
        Index(
            "ix_reports_open_appeals",
            "rounded_occurred_at",
            "id",
            "cell_lat",
            "cell_lng",
            postgresql_where=text("seek_witnesses AND hidden_at IS NULL"),
        ),
    )

    id: Mapped[RandomId]
    case_number: Mapped[str] = mapped_column(unique=True)
    owner_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    idempotency_key: Mapped[str | None]

    occurred_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    geohash7: Mapped[str]
    plate_hash: Mapped[bytes | None]
    plate_version: Mapped[int] = mapped_column(server_default="0")
    vehicle_type: Mapped[VehicleType]
    vehicle_colour: Mapped[VehicleColour | None]
    description: Mapped[str] = mapped_column(EncryptedText)

    # What other users receive, derived when the report is written.
    rounded_occurred_at: Mapped[datetime]
    cell_lat: Mapped[float]
    cell_lng: Mapped[float]
    masked_description: Mapped[str] = mapped_column(EncryptedText)

    share_description_with_matches: Mapped[bool]
    seek_witnesses: Mapped[bool]
    # Set when the appeal is first opened and never changed, so reopening does not extend it.
    appeal_expires_at: Mapped[datetime | None]

    # Number of edits that changed time, position, plate or vehicle type.
    criteria_edit_count: Mapped[int] = mapped_column(server_default="0")
    hidden_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    content_edited_at: Mapped[datetime | None]


class VerificationLinkRecord(Record):
    __tablename__ = "verification_links"

    report_id: Mapped[UUID] = mapped_column(build_foreign_key("reports"), primary_key=True)
    token: Mapped[str] = mapped_column(EncryptedText)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
