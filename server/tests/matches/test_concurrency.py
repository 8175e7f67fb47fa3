import asyncio

import pytest
from sqlalchemy import text

from sightline.geo import Position
from sightline.matches.locks import LATITUDE_BAND_DEGREES
from tests.support.api import create_report, list_items, post_report, update_report

COUNT_WAITING_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""
# A single pair of simultaneous requests can miss the race.
PAIR_COUNT = 12
# On the boundaries of latitude bands, tens of kilometres apart.
POSITIONS = [Position((15_000 + 100 * i) * LATITUDE_BAND_DEGREES, 13) for i in range(PAIR_COUNT)]


async def run_pairs(first_requests, second_requests):
    pairs = zip(first_requests, second_requests, strict=True)
    return [result for pair in pairs for result in await asyncio.gather(*pair)]


async def list_match_counts(client):
    return [report["matchCount"] for report in await list_items(client, "/reports/mine")]


async def test_simultaneous_reports_of_one_plate_match(first_client, second_client):
    await run_pairs(
        (create_report(first_client, plate=f"B{i}", lat=52.5) for i in range(PAIR_COUNT)),
        (create_report(second_client, plate=f"B{i}", lat=48.1) for i in range(PAIR_COUNT)),
    )

    assert await list_match_counts(first_client) == [1] * PAIR_COUNT


async def test_simultaneous_reports_in_adjacent_latitude_bands_match(first_client, second_client):
    await run_pairs(
        (create_report(first_client, lat=position.lat - 0.001) for position in POSITIONS),
        (create_report(second_client, lat=position.lat + 0.001) for position in POSITIONS),
    )

    assert await list_match_counts(first_client) == [1] * PAIR_COUNT


async def test_edit_during_a_matching_report_leaves_no_stale_match(first_client, second_client):
    reports = [await create_report(first_client, position=position) for position in POSITIONS]

    await run_pairs(
        (update_report(first_client, report, lat=-30) for report in reports),
        (create_report(second_client, position=position) for position in POSITIONS),
    )

    assert await list_match_counts(second_client) == [0] * PAIR_COUNT


@pytest.mark.parametrize("path", ["/reports/{id}", "/users/me"])
async def test_deletion_of_a_report_that_is_being_matched_fails_neither_request(
    first_client, second_client, resources, execute_sql, path
):
    report = await create_report(first_client)
    tasks = []

    # The table lock stops the new report between finding its match and storing it.
    async with resources.database.begin() as session:
        await session.execute(text("LOCK TABLE matches IN SHARE MODE"))
        for request in (post_report(second_client), first_client.delete(path.format(**report))):
            tasks.append(asyncio.create_task(request))
            while (await execute_sql(COUNT_WAITING_CONNECTIONS)).scalar_one() < len(tasks):
                assert not tasks[-1].done()

    assert [response.status_code for response in await asyncio.gather(*tasks)] == [201, 204]
