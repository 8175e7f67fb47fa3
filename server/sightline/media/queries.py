"""Loads the media of many reports or offers at once, in upload order."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Label, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.media.schemas import VoiceAttachment
from sightline.models import PhotoRecord, VoiceAttachmentRecord
from sightline.rows import convert_to_dicts

PHOTO_OBJECT = func.json_build_object(
    *("id", PhotoRecord.id),
    *("idempotency_key", PhotoRecord.idempotency_key),
    *("width", PhotoRecord.width),
    *("height", PhotoRecord.height),
    *("sha256", PhotoRecord.sha256),
    *("created_at", PhotoRecord.created_at),
)

SELECT_VOICE_ATTACHMENTS = (
    select(
        VoiceAttachmentRecord.id,
        VoiceAttachmentRecord.idempotency_key,
        VoiceAttachmentRecord.report_id,
        VoiceAttachmentRecord.enc_key_ref,
        VoiceAttachmentRecord.duration_sec,
        VoiceAttachmentRecord.transcript,
        VoiceAttachmentRecord.created_at,
    )
    .where(VoiceAttachmentRecord.report_id == any_(bindparam("report_ids", type_=ARRAY(Uuid()))))
    .order_by(VoiceAttachmentRecord.sequence)
)


def select_photos(parent_condition: ColumnElement[bool]) -> Label[Any]:
    """Return the column `photos`: a JSON array of the photos of one report or offer."""
    photos = func.json_agg(PHOTO_OBJECT).aggregate_order_by(PhotoRecord.sequence)
    photos_or_empty = func.coalesce(photos, func.json_build_array())
    return select(photos_or_empty).where(parent_condition).label("photos")


async def list_report_voice_attachments(
    session: AsyncSession, *, report_ids: Sequence[UUID]
) -> dict[UUID, list[VoiceAttachment]]:
    attachments: dict[UUID, list[VoiceAttachment]] = {report_id: [] for report_id in report_ids}
    result = await session.execute(SELECT_VOICE_ATTACHMENTS, {"report_ids": report_ids})
    for values in convert_to_dicts(result.all()):
        attachments[values["report_id"]].append(VoiceAttachment.model_validate(values))
    return attachments
