from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.contacts.service import stop_open_requests
from sightline.locks import lock_users
from sightline.masking import mask_description_async
from sightline.models import (
    BlockRecord,
    ContactRequestRecord,
    FlagRecord,
    NotificationRecord,
    OfferRecord,
)
from sightline.moderation.schemas import FlagCreate, ModerationTarget
from sightline.moderation.targets import TargetContent, get_target_content


async def create_flag(
    session: AsyncSession, *, user_id: UUID, flag: FlagCreate, plate_pepper: str, now: datetime
) -> None:
    """Store a flag. A repeat keeps the first copy, unless a moderator has already reviewed it."""
    content = await _lock_target(session, user_id=user_id, target=flag, now=now)
    # Flags are not encrypted, so they must hold no plate or contact detail.
    mask_text = partial(mask_description_async, plate_hash=content.plate_hash, pepper=plate_pepper)
    key = {"flagger_id": user_id, "target_type": flag.target_type, "target_id": flag.target_id}
    values = {
        "author_id": content.author_id,
        "report_id": content.report_id,
        "reason": await mask_text(flag.reason),
        "flagged_text": content.text and await mask_text(content.text),
        "created_at": now,
        "reviewed_at": None,
    }
    await session.execute(
        insert(FlagRecord)
        .values(**key, **values)
        .on_conflict_do_update(
            index_elements=list(key), set_=values, where=FlagRecord.reviewed_at.is_not(None)
        )
    )


async def create_block(
    session: AsyncSession, *, user_id: UUID, target: ModerationTarget, now: datetime
) -> None:
    key = {"blocker_id": user_id, "target_type": target.target_type, "target_id": target.target_id}
    if await session.get(BlockRecord, key) is not None:
        return
    content = await _lock_target(session, user_id=user_id, target=target, now=now)
    await session.execute(
        insert(BlockRecord)
        .values(**key, blocked_user_id=content.author_id, created_at=now)
        .on_conflict_do_nothing()
    )
    await _hide_target(session, blocker_id=user_id, target_id=target.target_id)


async def _lock_target(
    session: AsyncSession, *, user_id: UUID, target: ModerationTarget, now: datetime
) -> TargetContent:
    """Lock the caller and the author, and return the content as it is under that lock."""
    content = await get_target_content(session, user_id=user_id, target=target, now=now)
    await lock_users(session, user_ids=[user_id, content.author_id])
    return await get_target_content(session, user_id=user_id, target=target, now=now)


async def _hide_target(session: AsyncSession, *, blocker_id: UUID, target_id: UUID) -> None:
    """Hide one item only: hiding the author's other items would reveal that they are theirs.

    Ids are unique across tables, so each statement matches only the item's own type.
    """
    await session.execute(update(OfferRecord).filter_by(id=target_id).values(is_suppressed=True))
    await session.execute(
        delete(NotificationRecord).where(
            NotificationRecord.user_id == blocker_id,
            or_(
                NotificationRecord.match_id == target_id,
                NotificationRecord.offer_id == target_id,
                NotificationRecord.contact_request_id == target_id,
            ),
        )
    )
    is_related_request = or_(
        ContactRequestRecord.id == target_id,
        ContactRequestRecord.match_id == target_id,
        ContactRequestRecord.offer_id == target_id,
    )
    await stop_open_requests(session, is_related_request, blocker_id=blocker_id)
