"""Events arrive in commit order, so a later event proves that an earlier one was not sent."""

from unittest.mock import ANY

from tests.support.interactions import (
    apply_contact_action,
    block_author,
    create_offer,
    request_contact,
    withdraw_offer,
)
from tests.support.media import upload_photo


def build_event(name, subject, *, notification_id=None):
    return name, {"refId": subject["id"], "notificationId": notification_id}


async def test_reporter_follows_an_offer_by_ids_only(reporter, witness, appeal, connect_socket):
    socket = await connect_socket(reporter)

    offer = await create_offer(witness, appeal)
    await upload_photo(witness, offer)
    await withdraw_offer(witness, offer)

    assert [await socket.receive_event() for _ in range(3)] == [
        build_event("witness_offer", offer, notification_id=ANY),
        build_event("witness_offer", offer),
        build_event("witness_offer", offer),
    ]


async def test_witness_is_told_of_the_acknowledgement(reporter, witness, offer, connect_socket):
    socket = await connect_socket(witness)

    await reporter.post(f"/offers/{offer['id']}/acknowledge")

    assert await socket.receive_event() == build_event("witness_offer", offer)


async def test_witness_is_told_of_the_reports_deletion(
    reporter, witness, appeal, offer, connect_socket
):
    socket = await connect_socket(witness)

    await reporter.delete(f"/reports/{appeal['id']}")

    assert await socket.receive_event() == build_event("witness_offer", offer)


async def test_reporter_is_told_when_the_witness_deletes_their_account(
    reporter, witness, offer, connect_socket
):
    socket = await connect_socket(reporter)

    await witness.delete("/users/me")

    assert await socket.receive_event() == build_event("witness_offer", offer)


async def test_recipient_follows_a_request_by_ids_only(
    first_client, second_client, match, connect_socket
):
    socket = await connect_socket(second_client)

    contact_request = await request_contact(first_client, match)
    await apply_contact_action(first_client, contact_request, "cancel")

    assert [await socket.receive_event() for _ in range(2)] == [
        build_event("contact", contact_request, notification_id=ANY),
        build_event("contact", contact_request),
    ]


async def test_requester_is_told_of_the_acceptance(
    first_client, second_client, match, connect_socket
):
    contact_request = await request_contact(first_client, match)
    socket = await connect_socket(first_client)

    await apply_contact_action(second_client, contact_request, "accept")

    assert await socket.receive_event() == build_event(
        "contact", contact_request, notification_id=ANY
    )


async def test_requester_is_not_told_of_a_decline_or_block(
    first_client, second_client, third_client, match, appeal, connect_socket
):
    contact_request = await request_contact(first_client, match)
    socket = await connect_socket(first_client)

    await apply_contact_action(second_client, contact_request, "decline")
    await block_author(second_client, "contact_request", contact_request)
    later_offer = await create_offer(third_client, appeal)

    assert (await socket.receive_event())[1]["refId"] == later_offer["id"]


async def test_blocked_user_causes_no_event(
    reporter, witness, third_client, match, appeal, connect_socket
):
    await block_author(reporter, "match", match)
    socket = await connect_socket(reporter)

    dropped_offer = await create_offer(witness, appeal)
    await upload_photo(witness, dropped_offer)
    await apply_contact_action(witness, await request_contact(witness, dropped_offer), "cancel")
    await withdraw_offer(witness, dropped_offer)
    later_offer = await create_offer(third_client, appeal)

    assert (await socket.receive_event())[1]["refId"] == later_offer["id"]
