"""Files in the directory or S3 bucket at MEDIA_URL, named by random storage ids."""

import asyncio
import logging
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from typing import IO, NamedTuple
from uuid import UUID

from anyio import to_thread
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store

from sightline.errors import ApiError, ErrorCode

# A write to a bucket holds its whole file in memory, so this bounds the memory of parallel uploads.
MAX_PARALLEL_WRITES = 3
READ_CHUNK_SIZE = 256 * 1024

logger = logging.getLogger(__name__)


class StoredFile(NamedTuple):
    size: int
    chunks: AsyncIterator[bytes]


class MediaStore:
    def __init__(self, media_url: str) -> None:
        self._store = _open_store(media_url)
        self._write_semaphore = asyncio.Semaphore(MAX_PARALLEL_WRITES)

    async def write_file(self, storage_id: UUID, content: IO[bytes]) -> None:
        """Return only after `content` is stored durably."""
        async with self._write_semaphore:
            with _translate_store_errors():
                if isinstance(self._store, LocalStore):
                    path = Path(self._store.prefix or "/", str(storage_id))
                    await to_thread.run_sync(_write_local_file, path, content)
                else:
                    # An interrupted multipart upload would leave parts that no key refers to.
                    await self._store.put_async(str(storage_id), content, use_multipart=False)

    async def open_file(self, storage_id: UUID) -> StoredFile:
        with _translate_store_errors():
            result = await self._store.get_async(str(storage_id))
        size = result.meta["size"]
        return StoredFile(size, (bytes(chunk) async for chunk in result.stream(READ_CHUNK_SIZE)))

    async def delete_file(self, storage_id: UUID) -> None:
        """Delete the file if it exists."""
        with _translate_store_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(str(storage_id))


def _open_store(media_url: str) -> LocalStore | S3Store:
    if media_url.startswith("file://"):
        return LocalStore.from_url(media_url, mkdir=True)
    # The default of 10 retries in 3 minutes would outlast the client's timeout.
    return S3Store.from_url(
        media_url, retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=10)}
    )


def _write_local_file(path: Path, content: IO[bytes]) -> None:
    # `LocalStore.put` calls no fsync, and a killed worker would orphan its temporary file.
    with path.open("wb") as file:
        shutil.copyfileobj(content, file)
    for synced_path in (path, path.parent):
        descriptor = os.open(synced_path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except (ObjectStoreError, OSError) as error:
        logger.exception("The media store failed")
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE) from error
