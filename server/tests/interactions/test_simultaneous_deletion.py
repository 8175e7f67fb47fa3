"""An action that races with a deletion succeeds or is refused, but never fails."""

import asyncio

import pytest

from tests.support.interactions import (
    create_appeal,
    create_offer,
    post_contact_action,
    post_contact_request,
    post_offer,
)
from tests.support.media import post_photo
from tests.support.scenario import create_scenario


@pytest.mark.parametrize("path", ["/reports/{id}", "/users/me"])
async def test_actions_during_a_deletion_cause_no_server_error(
    reporter, witness, third_client, list_media_files, path
):
    scenario = await create_scenario(reporter, witness)
    flag = {"targetType": "match", "targetId": scenario.match["id"], "reason": "spam"}

    responses = await asyncio.gather(
        post_offer(third_client, scenario.report),
        post_photo(witness, scenario.offer),
        post_contact_request(witness, scenario.offer),
        post_contact_action(witness, scenario.contact_request, "accept"),
        witness.post("/flags", json=flag),
        reporter.post(f"/offers/{scenario.offer['id']}/acknowledge"),
        reporter.delete(path.format(id=scenario.report["id"])),
    )

    assert [response.text for response in responses if response.is_server_error] == []
    assert list_media_files() == []


async def test_mutual_witnesses_can_delete_their_accounts_at_once(first_client, second_client):
    await create_offer(second_client, await create_appeal(first_client))
    await create_offer(first_client, await create_appeal(second_client, lat=48.1))

    responses = await asyncio.gather(
        first_client.delete("/users/me"), second_client.delete("/users/me")
    )

    assert [response.status_code for response in responses] == [204, 204]
