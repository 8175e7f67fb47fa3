import pytest

from tests.support.api import (
    build_report_body,
    create_report,
    get_error,
    patch_report,
    read_json,
    reload_report,
    update_report,
)


@pytest.fixture
async def report(first_client):
    return await create_report(first_client, plate="B-AB 123", vehicleColour="red")


@pytest.fixture
async def report_at_edit_limit(first_client, report):
    for plate in [*(f"PLATE{index}" for index in range(9)), "B-AB 123"]:
        await update_report(first_client, report, plate=plate)
    return report


@pytest.fixture
async def appeal_report(first_client):
    return await create_report(first_client, seekWitnesses=True)


async def close_appeal(client, report):
    return read_json(await client.post(f"/reports/{report['id']}/appeal/close"))


@pytest.mark.parametrize(
    "changes",
    [
        {"description": "The van ran a red light."},
        {"occurredAt": "2026-06-14T09:30:00+02:00"},
        {"occurredAt": "2026-06-15T13:00:00+02:00"},
        {"lat": 48.1},
        {"vehicleType": "van"},
        {"vehicleColour": None},
    ],
)
async def test_content_edit_changes_only_its_field_and_the_timestamps(
    first_client, report, clock, changes
):
    clock.advance(hours=1)

    edited_report = await update_report(first_client, report, **changes)

    timestamps = dict.fromkeys(["updatedAt", "contentEditedAt"], "2026-06-15T13:00:00Z")
    assert edited_report == report | changes | timestamps


async def test_sending_unchanged_values_changes_nothing(first_client, report, clock):
    clock.advance(hours=1)

    assert await update_report(first_client, report, **build_report_body(plate="bab123")) == report


@pytest.mark.parametrize("toggle", ["seekWitnesses", "shareDescriptionWithMatches"])
async def test_toggle_is_not_a_content_edit(first_client, report, toggle):
    edited_report = await update_report(first_client, report, **{toggle: True})

    assert (edited_report[toggle], edited_report["contentEditedAt"]) == (True, None)


async def test_null_removes_the_plate(first_client, report):
    assert (await update_report(first_client, report, plate=None))["hasPlate"] is False


@pytest.mark.parametrize("plate", ["K-XY 42", None])
async def test_plate_version_increases_when_the_plate_changes(first_client, report, plate):
    edited_report = await update_report(first_client, report, plate=plate)

    assert edited_report["plateVersion"] == report["plateVersion"] + 1


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"occurredAt": "2026-06-16T12:00:00Z"}, "time_in_future"),
        ({"occurredAt": "2026-03-01T12:00:00Z"}, "time_too_old"),
        ({"lat": 0, "lng": 0}, "invalid_position"),
        ({"plate": "?"}, "invalid_plate"),
        ({"description": None}, "invalid_input"),
        ({"occurredAt": None}, "invalid_input"),
    ],
)
async def test_invalid_edit_is_refused(first_client, report, changes, expected_code):
    assert get_error(await patch_report(first_client, report, **changes)) == (422, expected_code)


async def test_unchanged_time_is_not_checked_against_the_90_day_limit(first_client, clock):
    old_report = await create_report(first_client, occurredAt="2026-03-20T12:00:00Z")
    clock.advance(days=20)

    response = await patch_report(first_client, old_report, occurredAt=old_report["occurredAt"])

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("seconds", "expected"), [(0, (200, None)), (1, (409, "edit_window_closed"))]
)
async def test_edit_window_is_30_days_from_creation(first_client, report, clock, seconds, expected):
    clock.advance(days=30, seconds=seconds)

    assert get_error(await patch_report(first_client, report, vehicleColour="blue")) == expected


@pytest.mark.parametrize(
    "changes",
    [
        {"plate": "KXY42"},
        {"plate": None},
        {"lat": 48.1},
        {"lng": 11.5},
        {"occurredAt": "2026-06-14T12:00:00Z"},
        {"vehicleType": "van"},
    ],
)
async def test_eleventh_criteria_edit_is_refused(first_client, report_at_edit_limit, changes):
    response = await patch_report(first_client, report_at_edit_limit, **changes)

    assert get_error(response) == (429, "edit_limit_reached")


async def test_edit_with_unchanged_criteria_passes_at_the_limit(first_client, report_at_edit_limit):
    body = build_report_body(plate="bab123", description="A corrected description.")

    assert (await patch_report(first_client, report_at_edit_limit, **body)).status_code == 200


@pytest.mark.parametrize(("seconds", "expected"), [(-1, "open"), (0, "closed")])
async def test_appeal_closes_after_60_days(first_client, appeal_report, clock, seconds, expected):
    clock.advance(days=60, seconds=seconds)

    assert (await reload_report(first_client, appeal_report))["appealStatus"] == expected


async def test_appeal_duration_starts_when_it_is_first_opened(first_client, report, clock):
    clock.advance(days=10)

    edited_report = await update_report(first_client, report, seekWitnesses=True)

    assert edited_report["appealClosesAt"] == "2026-08-24T12:00:00Z"


async def test_reopening_does_not_extend_the_appeal(first_client, appeal_report, clock):
    await close_appeal(first_client, appeal_report)
    clock.advance(days=10)

    reopened_report = await update_report(first_client, appeal_report, seekWitnesses=True)

    assert reopened_report["appealStatus"] == "open"
    assert reopened_report["appealClosesAt"] == appeal_report["appealClosesAt"]


async def test_appeal_can_be_closed_after_the_edit_window(first_client, appeal_report, clock):
    clock.advance(days=31)

    assert (await close_appeal(first_client, appeal_report))["appealStatus"] == "closed"


async def test_closing_an_appeal_that_was_never_opened_changes_nothing(first_client, report):
    assert await close_appeal(first_client, report) == report
