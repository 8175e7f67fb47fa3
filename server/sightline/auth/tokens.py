"""Session tokens: signed references to rows of `user_sessions`."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode
from sightline.models import UserRecord, UserSessionRecord
from sightline.visibility import NOW

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"

SELECT_VALID_SESSIONS = (
    select(UserSessionRecord.id, UserSessionRecord.user_id)
    .join(UserRecord)
    .where(UserSessionRecord.expires_at > NOW, UserRecord.banned_at.is_(None))
)
SELECT_VALID_SESSION = SELECT_VALID_SESSIONS.where(UserSessionRecord.id == bindparam("id"))


class UserSession(NamedTuple):
    id: UUID
    user_id: UUID


def issue_token(session: AsyncSession, *, user_id: UUID, secret: str, now: datetime) -> str:
    record = UserSessionRecord(id=uuid4(), user_id=user_id, expires_at=now + TOKEN_LIFETIME)
    session.add(record)
    claims = {"jti": str(record.id), "exp": record.expires_at}
    return jwt.encode(claims, jwt.Key.from_secret(secret, ALGORITHM), ALGORITHM)


def decode_token(token: str, *, secret: str) -> UUID:
    """Verify the signature of `token` and return the id of its `user_sessions` row."""
    key = jwt.Key.from_secret(secret, ALGORITHM)
    try:
        # The row's `expires_at` is authoritative, and is compared with the application's clock.
        claims = jwt.decode(
            token, key, [ALGORITHM], options={"verify_exp": False, "require": ["jti"]}
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None


async def get_valid_session(
    session: AsyncSession, *, user_session_id: UUID, now: datetime
) -> UserSession:
    result = await session.execute(SELECT_VALID_SESSION, {"id": user_session_id, "now": now})
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return UserSession(*row)
