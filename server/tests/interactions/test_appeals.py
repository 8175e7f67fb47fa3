from base64 import urlsafe_b64decode
from datetime import timedelta

import pytest

from sightline.geo import Position, get_cell_center
from tests.support.api import (
    INCIDENT_TIME,
    ORIGIN,
    create_report,
    get_error,
    get_json,
    offset_position,
)
from tests.support.interactions import create_appeal, list_appeals

CELL_CENTER = get_cell_center(ORIGIN)


async def test_other_user_receives_exactly_the_public_fields(reporter, witness):
    report = await create_appeal(
        reporter,
        occurredAt="2026-06-15T12:44:59+02:00",
        plate="B-AB 123",
        vehicleColour="black",
        description="It was bab123. Call 0171 2345678.",
        shareDescriptionWithMatches=False,
    )
    expected = {
        "id": report["id"],
        "occurredAt": "2026-06-15T10:40:00Z",
        "cellLat": CELL_CENTER.lat,
        "cellLng": CELL_CENTER.lng,
        "vehicleType": "car",
        "vehicleColour": "black",
        "description": "It was •••. Call •••.",
        "isOwn": False,
        "ownOfferId": None,
    }

    assert await list_appeals(witness) == [expected]
    assert await get_json(witness, f"/appeals/{report['id']}") == expected


async def test_own_appeal_is_marked(reporter, appeal):
    assert (await get_json(reporter, f"/appeals/{appeal['id']}"))["isOwn"] is True


async def test_appeal_names_only_the_callers_offer(witness, third_client, offer):
    assert (await list_appeals(witness))[0]["ownOfferId"] == offer["id"]
    assert (await list_appeals(third_client))[0]["ownOfferId"] is None


async def test_report_without_an_appeal_is_not_shown(reporter, witness):
    report = await create_report(reporter)

    assert await list_appeals(witness) == []
    assert get_error(await witness.get(f"/appeals/{report['id']}")) == (404, "not_found")


async def test_closed_appeal_is_not_listed(reporter, witness, appeal):
    await reporter.post(f"/reports/{appeal['id']}/appeal/close")

    assert await list_appeals(witness) == []


@pytest.mark.usefixtures("appeal")
@pytest.mark.parametrize(("seconds", "expected_count"), [(-1, 1), (0, 0)])
async def test_appeal_is_listed_for_60_days(witness, clock, seconds, expected_count):
    clock.advance(days=60, seconds=seconds)

    assert len(await list_appeals(witness)) == expected_count


@pytest.mark.usefixtures("appeal")
@pytest.mark.parametrize(
    ("north_m", "east_m", "expected_count"),
    [(4995, 0, 1), (5005, 0, 0), (0, -4995, 1), (0, -5005, 0), (3500, 3500, 1), (3600, 3600, 0)],
)
async def test_default_search_area_is_a_circle_of_5_km(witness, north_m, east_m, expected_count):
    center = offset_position(CELL_CENTER, north_m=north_m, east_m=east_m)

    assert len(await list_appeals(witness, center)) == expected_count


async def test_small_radius_finds_the_cell_center_but_not_the_exact_position(reporter, witness):
    position = offset_position(CELL_CENTER, north_m=80)
    await create_appeal(reporter, position=position)

    assert await list_appeals(witness, position, km=0.05) == []
    assert len(await list_appeals(witness, CELL_CENTER, km=0.05)) == 1


@pytest.mark.parametrize(
    ("position", "center"),
    [
        (Position(-16.8, 179.99), Position(-16.8, -179.99)),
        (Position(89.99, 10), Position(89.99, -170)),
    ],
    ids=["antimeridian", "pole"],
)
async def test_search_crosses_the_antimeridian_and_poles(reporter, witness, position, center):
    await create_appeal(reporter, position=position)

    assert len(await list_appeals(witness, center)) == 1


@pytest.mark.parametrize(
    ("km", "expected_status"), [(12, 200), (12.1, 422), (0, 422), ("nan", 422)]
)
async def test_radius_is_at_most_12_km(witness, km, expected_status):
    response = await witness.get("/appeals", params={**ORIGIN._asdict(), "km": km})

    assert response.status_code == expected_status


async def test_order_within_5_minutes_does_not_reveal_the_exact_time(reporter, witness):
    for seconds in range(8):
        await create_appeal(reporter, occurred_at=INCIDENT_TIME + timedelta(seconds=seconds))

    appeal_ids = [appeal["id"] for appeal in await list_appeals(witness)]

    assert appeal_ids == sorted(appeal_ids, reverse=True)


async def test_pages_list_every_appeal_newest_first(reporter, witness):
    reports = [
        await create_appeal(reporter, occurred_at=INCIDENT_TIME - timedelta(hours=hours))
        for hours in range(3)
    ]

    first_page = await get_json(witness, "/appeals", **ORIGIN._asdict(), limit=2)
    appeals = first_page["items"] + await list_appeals(witness, cursor=first_page["nextCursor"])

    assert [appeal["id"] for appeal in appeals] == [report["id"] for report in reports]


async def test_cursor_holds_only_the_rounded_time(reporter, witness):
    for _ in range(2):
        await create_appeal(reporter, occurredAt="2026-06-15T10:44:59Z")

    page = await get_json(witness, "/appeals", **ORIGIN._asdict(), limit=1)

    expected = f"2026-06-15T10:40:00+00:00 {page['items'][0]['id']}"
    assert urlsafe_b64decode(page["nextCursor"]).decode() == expected
