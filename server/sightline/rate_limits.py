"""Sliding-window limits, counted in `rate_limit_events`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode
from sightline.locks import LockNamespace, acquire_advisory_locks
from sightline.models import RateLimitEventRecord, RateLimitKind

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

DAILY_LIMITS = {RateLimitKind.REPORT: 20, RateLimitKind.OFFER: 30}
CODES_PER_EMAIL_PER_HOUR = 5
CODES_PER_EMAIL_PER_DAY = 10

COUNT_EVENTS = select(func.count()).where(RateLimitEventRecord.created_at > bindparam("since"))
COUNT_USER_EVENTS = COUNT_EVENTS.where(
    RateLimitEventRecord.user_id == bindparam("user_id"),
    RateLimitEventRecord.kind == bindparam("kind"),
)
COUNT_SUBJECT_EVENTS = COUNT_EVENTS.where(
    RateLimitEventRecord.subject_hash == bindparam("subject_hash")
)
INSERT_EVENT = insert(RateLimitEventRecord)


async def consume_daily_limit(
    session: AsyncSession, *, user_id: UUID, kind: RateLimitKind, now: datetime
) -> None:
    """Count one action of `kind`. The caller must hold the lock of `lock_user`."""
    event = {"user_id": user_id, "kind": kind}
    result = await session.execute(COUNT_USER_EVENTS, {**event, "since": now - DAY})
    if result.scalar_one() >= DAILY_LIMITS[kind]:
        raise ApiError(ErrorCode.DAILY_LIMIT_REACHED)
    await session.execute(INSERT_EVENT, {**event, "created_at": now})


async def consume_sign_in_code_limits(
    session: AsyncSession,
    *,
    email_hash: bytes,
    ip_hash: bytes,
    codes_per_ip_per_hour: int,
    now: datetime,
) -> None:
    """Count one code for each address, in separate rows so that neither refers to the other."""
    subject_hashes = (email_hash, ip_hash)
    await acquire_advisory_locks(
        session,
        namespace=LockNamespace.SIGN_IN,
        keys=(int.from_bytes(subject_hash[:4], signed=True) for subject_hash in subject_hashes),
    )
    for subject_hash, window, limit in (
        (email_hash, HOUR, CODES_PER_EMAIL_PER_HOUR),
        (email_hash, DAY, CODES_PER_EMAIL_PER_DAY),
        (ip_hash, HOUR, codes_per_ip_per_hour),
    ):
        result = await session.execute(
            COUNT_SUBJECT_EVENTS, {"subject_hash": subject_hash, "since": now - window}
        )
        if result.scalar_one() >= limit:
            raise ApiError(ErrorCode.TOO_MANY_CODES)
    await session.execute(
        INSERT_EVENT,
        [
            {"kind": RateLimitKind.SIGN_IN_CODE, "subject_hash": subject_hash, "created_at": now}
            for subject_hash in subject_hashes
        ],
    )


async def refund_sign_in_code(
    session: AsyncSession, *, email_hash: bytes, consumed_at: datetime
) -> None:
    await session.execute(
        delete(RateLimitEventRecord).where(
            RateLimitEventRecord.subject_hash == email_hash,
            RateLimitEventRecord.created_at == consumed_at,
        )
    )
