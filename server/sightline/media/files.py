"""Keeps the media store consistent with the database.

Every stored file is either referenced by a media row or listed in `unreferenced_files`, so a
worker that stops at any point leaves no file that the periodic clean-up cannot find.
"""

import asyncio
from collections.abc import AsyncIterator, Collection, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from typing import IO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.database import Database
from sightline.media.store import MediaStore
from sightline.models import UnreferencedFileRecord

UPLOAD_TIMEOUT = timedelta(hours=1)
DELETION_BATCH_SIZE = 100


@asynccontextmanager
async def stage_files(
    database: Database,
    media_store: MediaStore,
    *,
    files: Mapping[UUID, IO[bytes]],
    now: datetime,
) -> AsyncIterator[None]:
    """Store `files`, and delete them on exit unless `unlist_files` was committed."""
    async with database.begin() as session:
        session.add_all(
            UnreferencedFileRecord(storage_id=storage_id, upload_started_at=now)
            for storage_id in files
        )
    try:
        for storage_id, content in files.items():
            await media_store.write_file(storage_id, content)
        yield
    finally:
        await _discard_uploads(database, media_store, UnreferencedFileRecord.storage_id.in_(files))


async def unlist_files(session: AsyncSession, *, storage_ids: Collection[UUID]) -> None:
    """Remove `storage_ids` from `unreferenced_files`."""
    await session.execute(
        delete(UnreferencedFileRecord).where(UnreferencedFileRecord.storage_id.in_(storage_ids))
    )


async def delete_unreferenced_files(database: Database, media_store: MediaStore) -> None:
    """Delete the files of deleted rows. Call it after the deletion is committed.

    A file that the store fails to delete stays listed for a later call.
    """
    statement = select(UnreferencedFileRecord.storage_id).filter_by(upload_started_at=None)
    while True:
        async with database.begin() as session:
            storage_ids = (await session.scalars(statement.limit(DELETION_BATCH_SIZE))).all()
        deleted_ids = await _delete_from_store(media_store, storage_ids)
        if not deleted_ids:
            return
        async with database.begin() as session:
            await unlist_files(session, storage_ids=deleted_ids)


async def delete_abandoned_uploads(
    database: Database, media_store: MediaStore, *, now: datetime
) -> None:
    is_abandoned = UnreferencedFileRecord.upload_started_at < now - UPLOAD_TIMEOUT
    await _discard_uploads(database, media_store, is_abandoned)


async def _discard_uploads(
    database: Database, media_store: MediaStore, condition: ColumnElement[bool]
) -> None:
    # Unlike a SELECT, the UPDATE waits for a commit that is still in progress, so it never matches
    # the file of an upload that succeeds.
    statement = update(UnreferencedFileRecord).where(condition).values(upload_started_at=None)
    async with database.begin() as session:
        discarded_id = await session.scalar(statement.returning(UnreferencedFileRecord.storage_id))
    if discarded_id is not None:
        await delete_unreferenced_files(database, media_store)


async def _delete_from_store(media_store: MediaStore, storage_ids: Sequence[UUID]) -> list[UUID]:
    errors = await asyncio.gather(
        *map(media_store.delete_file, storage_ids), return_exceptions=True
    )
    return [storage_id for storage_id, error in zip(storage_ids, errors, strict=True) if not error]
