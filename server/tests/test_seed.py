from sightline.clock import get_system_time
from sightline_dev.seed import TEST_LOGINS, seed_database
from tests.support.api import list_items, list_notifications
from tests.support.interactions import list_appeals


async def test_seed_shows_the_rider_every_status(settings, sign_in, clock):
    await seed_database(settings)
    clock.now = get_system_time()
    rider = await sign_in(TEST_LOGINS[0])

    reports = await list_items(rider, "/reports/mine")
    offers = await list_items(rider, "/offers/mine")
    requests = await list_items(rider, "/contact-requests")

    assert [report["matchCount"] for report in reports] == [2, 0, 1]
    assert len({offer["status"] for offer in offers}) == 3
    assert len({request["status"] for request in requests}) == 4
    assert len({notification["type"] for notification in await list_notifications(rider)}) == 4
    assert len(await list_appeals(rider)) == 13


async def test_database_with_a_user_is_not_seeded(settings, first_client):
    await seed_database(settings)

    assert await list_appeals(first_client) == []
