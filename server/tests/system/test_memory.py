import pytest
from PIL import Image

from tests.support.api import create_report, get_error
from tests.support.media import VOICE_QUERY, encode_image, post_photo, upload_photo, upload_voice
from tests.system.workers import RECENT_TIME

MEGABYTE = 1024 * 1024
MAX_WORKER_MEMORY_MB = 400
MAX_GROWTH_MB = 30
OVERSIZED_BODY_MB = 100
PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


@pytest.fixture
async def reports(first_client):
    return [await create_report(first_client, occurred_at=RECENT_TIME) for _ in range(20)]


async def generate_oversized_body():
    yield PART_HEADER.ljust(MEGABYTE)
    for _ in range(OVERSIZED_BODY_MB - 1):
        yield bytes(MEGABYTE)


async def test_20_parallel_recordings_of_20_mb_fit_in_memory(worker, first_client, reports):
    content = bytes(20 * MEGABYTE)

    _, peak_mb = await worker.measure_peak_memory_mb(
        upload_voice(worker.connect(first_client), report, content=content) for report in reports
    )

    assert peak_mb <= MAX_WORKER_MEMORY_MB


async def test_20_parallel_photos_of_12_megapixels_fit_in_memory(worker, first_client, reports):
    content = encode_image(Image.effect_noise((4000, 3000), 16).convert("RGB"))

    _, peak_mb = await worker.measure_peak_memory_mb(
        upload_photo(worker.connect(first_client), report, content=content) for report in reports
    )

    assert peak_mb <= MAX_WORKER_MEMORY_MB


@pytest.mark.parametrize("has_content_length", [True, False])
@pytest.mark.parametrize(
    ("collection", "content_type"),
    [
        ("offers", "application/json"),
        ("photos", "multipart/form-data; boundary=x"),
        ("voice", "application/octet-stream"),
    ],
)
async def test_oversized_body_is_refused_without_buffering(
    worker, first_client, report, collection, content_type, has_content_length
):
    headers = {"Content-Type": content_type}
    if has_content_length:
        headers["Content-Length"] = str(OVERSIZED_BODY_MB * MEGABYTE)
    request = worker.connect(first_client).post(
        f"/reports/{report['id']}/{collection}",
        params=VOICE_QUERY,
        headers=headers,
        content=generate_oversized_body(),
    )
    initial_mb = worker.get_memory_mb()

    [response], peak_mb = await worker.measure_peak_memory_mb([request])

    assert get_error(response) == (413, "payload_too_large")
    assert peak_mb - initial_mb < MAX_GROWTH_MB


async def test_decompression_bomb_is_refused_without_decoding(fresh_worker, first_client, report):
    content = encode_image(Image.new("1", (9000, 9000)), "PNG")
    request = post_photo(fresh_worker.connect(first_client), report, content=content)
    initial_mb = fresh_worker.get_memory_mb()

    [response], peak_mb = await fresh_worker.measure_peak_memory_mb([request])

    assert get_error(response) == (422, "invalid_image")
    assert peak_mb - initial_mb < MAX_GROWTH_MB
