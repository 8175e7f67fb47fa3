"""The steps that photo and voice uploads share: ownership, idempotency, count limit, storage."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import IO
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sightline.database import Database
from sightline.errors import ApiError, ErrorCode
from sightline.idempotency import find_created_id
from sightline.locks import lock_user
from sightline.media.files import stage_files, unlist_files
from sightline.media.store import MediaStore
from sightline.models import (
    OfferRecord,
    OfferStatus,
    PhotoRecord,
    ReportRecord,
    VoiceAttachmentRecord,
)
from sightline.rows import fetch_row

MediaRecord = PhotoRecord | VoiceAttachmentRecord

SELECT_OWN_REPORT = select(ReportRecord.id).where(
    ReportRecord.id == bindparam("parent_id"), ReportRecord.owner_id == bindparam("user_id")
)
SELECT_OWN_OFFER = select(OfferRecord.id).where(
    OfferRecord.id == bindparam("parent_id"),
    OfferRecord.witness_id == bindparam("user_id"),
    OfferRecord.status != OfferStatus.WITHDRAWN,
)


@dataclass(frozen=True)
class UploadKind:
    record_type: type[MediaRecord]
    parent_column: InstrumentedAttribute[UUID | None]
    select_parent: Select[UUID]
    max_count: int
    limit_error: ErrorCode


REPORT_PHOTO = UploadKind(
    record_type=PhotoRecord,
    parent_column=PhotoRecord.report_id,
    select_parent=SELECT_OWN_REPORT,
    max_count=6,
    limit_error=ErrorCode.PHOTO_LIMIT_REACHED,
)
OFFER_PHOTO = UploadKind(
    record_type=PhotoRecord,
    parent_column=PhotoRecord.offer_id,
    select_parent=SELECT_OWN_OFFER,
    max_count=3,
    limit_error=ErrorCode.PHOTO_LIMIT_REACHED,
)
VOICE_ATTACHMENT = UploadKind(
    record_type=VoiceAttachmentRecord,
    parent_column=VoiceAttachmentRecord.report_id,
    select_parent=SELECT_OWN_REPORT,
    max_count=3,
    limit_error=ErrorCode.VOICE_LIMIT_REACHED,
)


@dataclass(frozen=True)
class Upload:
    """One upload request. `parent_id` is the id of the report or offer that receives it."""

    kind: UploadKind
    parent_id: UUID
    user_id: UUID
    idempotency_key: str | None
    now: datetime


async def check_upload(session: AsyncSession, upload: Upload) -> MediaRecord | None:
    """Raise unless `upload` is allowed. For a repeated idempotency key, return its record."""
    kind = upload.kind
    await lock_user(session, user_id=upload.user_id)
    # FOR KEY SHARE delays a deletion of the parent by another user until this commit.
    lock_parent = kind.select_parent.with_for_update(read=True, key_share=True)
    await fetch_row(
        session, lock_parent, {"parent_id": upload.parent_id, "user_id": upload.user_id}
    )

    created_id = await find_created_id(
        session,
        kind.record_type.owner_id,
        user_id=upload.user_id,
        idempotency_key=upload.idempotency_key,
    )
    if created_id is not None:
        return await session.get(kind.record_type, created_id)

    counts = await session.execute(
        select(func.count()).where(kind.parent_column == upload.parent_id)
    )
    if counts.scalar_one() >= kind.max_count:
        raise ApiError(kind.limit_error)
    return None


async def save_upload(
    database: Database,
    media_store: MediaStore,
    upload: Upload,
    *,
    files: Mapping[UUID, IO[bytes]],
    column_values: Mapping[str, object],
) -> MediaRecord:
    """Store `files`, then insert their row. No connection is held while they are stored."""
    async with (
        stage_files(database, media_store, files=files, now=upload.now),
        database.begin() as session,
    ):
        # A parallel request may have used the key or reached the limit since the first check.
        if existing_record := await check_upload(session, upload):
            return existing_record
        record = upload.kind.record_type(
            owner_id=upload.user_id,
            idempotency_key=upload.idempotency_key,
            created_at=upload.now,
            **{upload.kind.parent_column.key: upload.parent_id, **column_values},
        )
        session.add(record)
        await unlist_files(session, storage_ids=files.keys())
        return record
