"""Finds whom a contact request on a match or offer would reach."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.contacts.schemas import ContactRequestCreate
from sightline.errors import ApiError, ErrorCode
from sightline.models import OfferRecord, OfferStatus, ReportRecord
from sightline.rows import fetch_row
from sightline.visibility import (
    IS_MATCH_VISIBLE,
    IS_OFFER_VISIBLE_TO_REPORTER,
    MATCH_SIDES,
    OTHER_REPORT,
)

SELECT_MATCH = select(
    OTHER_REPORT.owner_id, MATCH_SIDES.c.other_report_id, MATCH_SIDES.c.report_id
).where(MATCH_SIDES.c.id == bindparam("match_id"), IS_MATCH_VISIBLE)

SELECT_OFFER = (
    select(
        OfferRecord.witness_id,
        OfferRecord.report_id,
        OfferRecord.status,
        ReportRecord.owner_id,
        IS_OFFER_VISIBLE_TO_REPORTER.label("is_visible"),
    )
    .join_from(OfferRecord, ReportRecord)
    .where(OfferRecord.id == bindparam("offer_id"))
)


class Recipient(NamedTuple):
    user_id: UUID
    report_id: UUID | None
    requester_report_id: UUID | None
    # False when the request concerns an offer that the recipient cannot see.
    is_reachable: bool = True


async def find_recipient(
    session: AsyncSession, *, user_id: UUID, request: ContactRequestCreate
) -> Recipient:
    if request.match_id is not None:
        parameters = {"viewer_id": user_id, "match_id": request.match_id}
        match = await fetch_row(session, SELECT_MATCH, parameters)
        return Recipient(match.owner_id, match.other_report_id, requester_report_id=match.report_id)

    offer = await fetch_row(session, SELECT_OFFER, {"offer_id": request.offer_id})
    if offer.owner_id == user_id and offer.is_visible:
        return Recipient(offer.witness_id, report_id=None, requester_report_id=offer.report_id)
    if offer.witness_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND)
    if offer.status is OfferStatus.WITHDRAWN:
        raise ApiError(ErrorCode.OFFER_WITHDRAWN)
    return Recipient(
        offer.owner_id, offer.report_id, requester_report_id=None, is_reachable=offer.is_visible
    )
