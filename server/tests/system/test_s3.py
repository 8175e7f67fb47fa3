"""Media on a real S3-compatible server. Needs SeaweedFS (`weed`) on PATH."""

import asyncio
import os
from hashlib import sha256
from io import BytesIO
from zipfile import ZipFile

import httpx
import pytest
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import S3Store

from tests.support.api import get_error
from tests.support.media import download_file, post_photo, upload_photo, upload_voice
from tests.system.workers import kill_process, run_worker, wait_until

pytestmark = pytest.mark.s3

CREDENTIALS = {"AWS_ACCESS_KEY_ID": "test-key", "AWS_SECRET_ACCESS_KEY": "test-secret"}
SERVICES = ("master", "volume", "filer", "s3")


def open_bucket(variables):
    return S3Store(
        "media",
        endpoint=variables["AWS_ENDPOINT"],
        access_key_id=variables["AWS_ACCESS_KEY_ID"],
        secret_access_key=variables["AWS_SECRET_ACCESS_KEY"],
        client_options={"allow_http": True},
    )


@pytest.fixture(scope="module")
async def s3_variables(tmp_path_factory, unused_tcp_port_factory):
    """Start the server on loopback and yield the variables that point a worker at it."""
    directory = tmp_path_factory.mktemp("s3")
    ports = {service: unused_tcp_port_factory() for service in SERVICES}
    process = await asyncio.create_subprocess_exec(
        *("weed", "server", "-s3", "-ip=127.0.0.1", f"-dir={directory}"),
        *("-master.telemetry=false", "-master.volumeSizeLimitMB=256", "-volume.max=30"),
        *(f"-{service}.port={port}" for service, port in ports.items()),
        *(f"-{service}.port.grpc={unused_tcp_port_factory()}" for service in SERVICES),
        "-s3.port.iceberg=0",
        env={**os.environ, **CREDENTIALS},
        cwd=directory,
    )
    variables = {
        "MEDIA_URL": "s3://media/sightline",
        "AWS_ENDPOINT": f"http://127.0.0.1:{ports['s3']}",
        "AWS_ALLOW_HTTP": "true",
        **CREDENTIALS,
    }

    async def try_create_bucket():
        try:
            async with httpx.AsyncClient(trust_env=False) as client:
                await client.post(f"http://127.0.0.1:{ports['filer']}/buckets/media/")
            await open_bucket(variables).put_async("ready", b"ready")
        except (httpx.TransportError, ObjectStoreError, FileNotFoundError):
            return False
        return True

    try:
        await wait_until(try_create_bucket)
        yield variables
    finally:
        await kill_process(process)


@pytest.fixture(scope="module")
async def s3_worker(settings, s3_variables):
    async with run_worker(settings, **s3_variables) as worker:
        yield worker


@pytest.fixture
def client(s3_worker, first_client):
    return s3_worker.connect(first_client)


@pytest.fixture
def count_objects(s3_variables):
    return lambda: len(open_bucket(s3_variables).list("sightline").collect())


async def test_photo_is_served_from_the_bucket(client, report, list_media_files):
    photo = await upload_photo(client, report)

    content = await download_file(client, f"/photos/{photo['id']}")

    assert sha256(content).hexdigest() == photo["sha256"]
    assert list_media_files() == []


async def test_20_mb_recording_is_returned_unchanged(client, report):
    content = os.urandom(20_000_000)
    attachment = await upload_voice(client, report, content=content)

    assert await download_file(client, f"/voice/{attachment['id']}") == content


async def test_export_reads_from_the_bucket(client, report):
    photo = await upload_photo(client, report)

    with ZipFile(BytesIO(await download_file(client, "/users/me/export"))) as archive:
        content = archive.read(f"reports/{report['caseNumber']}/photos/{photo['id']}.jpg")

    assert sha256(content).hexdigest() == photo["sha256"]


async def test_report_deletion_removes_its_objects(client, report, count_objects):
    await upload_photo(client, report)
    await upload_voice(client, report)
    initial_count = count_objects()

    await client.delete(f"/reports/{report['id']}")

    assert count_objects() == initial_count - 3


async def test_wrong_credentials_give_a_retryable_error(
    settings, s3_variables, first_client, report
):
    async with run_worker(settings, **s3_variables | {"AWS_SECRET_ACCESS_KEY": "wrong"}) as worker:
        response = await post_photo(worker.connect(first_client), report)

    assert get_error(response) == (503, "media_unavailable")
