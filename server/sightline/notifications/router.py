from uuid import UUID

from fastapi import APIRouter

from sightline.auth.dependencies import CurrentUserId
from sightline.dependencies import CurrentTime, PageDependency, SessionDependency
from sightline.notifications import service
from sightline.notifications.schemas import NotificationPage

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user_id: CurrentUserId, session: SessionDependency, page: PageDependency, now: CurrentTime
) -> NotificationPage:
    return await service.list_notifications(session, user_id=user_id, page=page, now=now)


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(user_id: CurrentUserId, session: SessionDependency) -> None:
    await service.mark_all_notifications_read(session, user_id=user_id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    id: UUID, user_id: CurrentUserId, session: SessionDependency
) -> None:
    await service.mark_notification_read(session, user_id=user_id, notification_id=id)
