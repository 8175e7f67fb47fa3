from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sightline.models.base import RandomId, Record, build_foreign_key


class MatchReason(StrEnum):
    PLATE = auto()
    PROXIMITY = auto()


class MatchRecord(Record):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("report_a_id", "report_b_id"),
        CheckConstraint("report_a_id < report_b_id", name="ordered_pair"),
    )

    id: Mapped[RandomId]
    report_a_id: Mapped[UUID] = mapped_column(build_foreign_key("reports"))
    report_b_id: Mapped[UUID] = mapped_column(build_foreign_key("reports"), index=True)
    reason: Mapped[MatchReason]
    distance_m: Mapped[float]
    delta_min: Mapped[int]
    created_at: Mapped[datetime]
    # The row outlives the match, so that a pair that matches again is not notified again.
    invalidated_at: Mapped[datetime | None]
