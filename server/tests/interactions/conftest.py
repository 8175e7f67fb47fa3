import pytest

from tests.support.interactions import create_appeal, create_match, create_offer


@pytest.fixture
def reporter(first_client):
    return first_client


@pytest.fixture
def witness(second_client):
    return second_client


@pytest.fixture
async def appeal(reporter):
    return await create_appeal(reporter, plate="K-XY 42")


@pytest.fixture
async def offer(witness, appeal):
    return await create_offer(witness, appeal)


@pytest.fixture
async def match(first_client, second_client):
    return await create_match(first_client, second_client)
