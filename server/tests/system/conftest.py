"""Users sign in through the in-process application, which shares the workers' database."""

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from sightline.clock import get_system_time
from tests.support.api import create_report
from tests.system.workers import RECENT_TIME, run_worker


@pytest.fixture(autouse=True)
def use_system_time(clock):
    clock.now = get_system_time()


@pytest.fixture
async def report(first_client):
    return await create_report(first_client, occurred_at=RECENT_TIME)


@pytest.fixture(scope="package")
def smtp_url(unused_tcp_port_factory):
    controller = Controller(Sink(), hostname="127.0.0.1", port=unused_tcp_port_factory())
    controller.start()
    yield f"smtp://127.0.0.1:{controller.port}"
    controller.stop()


# Package scope: the worker's clean-up would erase the rows of tests that run in the past.
@pytest.fixture(scope="package")
async def worker(settings, smtp_url):
    async with run_worker(settings, SMTP_URL=smtp_url) as shared_worker:
        yield shared_worker


@pytest.fixture
async def fresh_worker(settings):
    async with run_worker(settings) as new_worker:
        yield new_worker
