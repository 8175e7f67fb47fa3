import asyncio

import pytest

from tests.support.api import (
    create_report,
    get_error,
    get_json,
    list_items,
    list_notifications,
    read_json,
    reload_report,
)
from tests.support.interactions import (
    create_appeal,
    create_offer,
    list_offers,
    post_offer,
    withdraw_offer,
)
from tests.support.media import download_file, post_photo, upload_photo

PERSONAL_STATEMENT = "The plate was K-XY 42. Write to me@example.org"


async def test_reporter_receives_exactly_the_public_fields(reporter, witness, appeal):
    offer = await create_offer(witness, appeal, statement=PERSONAL_STATEMENT)
    photo = await upload_photo(witness, offer)
    expected = {
        "id": offer["id"],
        "reportId": appeal["id"],
        "witnessNumber": 1,
        "statement": "The plate was K-XY 42. Write to •••",
        "photos": [{"id": photo["id"], "width": 64, "height": 48}],
        "status": "offered",
        "contactRequestId": None,
        "createdAt": "2026-06-15T12:00:00Z",
    }

    assert await list_offers(reporter, appeal) == [expected]
    assert await get_json(reporter, f"/offers/{offer['id']}") == expected


async def test_witness_receives_own_text_and_exactly_a_summary_of_the_appeal(reporter, witness):
    appeal = await create_appeal(reporter, occurredAt="2026-06-15T12:44:59+02:00")

    offer = await create_offer(witness, appeal, statement=PERSONAL_STATEMENT)

    assert await list_items(witness, "/offers/mine") == [offer]
    assert offer == {
        "id": offer["id"],
        "appeal": {
            "id": appeal["id"],
            "occurredAt": "2026-06-15T10:40:00Z",
            "vehicleType": "car",
            "vehicleColour": None,
            "isOpen": True,
        },
        "statement": PERSONAL_STATEMENT,
        "photos": [],
        "status": "offered",
        "contactRequestId": None,
        "createdAt": "2026-06-15T12:00:00Z",
    }


async def test_offer_notifies_the_reporter(reporter, offer):
    [notification] = await list_notifications(reporter)

    assert (notification["type"], notification["refId"]) == ("witness_offer", offer["id"])


@pytest.mark.parametrize(
    ("length", "expected_status"), [(19, 422), (20, 201), (2000, 201), (2001, 422)]
)
async def test_statement_has_20_to_2000_characters(witness, appeal, length, expected_status):
    response = await post_offer(witness, appeal, statement=f"  {'🚲' * length}\n")

    assert response.status_code == expected_status


async def test_offer_on_own_report_is_refused(reporter, appeal):
    assert get_error(await post_offer(reporter, appeal)) == (409, "own_report")


async def test_report_without_an_appeal_is_not_found(reporter, witness):
    report = await create_report(reporter)

    assert get_error(await post_offer(witness, report)) == (404, "not_found")


async def test_offer_on_a_closed_appeal_is_refused(reporter, witness, appeal):
    await reporter.post(f"/reports/{appeal['id']}/appeal/close")

    assert get_error(await post_offer(witness, appeal)) == (409, "appeal_closed")


@pytest.mark.parametrize(("seconds", "expected"), [(-1, (201, None)), (0, (409, "appeal_closed"))])
async def test_appeal_takes_offers_for_60_days(witness, appeal, clock, seconds, expected):
    clock.advance(days=60, seconds=seconds)

    assert get_error(await post_offer(witness, appeal)) == expected


async def test_parallel_requests_without_a_key_create_one_offer(witness, appeal):
    responses = await asyncio.gather(post_offer(witness, appeal), post_offer(witness, appeal))

    assert set(map(get_error, responses)) == {(201, None), (409, "already_offered")}


async def test_parallel_requests_with_one_key_return_the_same_offer(witness, appeal):
    first_offer, second_offer = await asyncio.gather(
        *(create_offer(witness, appeal, idempotency_key="key") for _ in range(2))
    )

    assert first_offer == second_offer


async def test_offer_survives_the_closing_of_the_appeal(reporter, witness, appeal, offer):
    await reporter.post(f"/reports/{appeal['id']}/appeal/close")

    assert len(await list_offers(reporter, appeal)) == 1
    assert (await get_json(witness, f"/offers/mine/{offer['id']}"))["appeal"]["isOpen"] is False


async def test_simultaneous_witnesses_get_different_numbers(
    reporter, witness, third_client, appeal
):
    await asyncio.gather(create_offer(witness, appeal), create_offer(third_client, appeal))

    assert {offer["witnessNumber"] for offer in await list_offers(reporter, appeal)} == {1, 2}


async def test_witness_number_stays_after_a_withdrawal(
    reporter, witness, third_client, appeal, offer
):
    await create_offer(third_client, appeal)

    await withdraw_offer(witness, offer)

    assert [offer["witnessNumber"] for offer in await list_offers(reporter, appeal)] == [2]


async def test_thanking_shows_as_acknowledged_to_both(reporter, witness, offer):
    received_offer = read_json(await reporter.post(f"/offers/{offer['id']}/acknowledge"))

    own_offer = await get_json(witness, f"/offers/mine/{offer['id']}")

    assert received_offer["status"] == own_offer["status"] == "acknowledged"


async def test_reporter_can_download_a_witness_photo(reporter, witness, offer):
    path = f"/photos/{(await upload_photo(witness, offer))['id']}"

    assert await download_file(reporter, path) == await download_file(witness, path)


async def test_third_user_cannot_download_a_witness_photo(witness, third_client, offer):
    photo = await upload_photo(witness, offer)

    assert get_error(await third_client.get(f"/photos/{photo['id']}")) == (404, "not_found")


async def test_fourth_photo_is_refused(witness, offer):
    for _ in range(3):
        await upload_photo(witness, offer)

    assert get_error(await post_photo(witness, offer)) == (409, "photo_limit_reached")


async def test_withdrawal_erases_statement_and_photos(
    witness, offer, execute_sql, list_media_files
):
    await upload_photo(witness, offer)

    withdrawn = await withdraw_offer(witness, offer)

    assert withdrawn == {**offer, "status": "withdrawn", "statement": None}
    assert (await execute_sql("SELECT masked_statement FROM witness_offers")).scalar_one() is None
    assert list_media_files() == []


async def test_withdrawal_removes_the_offer_from_the_reporters_view(
    reporter, witness, appeal, offer
):
    await withdraw_offer(witness, offer)

    assert await list_offers(reporter, appeal) == []
    assert await list_notifications(reporter) == []
    assert (await reload_report(reporter, appeal))["offerCount"] == 0


async def test_withdrawn_offer_still_counts_as_the_one_offer(witness, appeal, offer):
    await withdraw_offer(witness, offer)

    assert get_error(await post_offer(witness, appeal)) == (409, "already_offered")


async def test_withdrawn_offer_cannot_be_acknowledged(reporter, witness, offer):
    await withdraw_offer(witness, offer)

    assert (await reporter.post(f"/offers/{offer['id']}/acknowledge")).status_code == 404


async def test_withdrawn_offer_takes_no_photo(witness, offer):
    await withdraw_offer(witness, offer)

    assert (await post_photo(witness, offer)).status_code == 404


@pytest.mark.parametrize(
    ("seconds", "expected"), [(-1, (429, "daily_limit_reached")), (0, (201, None))]
)
async def test_31st_offer_waits_24_hours_even_after_withdrawals(
    reporter, witness, third_client, appeal, clock, seconds, expected
):
    for client in [reporter, third_client] * 15:
        offer = await create_offer(witness, await create_appeal(client))
    await withdraw_offer(witness, offer)

    clock.advance(hours=24, seconds=seconds)

    assert get_error(await post_offer(witness, appeal)) == expected
