"""What a database dump and the media store hold, before and after deletions."""

import re

import pytest

from tests.support.api import get_json
from tests.support.interactions import RECIPIENT_DETAIL, apply_contact_action, block_author
from tests.support.scenario import PLATE, create_scenario


@pytest.fixture(autouse=True)
async def scenario(first_client, second_client):
    scenario = await create_scenario(first_client, second_client)
    await apply_contact_action(second_client, scenario.contact_request, "accept")
    return scenario


def list_tables_with_rows(dump):
    return set(re.findall(r"^COPY public\.(\w+) .*\n(?!\\\.)", dump, re.MULTILINE))


async def test_dump_holds_no_address_contact_detail_plate_or_link(scenario, dump_database):
    token = scenario.link["url"].rpartition("/")[2]
    secrets = ["@example.org", RECIPIENT_DETAIL, "0171 2345678", PLATE, "QXZW987", token]

    dump = dump_database()

    assert scenario.report["caseNumber"] in dump
    assert [secret for secret in secrets if secret in dump] == []


@pytest.mark.parametrize("path", ["/reports/{id}", "/users/me"])
async def test_deletion_removes_own_and_witness_files(
    first_client, scenario, list_media_files, path
):
    await first_client.delete(path.format(id=scenario.report["id"]))

    assert list_media_files() == []


async def test_reporter_account_deletion_leaves_only_the_other_users_rows(
    first_client, second_client, scenario, dump_database
):
    user = await get_json(first_client, "/users/me")
    await block_author(first_client, "offer", scenario.offer)
    await block_author(second_client, "appeal", scenario.report)

    await first_client.delete("/users/me")

    dump = dump_database()
    assert user["id"] not in dump
    assert list_tables_with_rows(dump) == {
        "alembic_version",
        "rate_limit_events",
        "reports",
        "user_sessions",
        "users",
    }


async def test_witness_account_deletion_removes_their_offer_and_photo(
    second_client, scenario, dump_database, list_media_files
):
    await second_client.delete("/users/me")

    assert scenario.offer["id"] not in dump_database()
    # The reporter's photo, its thumbnail and the recording remain.
    assert len(list_media_files()) == 3


@pytest.mark.parametrize(
    "rows", ["sign_in_codes WHERE email_hash", "rate_limit_events WHERE subject_hash"]
)
async def test_account_deletion_removes_the_hash_of_the_address(first_client, execute_sql, rows):
    await first_client.post("/auth/code", json={"email": "first@example.org"})
    email_hash = (await execute_sql("SELECT email_hash FROM sign_in_codes")).scalar_one()

    await first_client.delete("/users/me")

    result = await execute_sql(f"SELECT count(*) FROM {rows} = :email_hash", email_hash=email_hash)
    assert result.scalar_one() == 0
