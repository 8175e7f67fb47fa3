from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Identity
from sqlalchemy.orm import Mapped, mapped_column

from sightline.models.base import Record, build_foreign_key


class RateLimitKind(StrEnum):
    REPORT = auto()
    OFFER = auto()
    SIGN_IN_CODE = auto()


class RateLimitEventRecord(Record):
    """One counted action. It outlives the resource, so a deletion refunds nothing."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, subject_hash) = 1", name="one_subject"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[RateLimitKind]
    user_id: Mapped[UUID | None] = mapped_column(build_foreign_key("users"), index=True)
    # Keyed hash of the e-mail or IP address, for actions before sign-in.
    subject_hash: Mapped[bytes | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
