import pytest

from tests.support.api import get_json
from tests.support.interactions import apply_contact_action, block_author, request_contact


@pytest.fixture(autouse=True)
async def contact_request(witness, offer):
    return await request_contact(witness, offer)


async def get_unanswered_count(client):
    return (await get_json(client, "/contact-requests", limit=1))["unansweredCount"]


async def test_count_covers_all_pages(reporter, witness, match):
    await request_contact(witness, match)

    assert await get_unanswered_count(reporter) == 2


async def test_outgoing_request_is_not_counted(witness):
    assert await get_unanswered_count(witness) == 0


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_answered_request_is_not_counted(reporter, contact_request, action):
    await apply_contact_action(reporter, contact_request, action)

    assert await get_unanswered_count(reporter) == 0


async def test_blocked_request_is_not_counted(reporter, contact_request):
    await block_author(reporter, "contact_request", contact_request)

    assert await get_unanswered_count(reporter) == 0


async def test_expired_request_is_not_counted(reporter, clock):
    clock.advance(days=14)

    assert await get_unanswered_count(reporter) == 0
