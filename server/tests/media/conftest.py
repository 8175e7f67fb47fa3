import pytest

from tests.support.api import create_report


@pytest.fixture
async def report(first_client):
    return await create_report(first_client)
