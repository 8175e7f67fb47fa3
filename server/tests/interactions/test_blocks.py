import pytest

from tests.support.api import get_error, get_json, list_items, list_notifications, reload_report
from tests.support.interactions import (
    block_author,
    create_appeal,
    create_offer,
    list_appeals,
    list_offers,
    post_contact_action,
    post_contact_request,
    reload_contact_request,
    request_contact,
)
from tests.support.media import upload_photo


async def test_blocking_hides_only_that_appeal_of_its_author(reporter, witness, appeal):
    other_appeal = await create_appeal(reporter)

    await block_author(witness, "appeal", appeal)

    assert [item["id"] for item in await list_appeals(witness)] == [other_appeal["id"]]


async def test_blocked_appeal_stays_visible_to_others(witness, third_client, appeal):
    await block_author(witness, "appeal", appeal)

    assert len(await list_appeals(third_client)) == 1


async def test_blocked_match_is_hidden_from_the_blocker_only(first_client, second_client, match):
    await block_author(first_client, "match", match)

    assert (await first_client.get(f"/matches/{match['id']}")).status_code == 404
    assert (await second_client.get(f"/matches/{match['id']}")).status_code == 200
    assert await list_notifications(first_client) == []
    assert len(await list_notifications(second_client)) == 1


async def test_blocked_offer_is_hidden_from_the_reporter(reporter, witness, appeal, offer):
    photo = await upload_photo(witness, offer)

    await block_author(reporter, "offer", offer)

    assert await list_offers(reporter, appeal) == []
    assert await list_notifications(reporter) == []
    assert (await reporter.get(f"/photos/{photo['id']}")).status_code == 404


async def test_blocked_offer_looks_unchanged_to_the_witness(reporter, witness, offer):
    await block_author(reporter, "offer", offer)

    assert await get_json(witness, f"/offers/mine/{offer['id']}") == offer


async def test_later_offer_of_a_blocked_user_is_silently_dropped(reporter, witness, appeal, match):
    await block_author(reporter, "match", match)

    offer = await create_offer(witness, appeal)

    assert offer["status"] == "offered"
    assert (await reload_report(reporter, appeal))["offerCount"] == 0
    assert await list_notifications(reporter) == []


async def test_dropped_offer_takes_no_witness_number(
    reporter, witness, third_client, appeal, match
):
    await block_author(reporter, "match", match)
    await create_offer(witness, appeal)

    await create_offer(third_client, appeal)

    assert [offer["witnessNumber"] for offer in await list_offers(reporter, appeal)] == [1]


async def test_later_request_of_a_blocked_user_is_silently_dropped(reporter, witness, offer, match):
    await block_author(reporter, "offer", offer)

    contact_request = await request_contact(witness, match)

    assert contact_request["status"] == "pending"
    assert await list_items(reporter, "/contact-requests") == []
    assert [item["type"] for item in await list_notifications(reporter)] == ["match"]


async def test_blocked_request_is_hidden_from_the_recipient_only(
    first_client, second_client, match
):
    contact_request = await request_contact(first_client, match)

    await block_author(second_client, "contact_request", contact_request)

    assert await list_items(second_client, "/contact-requests") == []
    assert await list_items(first_client, "/contact-requests") == [contact_request]


async def test_blocked_request_is_not_accepted_by_asking_back(first_client, second_client, match):
    contact_request = await request_contact(first_client, match)
    await block_author(second_client, "contact_request", contact_request)

    await post_contact_request(second_client, match)

    assert await reload_contact_request(first_client, contact_request) == contact_request


async def test_blocking_a_match_hides_its_incoming_request(first_client, second_client, match):
    await request_contact(first_client, match)

    await block_author(second_client, "match", match)

    assert await list_items(second_client, "/contact-requests") == []
    assert await list_notifications(second_client) == []


async def test_blocking_a_match_cancels_the_blockers_request(first_client, second_client, match):
    contact_request = await request_contact(first_client, match)

    await block_author(first_client, "match", match)

    assert (await post_contact_action(second_client, contact_request, "accept")).status_code == 409


async def test_block_outlives_the_blocked_item(reporter, witness, appeal):
    await block_author(witness, "appeal", appeal)
    await reporter.delete(f"/reports/{appeal['id']}")
    blockers_appeal = await create_appeal(witness)

    await create_offer(reporter, blockers_appeal)

    assert await list_offers(witness, blockers_appeal) == []


async def test_repeated_block_succeeds(reporter, offer):
    await block_author(reporter, "offer", offer)

    response = await reporter.post("/blocks", json={"targetType": "offer", "targetId": offer["id"]})

    assert response.status_code == 204


@pytest.mark.parametrize("path", ["/blocks", "/flags"])
async def test_own_appeal_cannot_be_blocked_or_flagged(reporter, appeal, path):
    body = {"targetType": "appeal", "targetId": appeal["id"], "reason": "spam"}

    assert get_error(await reporter.post(path, json=body)) == (409, "own_report")
