"""State changes of contact requests. Each one locks both users, then reads the current state."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.blocking import is_user_blocked
from sightline.contacts.details import parse_contact_detail
from sightline.contacts.queries import get_contact_request, get_request_row
from sightline.contacts.recipients import find_recipient
from sightline.contacts.schemas import ContactDirection, ContactRequest, ContactRequestCreate
from sightline.errors import ApiError, ErrorCode
from sightline.locks import lock_users
from sightline.models import (
    ContactRequestRecord,
    ContactRequestStatus,
    NotificationRecord,
    NotificationType,
)
from sightline.notifications.delivery import (
    EventName,
    NewNotification,
    SocketEvent,
    publish_events,
    send_notifications,
)

REQUEST_LIFETIME = timedelta(days=14)
# A declined request can still be accepted, and its requester sees it as pending.
OPEN_STATUSES = (ContactRequestStatus.PENDING, ContactRequestStatus.DECLINED)


async def create_contact_request(
    session: AsyncSession, *, user_id: UUID, request: ContactRequestCreate, now: datetime
) -> ContactRequest:
    detail = parse_contact_detail(request.detail)
    recipient = await find_recipient(session, user_id=user_id, request=request)
    await lock_users(session, user_ids=[user_id, recipient.user_id])

    record = await session.scalar(
        select(ContactRequestRecord)
        .filter_by(match_id=request.match_id, offer_id=request.offer_id)
        .where(ContactRequestRecord.expires_at > now)
    )
    if record is None:
        record = await _send_request(session, request, user_id=user_id, detail=detail, now=now)
    elif record.to_user_id == user_id and record.status in OPEN_STATUSES:
        await _accept_request(session, record, detail=detail, now=now)
    return await get_contact_request(session, user_id=user_id, request_id=record.id, now=now)


async def accept_contact_request(
    session: AsyncSession, *, user_id: UUID, request_id: UUID, detail: str, now: datetime
) -> ContactRequest:
    record = await _lock_request(session, user_id, request_id, ContactDirection.INCOMING)
    if record.status is not ContactRequestStatus.ACCEPTED:
        _require_open(record, now)
        await _accept_request(session, record, detail=parse_contact_detail(detail), now=now)
    return await get_contact_request(session, user_id=user_id, request_id=request_id, now=now)


async def decline_contact_request(
    session: AsyncSession, *, user_id: UUID, request_id: UUID, now: datetime
) -> ContactRequest:
    record = await _lock_request(session, user_id, request_id, ContactDirection.INCOMING)
    _require_open(record, now)
    record.status = ContactRequestStatus.DECLINED
    await session.flush()
    return await get_contact_request(session, user_id=user_id, request_id=request_id, now=now)


async def cancel_contact_request(
    session: AsyncSession, *, user_id: UUID, request_id: UUID, now: datetime
) -> ContactRequest:
    record = await _lock_request(session, user_id, request_id, ContactDirection.OUTGOING)
    if record.status is ContactRequestStatus.ACCEPTED:
        raise ApiError(ErrorCode.CONTACT_REQUEST_CLOSED)
    if record.status in OPEN_STATUSES:
        await _cancel_request(session, record)
    return await get_contact_request(session, user_id=user_id, request_id=request_id, now=now)


async def stop_open_requests(
    session: AsyncSession, condition: ColumnElement[bool], *, blocker_id: UUID
) -> None:
    """Among the requests that match `condition`, cancel the blocker's and suppress the others."""
    records = await session.scalars(
        select(ContactRequestRecord).where(
            condition, ContactRequestRecord.status.in_(OPEN_STATUSES)
        )
    )
    for record in records.all():
        if record.from_user_id == blocker_id:
            await _cancel_request(session, record)
        else:
            record.is_suppressed = True
            await _delete_notifications(session, record)


async def erase_expired_details(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        update(ContactRequestRecord)
        .where(
            ContactRequestRecord.status.in_(OPEN_STATUSES), ContactRequestRecord.expires_at <= now
        )
        .values(status=ContactRequestStatus.EXPIRED, from_detail=None)
    )


async def _lock_request(
    session: AsyncSession, user_id: UUID, request_id: UUID, direction: ContactDirection
) -> ContactRequestRecord:
    row = await get_request_row(session, user_id=user_id, request_id=request_id)
    await lock_users(session, user_ids=[row.from_user_id, row.to_user_id])
    record = await session.get(ContactRequestRecord, request_id, with_for_update=True)
    if record is None or row.is_outgoing != (direction is ContactDirection.OUTGOING):
        raise ApiError(ErrorCode.NOT_FOUND)
    return record


def _require_open(record: ContactRequestRecord, now: datetime) -> None:
    if record.status not in OPEN_STATUSES or record.expires_at <= now:
        raise ApiError(ErrorCode.CONTACT_REQUEST_CLOSED)


async def _send_request(
    session: AsyncSession,
    request: ContactRequestCreate,
    *,
    user_id: UUID,
    detail: str,
    now: datetime,
) -> ContactRequestRecord:
    # Looked up again, because the match or offer may have been deleted before the lock was taken.
    recipient = await find_recipient(session, user_id=user_id, request=request)
    is_blocked = await is_user_blocked(session, user_id=user_id, blocker_id=recipient.user_id)
    record = ContactRequestRecord(
        match_id=request.match_id,
        offer_id=request.offer_id,
        from_user_id=user_id,
        from_report_id=recipient.requester_report_id,
        from_detail=detail,
        to_user_id=recipient.user_id,
        to_report_id=recipient.report_id,
        status=ContactRequestStatus.PENDING,
        is_suppressed=is_blocked or not recipient.is_reachable,
        created_at=now,
        expires_at=now + REQUEST_LIFETIME,
    )
    session.add(record)
    await session.flush()
    if not record.is_suppressed:
        notification = NewNotification(
            record.to_user_id, NotificationType.CONTACT_REQUEST, record.id, record.to_report_id
        )
        await send_notifications(session, [notification], now=now)
    return record


async def _accept_request(
    session: AsyncSession, record: ContactRequestRecord, *, detail: str, now: datetime
) -> None:
    record.status = ContactRequestStatus.ACCEPTED
    record.to_detail = detail
    # A recipient who asks for contact themselves consents, even if they never saw the request.
    record.is_suppressed = False
    await session.flush()
    notification = NewNotification(
        record.from_user_id, NotificationType.CONTACT_ACCEPTED, record.id, record.from_report_id
    )
    await send_notifications(session, [notification], now=now)


async def _cancel_request(session: AsyncSession, record: ContactRequestRecord) -> None:
    record.status = ContactRequestStatus.EXPIRED
    record.from_detail = None
    await session.flush()
    await _delete_notifications(session, record)
    if not record.is_suppressed:
        await publish_events(
            session, [SocketEvent(record.to_user_id, EventName.CONTACT, record.id)]
        )


async def _delete_notifications(session: AsyncSession, record: ContactRequestRecord) -> None:
    await session.execute(delete(NotificationRecord).filter_by(contact_request_id=record.id))
