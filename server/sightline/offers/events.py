"""Makes one party of an offer refetch it, without a notification."""

from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.models import OfferRecord, ReportRecord
from sightline.notifications.delivery import EventName, SocketEvent, publish_events
from sightline.visibility import IS_OFFER_VISIBLE_TO_REPORTER

SELECT_WITNESSES = select(OfferRecord.witness_id, OfferRecord.id)
SELECT_WITNESS_BY_OFFER = SELECT_WITNESSES.where(OfferRecord.id == bindparam("offer_id"))
SELECT_WITNESSES_BY_REPORTS = SELECT_WITNESSES.where(
    OfferRecord.report_id == any_(bindparam("report_ids", type_=ARRAY(Uuid())))
)

SELECT_REPORTERS = (
    select(ReportRecord.owner_id, OfferRecord.id)
    .join_from(OfferRecord, ReportRecord)
    .where(IS_OFFER_VISIBLE_TO_REPORTER)
)
SELECT_REPORTER_BY_OFFER = SELECT_REPORTERS.where(OfferRecord.id == bindparam("offer_id"))
SELECT_REPORTERS_BY_WITNESS = SELECT_REPORTERS.where(OfferRecord.witness_id == bindparam("user_id"))


async def publish_offer_events(
    session: AsyncSession, select_recipients: Select[UUID, UUID], **parameters: object
) -> None:
    """Publish one event for each (user id, offer id) row of `select_recipients`."""
    rows = await session.execute(select_recipients, parameters)
    events = [SocketEvent(user_id, EventName.WITNESS_OFFER, offer_id) for user_id, offer_id in rows]
    await publish_events(session, events)
