import asyncio
from collections import Counter

import pytest

from tests.support.api import ORIGIN, create_report, list_items, offset_position, post_report
from tests.support.interactions import create_appeal, post_offer
from tests.support.media import CIPHERTEXT, download_file, post_photo, upload_voice
from tests.support.sockets import SocketClient, get_token
from tests.system.workers import RECENT_TIME, run_worker


@pytest.fixture(scope="module")
async def other_worker(settings):
    async with run_worker(settings) as second_worker:
        yield second_worker


@pytest.fixture
def parallel_clients(worker, other_worker, first_client):
    """50 clients of one user, alternating between the workers."""
    return [worker.connect(first_client), other_worker.connect(first_client)] * 25


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


@pytest.mark.parametrize("has_plates", [True, False])
async def test_no_simultaneous_pair_misses_its_match(
    worker, other_worker, first_client, second_client, has_plates
):
    clients = (worker.connect(first_client), other_worker.connect(second_client))

    for index in range(20):
        fields = {
            "occurred_at": RECENT_TIME,
            "position": offset_position(ORIGIN, north_m=index * 1000),
            "plate": f"BAB{index}" if has_plates else None,
        }
        await asyncio.gather(*(create_report(client, **fields) for client in clients))

    reports = await list_items(first_client, "/reports/mine")
    assert [report["matchCount"] for report in reports] == [1] * 20


async def test_report_limit_holds_under_50_parallel_requests(parallel_clients):
    requests = (post_report(client, occurred_at=RECENT_TIME) for client in parallel_clients)

    assert await count_statuses(requests) == {201: 20, 429: 30}


async def test_offer_limit_holds_under_50_parallel_requests(parallel_clients, sign_in):
    reporters = [await sign_in(f"reporter{index}@example.org") for index in range(5)]
    appeals = [
        await create_appeal(reporter, occurred_at=RECENT_TIME, plate=f"BAB{index}")
        for index, reporter in enumerate(reporters * 10)
    ]

    assert await count_statuses(map(post_offer, parallel_clients, appeals)) == {201: 30, 429: 20}


async def test_photo_limit_holds_under_50_parallel_requests(parallel_clients, first_client):
    report = await create_report(first_client, occurred_at=RECENT_TIME)

    requests = (post_photo(client, report) for client in parallel_clients)

    assert await count_statuses(requests) == {201: 6, 409: 44}


async def test_attempt_limit_holds_under_50_parallel_requests(
    parallel_clients, anonymous_client, mailer
):
    await anonymous_client.post("/auth/code", json={"email": "new@example.org"})
    wrong_code = f"{(int(mailer.get_latest_code()) + 1) % 1_000_000:06}"
    body = {"email": "new@example.org", "code": wrong_code}

    requests = (client.post("/auth/verify", json=body) for client in parallel_clients)

    assert await count_statuses(requests) == {401: 5, 429: 45}


async def test_event_reaches_a_socket_on_the_other_worker(
    worker, other_worker, first_client, second_client
):
    await create_report(first_client, occurred_at=RECENT_TIME)
    socket = SocketClient()
    await socket.connect(worker.url, get_token(first_client))

    await create_report(other_worker.connect(second_client), occurred_at=RECENT_TIME)

    event_name, _data = await socket.receive_event()
    await socket.disconnect()
    assert event_name == "match"


async def test_upload_is_served_by_the_other_worker(worker, other_worker, first_client):
    report = await create_report(first_client, occurred_at=RECENT_TIME)
    attachment = await upload_voice(worker.connect(first_client), report)

    content = await download_file(other_worker.connect(first_client), f"/voice/{attachment['id']}")

    assert content == CIPHERTEXT
