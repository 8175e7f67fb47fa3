"""Decides whether an offer or contact request reaches its recipient."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.models import BlockRecord


async def is_user_blocked(session: AsyncSession, *, user_id: UUID, blocker_id: UUID) -> bool:
    has_block = exists().where(
        BlockRecord.blocker_id == blocker_id, BlockRecord.blocked_user_id == user_id
    )
    return bool(await session.scalar(select(has_block)))
