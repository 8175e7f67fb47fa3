import pytest

from tests.support.api import create_report, get_error, list_items, list_matches
from tests.support.interactions import list_appeals
from tests.support.scenario import create_scenario


@pytest.fixture
async def deleted_scenario(first_client, second_client):
    scenario = await create_scenario(first_client, second_client)
    response = await first_client.delete(f"/reports/{scenario.report['id']}")
    response.raise_for_status()
    return scenario


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_deleted_report_is_not_found(first_client, deleted_scenario, method):
    response = await first_client.request(method, f"/reports/{deleted_scenario.report['id']}")

    assert get_error(response) == (404, "not_found")


async def test_deletion_removes_the_other_owners_match(second_client, deleted_scenario):
    assert await list_matches(second_client, deleted_scenario.witness_report) == []


@pytest.mark.usefixtures("deleted_scenario")
async def test_deletion_removes_the_appeal(second_client):
    assert await list_appeals(second_client) == []


@pytest.mark.usefixtures("deleted_scenario")
@pytest.mark.parametrize("path", ["/offers/mine", "/contact-requests", "/notifications"])
async def test_deletion_removes_dependent_items_of_both_users(first_client, second_client, path):
    assert await list_items(first_client, path) == await list_items(second_client, path) == []


async def test_report_can_be_deleted_after_the_edit_window(first_client, clock):
    report = await create_report(first_client)
    clock.advance(days=31)

    assert (await first_client.delete(f"/reports/{report['id']}")).status_code == 204
