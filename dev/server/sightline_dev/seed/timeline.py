"""What the seed users did, oldest first. The rider ends up with every status on their screens."""

from datetime import timedelta

from sightline_dev.seed import incidents
from sightline_dev.seed.client import SeedClient
from sightline_dev.seed.scenes import Scene

RIDER = "rider@example.org"
WALKER = "walker@example.org"
WITNESS = "witness@example.org"
NEIGHBOUR = "neighbour@example.org"
# From the range that the German regulator reserves for fiction.
WITNESS_PHONE_NUMBER = "+49 30 23125 042"


async def replay_timeline(client: SeedClient) -> None:
    for incident in incidents.UNANSWERED_APPEALS:
        await client.file_report(NEIGHBOUR, incident)
    await _replay_red_light(client)
    await client.file_report(WALKER, incidents.TAILGATING)
    await _replay_side_street(client)
    await _replay_rider_statements(client)
    await client.post(RIDER, "/notifications/read-all", age=timedelta(days=1, hours=7))
    await _replay_close_pass(client)
    await client.file_report(WALKER, incidents.HIT_AND_RUN)


async def _replay_red_light(client: SeedClient) -> None:
    """A proximity match with an expired contact request, and an unanswered statement."""
    own_report_id = await client.file_report(RIDER, incidents.RED_LIGHT)
    appeal_id = await client.file_report(WITNESS, incidents.RED_LIGHT_FROM_OPPOSITE_SIDE)
    match_id = await client.get_latest_match_id(RIDER, own_report_id)
    age = timedelta(days=20)
    await client.post(RIDER, "/contact-requests", age=age, matchId=match_id, detail=RIDER)
    statement = "I was one of the people on the crossing. Our light had been green for seconds."
    await client.post(RIDER, f"/reports/{appeal_id}/offers", age=age, statement=statement)


async def _replay_side_street(client: SeedClient) -> None:
    """An acknowledged offer with an accepted contact request, and one with a declined request."""
    report_id = await client.file_report(RIDER, incidents.SIDE_STREET)
    offers_path = f"/reports/{report_id}/offers"
    age = timedelta(days=5)
    statement = "I was outside the bakery. The driver was looking at a phone and never slowed down."
    offer = await client.post(WITNESS, offers_path, age=age, statement=statement)
    await client.post(RIDER, f"/offers/{offer['id']}/acknowledge", age=age)
    request = await client.post(
        RIDER, "/contact-requests", age=age, offerId=offer["id"], detail=RIDER
    )

    age = timedelta(days=4, hours=12)
    accept_path = f"/contact-requests/{request['id']}/accept"
    await client.post(WITNESS, accept_path, age=age, detail=WITNESS_PHONE_NUMBER)
    statement = "I only heard the brakes, but I saw the blue car drive off towards the square."
    offer = await client.post(NEIGHBOUR, offers_path, age=age, statement=statement)
    request = await client.post(
        NEIGHBOUR, "/contact-requests", age=age, offerId=offer["id"], detail=NEIGHBOUR
    )
    await client.post(RIDER, f"/contact-requests/{request['id']}/decline", age=age)


async def _replay_rider_statements(client: SeedClient) -> None:
    """An acknowledged statement with a pending outgoing request, and a withdrawn statement."""
    appeal_id = await client.file_report(WALKER, incidents.ZEBRA_CROSSING)
    age = timedelta(days=3, hours=8)
    statement = "I had stopped at the crossing on my bike. The car passed me without braking."
    offer = await client.post(RIDER, f"/reports/{appeal_id}/offers", age=age, statement=statement)
    await client.post(WALKER, f"/offers/{offer['id']}/acknowledge", age=age)
    await client.post(RIDER, "/contact-requests", age=age, offerId=offer["id"], detail=RIDER)

    appeal_id = await client.file_report(WITNESS, incidents.BUS_STOP)
    age = timedelta(days=1, hours=8)
    statement = "I think I saw this from the tram, but it may have been another bus."
    offer = await client.post(RIDER, f"/reports/{appeal_id}/offers", age=age, statement=statement)
    await client.post(RIDER, f"/offers/{offer['id']}/withdraw", age=age)


async def _replay_close_pass(client: SeedClient) -> None:
    """A plate match with a pending incoming request, a proximity match and a new offer."""
    report_id = await client.file_report(RIDER, incidents.CLOSE_PASS)
    match_id = await client.get_latest_match_id(RIDER, report_id)
    await client.file_report(NEIGHBOUR, incidents.CLOSE_PASS_FROM_PAVEMENT)
    age = timedelta(hours=22)
    await client.post(WALKER, "/contact-requests", age=age, matchId=match_id, detail=WALKER)

    age = timedelta(hours=1)
    statement = (
        "I was at the bus stop and saw the van pass the cyclist with almost no gap. "
        "It turned right without indicating. The plate was B-AB 123."
    )
    offer = await client.post(WITNESS, f"/reports/{report_id}/offers", age=age, statement=statement)
    scene = Scene("van", "white", "B-AB 123", distance_m=13, has_crossing=True)
    await client.upload_scene(WITNESS, f"/offers/{offer['id']}/photos", scene, age=age)
