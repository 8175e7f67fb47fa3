from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sightline.encryption import EncryptedText
from sightline.models.base import RandomId, Record, build_foreign_key


class OfferStatus(StrEnum):
    OFFERED = auto()
    WITHDRAWN = auto()
    ACKNOWLEDGED = auto()


class OfferRecord(Record):
    __tablename__ = "witness_offers"
    __table_args__ = (
        UniqueConstraint("report_id", "witness_id"),
        UniqueConstraint("witness_id", "idempotency_key"),
    )

    id: Mapped[RandomId]
    report_id: Mapped[UUID] = mapped_column(build_foreign_key("reports"))
    witness_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    idempotency_key: Mapped[str | None]
    # NULL for an offer suppressed at creation, so that the reporter sees no gap in the numbers.
    witness_number: Mapped[int | None]
    # Both are NULL after a withdrawal.
    statement: Mapped[str | None] = mapped_column(EncryptedText)
    masked_statement: Mapped[str | None] = mapped_column(EncryptedText)
    status: Mapped[OfferStatus]
    # True when the reporter blocked the witness: only the witness sees the offer.
    is_suppressed: Mapped[bool] = mapped_column(server_default="false")
    hidden_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
