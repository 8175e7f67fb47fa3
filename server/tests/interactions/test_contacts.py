import asyncio

import pytest

from tests.support.api import get_error, get_json, list_items, list_notifications
from tests.support.interactions import (
    RECIPIENT_DETAIL,
    REQUESTER_DETAIL,
    apply_contact_action,
    post_contact_action,
    post_contact_request,
    reload_contact_request,
    request_contact,
    withdraw_offer,
)


@pytest.fixture
def requester(first_client):
    return first_client


@pytest.fixture
def recipient(second_client):
    return second_client


@pytest.fixture
async def contact_request(requester, match):
    return await request_contact(requester, match)


def get_details(contact_request):
    return contact_request["ownDetail"], contact_request["otherDetail"]


async def test_recipient_receives_exactly_the_public_fields(recipient, match, contact_request):
    [own_report] = await list_items(recipient, "/reports/mine")
    expected = {
        "id": contact_request["id"],
        "direction": "incoming",
        "status": "pending",
        "otherParty": "matched_reporter",
        "matchId": match["id"],
        "offerId": None,
        "reportId": own_report["id"],
        "caseNumber": own_report["caseNumber"],
        "ownDetail": None,
        "otherDetail": None,
        "createdAt": "2026-06-15T12:00:00Z",
        "expiresAt": "2026-06-29T12:00:00Z",
    }

    assert await list_items(recipient, "/contact-requests") == [expected]
    assert await reload_contact_request(recipient, contact_request) == expected


async def test_requester_sees_only_their_own_report_and_detail(match, contact_request):
    assert contact_request["reportId"] == match["reportId"]
    assert get_details(contact_request) == (REQUESTER_DETAIL, None)


async def test_acceptance_reveals_each_detail_to_the_other_side(
    requester, recipient, contact_request
):
    incoming = await apply_contact_action(recipient, contact_request, "accept")

    outgoing = await reload_contact_request(requester, contact_request)

    assert get_details(incoming) == (RECIPIENT_DETAIL, REQUESTER_DETAIL)
    assert get_details(outgoing) == (REQUESTER_DETAIL, RECIPIENT_DETAIL)


async def test_repeated_request_notifies_the_recipient_once(
    requester, recipient, match, contact_request
):
    assert await request_contact(requester, match, detail="other@example.org") == contact_request

    types = [notification["type"] for notification in await list_notifications(recipient)]
    assert types.count("contact_request") == 1


async def test_repeated_acceptance_notifies_the_requester_once(
    requester, recipient, contact_request
):
    for _ in range(2):
        await apply_contact_action(recipient, contact_request, "accept")

    types = [notification["type"] for notification in await list_notifications(requester)]
    assert types.count("contact_accepted") == 1


async def test_asking_someone_who_has_asked_accepts(recipient, match, contact_request):
    answer = await request_contact(recipient, match, detail=RECIPIENT_DETAIL)

    assert (answer["id"], answer["otherDetail"]) == (contact_request["id"], REQUESTER_DETAIL)


async def test_simultaneous_requests_become_one_accepted_request(requester, recipient, match):
    await asyncio.gather(request_contact(requester, match), request_contact(recipient, match))

    [contact_request] = await list_items(requester, "/contact-requests")
    assert contact_request["status"] == "accepted"


async def test_declining_changes_nothing_for_the_requester(requester, recipient, contact_request):
    notifications = await list_notifications(requester)

    declined = await apply_contact_action(recipient, contact_request, "decline")

    assert declined["status"] == "declined"
    assert await list_items(requester, "/contact-requests") == [contact_request]
    assert await list_notifications(requester) == notifications


async def test_declined_request_can_still_be_accepted(recipient, contact_request):
    await apply_contact_action(recipient, contact_request, "decline")

    assert (await apply_contact_action(recipient, contact_request, "accept"))[
        "status"
    ] == "accepted"


@pytest.mark.parametrize("is_declined", [False, True])
async def test_unaccepted_request_expires(
    requester, recipient, contact_request, clock, is_declined
):
    if is_declined:
        await apply_contact_action(recipient, contact_request, "decline")

    clock.advance(days=14)

    expected = {**contact_request, "status": "expired", "ownDetail": None}
    assert await reload_contact_request(requester, contact_request) == expected


@pytest.mark.parametrize(
    ("seconds", "expected"), [(-1, (200, None)), (0, (409, "contact_request_closed"))]
)
async def test_request_can_be_accepted_for_14_days(
    recipient, contact_request, clock, seconds, expected
):
    clock.advance(days=14, seconds=seconds)

    assert get_error(await post_contact_action(recipient, contact_request, "accept")) == expected


async def test_accepted_request_does_not_expire(recipient, contact_request, clock):
    accepted = await apply_contact_action(recipient, contact_request, "accept")

    clock.advance(days=15)

    assert await reload_contact_request(recipient, contact_request) == accepted


@pytest.mark.parametrize("is_declined", [False, True])
async def test_cancelling_erases_the_detail(
    requester, recipient, contact_request, execute_sql, is_declined
):
    if is_declined:
        await apply_contact_action(recipient, contact_request, "decline")

    cancelled = await apply_contact_action(requester, contact_request, "cancel")

    assert cancelled == {**contact_request, "status": "expired", "ownDetail": None}
    assert (await execute_sql("SELECT from_detail FROM contact_requests")).scalar_one() is None


async def test_cancelled_request_cannot_be_accepted(requester, recipient, contact_request):
    await apply_contact_action(requester, contact_request, "cancel")

    response = await post_contact_action(recipient, contact_request, "accept")

    assert get_error(response) == (409, "contact_request_closed")


async def test_accepted_request_is_final(requester, recipient, contact_request):
    await apply_contact_action(recipient, contact_request, "accept")

    assert (await post_contact_action(requester, contact_request, "cancel")).status_code == 409
    assert (await post_contact_action(recipient, contact_request, "decline")).status_code == 409


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, "expired"), (0, "pending")])
async def test_cancelling_does_not_allow_a_new_request_for_14_days(
    requester, match, contact_request, clock, seconds, expected_status
):
    await apply_contact_action(requester, contact_request, "cancel")

    clock.advance(days=14, seconds=seconds)

    assert (await request_contact(requester, match))["status"] == expected_status


async def test_witness_does_not_learn_the_case_number(reporter, witness, appeal, offer):
    outgoing = await request_contact(reporter, offer)

    incoming = await reload_contact_request(witness, outgoing)

    assert (outgoing["otherParty"], outgoing["caseNumber"]) == ("witness", appeal["caseNumber"])
    assert (incoming["otherParty"], incoming["caseNumber"]) == ("appeal_reporter", None)
    assert (await list_notifications(witness))[0]["caseNumber"] is None


async def test_both_views_of_an_offer_name_its_request(reporter, witness, offer):
    contact_request = await request_contact(witness, offer)

    received_offer = await get_json(reporter, f"/offers/{offer['id']}")
    own_offer = await get_json(witness, f"/offers/mine/{offer['id']}")

    assert (
        received_offer["contactRequestId"] == own_offer["contactRequestId"] == contact_request["id"]
    )


async def test_withdrawal_removes_a_pending_request(reporter, witness, offer):
    await request_contact(witness, offer)

    await withdraw_offer(witness, offer)

    assert await list_items(reporter, "/contact-requests") == []


async def test_withdrawal_keeps_an_accepted_request(reporter, witness, offer):
    accepted = await apply_contact_action(reporter, await request_contact(witness, offer), "accept")

    await withdraw_offer(witness, offer)

    assert await list_items(reporter, "/contact-requests") == [accepted]


async def test_withdrawn_offer_takes_no_request(reporter, witness, offer):
    await withdraw_offer(witness, offer)

    assert get_error(await post_contact_request(witness, offer)) == (409, "offer_withdrawn")
    assert get_error(await post_contact_request(reporter, offer)) == (404, "not_found")


@pytest.mark.parametrize("keys", [(), ("matchId", "offerId")])
async def test_request_needs_exactly_one_match_or_offer(requester, match, keys):
    body = {"detail": REQUESTER_DETAIL, **dict.fromkeys(keys, match["id"])}

    assert get_error(await requester.post("/contact-requests", json=body)) == (422, "invalid_input")


async def test_invalid_detail_is_refused(requester, match):
    response = await post_contact_request(requester, match, detail="I know where you live")

    assert get_error(response) == (422, "invalid_contact_detail")
