"""Stores notifications and publishes socket events, both in the caller's transaction."""

import json
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.models import NotificationRecord, NotificationType

EVENT_CHANNEL = "socket_events"


class EventName(StrEnum):
    MATCH = auto()
    WITNESS_OFFER = auto()
    CONTACT = auto()


class SocketEvent(NamedTuple):
    """Tells the devices of `user_id` that the match, offer or contact request `ref_id` changed."""

    user_id: UUID
    name: EventName
    ref_id: UUID
    notification_id: UUID | None = None


class NewNotification(NamedTuple):
    """`report_id` is the recipient's own report, or None when the recipient is the witness."""

    user_id: UUID
    type: NotificationType
    ref_id: UUID
    report_id: UUID | None


EVENT_NAMES = {
    NotificationType.MATCH: EventName.MATCH,
    NotificationType.WITNESS_OFFER: EventName.WITNESS_OFFER,
    NotificationType.CONTACT_REQUEST: EventName.CONTACT,
    NotificationType.CONTACT_ACCEPTED: EventName.CONTACT,
}

REFERENCE_COLUMNS = {
    NotificationType.MATCH: "match_id",
    NotificationType.WITNESS_OFFER: "offer_id",
    NotificationType.CONTACT_REQUEST: "contact_request_id",
    NotificationType.CONTACT_ACCEPTED: "contact_request_id",
}

INSERT_NOTIFICATION = insert(NotificationRecord)
NOTIFY_LISTENERS = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


async def send_notifications(
    session: AsyncSession, notifications: Sequence[NewNotification], *, now: datetime
) -> None:
    if not notifications:
        return
    rows = []
    events = []
    for user_id, notification_type, ref_id, report_id in notifications:
        notification_id = uuid4()
        rows.append(
            {
                "id": notification_id,
                "user_id": user_id,
                "type": notification_type,
                "report_id": report_id,
                REFERENCE_COLUMNS[notification_type]: ref_id,
                "created_at": now,
            }
        )
        events.append(SocketEvent(user_id, EVENT_NAMES[notification_type], ref_id, notification_id))
    await session.execute(INSERT_NOTIFICATION, rows)
    await publish_events(session, events)


async def publish_events(session: AsyncSession, events: Sequence[SocketEvent]) -> None:
    """Queue `events`. PostgreSQL delivers them to every worker when the transaction commits."""
    if not events:
        return
    payloads = [json.dumps(event._asdict(), default=str) for event in events]
    await session.execute(NOTIFY_LISTENERS, {"payloads": payloads})
