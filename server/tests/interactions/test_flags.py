import pytest

from tests.support.api import update_report
from tests.support.interactions import (
    STATEMENT,
    create_match,
    create_offer,
    flag_item,
    request_contact,
    withdraw_offer,
)


@pytest.fixture
def list_flagged_texts(execute_sql):
    async def list_texts():
        result = await execute_sql("SELECT flagged_text FROM flags WHERE reviewed_at IS NULL")
        return result.scalars().all()

    return list_texts


async def test_copy_outlives_a_withdrawal(reporter, witness, offer, list_flagged_texts):
    await flag_item(reporter, "offer", offer)

    await withdraw_offer(witness, offer)

    assert await list_flagged_texts() == [STATEMENT]


async def test_repeated_flag_keeps_the_first_copy(reporter, witness, appeal, list_flagged_texts):
    await flag_item(witness, "appeal", appeal)
    await update_report(reporter, appeal, description="A harmless replacement.")

    await flag_item(witness, "appeal", appeal)

    assert await list_flagged_texts() == [appeal["description"]]


async def test_repeated_flag_reopens_a_reviewed_one(
    witness, appeal, execute_sql, list_flagged_texts
):
    await flag_item(witness, "appeal", appeal)
    await execute_sql("UPDATE flags SET reviewed_at = now()")

    await flag_item(witness, "appeal", appeal)

    assert len(await list_flagged_texts()) == 1


@pytest.mark.parametrize("is_shared", [True, False])
async def test_flagged_match_copies_what_the_flagger_saw(
    first_client, second_client, list_flagged_texts, is_shared
):
    match = await create_match(first_client, second_client, shareDescriptionWithMatches=is_shared)

    await flag_item(first_client, "match", match)

    assert await list_flagged_texts() == [match["description"]]


async def test_flagged_request_copies_no_detail(
    first_client, second_client, match, list_flagged_texts
):
    await flag_item(second_client, "contact_request", await request_contact(first_client, match))

    assert await list_flagged_texts() == [None]


async def test_flag_stores_no_plate_or_contact_detail(reporter, witness, appeal, execute_sql):
    offer = await create_offer(witness, appeal, statement="I am the driver of kxy42, watch out.")

    await flag_item(reporter, "offer", offer, reason="Answer to me@example.org")

    flag = (await execute_sql("SELECT reason, flagged_text FROM flags")).one()
    assert flag == ("Answer to •••", "I am the driver of •••, watch out.")
