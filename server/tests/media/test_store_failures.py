from contextlib import contextmanager

from sightline.cleanup import run_cleanup
from tests.support.api import get_error, reload_report
from tests.support.media import post_photo, post_voice, upload_photo


@contextmanager
def break_store(media_directory):
    """Replace the directory by a file, which fails every operation, even for root."""
    backup_directory = media_directory.rename(media_directory.with_suffix(".backup"))
    media_directory.touch()
    try:
        yield
    finally:
        media_directory.unlink()
        backup_directory.rename(media_directory)


async def test_failed_upload_gives_a_retryable_error(first_client, report, media_directory):
    with break_store(media_directory):
        response = await post_voice(first_client, report)

    assert get_error(response) == (503, "media_unavailable")


async def test_retry_after_a_failed_upload_stores_one_photo(first_client, report, media_directory):
    with break_store(media_directory):
        await post_photo(first_client, report, idempotency_key="key")

    photo = await upload_photo(first_client, report, idempotency_key="key")

    assert (await reload_report(first_client, report))["photos"] == [photo]
    assert (await first_client.get(f"/photos/{photo['id']}")).status_code == 200


async def test_failed_download_gives_a_retryable_error(first_client, report, media_directory):
    photo = await upload_photo(first_client, report)

    with break_store(media_directory):
        response = await first_client.get(f"/photos/{photo['id']}")

    assert get_error(response) == (503, "media_unavailable")


async def test_deletion_during_a_failure_is_finished_by_the_cleanup(
    first_client, report, resources, media_directory, list_media_files
):
    await upload_photo(first_client, report)
    with break_store(media_directory):
        response = await first_client.delete(f"/reports/{report['id']}")

    await run_cleanup(resources.database, resources.media_store, now=resources.clock())

    assert response.status_code == 204
    assert list_media_files() == []
