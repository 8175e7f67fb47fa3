"""Compares matching with a brute-force reference that shares no code with the server."""

import math
from datetime import datetime, timedelta
from itertools import combinations
from random import Random

import pytest

from tests.support.api import INCIDENT_TIME, create_report

REPORT_COUNT = 30
EARTH_DIAMETER_M = 12_742_017.6


def convert_to_vector(lat, lng):
    lat, lng = math.radians(lat), math.radians(lng)
    return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)


def generate_fields(random, center):
    x, y, z = (value + random.gauss(0, 0.00002) for value in convert_to_vector(*center))
    age = timedelta(days=random.choice([0, 0, 0, 30]), minutes=random.randint(0, 25))
    return {
        "lat": math.degrees(math.atan2(z, math.hypot(x, y))),
        "lng": math.degrees(math.atan2(y, x)),
        "occurredAt": (INCIDENT_TIME - age).isoformat(),
        "plate": random.choice([None, None, "AA1", "BB2"]),
        "vehicleType": random.choice(["car", "van", "other"]),
    }


def get_expected_reason(first, second):
    times = [datetime.fromisoformat(fields["occurredAt"]) for fields in (first, second)]
    interval = max(times) - min(times)
    if first["plate"] and second["plate"]:
        is_match = first["plate"] == second["plate"] and interval <= timedelta(days=30)
        return "plate" if is_match else None

    chord = math.dist(*(convert_to_vector(item["lat"], item["lng"]) for item in (first, second)))
    is_match = (
        EARTH_DIAMETER_M * math.asin(chord / 2) <= 300
        and interval <= timedelta(minutes=15)
        and len({first["vehicleType"], second["vehicleType"]} - {"other"}) <= 1
    )
    return "proximity" if is_match else None


@pytest.mark.parametrize(
    "center",
    [(52.52, 13.4), (0, 0), (-33.9, 151.2), (-16.8, 180), (78.2, -180), (90, 0), (-89.997, 45)],
    ids=str,
)
async def test_matching_equals_the_reference(
    first_client, second_client, third_client, execute_sql, center
):
    random = Random(str(center))
    reports = []
    for client in [first_client, second_client, third_client] * (REPORT_COUNT // 3):
        fields = generate_fields(random, center)
        report = await create_report(client, **fields)
        reports.append({**fields, "id": report["id"], "owner": client})

    rows = await execute_sql("SELECT report_a_id::text, report_b_id::text, reason FROM matches")

    expected = {
        (*sorted([first["id"], second["id"]]), reason)
        for first, second in combinations(reports, 2)
        if first["owner"] is not second["owner"] and (reason := get_expected_reason(first, second))
    }
    assert {reason for *_, reason in expected} == {"plate", "proximity"}
    assert set(map(tuple, rows)) == expected
