"""Verification links, and the facts that anyone with a link can read."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.exports.schemas import VerificationLink
from sightline.locks import lock_user
from sightline.media.schemas import Photo
from sightline.models import MatchReason, ReportRecord, VerificationLinkRecord
from sightline.ownership import require_own_report
from sightline.reports.queries import get_own_report
from sightline.rows import fetch_row
from sightline.visibility import IS_MATCH_VISIBLE, MATCH_SIDES, OTHER_REPORT

TOKEN_BYTE_COUNT = 24

REPORTER_COUNT = func.count(OTHER_REPORT.owner_id.distinct())
COUNT_OTHER_REPORTERS = select(
    REPORTER_COUNT.filter(MATCH_SIDES.c.reason == MatchReason.PLATE).label("plate"),
    REPORTER_COUNT.filter(MATCH_SIDES.c.reason == MatchReason.PROXIMITY).label("proximity"),
).where(IS_MATCH_VISIBLE, ReportRecord.id == bindparam("report_id"))


@dataclass(frozen=True)
class VerifiedFacts:
    case_number: str
    received_at: datetime
    content_edited_at: datetime | None
    photos: list[Photo]
    plate_reporter_count: int
    proximity_reporter_count: int
    statement_count: int


async def create_verification_link(
    session: AsyncSession, *, user_id: UUID, report_id: UUID, public_url: str
) -> VerificationLink:
    await lock_user(session, user_id=user_id)
    await require_own_report(session, user_id=user_id, report_id=report_id)
    link = await session.get(VerificationLinkRecord, report_id)
    if link is None:
        token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
        link = VerificationLinkRecord(
            report_id=report_id, token=token, token_hash=_hash_token(token)
        )
        session.add(link)
    return VerificationLink(url=f"{public_url.rstrip('/')}/verification/{link.token}")


async def revoke_verification_link(
    session: AsyncSession, *, user_id: UUID, report_id: UUID
) -> None:
    await require_own_report(session, user_id=user_id, report_id=report_id)
    await session.execute(delete(VerificationLinkRecord).filter_by(report_id=report_id))


async def find_verified_facts(
    session: AsyncSession, *, token: str, now: datetime
) -> VerifiedFacts | None:
    result = await session.execute(
        select(ReportRecord.id, ReportRecord.owner_id)
        .join(VerificationLinkRecord)
        .where(
            VerificationLinkRecord.token_hash == _hash_token(token),
            ReportRecord.hidden_at.is_(None),
        )
    )
    row = result.one_or_none()
    if row is None:
        return None
    report = await get_own_report(session, owner_id=row.owner_id, report_id=row.id, now=now)
    reporter_counts = await fetch_row(
        session, COUNT_OTHER_REPORTERS, {"viewer_id": row.owner_id, "report_id": row.id}
    )
    return VerifiedFacts(
        case_number=report.case_number,
        received_at=report.created_at,
        content_edited_at=report.content_edited_at,
        photos=report.photos,
        plate_reporter_count=reporter_counts.plate,
        proximity_reporter_count=reporter_counts.proximity,
        statement_count=report.offer_count,
    )


def _hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()
