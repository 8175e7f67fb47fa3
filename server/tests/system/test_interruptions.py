"""A table lock stops a request at a known statement, where the test then interrupts it."""

import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import text

from sightline.cleanup import run_cleanup
from tests.support.api import (
    create_report,
    get_error,
    list_items,
    list_notifications,
    post_report,
    reload_report,
)
from tests.support.media import CIPHERTEXT, post_photo, post_voice, upload_photo
from tests.system.workers import RECENT_TIME, kill_process, wait_until

CONNECTIONS = "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
WAITING_CONNECTIONS = f"{CONNECTIONS} AND wait_event = 'relation'"
DRAFT = {"occurred_at": RECENT_TIME, "idempotency_key": "draft"}


@pytest.fixture
def interrupt_request(resources, execute_sql):
    """Await `interruption` once `request` tries to write to `table_name`; return the response."""

    async def count_waiting_connections():
        return (await execute_sql(f"SELECT count(*) FROM {WAITING_CONNECTIONS}")).scalar_one()

    async def interrupt(request, *, table_name, interruption):
        async with resources.database.begin() as session:
            await session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            task = asyncio.create_task(request)
            await wait_until(count_waiting_connections)
            await interruption
        return await task

    return interrupt


@pytest.mark.usefixtures("report")
async def test_report_of_a_killed_worker_is_stored_once_by_the_retry(
    worker, fresh_worker, first_client, second_client, interrupt_request
):
    with pytest.raises(httpx.TransportError):
        await interrupt_request(
            post_report(fresh_worker.connect(second_client), **DRAFT),
            table_name="notifications",
            interruption=kill_process(fresh_worker.process),
        )

    retried_report = await create_report(worker.connect(second_client), **DRAFT)

    assert await list_items(second_client, "/reports/mine") == [retried_report]
    assert len(await list_notifications(first_client)) == 1


async def test_photo_of_a_killed_worker_is_stored_once_by_the_retry(
    worker, fresh_worker, first_client, report, interrupt_request, resources, list_media_files
):
    with pytest.raises(httpx.TransportError):
        await interrupt_request(
            post_photo(fresh_worker.connect(first_client), report, idempotency_key="photo"),
            table_name="photos",
            interruption=kill_process(fresh_worker.process),
        )

    photo = await upload_photo(worker.connect(first_client), report, idempotency_key="photo")
    file_count_before_cleanup = len(list_media_files())
    later = resources.clock() + timedelta(hours=2)
    await run_cleanup(resources.database, resources.media_store, now=later)

    assert (await reload_report(first_client, report))["photos"] == [photo]
    assert (file_count_before_cleanup, len(list_media_files())) == (4, 2)


async def test_worker_killed_while_a_recording_arrives_stores_no_part_of_it(
    fresh_worker, first_client, report, list_media_files
):
    async def generate_chunks():
        # Larger than the socket buffers, so the worker has started reading when it is killed.
        yield bytes(20_000_000)
        await kill_process(fresh_worker.process)
        yield CIPHERTEXT

    with pytest.raises(httpx.TransportError):
        await post_voice(fresh_worker.connect(first_client), report, content=generate_chunks())

    assert (await reload_report(first_client, report))["voiceAttachments"] == []
    assert list_media_files() == []


async def test_connection_dropped_during_a_report_gives_a_retryable_error(
    worker, first_client, interrupt_request, execute_sql
):
    client = worker.connect(first_client)

    response = await interrupt_request(
        post_report(client, **DRAFT),
        table_name="reports",
        interruption=execute_sql(f"SELECT pg_terminate_backend(pid) FROM {WAITING_CONNECTIONS}"),
    )
    retried_report = await create_report(client, **DRAFT)

    assert get_error(response) == (503, "database_unavailable")
    assert await list_items(client, "/reports/mine") == [retried_report]


async def test_dropped_idle_connections_fail_no_request(worker, first_client, report, execute_sql):
    client = worker.connect(first_client)
    await reload_report(client, report)

    # The timeout argument makes the call wait until the connection is closed.
    await execute_sql(f"SELECT pg_terminate_backend(pid, 10000) FROM {CONNECTIONS}")

    assert await reload_report(client, report) == report
