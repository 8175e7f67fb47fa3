"""Sign-in by e-mail code, and sign-out."""

import hmac
import secrets
from contextlib import suppress
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.auth.code_email import build_code_email
from sightline.auth.schemas import SignInResult
from sightline.auth.tokens import UserSession, issue_token
from sightline.database import Database
from sightline.encryption import compute_keyed_hash
from sightline.errors import ApiError, ErrorCode
from sightline.mail import Mailer
from sightline.models import SignInCodeRecord, UserRecord, UserSessionRecord
from sightline.rate_limits import consume_sign_in_code_limits, refund_sign_in_code
from sightline.settings import Settings
from sightline.users.schemas import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
PSEUDONYM_NOUNS = ("Cyclist", "Walker", "Rider", "Runner", "Commuter", "Traveller")


async def send_sign_in_code(
    database: Database,
    mailer: Mailer,
    settings: Settings,
    *,
    email: str,
    client_ip: str,
    language: str,
    now: datetime,
) -> None:
    """Send a code. If sending fails, the previous code stays valid and `email` is not counted."""
    email_hash = _hash_email(email, settings)
    async with database.begin() as session:
        await consume_sign_in_code_limits(
            session,
            email_hash=email_hash,
            ip_hash=_hash_client_ip(client_ip, settings),
            codes_per_ip_per_hour=settings.sign_in_codes_per_ip_per_hour,
            now=now,
        )

    code = f"{secrets.randbelow(1_000_000):06}"
    message = build_code_email(
        code=code, sender=settings.mail_from, recipient=email, language=language, now=now
    )
    try:
        await mailer.send_message(message)
    except ApiError:
        async with database.begin() as session:
            await refund_sign_in_code(session, email_hash=email_hash, consumed_at=now)
        raise

    values = {
        "code_hash": _hash_code(code, email, settings),
        "failed_attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    async with database.begin() as session:
        await session.execute(
            insert(SignInCodeRecord)
            .values(email_hash=email_hash, **values)
            .on_conflict_do_update(index_elements=["email_hash"], set_=values)
        )


async def verify_sign_in_code(
    database: Database, settings: Settings, *, email: str, code: str, now: datetime
) -> SignInResult:
    email_hash = _hash_email(email, settings)
    code_hash = _hash_code(code, email, settings)
    async with database.begin() as session:
        if await _consume_code(session, email_hash=email_hash, code_hash=code_hash, now=now):
            user = await _get_or_create_user(session, email_hash=email_hash, now=now)
            if user.banned_at is not None:
                raise ApiError(ErrorCode.ACCOUNT_BANNED)
            token = issue_token(session, user_id=user.id, secret=settings.jwt_secret, now=now)
            return SignInResult(token=token, user=User.model_validate(user))
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(ErrorCode.INVALID_CODE)


async def revoke_session(session: AsyncSession, *, user_session: UserSession) -> None:
    await session.execute(delete(UserSessionRecord).where(UserSessionRecord.id == user_session.id))


async def revoke_other_sessions(session: AsyncSession, *, user_session: UserSession) -> None:
    await session.execute(
        delete(UserSessionRecord).where(
            UserSessionRecord.user_id == user_session.user_id,
            UserSessionRecord.id != user_session.id,
        )
    )


def _hash_email(email: str, settings: Settings) -> bytes:
    return compute_keyed_hash(email, secret=settings.data_encryption_key, purpose="email")


def _hash_client_ip(client_ip: str, settings: Settings) -> bytes:
    """Hash an IPv6 address by its /64 network, all of which belongs to one subscriber."""
    with suppress(AddressValueError):
        address = IPv6Address(client_ip)
        client_ip = str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return compute_keyed_hash(client_ip, secret=settings.data_encryption_key, purpose="ip")


def _hash_code(code: str, email: str, settings: Settings) -> bytes:
    return compute_keyed_hash(f"{email} {code}", secret=settings.jwt_secret, purpose="sign-in code")


async def _consume_code(
    session: AsyncSession, *, email_hash: bytes, code_hash: bytes, now: datetime
) -> bool:
    """Delete the stored code and return True if it matches; otherwise count a failed attempt."""
    record = await session.get(SignInCodeRecord, email_hash, with_for_update=True)
    if record is None or record.expires_at <= now:
        return False
    if record.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS)
    if not hmac.compare_digest(record.code_hash, code_hash):
        record.failed_attempt_count += 1
        return False
    await session.delete(record)
    return True


async def _get_or_create_user(
    session: AsyncSession, *, email_hash: bytes, now: datetime
) -> UserRecord:
    user = await session.scalar(select(UserRecord).where(UserRecord.email_hash == email_hash))
    if user is None:
        pseudonym = f"{secrets.choice(PSEUDONYM_NOUNS)}-{secrets.choice(range(1000, 10_000))}"
        user = UserRecord(email_hash=email_hash, pseudonym=pseudonym, created_at=now)
        session.add(user)
        await session.flush()
    return user
