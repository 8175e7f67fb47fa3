"""Runs the SQL of docs/moderation.md with psql, as a moderator would."""

import csv
import re
import subprocess
from pathlib import Path

import pytest

from sightline.cleanup import run_cleanup
from tests.support.api import list_items, list_notifications
from tests.support.interactions import (
    STATEMENT,
    flag_item,
    list_appeals,
    list_offers,
    request_contact,
)
from tests.support.media import upload_photo

GUIDE = (Path(__file__).parents[3] / "docs/moderation.md").read_text(encoding="utf-8")
SQL_BY_HEADING = dict(re.findall(r"## ([^\n]+)\n\n```sql\n(.+?)```", GUIDE, re.DOTALL))


@pytest.fixture
def run_section(database_url):
    def run(heading, variables):
        command = ["psql", database_url, "--no-psqlrc", "--quiet", "--csv", "--set=ON_ERROR_STOP=1"]
        command += [f"--set={name}={value}" for name, value in variables.items()]
        output = subprocess.check_output(command, input=SQL_BY_HEADING[heading], text=True)
        return list(csv.DictReader(output.splitlines()))

    return run


@pytest.fixture
def list_open_flags(run_section):
    return lambda: run_section("List open flags", {})


@pytest.fixture
def act_on_flag(run_section, list_open_flags):
    """Run a section with the columns of the first open flag as its variables."""
    return lambda heading: run_section(heading, list_open_flags()[0])


async def test_open_flag_is_listed_with_readable_text(reporter, offer, list_open_flags):
    await flag_item(reporter, "offer", offer)

    [flag] = list_open_flags()

    assert (flag["reason"], flag["flagged_text"]) == ("abusive", STATEMENT)


async def test_closed_flag_is_not_listed(witness, appeal, act_on_flag, list_open_flags):
    await flag_item(witness, "appeal", appeal)

    act_on_flag("Close a flag")

    assert list_open_flags() == []


async def test_hidden_report_is_visible_to_its_owner_only(reporter, witness, appeal, act_on_flag):
    await flag_item(witness, "appeal", appeal)

    act_on_flag("Hide a report")

    assert await list_appeals(witness) == []
    assert len(await list_items(reporter, "/reports/mine")) == 1


async def test_hidden_report_loses_its_matches(first_client, match, act_on_flag):
    await flag_item(first_client, "match", match)

    act_on_flag("Hide a report")

    assert (await first_client.get(f"/matches/{match['id']}")).status_code == 404
    assert await list_notifications(first_client) == []


async def test_hidden_statement_no_longer_reaches_the_reporter(
    reporter, witness, appeal, offer, act_on_flag
):
    await flag_item(reporter, "offer", offer)

    act_on_flag("Hide a statement")
    await request_contact(witness, offer)

    assert await list_offers(reporter, appeal) == []
    assert await list_notifications(reporter) == []


async def test_ban_removes_the_user_and_their_content(
    reporter, witness, appeal, offer, act_on_flag
):
    await flag_item(reporter, "contact_request", await request_contact(witness, offer))

    act_on_flag("Ban a user")

    assert (await witness.get("/users/me")).status_code == 401
    assert await list_offers(reporter, appeal) == []
    assert await list_items(reporter, "/contact-requests") == []


async def test_console_deletion_leaves_no_file(
    reporter, witness, appeal, offer, act_on_flag, resources, list_media_files
):
    await upload_photo(reporter, appeal)
    await upload_photo(witness, offer)
    await flag_item(witness, "appeal", appeal)

    act_on_flag("Delete a report")
    await run_cleanup(resources.database, resources.media_store, now=resources.clock())

    assert list_media_files() == []
