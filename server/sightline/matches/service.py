"""Reads matches as one of their two owners sees them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.matches.rules import PROXIMITY_RADIUS_M
from sightline.matches.schemas import DistanceBand, Match, MatchPage
from sightline.models import ContactRequestRecord, ReportRecord
from sightline.ownership import require_own_report
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.rows import convert_to_dicts, fetch_row
from sightline.visibility import (
    IS_MATCH_VISIBLE,
    MATCH_SIDES,
    OTHER_REPORT,
    select_current_contact_request_id,
)

DISTANCE_BAND = case(
    (MATCH_SIDES.c.distance_m < 100, DistanceBand.UNDER_100_M.value),
    (MATCH_SIDES.c.distance_m <= PROXIMITY_RADIUS_M, DistanceBand.UNDER_300_M.value),
    else_=DistanceBand.OVER_300_M.value,
)
SHARED_DESCRIPTION = case(
    (OTHER_REPORT.share_description_with_matches, OTHER_REPORT.masked_description)
)
CONTACT_REQUEST_ID = select_current_contact_request_id(
    ContactRequestRecord.match_id == MATCH_SIDES.c.id
)

SELECT_MATCHES = select(
    MATCH_SIDES.c.id,
    MATCH_SIDES.c.report_id,
    MATCH_SIDES.c.reason,
    MATCH_SIDES.c.created_at,
    CONTACT_REQUEST_ID.label("contact_request_id"),
    OTHER_REPORT.rounded_occurred_at.label("occurred_at"),
    DISTANCE_BAND.label("distance_band"),
    OTHER_REPORT.vehicle_type,
    OTHER_REPORT.vehicle_colour,
    SHARED_DESCRIPTION.label("description"),
).where(IS_MATCH_VISIBLE)

SELECT_MATCH = SELECT_MATCHES.where(MATCH_SIDES.c.id == bindparam("match_id"))
SELECT_MATCH_PAGE = paginate_statement(
    SELECT_MATCHES.where(ReportRecord.id == bindparam("report_id")),
    MATCH_SIDES.c.created_at,
    MATCH_SIDES.c.id,
)


async def list_report_matches(
    session: AsyncSession, *, user_id: UUID, report_id: UUID, page: PageRequest, now: datetime
) -> MatchPage:
    await require_own_report(session, user_id=user_id, report_id=report_id)
    rows, next_cursor = await fetch_page(
        session, SELECT_MATCH_PAGE, page, {"viewer_id": user_id, "report_id": report_id, "now": now}
    )
    return MatchPage(
        items=[Match.model_validate(values) for values in convert_to_dicts(rows)],
        next_cursor=next_cursor,
    )


async def get_match(
    session: AsyncSession, *, user_id: UUID, match_id: UUID, now: datetime
) -> Match:
    row = await fetch_row(
        session, SELECT_MATCH, {"viewer_id": user_id, "match_id": match_id, "now": now}
    )
    return Match.model_validate(row._asdict())
