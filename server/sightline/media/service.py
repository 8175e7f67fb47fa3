from collections.abc import AsyncIterable
from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from anyio import TemporaryFile
from sqlalchemy import Select, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.database import Database
from sightline.errors import ApiError, ErrorCode
from sightline.media.files import delete_unreferenced_files
from sightline.media.images import process_image
from sightline.media.schemas import Photo, PhotoSize, VoiceAttachment
from sightline.media.store import MediaStore, StoredFile
from sightline.media.uploads import MediaRecord, Upload, check_upload, save_upload
from sightline.models import OfferRecord, PhotoRecord, ReportRecord, VoiceAttachmentRecord
from sightline.rows import fetch_row
from sightline.visibility import IS_OFFER_VISIBLE_TO_REPORTER


async def add_photo(
    database: Database, media_store: MediaStore, upload: Upload, *, file: IO[bytes]
) -> Photo:
    async with database.begin() as session:
        if existing_record := await check_upload(session, upload):
            return Photo.model_validate(existing_record)

    image = await process_image(file)
    storage_id, thumbnail_storage_id = uuid4(), uuid4()
    record = await save_upload(
        database,
        media_store,
        upload,
        files={
            storage_id: BytesIO(image.jpeg),
            thumbnail_storage_id: BytesIO(image.thumbnail_jpeg),
        },
        column_values={
            "storage_id": storage_id,
            "thumbnail_storage_id": thumbnail_storage_id,
            "width": image.width,
            "height": image.height,
            "sha256": image.sha256,
        },
    )
    return Photo.model_validate(record)


async def add_voice_attachment(
    database: Database,
    media_store: MediaStore,
    upload: Upload,
    *,
    chunks: AsyncIterable[bytes],
    duration_sec: int,
    enc_key_ref: str,
) -> VoiceAttachment:
    # The body is written to disk first, so a slow client occupies neither memory nor the store.
    async with TemporaryFile("w+b") as file:
        async for chunk in chunks:
            await file.write(chunk)
        if await file.tell() == 0:
            raise ApiError(ErrorCode.INVALID_INPUT, field="body")
        await file.seek(0)

        storage_id = uuid4()
        record = await save_upload(
            database,
            media_store,
            upload,
            files={storage_id: file.wrapped},
            column_values={
                "storage_id": storage_id,
                "duration_sec": duration_sec,
                "enc_key_ref": enc_key_ref,
                "transcript": "",
            },
        )
    return VoiceAttachment.model_validate(record)


async def update_transcript(
    session: AsyncSession, *, user_id: UUID, attachment_id: UUID, transcript: str
) -> VoiceAttachment:
    [record] = await fetch_row(
        session,
        update(VoiceAttachmentRecord)
        .filter_by(id=attachment_id, owner_id=user_id)
        .values(transcript=transcript)
        .returning(VoiceAttachmentRecord),
    )
    return VoiceAttachment.model_validate(record)


async def open_photo(
    database: Database, media_store: MediaStore, *, user_id: UUID, photo_id: UUID, size: PhotoSize
) -> StoredFile:
    """Open a photo that `user_id` uploaded, or received with a witness offer."""
    is_received = exists().where(
        OfferRecord.id == PhotoRecord.offer_id,
        IS_OFFER_VISIBLE_TO_REPORTER,
        ReportRecord.id == OfferRecord.report_id,
        ReportRecord.owner_id == user_id,
    )
    column = PhotoRecord.storage_id if size is PhotoSize.FULL else PhotoRecord.thumbnail_storage_id
    statement = select(column).where(
        PhotoRecord.id == photo_id, or_(PhotoRecord.owner_id == user_id, is_received)
    )
    return await _open_file(database, media_store, statement)


async def open_voice_attachment(
    database: Database, media_store: MediaStore, *, user_id: UUID, attachment_id: UUID
) -> StoredFile:
    statement = select(VoiceAttachmentRecord.storage_id).filter_by(
        id=attachment_id, owner_id=user_id
    )
    return await _open_file(database, media_store, statement)


async def delete_media(
    database: Database,
    media_store: MediaStore,
    record_type: type[MediaRecord],
    *,
    user_id: UUID,
    media_id: UUID,
) -> None:
    statement = delete(record_type).filter_by(id=media_id, owner_id=user_id)
    async with database.begin() as session:
        await fetch_row(session, statement.returning(record_type.id))
    await delete_unreferenced_files(database, media_store)


async def _open_file(
    database: Database, media_store: MediaStore, select_storage_id: Select[UUID]
) -> StoredFile:
    async with database.begin() as session:
        [storage_id] = await fetch_row(session, select_storage_id)
    return await media_store.open_file(storage_id)
