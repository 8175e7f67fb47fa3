from io import BytesIO
from uuid import uuid4

import pytest

from sightline.cleanup import TRY_CLEANUP_LOCK, run_cleanup
from tests.support.interactions import apply_contact_action, reload_contact_request
from tests.support.scenario import create_scenario


@pytest.fixture
async def scenario(first_client, second_client):
    return await create_scenario(first_client, second_client)


@pytest.fixture
def run_cleanup_after(resources, clock):
    async def run(**duration):
        clock.advance(**duration)
        await run_cleanup(resources.database, resources.media_store, now=clock())

    return run


@pytest.mark.usefixtures("scenario")
@pytest.mark.parametrize(
    ("rows", "lifetime"),
    [
        ("sign_in_codes", {"minutes": 10}),
        ("rate_limit_events", {"days": 1}),
        ("contact_requests WHERE from_detail IS NOT NULL", {"days": 14}),
        ("reports WHERE seek_witnesses", {"days": 60}),
        ("user_sessions", {"days": 180}),
    ],
)
async def test_data_is_erased_only_after_its_lifetime(
    anonymous_client, execute_sql, run_cleanup_after, rows, lifetime
):
    await anonymous_client.post("/auth/code", json={"email": "third@example.org"})

    await run_cleanup_after(**lifetime, seconds=-1)
    assert (await execute_sql(f"SELECT count(*) FROM {rows}")).scalar_one() > 0

    await run_cleanup_after(seconds=2)
    assert (await execute_sql(f"SELECT count(*) FROM {rows}")).scalar_one() == 0


async def test_exchanged_details_are_kept(second_client, scenario, run_cleanup_after):
    accepted = await apply_contact_action(second_client, scenario.contact_request, "accept")

    await run_cleanup_after(days=15)

    assert await reload_contact_request(second_client, accepted) == accepted


@pytest.mark.usefixtures("scenario")
async def test_referenced_files_are_kept(run_cleanup_after, list_media_files):
    await run_cleanup_after(days=1)

    assert len(list_media_files()) == 5


@pytest.mark.parametrize(("minutes", "expected_file_count"), [(59, 1), (61, 0)])
async def test_file_of_an_unfinished_upload_is_deleted_after_an_hour(
    resources, clock, execute_sql, run_cleanup_after, list_media_files, minutes, expected_file_count
):
    storage_id = uuid4()
    await execute_sql(
        "INSERT INTO unreferenced_files VALUES (:id, :now)", id=storage_id, now=clock()
    )
    await resources.media_store.write_file(storage_id, BytesIO(b"content"))

    await run_cleanup_after(minutes=minutes)

    assert len(list_media_files()) == expected_file_count


@pytest.mark.usefixtures("first_client")
async def test_cleanup_is_skipped_while_another_worker_runs_it(
    resources, execute_sql, run_cleanup_after
):
    async with resources.database.begin() as other_workers_session:
        await other_workers_session.execute(TRY_CLEANUP_LOCK)
        await run_cleanup_after(days=181)

    assert (await execute_sql("SELECT count(*) FROM user_sessions")).scalar_one() == 1
