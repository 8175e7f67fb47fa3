from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.models import ContactRequestRecord, MatchRecord, NotificationRecord, ReportRecord
from sightline.notifications.schemas import Notification, NotificationPage
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.rows import convert_to_dicts, fetch_row
from sightline.visibility import IS_CONTACT_REQUEST_UNANSWERED, VIEWER_ID

REF_ID = func.coalesce(
    NotificationRecord.match_id, NotificationRecord.offer_id, NotificationRecord.contact_request_id
)

SELECT_NOTIFICATION_PAGE = paginate_statement(
    select(
        NotificationRecord.id,
        NotificationRecord.type,
        REF_ID.label("ref_id"),
        NotificationRecord.read,
        NotificationRecord.created_at,
        NotificationRecord.report_id,
        ReportRecord.case_number,
        MatchRecord.reason.label("match_reason"),
        ContactRequestRecord.expires_at,
    )
    .outerjoin_from(
        NotificationRecord, ReportRecord, ReportRecord.id == NotificationRecord.report_id
    )
    .outerjoin(MatchRecord, MatchRecord.id == NotificationRecord.match_id)
    .outerjoin(
        ContactRequestRecord,
        and_(
            ContactRequestRecord.id == NotificationRecord.contact_request_id,
            IS_CONTACT_REQUEST_UNANSWERED,
        ),
    )
    .where(NotificationRecord.user_id == VIEWER_ID),
    NotificationRecord.created_at,
    NotificationRecord.id,
)

COUNT_UNREAD = select(func.count()).where(
    NotificationRecord.user_id == VIEWER_ID, ~NotificationRecord.read
)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, page: PageRequest, now: datetime
) -> NotificationPage:
    parameters = {"viewer_id": user_id, "now": now}
    rows, next_cursor = await fetch_page(session, SELECT_NOTIFICATION_PAGE, page, parameters)
    count_result = await session.execute(COUNT_UNREAD, parameters)
    return NotificationPage(
        items=[Notification.model_validate(values) for values in convert_to_dicts(rows)],
        next_cursor=next_cursor,
        unread_count=count_result.scalar_one(),
    )


async def mark_notification_read(
    session: AsyncSession, *, user_id: UUID, notification_id: UUID
) -> None:
    await fetch_row(
        session,
        update(NotificationRecord)
        .where(NotificationRecord.user_id == user_id, NotificationRecord.id == notification_id)
        .values(read=True)
        .returning(NotificationRecord.id),
    )


async def mark_all_notifications_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        update(NotificationRecord)
        .where(NotificationRecord.user_id == user_id, ~NotificationRecord.read)
        .values(read=True)
    )
