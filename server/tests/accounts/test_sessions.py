import jwt
import pytest

from tests.support.api import get_error
from tests.support.sockets import get_token


@pytest.fixture
async def other_device_client(sign_in):
    return await sign_in("first@example.org")


async def list_status_codes(*clients):
    return [(await client.get("/users/me")).status_code for client in clients]


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer not-a-token", "Basic YTpi"])
async def test_malformed_authorization_is_refused(anonymous_client, authorization):
    response = await anonymous_client.get("/users/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_refused(first_client):
    claims = jwt.decode(get_token(first_client), options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("x" * 32), "HS256")
    first_client.headers["Authorization"] = f"Bearer {token}"

    assert await list_status_codes(first_client) == [401]


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 200), (0, 401)])
async def test_token_expires_after_180_days(first_client, clock, seconds, expected_status):
    clock.advance(days=180, seconds=seconds)

    assert await list_status_codes(first_client) == [expected_status]


async def test_sign_out_revokes_only_the_current_token(first_client, other_device_client):
    await first_client.post("/auth/sign-out")

    assert await list_status_codes(first_client, other_device_client) == [401, 200]


async def test_sign_out_others_revokes_only_the_users_other_tokens(
    first_client, other_device_client, second_client
):
    await first_client.post("/auth/sign-out-others")

    status_codes = await list_status_codes(first_client, other_device_client, second_client)
    assert status_codes == [200, 401, 200]


async def test_ban_revokes_tokens_on_the_next_request(first_client, execute_sql):
    await execute_sql("UPDATE users SET banned_at = now()")

    assert await list_status_codes(first_client) == [401]
