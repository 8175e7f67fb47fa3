from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sightline.encryption import EncryptedText
from sightline.models.base import RandomId, Record, build_foreign_key


class PhotoRecord(Record):
    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("owner_id", "idempotency_key"),
        CheckConstraint("num_nonnulls(report_id, offer_id) = 1", name="one_parent"),
    )

    id: Mapped[RandomId]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    owner_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    idempotency_key: Mapped[str | None]
    report_id: Mapped[UUID | None] = mapped_column(build_foreign_key("reports"), index=True)
    offer_id: Mapped[UUID | None] = mapped_column(build_foreign_key("witness_offers"), index=True)
    storage_id: Mapped[UUID]
    thumbnail_storage_id: Mapped[UUID]
    width: Mapped[int]
    height: Mapped[int]
    sha256: Mapped[str]
    created_at: Mapped[datetime]


class VoiceAttachmentRecord(Record):
    __tablename__ = "voice_attachments"
    __table_args__ = (UniqueConstraint("owner_id", "idempotency_key"),)

    id: Mapped[RandomId]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    owner_id: Mapped[UUID] = mapped_column(build_foreign_key("users"))
    idempotency_key: Mapped[str | None]
    report_id: Mapped[UUID] = mapped_column(build_foreign_key("reports"), index=True)
    storage_id: Mapped[UUID]
    enc_key_ref: Mapped[str]
    duration_sec: Mapped[int]
    transcript: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[datetime]


class UnreferencedFileRecord(Record):
    """A stored file that no photo or voice attachment refers to.

    Triggers on `photos` and `voice_attachments` add a row for every deletion, including
    cascades and deletions made in the database console.
    """

    __tablename__ = "unreferenced_files"

    storage_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Set while the file's upload may still be in progress.
    upload_started_at: Mapped[datetime | None]
