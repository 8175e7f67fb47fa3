import logging

import httpx
import pytest

from tests.support.api import post_report
from tests.support.sockets import get_token


@pytest.fixture
async def http_client(server_url, first_client):
    async with httpx.AsyncClient(base_url=server_url, headers=first_client.headers) as client:
        yield client


@pytest.fixture
def read_server_log(caplog):
    caplog.set_level(logging.INFO)
    return lambda: "\n".join(
        record.getMessage() for record in caplog.records if record.name != "httpx"
    )


async def test_log_names_the_route_template_instead_of_the_path(http_client, read_server_log):
    await http_client.get("/verification/secret-token")

    assert "GET /verification/{token} 404" in read_server_log()
    assert "secret-token" not in read_server_log()


async def test_log_holds_no_query_body_token_or_client_address(
    http_client, connect_socket, read_server_log
):
    await http_client.get("/appeals", params={"lat": 52.1234, "lng": 13.4})
    await http_client.post("/auth/code", json={"email": "rider@example.org"})
    await post_report(http_client, plate="QXZW987")
    await connect_socket(http_client)

    private_values = ["52.1234", "rider@", "QXZW987", get_token(http_client), "127.0.0.1"]
    assert [value for value in private_values if value in read_server_log()] == []
