"""Requests between users: appeals, offers, contact requests, flags and blocks."""

from tests.support.api import (
    ORIGIN,
    build_idempotency_headers,
    create_report,
    get_json,
    list_items,
    list_matches,
    read_json,
)

STATEMENT = "I was waiting at the lights and saw all of it."
REQUESTER_DETAIL = "requester@example.org"
RECIPIENT_DETAIL = "+49 30 23125 042"


async def create_appeal(client, **fields):
    return await create_report(client, seekWitnesses=True, **fields)


async def list_appeals(client, center=ORIGIN, **query):
    return await list_items(client, "/appeals", lat=center.lat, lng=center.lng, **query)


async def create_match(first_client, second_client, *, plate="BAB123", **fields):
    """Let both users report `plate`; return the match as the first user sees it."""
    report = await create_report(first_client, plate=plate)
    await create_report(second_client, plate=plate, **fields)
    [match] = await list_matches(first_client, report)
    return match


async def post_offer(client, report, *, statement=STATEMENT, idempotency_key=None):
    return await client.post(
        f"/reports/{report['id']}/offers",
        json={"statement": statement},
        headers=build_idempotency_headers(idempotency_key),
    )


async def create_offer(client, report, **options):
    return read_json(await post_offer(client, report, **options))


async def withdraw_offer(client, offer):
    return read_json(await client.post(f"/offers/{offer['id']}/withdraw"))


async def list_offers(client, report):
    return await list_items(client, f"/reports/{report['id']}/offers")


async def post_contact_request(client, parent, *, detail=REQUESTER_DETAIL):
    """Ask for contact on `parent`, which is a match or an offer."""
    key = "offerId" if "statement" in parent else "matchId"
    return await client.post("/contact-requests", json={key: parent["id"], "detail": detail})


async def request_contact(client, parent, **options):
    return read_json(await post_contact_request(client, parent, **options))


async def post_contact_action(client, request, action):
    body = {"detail": RECIPIENT_DETAIL} if action == "accept" else None
    return await client.post(f"/contact-requests/{request['id']}/{action}", json=body)


async def apply_contact_action(client, request, action):
    return read_json(await post_contact_action(client, request, action))


async def reload_contact_request(client, request):
    return await get_json(client, f"/contact-requests/{request['id']}")


async def block_author(client, target_type, target):
    body = {"targetType": target_type, "targetId": target["id"]}
    (await client.post("/blocks", json=body)).raise_for_status()


async def flag_item(client, target_type, target, *, reason="abusive"):
    body = {"targetType": target_type, "targetId": target["id"], "reason": reason}
    (await client.post("/flags", json=body)).raise_for_status()
