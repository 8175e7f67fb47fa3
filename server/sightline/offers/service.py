from datetime import datetime
from typing import IO
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.blocking import is_user_blocked
from sightline.database import Database
from sightline.errors import ApiError, ErrorCode
from sightline.idempotency import find_created_id
from sightline.locks import lock_users
from sightline.masking import mask_contact_details
from sightline.media.files import delete_unreferenced_files
from sightline.media.schemas import Photo
from sightline.media.service import add_photo
from sightline.media.store import MediaStore
from sightline.media.uploads import Upload
from sightline.models import (
    ContactRequestRecord,
    ContactRequestStatus,
    NotificationRecord,
    NotificationType,
    OfferRecord,
    OfferStatus,
    PhotoRecord,
    RateLimitKind,
    ReportRecord,
    TargetType,
)
from sightline.notifications.delivery import NewNotification, send_notifications
from sightline.offers.events import (
    SELECT_REPORTER_BY_OFFER,
    SELECT_WITNESS_BY_OFFER,
    publish_offer_events,
)
from sightline.offers.queries import get_own_offer, get_received_offer
from sightline.offers.schemas import OwnOffer, ReceivedOffer
from sightline.rate_limits import consume_daily_limit
from sightline.rows import fetch_row
from sightline.visibility import IS_APPEAL_OPEN, IS_OFFER_VISIBLE_TO_REPORTER, is_blocked_by_viewer

OFFER_ID = bindparam("id", type_=Uuid())
SELECT_REPORTER_OF_OWN_OFFER = (
    select(ReportRecord.owner_id)
    .join(OfferRecord)
    .where(OfferRecord.id == OFFER_ID, OfferRecord.witness_id == bindparam("user_id"))
)
DELETE_OFFER_DEPENDENTS = (
    delete(PhotoRecord).where(PhotoRecord.offer_id == OFFER_ID),
    delete(NotificationRecord).where(NotificationRecord.offer_id == OFFER_ID),
    delete(ContactRequestRecord).where(
        ContactRequestRecord.offer_id == OFFER_ID,
        ContactRequestRecord.status != ContactRequestStatus.ACCEPTED,
    ),
)


async def create_offer(
    session: AsyncSession,
    *,
    user_id: UUID,
    report_id: UUID,
    statement: str,
    idempotency_key: str | None,
    now: datetime,
) -> OwnOffer:
    await _lock_witness_and_reporter(session, witness_id=user_id, report_id=report_id)
    created_id = await find_created_id(
        session, OfferRecord.witness_id, user_id=user_id, idempotency_key=idempotency_key
    )
    if created_id is not None:
        return await get_own_offer(session, user_id=user_id, offer_id=created_id, now=now)

    reporter_id = await _check_appeal(session, user_id=user_id, report_id=report_id, now=now)
    await consume_daily_limit(session, user_id=user_id, kind=RateLimitKind.OFFER, now=now)
    offer = OfferRecord(
        report_id=report_id,
        witness_id=user_id,
        idempotency_key=idempotency_key,
        statement=statement,
        masked_statement=mask_contact_details(statement),
        status=OfferStatus.OFFERED,
        is_suppressed=await is_user_blocked(session, user_id=user_id, blocker_id=reporter_id),
        created_at=now,
    )
    session.add(offer)
    await session.flush()
    if not offer.is_suppressed:
        await _deliver_offer(session, offer, reporter_id=reporter_id)
    return await get_own_offer(session, user_id=user_id, offer_id=offer.id, now=now)


async def add_offer_photo(
    database: Database, media_store: MediaStore, upload: Upload, *, file: IO[bytes]
) -> Photo:
    photo = await add_photo(database, media_store, upload, file=file)
    async with database.begin() as session:
        await publish_offer_events(session, SELECT_REPORTER_BY_OFFER, offer_id=upload.parent_id)
    return photo


async def withdraw_offer(
    database: Database, media_store: MediaStore, *, user_id: UUID, offer_id: UUID, now: datetime
) -> OwnOffer:
    """Erase the offer's content. Its row stays, because it counts as the witness's one offer."""
    async with database.begin() as session:
        offer = await fetch_row(
            session, SELECT_REPORTER_OF_OWN_OFFER, {"id": offer_id, "user_id": user_id}
        )
        await lock_users(session, user_ids=[user_id, offer.owner_id])
        await publish_offer_events(session, SELECT_REPORTER_BY_OFFER, offer_id=offer_id)
        await session.execute(
            update(OfferRecord)
            .filter_by(id=offer_id)
            .values(status=OfferStatus.WITHDRAWN, statement=None, masked_statement=None)
        )
        for statement in DELETE_OFFER_DEPENDENTS:
            await session.execute(statement, {"id": offer_id})
        withdrawn_offer = await get_own_offer(session, user_id=user_id, offer_id=offer_id, now=now)
    await delete_unreferenced_files(database, media_store)
    return withdrawn_offer


async def acknowledge_offer(
    session: AsyncSession, *, user_id: UUID, offer_id: UUID, now: datetime
) -> ReceivedOffer:
    await fetch_row(
        session,
        update(OfferRecord)
        .where(
            OfferRecord.id == offer_id,
            OfferRecord.report_id == ReportRecord.id,
            ReportRecord.owner_id == user_id,
            IS_OFFER_VISIBLE_TO_REPORTER,
        )
        .values(status=OfferStatus.ACKNOWLEDGED)
        .returning(OfferRecord.id),
    )
    await publish_offer_events(session, SELECT_WITNESS_BY_OFFER, offer_id=offer_id)
    return await get_received_offer(session, user_id=user_id, offer_id=offer_id, now=now)


async def _lock_witness_and_reporter(
    session: AsyncSession, *, witness_id: UUID, report_id: UUID
) -> None:
    reporter_ids = await session.scalars(select(ReportRecord.owner_id).filter_by(id=report_id))
    await lock_users(session, user_ids=[witness_id, *reporter_ids])


async def _check_appeal(
    session: AsyncSession, *, user_id: UUID, report_id: UUID, now: datetime
) -> UUID:
    """Return the reporter's id, or raise the reason why `user_id` cannot offer."""
    has_offered = exists().where(
        OfferRecord.report_id == report_id, OfferRecord.witness_id == user_id
    )
    statement = select(
        ReportRecord.owner_id,
        ReportRecord.appeal_expires_at.is_not(None).label("was_opened"),
        IS_APPEAL_OPEN.label("is_open"),
        has_offered.label("has_offered"),
    ).where(
        ReportRecord.id == report_id,
        ReportRecord.hidden_at.is_(None),
        ~is_blocked_by_viewer(TargetType.APPEAL, ReportRecord.id),
    )
    appeal = (await session.execute(statement, {"viewer_id": user_id, "now": now})).one_or_none()
    if appeal is not None and appeal.owner_id == user_id:
        raise ApiError(ErrorCode.OWN_REPORT)
    if appeal is None or not appeal.was_opened:
        raise ApiError(ErrorCode.NOT_FOUND)
    if appeal.has_offered:
        raise ApiError(ErrorCode.ALREADY_OFFERED)
    if not appeal.is_open:
        raise ApiError(ErrorCode.APPEAL_CLOSED)
    reporter_id: UUID = appeal.owner_id
    return reporter_id


async def _deliver_offer(session: AsyncSession, offer: OfferRecord, *, reporter_id: UUID) -> None:
    """Assign the next witness number and notify the reporter."""
    last_witness_number = await session.scalar(
        select(func.max(OfferRecord.witness_number)).where(OfferRecord.report_id == offer.report_id)
    )
    offer.witness_number = (last_witness_number or 0) + 1
    notification = NewNotification(
        reporter_id, NotificationType.WITNESS_OFFER, ref_id=offer.id, report_id=offer.report_id
    )
    await send_notifications(session, [notification], now=offer.created_at)
