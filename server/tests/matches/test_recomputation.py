import pytest

from tests.support.api import (
    ORIGIN,
    create_report,
    list_items,
    list_matches,
    list_notifications,
    offset_position,
    update_report,
)
from tests.support.interactions import RECIPIENT_DETAIL, apply_contact_action, request_contact


@pytest.fixture
async def edited_report(first_client):
    return await create_report(first_client)


@pytest.fixture
async def other_report(second_client, edited_report):
    return await create_report(
        second_client, occurredAt=edited_report["occurredAt"], plate="BAB123"
    )


@pytest.fixture
async def contact_request(second_client, other_report):
    [match] = await list_matches(second_client, other_report)
    return await request_contact(second_client, match)


@pytest.mark.parametrize(
    "changes",
    [
        {"plate": "KXY42"},
        {"lat": 48.1},
        {"lng": 11.5},
        {"occurredAt": "2026-06-14T12:00:00Z"},
        {"vehicleType": "van"},
    ],
)
async def test_edit_removes_a_match_that_no_longer_holds(
    first_client, second_client, edited_report, other_report, changes
):
    await update_report(first_client, edited_report, **changes)

    assert await list_matches(second_client, other_report) == []


async def test_edit_that_creates_a_match_notifies_the_other_owner(
    first_client, second_client, edited_report
):
    await create_report(second_client, plate="BAB123", lat=48.1)

    await update_report(first_client, edited_report, plate="B-AB 123")

    assert [item["matchReason"] for item in await list_notifications(second_client)] == ["plate"]


async def test_edit_updates_reason_and_distance_of_a_remaining_match(
    first_client, second_client, edited_report, other_report
):
    [match] = await list_matches(second_client, other_report)
    position = offset_position(ORIGIN, north_m=200)

    await update_report(first_client, edited_report, plate="BAB123", lat=position.lat)

    assert await list_matches(second_client, other_report) == [
        match | {"reason": "plate", "distanceBand": "under_300_m"}
    ]


@pytest.mark.usefixtures("other_report")
async def test_edit_that_omits_the_plate_keeps_the_plate_match(first_client, edited_report):
    await update_report(first_client, edited_report, plate="BAB123")

    assert (await update_report(first_client, edited_report, lat=48.1))["matchCount"] == 1


@pytest.mark.usefixtures("other_report")
async def test_remaining_match_keeps_its_one_notification(
    first_client, second_client, edited_report
):
    [notification] = await list_notifications(second_client)

    await update_report(first_client, edited_report, vehicleType="other")

    assert await list_notifications(second_client) == [notification]


@pytest.mark.usefixtures("contact_request")
@pytest.mark.parametrize("path", ["/notifications", "/contact-requests"])
async def test_removed_match_deletes_its_notifications_and_pending_request(
    first_client, second_client, edited_report, path
):
    await update_report(first_client, edited_report, vehicleType="van")

    assert await list_items(first_client, path) == await list_items(second_client, path) == []


async def test_accepted_contact_survives_the_removal_of_its_match(
    first_client, second_client, edited_report, contact_request
):
    await apply_contact_action(first_client, contact_request, "accept")

    await update_report(first_client, edited_report, vehicleType="van")

    [contact] = await list_items(second_client, "/contact-requests")
    assert contact["otherDetail"] == RECIPIENT_DETAIL


async def test_pair_that_matches_again_is_restored_without_a_notification(
    first_client, second_client, edited_report, other_report
):
    [match] = await list_matches(second_client, other_report)

    await update_report(first_client, edited_report, vehicleType="van")
    await update_report(first_client, edited_report, vehicleType="car")

    assert await list_matches(second_client, other_report) == [match]
    assert await list_notifications(second_client) == []


@pytest.mark.usefixtures("edited_report")
async def test_hidden_report_gets_no_new_matches(second_client, execute_sql):
    await execute_sql("UPDATE reports SET hidden_at = now()")

    await create_report(second_client)

    assert await list_notifications(second_client) == []
