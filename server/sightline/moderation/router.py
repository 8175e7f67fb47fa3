from fastapi import APIRouter

from sightline.auth.dependencies import CurrentUserId
from sightline.dependencies import CurrentTime, SessionDependency, SettingsDependency
from sightline.moderation import service
from sightline.moderation.schemas import FlagCreate, ModerationTarget

router = APIRouter(tags=["moderation"])


@router.post("/flags", status_code=204)
async def create_flag(
    body: FlagCreate,
    user_id: CurrentUserId,
    session: SessionDependency,
    settings: SettingsDependency,
    now: CurrentTime,
) -> None:
    """Send an item to the moderator. Flag before blocking, which hides the item."""
    await service.create_flag(
        session, user_id=user_id, flag=body, plate_pepper=settings.plate_pepper, now=now
    )


@router.post("/blocks", status_code=204)
async def create_block(
    body: ModerationTarget, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> None:
    """Hide the item, and silently drop its author's later offers and contact requests."""
    await service.create_block(session, user_id=user_id, target=body, now=now)
