"""Checks every route in openapi.json, so a new route is covered without a new test."""

import json
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.api import create_report, get_error
from tests.support.interactions import REQUESTER_DETAIL, STATEMENT
from tests.support.media import CIPHERTEXT, VOICE_QUERY, build_image
from tests.support.scenario import create_scenario, get_route_resource

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_bytes())
ROUTES = [f"{method.upper()} {path}" for path, item in OPENAPI["paths"].items() for method in item]
PUBLIC_ROUTES = {"POST /auth/code", "POST /auth/verify", "GET /health", "GET /verification/{token}"}


async def send_valid_request(client, route, resource_id):
    """Send input that passes validation, so that only authorization can refuse the request."""
    method, path = route.split()
    if path.endswith("/photos"):
        options = {"files": {"file": build_image()}}
    elif path.endswith("/voice"):
        options = {"params": VOICE_QUERY, "content": CIPHERTEXT}
    else:
        options = {"json": {"statement": STATEMENT, "detail": REQUESTER_DETAIL, "transcript": ""}}
    return await client.request(method, path.replace("{id}", str(resource_id)), **options)


@pytest.fixture
async def scenario(first_client, second_client):
    scenario = await create_scenario(first_client, second_client)
    # An open appeal is meant for every user; a closed one is private again.
    await first_client.post(f"/reports/{scenario.report['id']}/appeal/close")
    return scenario


@pytest.mark.parametrize("route", [route for route in ROUTES if route not in PUBLIC_ROUTES])
async def test_route_refuses_a_missing_token(anonymous_client, route):
    response = await send_valid_request(anonymous_client, route, uuid4())

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", [route for route in ROUTES if "{id}" in route])
async def test_route_treats_another_users_resource_as_missing(third_client, scenario, route):
    resource = get_route_resource(scenario, route)
    if route == "POST /reports/{id}/offers":
        # Only a report that never had an appeal is unknown to witnesses.
        resource = scenario.witness_report

    response = await send_valid_request(third_client, route, resource["id"])

    assert get_error(response) == (404, "not_found")
    assert response.text == (await send_valid_request(third_client, route, uuid4())).text


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json"])
async def test_framework_documentation_is_not_served(anonymous_client, path):
    assert get_error(await anonymous_client.get(path)) == (404, "not_found")


def test_every_path_parameter_is_covered():
    routes = {route for route in ROUTES if "{" in route.replace("{id}", "")} - PUBLIC_ROUTES

    assert routes == {"GET /reports/by-idempotency-key/{key}"}


async def test_another_users_idempotency_key_is_unknown(first_client, second_client):
    await create_report(first_client, idempotency_key="draft")

    response = await second_client.get("/reports/by-idempotency-key/draft")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/flags", "/blocks"])
@pytest.mark.parametrize("target_type", OPENAPI["components"]["schemas"]["TargetType"]["enum"])
async def test_unseen_item_cannot_be_flagged_or_blocked(third_client, scenario, path, target_type):
    target = scenario.report if target_type == "appeal" else getattr(scenario, target_type)
    body = {"targetType": target_type, "targetId": target["id"], "reason": "spam"}

    assert get_error(await third_client.post(path, json=body)) == (404, "not_found")


@pytest.mark.parametrize("parent", ["match", "offer"])
async def test_outsider_cannot_request_contact(third_client, scenario, parent):
    body = {f"{parent}Id": getattr(scenario, parent)["id"], "detail": REQUESTER_DETAIL}

    assert get_error(await third_client.post("/contact-requests", json=body)) == (404, "not_found")


@pytest.mark.parametrize(
    ("role", "route", "resource_name"),
    [
        ("reporter", "GET /offers/mine/{id}", "offer"),
        ("reporter", "POST /offers/{id}/photos", "offer"),
        ("reporter", "POST /offers/{id}/withdraw", "offer"),
        ("reporter", "DELETE /photos/{id}", "offer_photo"),
        ("reporter", "POST /contact-requests/{id}/accept", "contact_request"),
        ("reporter", "POST /contact-requests/{id}/decline", "contact_request"),
        ("witness", "GET /reports/{id}", "report"),
        ("witness", "GET /reports/{id}/offers", "report"),
        ("witness", "GET /photos/{id}", "photo"),
        ("witness", "GET /voice/{id}", "attachment"),
        ("witness", "GET /offers/{id}", "offer"),
        ("witness", "POST /offers/{id}/acknowledge", "offer"),
        ("witness", "POST /contact-requests/{id}/cancel", "contact_request"),
    ],
)
async def test_party_cannot_act_as_the_other_party(
    first_client, second_client, scenario, role, route, resource_name
):
    client = first_client if role == "reporter" else second_client

    response = await send_valid_request(client, route, getattr(scenario, resource_name)["id"])

    assert get_error(response) == (404, "not_found")
