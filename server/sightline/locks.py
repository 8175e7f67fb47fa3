"""Locks that last until the transaction ends. Their order is: account deletion, users, matching."""

from collections.abc import Iterable
from enum import IntEnum
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode
from sightline.models import UserRecord


class LockNamespace(IntEnum):
    MATCHING = 1
    SIGN_IN = 2
    CLEANUP = 3
    ACCOUNT_DELETION = 4


# FOR NO KEY UPDATE, so that other transactions can still insert rows that refer to the user.
LOCK_USERS = (
    select(UserRecord.id)
    .where(UserRecord.id == any_(bindparam("user_ids", type_=ARRAY(Uuid()))))
    .order_by(UserRecord.id)
    .with_for_update(key_share=True)
)

ACQUIRE_ADVISORY_LOCKS = select(
    func.pg_advisory_xact_lock(
        bindparam("namespace", type_=Integer),
        func.unnest(bindparam("keys", type_=ARRAY(Integer))),
    )
)


async def lock_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Serialize this transaction with the user's other writes."""
    if await session.scalar(LOCK_USERS, {"user_ids": [user_id]}) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)


async def lock_users(session: AsyncSession, *, user_ids: Iterable[UUID]) -> None:
    """Lock both parties of a write in id order, which prevents deadlocks; skip deleted users."""
    await session.execute(LOCK_USERS, {"user_ids": list(user_ids)})


async def acquire_advisory_locks(
    session: AsyncSession, *, namespace: LockNamespace, keys: Iterable[int]
) -> None:
    """Lock the 32-bit `keys` in ascending order, which prevents deadlocks."""
    await session.execute(ACQUIRE_ADVISORY_LOCKS, {"namespace": namespace, "keys": sorted(keys)})
