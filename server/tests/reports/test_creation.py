import asyncio
import json
import re
from collections import Counter
from datetime import timedelta
from unittest.mock import ANY

import pytest

from sightline.geo import Position
from tests.support.api import (
    ORIGIN,
    build_report_body,
    create_report,
    get_error,
    list_items,
    post_report,
    reload_report,
)


@pytest.fixture
async def reports_at_daily_limit(first_client):
    return [await create_report(first_client, idempotency_key=f"key-{i}") for i in range(20)]


async def test_minimal_report_is_private_by_default(first_client):
    assert await create_report(first_client) == {
        "id": ANY,
        "idempotencyKey": None,
        "caseNumber": ANY,
        "status": "active",
        "occurredAt": "2026-06-15T11:00:00Z",
        "lat": ORIGIN.lat,
        "lng": ORIGIN.lng,
        "description": "A car overtook me with almost no gap.",
        "vehicleType": "car",
        "vehicleColour": None,
        "hasPlate": False,
        "plateVersion": 0,
        "shareDescriptionWithMatches": False,
        "seekWitnesses": False,
        "appealStatus": "none",
        "appealClosesAt": None,
        "matchCount": 0,
        "offerCount": 0,
        "photos": [],
        "voiceAttachments": [],
        "hasVerificationLink": False,
        "createdAt": "2026-06-15T12:00:00Z",
        "updatedAt": "2026-06-15T12:00:00Z",
        "contentEditedAt": None,
        "editableUntil": "2026-07-15T12:00:00Z",
    }


async def test_creation_returns_the_same_report_as_a_later_read(first_client, second_client):
    await create_report(second_client)

    report = await create_report(
        first_client,
        occurredAt="2026-06-15T13:01:02.345+02:00",
        plate="B-AB 123",
        vehicleColour="red",
        seekWitnesses=True,
    )

    assert report == await reload_report(first_client, report)


@pytest.mark.parametrize(
    ("occurred_at", "expected_date"),
    [("2026-06-10T08:00:00+02:00", "260615"), ("2026-06-10T08:00:00+13:00", "260616")],
)
async def test_case_number_is_the_local_filing_date_and_five_base32_characters(
    first_client, occurred_at, expected_date
):
    report = await create_report(first_client, occurredAt=occurred_at)

    assert re.fullmatch(rf"{expected_date}-[0-9A-HJKMNP-TV-Z]{{5}}", report["caseNumber"])


async def test_colliding_case_number_is_generated_again(first_client, monkeypatch):
    case_numbers = iter(["260615-AAAAA", "260615-AAAAA", "260615-BBBBB"])
    monkeypatch.setattr(
        "sightline.reports.service.generate_case_number", lambda _time: next(case_numbers)
    )
    await create_report(first_client)

    report = await create_report(first_client)

    assert report["caseNumber"] == "260615-BBBBB"


@pytest.mark.parametrize(
    "occurred_at",
    ["2026-06-15T00:30:00+01:00", "2026-06-16T01:00:00+13:00", "2026-06-14T20:00:00-03:30"],
)
async def test_time_keeps_its_utc_offset(first_client, occurred_at):
    report = await create_report(first_client, occurredAt=occurred_at)

    assert (await reload_report(first_client, report))["occurredAt"] == occurred_at


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        (" 2026-06-15t10:00z\n", "2026-06-15T10:00:00Z"),
        ("2026-06-15 10:00:00+0100", "2026-06-15T10:00:00+01:00"),
        ("2026-06-13T10:00:00-23:59:59", "2026-06-13T10:00:59-23:59"),
    ],
)
async def test_other_spellings_of_a_time_give_the_same_instant(first_client, occurred_at, expected):
    assert (await create_report(first_client, occurredAt=occurred_at))["occurredAt"] == expected


async def test_time_up_to_5_minutes_ahead_is_clamped_to_now(first_client):
    report = await create_report(first_client, occurredAt="2026-06-15T14:05:00+02:00")

    assert report["occurredAt"] == "2026-06-15T14:00:00+02:00"


@pytest.mark.parametrize("occurred_at", ["2026-06-15T12:05:01Z", "9999-12-31T23:59:59-12:00"])
async def test_time_in_the_future_is_refused(first_client, occurred_at):
    response = await post_report(first_client, occurredAt=occurred_at)

    assert response.status_code == 422
    assert response.json() == {
        "code": "time_in_future",
        "message": "Time cannot be in the future",
        "field": "occurredAt",
    }


@pytest.mark.parametrize(("seconds", "expected"), [(0, (201, None)), (1, (422, "time_too_old"))])
async def test_time_can_be_90_days_back(first_client, clock, seconds, expected):
    occurred_at = clock.now - timedelta(days=90, seconds=seconds)

    assert get_error(await post_report(first_client, occurred_at=occurred_at)) == expected


@pytest.mark.parametrize(
    "description",
    ["Too close 🚲 Łódź <b>&", "First line\nsecond line", "x" * 10, "🚲" * 4000],
    ids=["markup", "newline", "shortest", "longest"],
)
async def test_description_is_trimmed_and_otherwise_unchanged(first_client, description):
    report = await create_report(first_client, description=f"  {description}\n")

    assert (await reload_report(first_client, report))["description"] == description


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("description", "  123456789  "),
        ("description", "🚲" * 9),
        pytest.param("description", "x" * 4001, id="description-too-long"),
        ("description", "Contains a \x00 byte"),
        pytest.param("description", "Lone surrogate \ud83d", id="description-surrogate"),
        ("occurredAt", "2026-06-15T10:00:00"),
        ("occurredAt", 1781517600),
        ("lat", 90.1),
        ("lat", float("nan")),
        ("lng", -180.1),
        ("vehicleType", "tank"),
        ("vehicleColour", "call 0171 2345678"),
    ],
)
async def test_invalid_input_names_the_field(first_client, field, value):
    response = await first_client.post(
        "/reports",
        content=json.dumps(build_report_body(**{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "message": ANY, "field": field}


@pytest.mark.parametrize(
    ("position", "expected"),
    [(Position(0, 0), (422, "invalid_position")), (Position(51.48, 0), (201, None))],
)
async def test_only_position_0_0_counts_as_no_fix(first_client, position, expected):
    assert get_error(await post_report(first_client, position=position)) == expected


@pytest.mark.parametrize("plate", ["", "A", "ABCDEFGHIJK", "B-AB 12?"])
async def test_invalid_plate_is_refused(first_client, plate):
    assert get_error(await post_report(first_client, plate=plate)) == (422, "invalid_plate")


async def test_parallel_requests_with_one_idempotency_key_create_one_report(first_client):
    reports = await asyncio.gather(
        *(create_report(first_client, idempotency_key="draft-1") for _ in range(5))
    )

    assert reports == await list_items(first_client, "/reports/mine") * 5


async def test_idempotency_key_is_scoped_to_the_user(first_client, second_client):
    first_report = await create_report(first_client, idempotency_key="draft-1")

    second_report = await create_report(second_client, idempotency_key="draft-1")

    assert second_report["id"] != first_report["id"]


async def test_retry_succeeds_after_its_time_became_too_old(first_client, clock):
    report = await create_report(first_client, idempotency_key="draft-1")
    clock.advance(days=91)

    assert await create_report(first_client, idempotency_key="draft-1") == report


async def test_50_parallel_requests_create_exactly_20_reports(first_client):
    responses = await asyncio.gather(*(post_report(first_client) for _ in range(50)))

    assert Counter(map(get_error, responses)) == {(201, None): 20, (429, "daily_limit_reached"): 30}


@pytest.mark.usefixtures("reports_at_daily_limit")
@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 429), (0, 201)])
async def test_daily_limit_covers_the_last_24_hours(first_client, clock, seconds, expected_status):
    clock.advance(hours=24, seconds=seconds)

    assert (await post_report(first_client)).status_code == expected_status


@pytest.mark.usefixtures("reports_at_daily_limit")
async def test_daily_limit_is_per_user(second_client):
    assert (await post_report(second_client)).status_code == 201


async def test_deletion_does_not_refund_the_daily_limit(first_client, reports_at_daily_limit):
    await first_client.delete(f"/reports/{reports_at_daily_limit[0]['id']}")

    response = await post_report(first_client)

    assert response.json()["message"] == "Daily limit reached"


async def test_retry_succeeds_at_the_daily_limit(first_client, reports_at_daily_limit):
    assert await create_report(first_client, idempotency_key="key-19") == reports_at_daily_limit[19]
