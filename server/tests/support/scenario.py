"""Two users who have used every feature with each other."""

from types import SimpleNamespace

from tests.support.api import create_report, list_matches, list_notifications, read_json
from tests.support.interactions import create_appeal, create_offer, flag_item, request_contact
from tests.support.media import upload_photo, upload_voice

PLATE = "QX-ZW 987"

# The attribute of the scenario that supplies `{id}`, by the path's first segment.
RESOURCE_NAMES = {
    "reports": "report",
    "appeals": "report",
    "matches": "match",
    "notifications": "notification",
    "photos": "photo",
    "voice": "attachment",
    "offers": "offer",
    "contact-requests": "contact_request",
}


async def create_scenario(reporter, witness, **report_fields):
    """The witness has a matching report, an offer, and a pending request from the reporter."""
    report = await create_appeal(
        reporter, plate=PLATE, description=f"Overtaken by {PLATE}.", **report_fields
    )
    witness_report = await create_report(
        witness, plate=PLATE, description="Unshared description", **report_fields
    )
    attachment = await upload_voice(reporter, report)
    await reporter.patch(f"/voice/{attachment['id']}", json={"transcript": f"I read {PLATE}."})
    offer = await create_offer(witness, report, statement=f"It was {PLATE}. Call 0171 2345678.")
    await flag_item(reporter, "offer", offer)
    await flag_item(witness, "appeal", report)
    [match] = await list_matches(reporter, report)
    return SimpleNamespace(
        report=report,
        witness_report=witness_report,
        photo=await upload_photo(reporter, report),
        attachment=attachment,
        match=match,
        offer=offer,
        offer_photo=await upload_photo(witness, offer),
        contact_request=await request_contact(reporter, match),
        notification=(await list_notifications(reporter))[0],
        link=read_json(await reporter.post(f"/reports/{report['id']}/verification-link")),
    )


def get_route_resource(scenario, route):
    return getattr(scenario, RESOURCE_NAMES[route.split("/")[1]])
