"""Runs the production entry point in a process of its own."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager

import httpx
import psutil

from sightline.clock import get_system_time

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.005
# Workers use the system clock, so they refuse the fixed times of the other tests as too old.
RECENT_TIME = get_system_time()


class Worker:
    def __init__(self, process, url):
        self.process = process
        self.url = url
        # Without keep-alive, a client leaves no connection open and needs no closing.
        self._transport = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))

    def connect(self, client):
        """Return a client for this worker with the token of the signed-in `client`."""
        return httpx.AsyncClient(
            base_url=self.url,
            headers=client.headers,
            transport=self._transport,
            timeout=TIMEOUT_SECONDS,
        )

    def get_memory_mb(self):
        return psutil.Process(self.process.pid).memory_info().rss / 1_000_000

    async def measure_peak_memory_mb(self, requests):
        """Run `requests` in parallel; return their results and the highest resident size seen."""
        results = asyncio.gather(*requests)
        peak_mb = 0
        while not results.done():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            peak_mb = max(peak_mb, self.get_memory_mb())
        return await results, peak_mb


@asynccontextmanager
async def run_worker(settings, **variables):
    # A developer's own AWS variables must not point a test at a real bucket.
    environment = {name: value for name, value in os.environ.items() if not name.startswith("AWS_")}
    environment |= {name.upper(): str(value) for name, value in settings}
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "sightline.main:app", f"--fd={listener.fileno()}"),
            env=environment | variables,
            pass_fds=[listener.fileno()],
        )
    try:
        # The request waits in the listener's backlog until the worker has started.
        async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            (await client.get(f"{url}/health")).raise_for_status()
        yield Worker(process, url)
    finally:
        await kill_process(process)


async def kill_process(process):
    if process.returncode is None:
        process.kill()
    await process.wait()


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
