import pytest

from tests.support.api import get_error, reload_report
from tests.support.media import CIPHERTEXT, download_file, post_voice, upload_voice

MAX_FILE_SIZE = 25 * 1024 * 1024
TRANSCRIPT = "The plate was B-AB 123 🚲"


@pytest.fixture
async def attachment(first_client, report):
    return await upload_voice(first_client, report)


async def test_download_returns_the_uploaded_bytes(first_client, attachment):
    assert await download_file(first_client, f"/voice/{attachment['id']}") == CIPHERTEXT


async def test_attachment_keeps_its_duration_and_key_reference(attachment):
    assert (attachment["durationSec"], attachment["encKeyRef"]) == (42, "voice-key.1")


async def test_transcript_is_returned_with_the_report(first_client, report, attachment):
    await first_client.patch(f"/voice/{attachment['id']}", json={"transcript": TRANSCRIPT})

    reloaded = await reload_report(first_client, report)

    assert reloaded["voiceAttachments"] == [{**attachment, "transcript": TRANSCRIPT}]


async def test_fourth_attachment_is_refused(first_client, report, list_media_files):
    for _ in range(3):
        await upload_voice(first_client, report)

    assert get_error(await post_voice(first_client, report)) == (409, "voice_limit_reached")
    assert len(list_media_files()) == 3


async def test_repeated_key_returns_the_first_attachment(first_client, report, list_media_files):
    attachment = await upload_voice(first_client, report, idempotency_key="key")

    assert await upload_voice(first_client, report, idempotency_key="key") == attachment
    assert len(list_media_files()) == 1


@pytest.mark.parametrize(
    ("size", "expected_status"), [(0, 422), (MAX_FILE_SIZE, 201), (MAX_FILE_SIZE + 1, 413)]
)
async def test_size_is_between_1_byte_and_25_mb(first_client, report, size, expected_status):
    response = await post_voice(first_client, report, content=bytes(size))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(600, 201), (601, 422), (-1, 422)])
async def test_duration_is_at_most_10_minutes(first_client, report, duration_sec, expected_status):
    response = await post_voice(first_client, report, durationSec=duration_sec)

    assert response.status_code == expected_status


async def test_no_connection_is_held_while_the_body_arrives(first_client, report, resources):
    connection_counts = []

    async def generate_chunks():
        for _ in range(2):
            connection_counts.append(resources.engine.pool.checkedout())
            yield CIPHERTEXT

    await upload_voice(first_client, report, content=generate_chunks())

    assert connection_counts == [0, 0]


async def test_deleting_an_attachment_removes_its_file(first_client, attachment, list_media_files):
    await first_client.delete(f"/voice/{attachment['id']}")

    assert list_media_files() == []
