import re

import pytest

from tests.support.api import create_report, read_json, update_report
from tests.support.interactions import create_appeal, create_offer, withdraw_offer
from tests.support.media import upload_photo


async def create_link(client, report):
    return read_json(await client.post(f"/reports/{report['id']}/verification-link"))["url"]


@pytest.fixture
async def report(first_client):
    return await create_appeal(first_client, plate="B-AB 123")


@pytest.fixture
async def url(first_client, report):
    return await create_link(first_client, report)


@pytest.fixture
def read_facts(anonymous_client, url):
    """Return the page's labels with their values."""

    async def read():
        html = (await anonymous_client.get(url)).text
        rows = re.findall(r"<dt>(.*?)</dt>\s*<dd>(.*?)</dd>", html, re.DOTALL)
        return {label: re.sub(r"<.*?>", "", value).strip() for label, value in rows}

    return read


async def test_link_is_a_long_random_token_under_the_public_url(url):
    assert re.fullmatch(r"https://sightline\.example/verification/[\w-]{32}", url)


async def test_repeated_request_returns_the_same_url(first_client, report, url):
    assert await create_link(first_client, report) == url


async def test_page_shows_case_number_and_photo_hash(first_client, anonymous_client, report, url):
    photo = await upload_photo(first_client, report)

    html = (await anonymous_client.get(url)).text

    assert report["caseNumber"] in html
    assert photo["sha256"] in html


async def test_page_shows_exactly_the_times_and_counts(
    first_client, second_client, report, clock, read_facts
):
    clock.advance(minutes=1)
    await upload_photo(first_client, report)
    clock.advance(minutes=1)
    await update_report(first_client, report, description="A corrected description.")
    await create_offer(second_client, report)

    assert await read_facts() == {
        "Received": "15 Jun 2026, 12:00:00 UTC",
        "Last edited": "15 Jun 2026, 12:02:00 UTC",
        "Reported the same plate": "0",
        "Reported nearby at the same time": "0",
        "Witness statements": "1",
        "Photo 1": "15 Jun 2026, 12:01:00 UTC",
    }


async def test_reporters_are_counted_once_per_reason(second_client, third_client, read_facts):
    for client in (second_client, second_client, third_client):
        await create_report(client, plate="bab123")
    await create_report(third_client)

    facts = await read_facts()

    assert (facts["Reported the same plate"], facts["Reported nearby at the same time"]) == (
        "2",
        "1",
    )


async def test_withdrawn_statement_is_not_counted(second_client, report, read_facts):
    await withdraw_offer(second_client, await create_offer(second_client, report))

    assert (await read_facts())["Witness statements"] == "0"


async def test_closing_the_appeal_is_not_an_edit(first_client, report, read_facts):
    await first_client.post(f"/reports/{report['id']}/appeal/close")

    assert (await read_facts())["Last edited"] == "Never"


@pytest.mark.parametrize("field", ["id", "description", "lat", "lng"])
async def test_page_omits_report_content(anonymous_client, report, url, field):
    assert str(report[field]) not in (await anonymous_client.get(url)).text


async def test_page_is_not_cached_or_indexed(anonymous_client, url):
    headers = (await anonymous_client.get(url)).headers

    assert (headers["Cache-Control"], headers["X-Robots-Tag"]) == ("no-store", "noindex, nofollow")


@pytest.mark.parametrize(
    ("accept_language", "expected"), [("de", "Fallnummer"), ("", "Case number")]
)
async def test_page_uses_the_preferred_language(anonymous_client, url, accept_language, expected):
    response = await anonymous_client.get(url, headers={"Accept-Language": accept_language})

    assert expected in response.text


@pytest.mark.parametrize("path", ["/reports/{id}/verification-link", "/reports/{id}", "/users/me"])
async def test_page_is_not_found_after_a_deletion(
    first_client, anonymous_client, report, url, path
):
    await first_client.delete(path.format(id=report["id"]))

    response = await anonymous_client.get(url)

    assert response.status_code == 404
    assert "This link does not work" in response.text


async def test_page_of_a_hidden_report_is_not_found(anonymous_client, url, execute_sql):
    await execute_sql("UPDATE reports SET hidden_at = now()")

    assert (await anonymous_client.get(url)).status_code == 404


async def test_new_link_does_not_reactivate_a_revoked_url(
    first_client, anonymous_client, report, url
):
    await first_client.delete(f"/reports/{report['id']}/verification-link")

    new_url = await create_link(first_client, report)

    assert (await anonymous_client.get(new_url)).status_code == 200
    assert (await anonymous_client.get(url)).status_code == 404
