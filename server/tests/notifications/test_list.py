from unittest.mock import ANY

import pytest

from tests.support.api import create_report, get_json, list_matches, list_notifications
from tests.support.interactions import (
    apply_contact_action,
    create_appeal,
    create_offer,
    request_contact,
)


@pytest.fixture
async def notifications(first_client, second_client, clock):
    """The first user's notifications of a plate match and of a later proximity match."""
    await create_report(first_client, plate="BAB123")
    for plate in ("BAB123", None):
        clock.advance(minutes=1)
        await create_report(second_client, plate=plate)
    return await list_notifications(first_client)


async def get_unread_count(client):
    return (await get_json(client, "/notifications", limit=1))["unreadCount"]


async def test_match_notifies_each_owner_about_their_own_report(first_client, second_client):
    first_report = await create_report(first_client, plate="B-AB 123")
    second_report = await create_report(second_client, plate="bab123")
    [match] = await list_matches(first_client, first_report)

    for client, report in ((first_client, first_report), (second_client, second_report)):
        assert await list_notifications(client) == [
            {
                "id": ANY,
                "type": "match",
                "refId": match["id"],
                "read": False,
                "createdAt": "2026-06-15T12:00:00Z",
                "reportId": report["id"],
                "caseNumber": report["caseNumber"],
                "matchReason": "plate",
                "expiresAt": None,
            }
        ]


async def test_contact_notification_of_a_witness_names_no_report(first_client, second_client):
    offer = await create_offer(second_client, await create_appeal(first_client))

    contact_request = await request_contact(first_client, offer)

    assert await list_notifications(second_client) == [
        {
            "id": ANY,
            "type": "contact_request",
            "refId": contact_request["id"],
            "read": False,
            "createdAt": "2026-06-15T12:00:00Z",
            "reportId": None,
            "caseNumber": None,
            "matchReason": None,
            "expiresAt": "2026-06-29T12:00:00Z",
        }
    ]


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_answered_contact_request_has_no_expiry(first_client, second_client, action):
    offer = await create_offer(second_client, await create_appeal(first_client))

    await apply_contact_action(second_client, await request_contact(first_client, offer), action)

    assert [item["expiresAt"] for item in await list_notifications(second_client)] == [None]


def test_newest_notification_comes_first(notifications):
    assert [item["matchReason"] for item in notifications] == ["proximity", "plate"]


@pytest.mark.usefixtures("notifications")
async def test_unread_count_covers_all_pages(first_client):
    assert await get_unread_count(first_client) == 2


async def test_marking_one_notification_read_leaves_the_others(first_client, notifications):
    await first_client.post(f"/notifications/{notifications[0]['id']}/read")

    assert [item["read"] for item in await list_notifications(first_client)] == [True, False]


@pytest.mark.usefixtures("notifications")
async def test_read_all_affects_only_the_caller(first_client, second_client):
    await first_client.post("/notifications/read-all")

    assert [await get_unread_count(client) for client in (first_client, second_client)] == [0, 2]


async def test_list_keeps_entries_when_alerts_are_off(first_client, second_client):
    await first_client.patch("/users/me", json={"notifyMatches": False, "pushEnabled": False})

    await create_report(first_client)
    await create_report(second_client)

    assert len(await list_notifications(first_client)) == 1
