from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.locks import LockNamespace, acquire_advisory_locks
from sightline.models import RateLimitEventRecord, SignInCodeRecord, UserRecord
from sightline.offers.events import SELECT_REPORTERS_BY_WITNESS, publish_offer_events
from sightline.reports.service import delete_own_reports
from sightline.rows import fetch_row
from sightline.users.schemas import User, UserUpdate

SELECT_USER = select(UserRecord.__table__).where(UserRecord.id == bindparam("user_id"))


async def get_user(session: AsyncSession, *, user_id: UUID) -> User:
    row = await fetch_row(session, SELECT_USER, {"user_id": user_id})
    return User.model_validate(row._asdict())


async def update_user(session: AsyncSession, *, user_id: UUID, body: UserUpdate) -> User:
    if changes := body.model_dump(by_alias=False):
        await session.execute(update(UserRecord).where(UserRecord.id == user_id).values(changes))
    return await get_user(session, user_id=user_id)


async def delete_user(session: AsyncSession, *, user_id: UUID) -> None:
    # The cascades of two users who share offers or contact requests could deadlock.
    await acquire_advisory_locks(session, namespace=LockNamespace.ACCOUNT_DELETION, keys=[0])
    # The cascade would delete the reports too, but without taking the matching locks.
    await delete_own_reports(session, owner_id=user_id)
    await publish_offer_events(session, SELECT_REPORTERS_BY_WITNESS, user_id=user_id)
    email_hash = await session.scalar(
        delete(UserRecord).where(UserRecord.id == user_id).returning(UserRecord.email_hash)
    )
    await session.execute(delete(SignInCodeRecord).where(SignInCodeRecord.email_hash == email_hash))
    await session.execute(
        delete(RateLimitEventRecord).where(RateLimitEventRecord.subject_hash == email_hash)
    )
