from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sightline.models.base import RandomId, Record, build_foreign_key


class TargetType(StrEnum):
    APPEAL = auto()
    MATCH = auto()
    OFFER = auto()
    CONTACT_REQUEST = auto()


class BlockRecord(Record):
    """`target_id` has no foreign key: deleting the item must not lift the block."""

    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), primary_key=True)
    target_type: Mapped[TargetType] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    blocked_user_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), index=True)
    created_at: Mapped[datetime]


class FlagRecord(Record):
    """`target_id` and `report_id` have no foreign key: a flag outlives the flagged item."""

    __tablename__ = "flags"
    __table_args__ = (UniqueConstraint("flagger_id", "target_type", "target_id"),)

    id: Mapped[RandomId]
    flagger_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    author_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    report_id: Mapped[UUID | None]
    reason: Mapped[str]
    # Not encrypted, because the moderator reads it in the database console.
    flagged_text: Mapped[str | None]
    created_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]
