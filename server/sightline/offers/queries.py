"""The witness's and the reporter's view of offers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from sightline.media.queries import select_photos
from sightline.models import (
    ContactRequestRecord,
    OfferRecord,
    PhotoRecord,
    ReportRecord,
    TargetType,
)
from sightline.offers.schemas import OwnOffer, OwnOfferPage, ReceivedOffer, ReceivedOfferPage
from sightline.ownership import require_own_report
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.rows import convert_to_dicts, fetch_row
from sightline.visibility import (
    IS_APPEAL_OPEN,
    IS_OFFER_VISIBLE_TO_REPORTER,
    VIEWER_ID,
    is_blocked_by_viewer,
    select_current_contact_request_id,
)

SELECT_OFFERS = select(
    OfferRecord.id,
    OfferRecord.status,
    OfferRecord.created_at,
    select_photos(PhotoRecord.offer_id == OfferRecord.id),
    select_current_contact_request_id(ContactRequestRecord.offer_id == OfferRecord.id).label(
        "contact_request_id"
    ),
).join_from(OfferRecord, ReportRecord)

SELECT_OWN_OFFERS = SELECT_OFFERS.add_columns(
    OfferRecord.statement,
    Bundle(
        "appeal",
        ReportRecord.id,
        ReportRecord.rounded_occurred_at.label("occurred_at"),
        ReportRecord.vehicle_type,
        ReportRecord.vehicle_colour,
        and_(IS_APPEAL_OPEN, ~is_blocked_by_viewer(TargetType.APPEAL, ReportRecord.id)).label(
            "is_open"
        ),
    ),
).where(OfferRecord.witness_id == VIEWER_ID)
SELECT_OWN_OFFER = SELECT_OWN_OFFERS.where(OfferRecord.id == bindparam("offer_id"))
SELECT_OWN_OFFER_PAGE = paginate_statement(
    SELECT_OWN_OFFERS, OfferRecord.created_at, OfferRecord.id
)

SELECT_RECEIVED_OFFERS = SELECT_OFFERS.add_columns(
    OfferRecord.report_id,
    OfferRecord.witness_number,
    OfferRecord.masked_statement.label("statement"),
).where(ReportRecord.owner_id == VIEWER_ID, IS_OFFER_VISIBLE_TO_REPORTER)
SELECT_RECEIVED_OFFER = SELECT_RECEIVED_OFFERS.where(OfferRecord.id == bindparam("offer_id"))
SELECT_RECEIVED_OFFER_PAGE = paginate_statement(
    SELECT_RECEIVED_OFFERS.where(OfferRecord.report_id == bindparam("report_id")),
    OfferRecord.created_at,
    OfferRecord.id,
)


async def list_own_offers(
    session: AsyncSession, *, user_id: UUID, page: PageRequest, now: datetime
) -> OwnOfferPage:
    parameters = {"viewer_id": user_id, "now": now}
    rows, next_cursor = await fetch_page(session, SELECT_OWN_OFFER_PAGE, page, parameters)
    offers = [OwnOffer.model_validate(values) for values in convert_to_dicts(rows)]
    return OwnOfferPage(items=offers, next_cursor=next_cursor)


async def list_received_offers(
    session: AsyncSession, *, user_id: UUID, report_id: UUID, page: PageRequest, now: datetime
) -> ReceivedOfferPage:
    await require_own_report(session, user_id=user_id, report_id=report_id)
    parameters = {"viewer_id": user_id, "now": now, "report_id": report_id}
    rows, next_cursor = await fetch_page(session, SELECT_RECEIVED_OFFER_PAGE, page, parameters)
    offers = [ReceivedOffer.model_validate(values) for values in convert_to_dicts(rows)]
    return ReceivedOfferPage(items=offers, next_cursor=next_cursor)


async def get_own_offer(
    session: AsyncSession, *, user_id: UUID, offer_id: UUID, now: datetime
) -> OwnOffer:
    parameters = {"viewer_id": user_id, "now": now, "offer_id": offer_id}
    row = await fetch_row(session, SELECT_OWN_OFFER, parameters)
    return OwnOffer.model_validate(row._asdict())


async def get_received_offer(
    session: AsyncSession, *, user_id: UUID, offer_id: UUID, now: datetime
) -> ReceivedOffer:
    parameters = {"viewer_id": user_id, "now": now, "offer_id": offer_id}
    row = await fetch_row(session, SELECT_RECEIVED_OFFER, parameters)
    return ReceivedOffer.model_validate(row._asdict())
