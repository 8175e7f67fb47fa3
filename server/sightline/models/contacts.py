from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sightline.encryption import EncryptedText
from sightline.models.base import RandomId, Record, build_foreign_key


class ContactRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class ContactRequestRecord(Record):
    __tablename__ = "contact_requests"
    __table_args__ = (CheckConstraint("num_nonnulls(match_id, offer_id) = 1", name="one_parent"),)

    id: Mapped[RandomId]
    match_id: Mapped[UUID | None] = mapped_column(build_foreign_key("matches"), index=True)
    offer_id: Mapped[UUID | None] = mapped_column(build_foreign_key("witness_offers"), index=True)
    from_user_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), index=True)
    to_user_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), index=True)
    # NULL on the side of a witness, who has no report.
    from_report_id: Mapped[UUID | None] = mapped_column(build_foreign_key("reports"), index=True)
    to_report_id: Mapped[UUID | None] = mapped_column(build_foreign_key("reports"), index=True)
    from_detail: Mapped[str | None] = mapped_column(EncryptedText)
    to_detail: Mapped[str | None] = mapped_column(EncryptedText)
    status: Mapped[ContactRequestStatus]
    # True when the recipient blocked the requester: only the requester sees the request.
    is_suppressed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
