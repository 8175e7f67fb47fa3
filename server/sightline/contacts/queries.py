"""Each side's view of a contact request."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.contacts.schemas import (
    ContactDirection,
    ContactParty,
    ContactRequest,
    ContactRequestPage,
)
from sightline.models import ContactRequestRecord, ContactRequestStatus, ReportRecord
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.rows import AnyRow, fetch_row
from sightline.visibility import (
    IS_CONTACT_REQUEST_UNANSWERED,
    IS_CONTACT_REQUEST_VISIBLE,
    VIEWER_ID,
)

IS_OUTGOING = ContactRequestRecord.from_user_id == VIEWER_ID
OWN_REPORT_ID = case(
    (IS_OUTGOING, ContactRequestRecord.from_report_id), else_=ContactRequestRecord.to_report_id
)

SELECT_REQUESTS = (
    select(
        *ContactRequestRecord.__table__.columns,
        IS_OUTGOING.label("is_outgoing"),
        ReportRecord.id.label("report_id"),
        ReportRecord.case_number,
    )
    .outerjoin_from(ContactRequestRecord, ReportRecord, ReportRecord.id == OWN_REPORT_ID)
    .where(IS_CONTACT_REQUEST_VISIBLE)
)
SELECT_REQUEST = SELECT_REQUESTS.where(ContactRequestRecord.id == bindparam("request_id"))
SELECT_REQUEST_PAGE = paginate_statement(
    SELECT_REQUESTS, ContactRequestRecord.created_at, ContactRequestRecord.id
)
COUNT_UNANSWERED = select(func.count()).where(
    IS_CONTACT_REQUEST_VISIBLE, IS_CONTACT_REQUEST_UNANSWERED
)


async def list_contact_requests(
    session: AsyncSession, *, user_id: UUID, page: PageRequest, now: datetime
) -> ContactRequestPage:
    parameters = {"viewer_id": user_id, "now": now}
    rows, next_cursor = await fetch_page(session, SELECT_REQUEST_PAGE, page, parameters)
    count_result = await session.execute(COUNT_UNANSWERED, parameters)
    return ContactRequestPage(
        items=[_build_view(row, now) for row in rows],
        next_cursor=next_cursor,
        unanswered_count=count_result.scalar_one(),
    )


async def get_contact_request(
    session: AsyncSession, *, user_id: UUID, request_id: UUID, now: datetime
) -> ContactRequest:
    return _build_view(await get_request_row(session, user_id=user_id, request_id=request_id), now)


async def get_request_row(session: AsyncSession, *, user_id: UUID, request_id: UUID) -> AnyRow:
    """Return all columns of a request that `user_id` can see, including the other side's."""
    return await fetch_row(
        session, SELECT_REQUEST, {"viewer_id": user_id, "request_id": request_id}
    )


def _build_view(row: AnyRow, now: datetime) -> ContactRequest:
    status = _get_visible_status(row, now)
    own_detail = row.from_detail if row.is_outgoing else row.to_detail
    other_detail = row.to_detail if row.is_outgoing else row.from_detail
    return ContactRequest(
        id=row.id,
        direction=ContactDirection.OUTGOING if row.is_outgoing else ContactDirection.INCOMING,
        status=status,
        other_party=_get_other_party(row),
        match_id=row.match_id,
        offer_id=row.offer_id,
        report_id=row.report_id,
        case_number=row.case_number,
        own_detail=None if status is ContactRequestStatus.EXPIRED else own_detail,
        other_detail=other_detail if status is ContactRequestStatus.ACCEPTED else None,
        created_at=row.created_at,
        expires_at=row.expires_at,
    )


def _get_visible_status(row: AnyRow, now: datetime) -> ContactRequestStatus:
    status: ContactRequestStatus = row.status
    if status is not ContactRequestStatus.ACCEPTED and row.expires_at <= now:
        return ContactRequestStatus.EXPIRED
    if status is ContactRequestStatus.DECLINED and row.is_outgoing:
        return ContactRequestStatus.PENDING
    return status


def _get_other_party(row: AnyRow) -> ContactParty:
    if row.match_id is not None:
        return ContactParty.MATCHED_REPORTER
    return ContactParty.APPEAL_REPORTER if row.report_id is None else ContactParty.WITNESS
