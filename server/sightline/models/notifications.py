from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sightline.models.base import RandomId, Record, build_foreign_key


class NotificationType(StrEnum):
    MATCH = auto()
    WITNESS_OFFER = auto()
    CONTACT_REQUEST = auto()
    CONTACT_ACCEPTED = auto()


class NotificationRecord(Record):
    """An entry of a user's list. A trigger deletes it when a moderator hides its subject."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_user", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        CheckConstraint(
            "num_nonnulls(match_id, offer_id, contact_request_id) = 1", name="one_subject"
        ),
    )

    id: Mapped[RandomId]
    user_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    type: Mapped[NotificationType]
    # The recipient's own report; NULL when the recipient is the witness.
    report_id: Mapped[UUID | None] = mapped_column(build_foreign_key("reports"), index=True)
    match_id: Mapped[UUID | None] = mapped_column(build_foreign_key("matches"), index=True)
    offer_id: Mapped[UUID | None] = mapped_column(build_foreign_key("witness_offers"), index=True)
    contact_request_id: Mapped[UUID | None] = mapped_column(
        build_foreign_key("contact_requests"), index=True
    )
    read: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
