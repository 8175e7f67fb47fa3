from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, UploadFile
from fastapi.responses import StreamingResponse

from sightline.auth.dependencies import CurrentUserId, DetachedUserId
from sightline.dependencies import (
    CurrentTime,
    DatabaseDependency,
    IdempotencyKey,
    MediaStoreDependency,
    SessionDependency,
)
from sightline.media import service
from sightline.media.schemas import Photo, PhotoSize, VoiceAttachment, VoiceAttachmentUpdate
from sightline.media.store import StoredFile
from sightline.media.uploads import REPORT_PHOTO, VOICE_ATTACHMENT, Upload
from sightline.models import PhotoRecord, VoiceAttachmentRecord

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD = 1024
MAX_PHOTO_BODY_SIZE = 15 * MEGABYTE + MULTIPART_OVERHEAD
MAX_VOICE_BODY_SIZE = 25 * MEGABYTE
MAX_VOICE_DURATION_SEC = 600

JPEG = "image/jpeg"
OCTET_STREAM = "application/octet-stream"
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(tags=["media"])


@router.post("/reports/{id}/photos", status_code=201, max_body_size=MAX_PHOTO_BODY_SIZE)
async def upload_report_photo(
    id: UUID,
    file: UploadFile,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    now: CurrentTime,
    idempotency_key: IdempotencyKey = None,
) -> Photo:
    """Accept a JPEG, PNG or WebP of up to 15 MB and 50 megapixels; a report holds 6."""
    upload = Upload(REPORT_PHOTO, id, user_id, idempotency_key, now)
    return await service.add_photo(database, media_store, upload, file=file.file)


@router.get(
    "/photos/{id}",
    response_class=StreamingResponse,
    responses={200: {"content": {JPEG: BINARY_CONTENT}}},
)
async def download_photo(
    id: UUID,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    size: PhotoSize = PhotoSize.FULL,
) -> StreamingResponse:
    file = await service.open_photo(database, media_store, user_id=user_id, photo_id=id, size=size)
    return _stream_file(file, JPEG)


@router.delete("/photos/{id}", status_code=204)
async def delete_photo(
    id: UUID,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
) -> None:
    await service.delete_media(database, media_store, PhotoRecord, user_id=user_id, media_id=id)


@router.post(
    "/reports/{id}/voice",
    status_code=201,
    max_body_size=MAX_VOICE_BODY_SIZE,
    openapi_extra={"requestBody": {"required": True, "content": {OCTET_STREAM: BINARY_CONTENT}}},
)
async def upload_voice_attachment(
    id: UUID,
    duration_sec: Annotated[int, Query(alias="durationSec", ge=0, le=MAX_VOICE_DURATION_SEC)],
    enc_key_ref: Annotated[str, Query(alias="encKeyRef", pattern=r"^[ -~]{1,200}$")],
    request: Request,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    now: CurrentTime,
    idempotency_key: IdempotencyKey = None,
) -> VoiceAttachment:
    """Accept up to 25 MB that the device has encrypted; a report holds 3 attachments."""
    return await service.add_voice_attachment(
        database,
        media_store,
        Upload(VOICE_ATTACHMENT, id, user_id, idempotency_key, now),
        chunks=request.stream(),
        duration_sec=duration_sec,
        enc_key_ref=enc_key_ref,
    )


@router.get(
    "/voice/{id}",
    response_class=StreamingResponse,
    responses={200: {"content": {OCTET_STREAM: BINARY_CONTENT}}},
)
async def download_voice_attachment(
    id: UUID,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
) -> StreamingResponse:
    file = await service.open_voice_attachment(
        database, media_store, user_id=user_id, attachment_id=id
    )
    return _stream_file(file, OCTET_STREAM)


@router.patch("/voice/{id}")
async def update_voice_attachment(
    id: UUID, body: VoiceAttachmentUpdate, user_id: CurrentUserId, session: SessionDependency
) -> VoiceAttachment:
    return await service.update_transcript(
        session, user_id=user_id, attachment_id=id, transcript=body.transcript
    )


@router.delete("/voice/{id}", status_code=204)
async def delete_voice_attachment(
    id: UUID,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
) -> None:
    await service.delete_media(
        database, media_store, VoiceAttachmentRecord, user_id=user_id, media_id=id
    )


def _stream_file(file: StoredFile, media_type: str) -> StreamingResponse:
    headers = {"Content-Length": str(file.size), "X-Content-Type-Options": "nosniff"}
    return StreamingResponse(file.chunks, media_type=media_type, headers=headers)
