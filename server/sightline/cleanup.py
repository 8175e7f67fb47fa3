"""Erases expired data and unreferenced files. No rule depends on this task running on time."""

import asyncio
import logging
from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.clock import Clock
from sightline.contacts.service import erase_expired_details
from sightline.database import Database
from sightline.locks import LockNamespace
from sightline.media.files import delete_abandoned_uploads, delete_unreferenced_files
from sightline.media.store import MediaStore
from sightline.models import RateLimitEventRecord, ReportRecord, SignInCodeRecord, UserSessionRecord
from sightline.rate_limits import DAY

CLEANUP_INTERVAL_SECONDS = 300

TRY_CLEANUP_LOCK = select(func.pg_try_advisory_xact_lock(LockNamespace.CLEANUP.value, 0))

logger = logging.getLogger(__name__)


async def run_cleanup_periodically(
    database: Database, media_store: MediaStore, clock: Clock
) -> None:
    while True:
        try:
            await run_cleanup(database, media_store, now=clock())
        except Exception:
            logger.exception("Clean-up failed; next attempt in %d s", CLEANUP_INTERVAL_SECONDS)
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)


async def run_cleanup(database: Database, media_store: MediaStore, *, now: datetime) -> None:
    """Run once, unless another worker holds the clean-up lock."""
    async with database.begin() as session:
        if not await session.scalar(TRY_CLEANUP_LOCK):
            return
        await _erase_expired_rows(session, now=now)
    # Deleting a file twice is harmless, so these steps need neither the lock nor its connection.
    await delete_unreferenced_files(database, media_store)
    await delete_abandoned_uploads(database, media_store, now=now)


async def _erase_expired_rows(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(SignInCodeRecord).where(SignInCodeRecord.expires_at < now))
    await session.execute(delete(UserSessionRecord).where(UserSessionRecord.expires_at < now))
    await session.execute(
        delete(RateLimitEventRecord).where(RateLimitEventRecord.created_at < now - DAY)
    )
    await erase_expired_details(session, now=now)
    # Takes expired appeals out of the partial index that every appeal search scans.
    await session.execute(
        update(ReportRecord)
        .where(
            ReportRecord.seek_witnesses,
            ReportRecord.hidden_at.is_(None),
            ReportRecord.appeal_expires_at <= now,
        )
        .values(seek_witnesses=False)
    )
