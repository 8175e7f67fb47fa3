from unittest.mock import ANY

import pytest

from tests.support.api import get_json, read_json


async def test_new_user_has_all_alerts_on_and_a_5_km_radius(first_client):
    assert await get_json(first_client, "/users/me") == {
        "id": ANY,
        "pseudonym": ANY,
        "createdAt": "2026-06-15T12:00:00Z",
        "notifyMatches": True,
        "notifyAppeals": True,
        "appealRadiusKm": 5,
        "pushEnabled": True,
    }


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"pseudonym": "Night rider 🚲"},
        {"notifyMatches": False},
        {"notifyAppeals": False, "pushEnabled": False},
        {"appealRadiusKm": 1},
        {"appealRadiusKm": 10},
    ],
)
async def test_update_changes_only_the_given_fields(first_client, changes):
    user = await get_json(first_client, "/users/me")

    read_json(await first_client.patch("/users/me", json=changes))

    assert await get_json(first_client, "/users/me") == user | changes


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("appealRadiusKm", 0),
        ("appealRadiusKm", 11),
        ("pseudonym", "   "),
        ("pseudonym", "x" * 31),
        ("pseudonym", None),
        ("pushEnabled", None),
    ],
)
async def test_invalid_update_names_the_field(first_client, field, value):
    response = await first_client.patch("/users/me", json={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
