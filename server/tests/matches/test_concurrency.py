"""Each test runs several pairs of simultaneous requests, because one pair can miss the race."""

import asyncio

import pytest

from sightline.geo import Position
from sightline.matches.locks import LATITUDE_BAND_DEGREES
from tests.support.api import create_report, list_items, post_report, update_report

PAIR_COUNT = 12
# On the boundaries of latitude bands, tens of kilometres apart.
POSITIONS = [Position((15_000 + 100 * i) * LATITUDE_BAND_DEGREES, 13) for i in range(PAIR_COUNT)]


async def run_pairs(first_requests, second_requests):
    pairs = zip(first_requests, second_requests, strict=True)
    return [result for pair in pairs for result in await asyncio.gather(*pair)]


async def list_match_counts(client):
    return [report["matchCount"] for report in await list_items(client, "/reports/mine")]


@pytest.fixture
async def reports(first_client):
    return [await create_report(first_client, position=position) for position in POSITIONS]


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


async def test_edit_during_a_matching_report_leaves_no_stale_match(
    first_client, second_client, reports
):
    await run_pairs(
        (update_report(first_client, report, lat=-30) for report in reports),
        (create_report(second_client, position=position) for position in POSITIONS),
    )

    assert await list_match_counts(second_client) == [0] * PAIR_COUNT


async def test_deletion_during_a_matching_report_fails_neither_request(
    first_client, second_client, reports
):
    responses = await run_pairs(
        (first_client.delete(f"/reports/{report['id']}") for report in reports),
        (post_report(second_client, position=position) for position in POSITIONS),
    )

    assert [response.status_code for response in responses] == [204, 201] * PAIR_COUNT


@pytest.mark.usefixtures("reports")
async def test_account_deletion_during_matching_reports_fails_no_request(
    first_client, second_client
):
    responses = await asyncio.gather(
        first_client.delete("/users/me"),
        *(post_report(second_client, position=position) for position in POSITIONS),
    )

    assert [response.status_code for response in responses] == [204] + [201] * PAIR_COUNT
