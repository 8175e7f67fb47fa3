import pytest


@pytest.mark.parametrize("path", ["/reports/mine", "/users/me/export", "/unknown"])
async def test_response_forbids_caching(first_client, path):
    response = await first_client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
