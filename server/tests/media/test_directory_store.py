import os
from io import BytesIO
from uuid import uuid4

import pytest

from sightline.media.store import MediaStore

STORAGE_ID = uuid4()


@pytest.fixture
def file_path(tmp_path):
    return tmp_path / "média files" / str(STORAGE_ID)


@pytest.fixture
def media_store(file_path):
    return MediaStore(file_path.parent.as_uri())


async def test_write_syncs_the_file_and_its_directory(media_store, file_path, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(os, "fsync", lambda file: synced_inodes.append(os.fstat(file).st_ino))

    await media_store.write_file(STORAGE_ID, BytesIO(b"content"))

    assert synced_inodes == [file_path.stat().st_ino, file_path.parent.stat().st_ino]


async def test_unfinished_file_has_the_name_that_the_cleanup_knows(media_store, file_path):
    paths_during_write = set()

    class ObservedContent(BytesIO):
        def read(self, size=-1):
            paths_during_write.update(file_path.parent.iterdir())
            return super().read(size)

    await media_store.write_file(STORAGE_ID, ObservedContent(b"content"))

    assert paths_during_write == {file_path}
