"""Loads the media of many reports or offers in one statement, in upload order."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.media.schemas import Photo, VoiceAttachment
from sightline.models import PhotoRecord, VoiceAttachmentRecord
from sightline.pagination import AnySelect
from sightline.rows import convert_to_dicts
from sightline.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

ANY_PARENT_ID = any_(bindparam("parent_ids", type_=ARRAY(Uuid())))

SELECT_PHOTOS = select(
    PhotoRecord.id,
    PhotoRecord.width,
    PhotoRecord.height,
    PhotoRecord.sha256,
    PhotoRecord.created_at,
).order_by(PhotoRecord.sequence)
SELECT_REPORT_PHOTOS = SELECT_PHOTOS.add_columns(PhotoRecord.report_id.label("parent_id")).where(
    PhotoRecord.report_id == ANY_PARENT_ID
)
SELECT_OFFER_PHOTOS = SELECT_PHOTOS.add_columns(PhotoRecord.offer_id.label("parent_id")).where(
    PhotoRecord.offer_id == ANY_PARENT_ID
)
SELECT_VOICE_ATTACHMENTS = (
    select(
        VoiceAttachmentRecord.id,
        VoiceAttachmentRecord.report_id,
        VoiceAttachmentRecord.report_id.label("parent_id"),
        VoiceAttachmentRecord.enc_key_ref,
        VoiceAttachmentRecord.duration_sec,
        VoiceAttachmentRecord.transcript,
        VoiceAttachmentRecord.created_at,
    )
    .where(VoiceAttachmentRecord.report_id == ANY_PARENT_ID)
    .order_by(VoiceAttachmentRecord.sequence)
)


async def list_report_photos(
    session: AsyncSession, *, report_ids: Sequence[UUID]
) -> dict[UUID, list[Photo]]:
    return await _list_by_parent(session, SELECT_REPORT_PHOTOS, Photo, report_ids)


async def list_offer_photos(
    session: AsyncSession, *, offer_ids: Sequence[UUID]
) -> dict[UUID, list[Photo]]:
    return await _list_by_parent(session, SELECT_OFFER_PHOTOS, Photo, offer_ids)


async def list_report_voice_attachments(
    session: AsyncSession, *, report_ids: Sequence[UUID]
) -> dict[UUID, list[VoiceAttachment]]:
    return await _list_by_parent(session, SELECT_VOICE_ATTACHMENTS, VoiceAttachment, report_ids)


async def _list_by_parent(
    session: AsyncSession, statement: AnySelect, schema: type[SchemaT], parent_ids: Sequence[UUID]
) -> dict[UUID, list[SchemaT]]:
    items: dict[UUID, list[SchemaT]] = {parent_id: [] for parent_id in parent_ids}
    result = await session.execute(statement, {"parent_ids": parent_ids})
    for values in convert_to_dicts(result.all()):
        items[values["parent_id"]].append(schema.model_validate(values))
    return items
