from unittest.mock import ANY

import httpx
import pytest

from sightline.application import MAX_JSON_BODY_SIZE
from tests.support.api import get_error, post_report

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("PUT", "/reports", (405, "method_not_allowed")),
        ("GET", "/reports/not-a-uuid", (422, "invalid_input")),
    ],
)
async def test_routing_errors_are_typed(first_client, method, path, expected):
    assert get_error(await first_client.request(method, path)) == expected


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe\xfa", pytest.param(b"[" * 100_000, id="nested")]
)
async def test_malformed_json_is_invalid_input(first_client, content):
    response = await first_client.post("/reports", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "message": ANY}


@pytest.mark.parametrize(
    "fields",
    [{"plate": "SECRET7?"}, {"plate": ["SECRET7"]}, {"plate": "SECRET7", "description": None}],
)
async def test_validation_error_does_not_repeat_the_plate(first_client, fields):
    response = await post_report(first_client, **fields)

    assert response.status_code == 422
    assert "SECRET7" not in response.text


async def test_oversized_json_is_refused(first_client):
    response = await post_report(first_client, description="x" * MAX_JSON_BODY_SIZE)

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_json_without_content_length_is_refused(first_client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await first_client.post("/reports", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


async def test_unexpected_exception_gives_500_without_details(app, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send_message", None)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, raise_app_exceptions=False))

    response = await client.post("http://test/auth/code", json={"email": "rider@example.org"})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}
