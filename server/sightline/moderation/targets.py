"""Resolves a flagged or blocked item to its author, as far as the caller can see the item."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, case, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.contacts.queries import IS_OUTGOING
from sightline.errors import ApiError, ErrorCode
from sightline.matches.service import SHARED_DESCRIPTION
from sightline.models import ContactRequestRecord, OfferRecord, ReportRecord, TargetType
from sightline.moderation.schemas import ModerationTarget
from sightline.pagination import AnySelect
from sightline.rows import fetch_row
from sightline.visibility import (
    IS_APPEAL_OPEN,
    IS_CONTACT_REQUEST_VISIBLE,
    IS_MATCH_VISIBLE,
    IS_OFFER_VISIBLE_TO_REPORTER,
    MATCH_SIDES,
    OTHER_REPORT,
    VIEWER_ID,
)


class TargetContent(NamedTuple):
    author_id: UUID
    # The author's report, for an appeal or a match.
    report_id: UUID | None
    text: str | None
    # The plate of the report that the text is about.
    plate_hash: bytes | None


TARGET_ID = bindparam("target_id", type_=ReportRecord.id.type)

SELECT_CONTENT: dict[TargetType, AnySelect] = {
    TargetType.APPEAL: select(
        ReportRecord.owner_id,
        ReportRecord.id,
        ReportRecord.masked_description,
        ReportRecord.plate_hash,
    ).where(ReportRecord.id == TARGET_ID, IS_APPEAL_OPEN),
    TargetType.MATCH: select(
        OTHER_REPORT.owner_id,
        OTHER_REPORT.id,
        SHARED_DESCRIPTION,
        OTHER_REPORT.plate_hash,
    ).where(MATCH_SIDES.c.id == TARGET_ID, IS_MATCH_VISIBLE),
    TargetType.OFFER: select(
        OfferRecord.witness_id, null(), OfferRecord.masked_statement, ReportRecord.plate_hash
    )
    .join_from(OfferRecord, ReportRecord)
    .where(
        OfferRecord.id == TARGET_ID,
        ReportRecord.owner_id == VIEWER_ID,
        IS_OFFER_VISIBLE_TO_REPORTER,
    ),
    # A request's only text is a contact detail, which is never stored unencrypted.
    TargetType.CONTACT_REQUEST: select(
        case(
            (IS_OUTGOING, ContactRequestRecord.to_user_id), else_=ContactRequestRecord.from_user_id
        ),
        null(),
        null(),
        null(),
    ).where(ContactRequestRecord.id == TARGET_ID, IS_CONTACT_REQUEST_VISIBLE),
}


async def get_target_content(
    session: AsyncSession, *, user_id: UUID, target: ModerationTarget, now: datetime
) -> TargetContent:
    parameters = {"viewer_id": user_id, "now": now, "target_id": target.target_id}
    row = await fetch_row(session, SELECT_CONTENT[target.target_type], parameters)
    content = TargetContent(*row)
    if content.author_id == user_id:
        raise ApiError(ErrorCode.OWN_REPORT)
    return content
