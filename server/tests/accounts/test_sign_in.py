import asyncio
import re
from collections import Counter

import pytest

from tests.support.api import get_error, get_json, read_json

EMAIL = "rider@example.org"


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL, **options: anonymous_client.post(
        "/auth/code", json={"email": email}, **options
    )


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
async def code(request_code, mailer):
    await request_code()
    return mailer.get_latest_code()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_a_user_with_a_random_pseudonym(verify_code, code):
    result = read_json(await verify_code(code))

    assert re.fullmatch(r"[A-Z][a-z]+-\d{4}", result["user"]["pseudonym"])


@pytest.mark.parametrize(
    ("first_email", "second_email", "is_same_account"),
    [
        (" Rider@Example.ORG", "rider@example.org", True),
        ("\u202arider@example.org\u202c", "rider@example.org", True),
        ("rider\N{FULLWIDTH COMMERCIAL AT}example.org \u200b", "rider@example.org", True),
        ("rider@bücher.example", "rider@xn--bcher-kva.example", True),
        ("rider+bike@example.org", "rider@example.org", False),
    ],
)
async def test_account_is_identified_by_the_normalized_address(
    sign_in, first_email, second_email, is_same_account
):
    first_user = await get_json(await sign_in(first_email), "/users/me")
    second_user = await get_json(await sign_in(second_email), "/users/me")

    assert (first_user["id"] == second_user["id"]) is is_same_account


@pytest.mark.parametrize("email", ["", "rider", "rider@", "a@example.org\nBcc: b@example.org"])
async def test_malformed_address_is_refused(request_code, email):
    assert get_error(await request_code(email)) == (422, "invalid_email")


@pytest.mark.parametrize("template", [" {} {}\r\n", "{}-{}", "\u202a{}\u200b{}\u202c"])
async def test_code_pasted_with_separators_is_accepted(verify_code, code, template):
    assert (await verify_code(template.format(code[:3], code[3:]))).status_code == 200


@pytest.mark.parametrize("zero", ["\N{ARABIC-INDIC DIGIT ZERO}", "\N{FULLWIDTH DIGIT ZERO}"])
async def test_code_in_digits_of_another_script_is_accepted(verify_code, code, zero):
    typed_code = "".join(chr(ord(zero) + int(digit)) for digit in code)

    assert (await verify_code(typed_code)).status_code == 200


async def test_wrong_code_is_refused(verify_code, wrong_code):
    assert get_error(await verify_code(wrong_code)) == (401, "invalid_code")


async def test_code_of_another_address_is_refused(verify_code, code):
    assert get_error(await verify_code(code, "other@example.org")) == (401, "invalid_code")


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_10_minutes(verify_code, code, clock, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert (await verify_code(code)).status_code == expected_status


async def test_code_works_once_even_in_parallel(verify_code, code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_new_code_replaces_the_previous_one(request_code, verify_code, code):
    await request_code()

    assert (await verify_code(code)).status_code == 401


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (429, "too_many_attempts"))]
)
async def test_right_code_is_refused_after_five_failures(
    verify_code, code, wrong_code, failure_count, expected
):
    for _ in range(failure_count):
        await verify_code(wrong_code)

    assert get_error(await verify_code(code)) == expected


async def test_parallel_attempts_are_all_counted(verify_code, wrong_code):
    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 3}


async def test_new_code_resets_the_attempt_count(request_code, verify_code, wrong_code, mailer):
    for _ in range(5):
        await verify_code(wrong_code)

    await request_code()

    assert (await verify_code(mailer.get_latest_code())).status_code == 200


async def test_address_receives_five_codes_an_hour(request_code):
    responses = await asyncio.gather(*(request_code() for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 3}


@pytest.mark.parametrize(("hours", "expected_count"), [(21.9, 10), (22, 11)])
async def test_address_receives_ten_codes_in_24_hours(
    request_code, clock, mailer, hours, expected_count
):
    for _ in range(2):
        await asyncio.gather(*(request_code() for _ in range(5)))
        clock.advance(hours=1)
    clock.advance(hours=hours)

    await request_code()

    assert len(mailer.messages) == expected_count


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
async def test_codes_are_limited_per_ipv4_address_and_ipv6_network(
    create_client, settings, monkeypatch, first_ip, second_ip, expected_status
):
    monkeypatch.setattr(settings, "sign_in_codes_per_ip_per_hour", 1)
    await create_client(client_ip=first_ip).post("/auth/code", json={"email": "a@example.org"})

    response = await create_client(client_ip=second_ip).post("/auth/code", json={"email": EMAIL})

    assert response.status_code == expected_status


async def test_responses_do_not_reveal_whether_an_account_exists(
    sign_in, request_code, verify_code
):
    await sign_in(EMAIL)

    async def collect_responses(email):
        responses = [await request_code(email), await verify_code("wrong", email)]
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses(EMAIL) == await collect_responses("unknown@example.org")


async def test_banned_user_cannot_sign_in(sign_in, execute_sql, request_code, verify_code, mailer):
    await sign_in(EMAIL)
    await execute_sql("UPDATE users SET banned_at = now()")

    await request_code()

    assert get_error(await verify_code(mailer.get_latest_code())) == (403, "account_banned")


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [("de-AT", "ist dein Sightline-Code"), ("pl", "is your Sightline code")],
)
async def test_email_language_follows_accept_language(
    request_code, mailer, accept_language, expected_subject
):
    await request_code(headers={"Accept-Language": accept_language})

    assert mailer.messages[0]["Subject"].endswith(expected_subject)
