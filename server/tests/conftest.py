"""One migrated database and one application per pytest process, emptied before each test."""

import asyncio
import socket
import subprocess

import httpx
import pytest
import uvicorn
from sqlalchemy import text

from sightline.application import create_app
from sightline_dev.databases import create_temporary_database
from sightline_dev.settings import create_settings
from tests.support.api import read_json
from tests.support.fakes import START_TIME, FakeClock, RecordingMailer
from tests.support.sockets import LISTENERS, SocketClient, get_token

PUBLIC_URL = "https://sightline.example"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def settings(database_url, media_directory):
    return create_settings(
        database_url=database_url, media_directory=media_directory, public_url=PUBLIC_URL
    )


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, mailer=RecordingMailer(), clock=FakeClock())
    yield app
    await app.state.resources.engine.dispose()


@pytest.fixture
def list_media_files(media_directory):
    return lambda: [path for path in media_directory.rglob("*") if path.is_file()]


@pytest.fixture
async def app(shared_app, list_media_files):
    resources = shared_app.state.resources
    resources.clock.now = START_TIME
    resources.mailer.messages.clear()
    async with resources.database.begin() as session:
        # Cascades from `users` empty all other tables.
        for table_name in ("users", "sign_in_codes", "rate_limit_events", "unreferenced_files"):
            await session.execute(text(f"DELETE FROM {table_name}"))
    for path in list_media_files():
        path.unlink()
    return shared_app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def clock(resources):
    return resources.clock


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture
def execute_sql(resources):
    """Run one statement in its own transaction, as the database console would."""

    async def execute(statement, **parameters):
        async with resources.database.begin() as session:
            return await session.execute(text(statement), parameters)

    return execute


@pytest.fixture
def dump_database(database_url):
    """Return the rows as text, with bytea values escaped so that unencrypted text is readable."""

    def dump():
        separator = "&" if "?" in database_url else "?"
        url = f"{database_url}{separator}options=-c%20bytea_output%3Descape"
        return subprocess.check_output(["pg_dump", "--data-only", url], text=True)

    return dump


@pytest.fixture
def create_client(app):
    def create(*, client_ip="127.0.0.1"):
        transport = httpx.ASGITransport(app, client=(client_ip, 50_000))
        return httpx.AsyncClient(transport=transport, base_url=PUBLIC_URL)

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def sign_in(create_client, mailer):
    """Sign in through the API and return a client that sends the new token."""

    async def create_signed_in_client(email):
        client = create_client()
        await client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": mailer.get_latest_code()}
        result = read_json(await client.post("/auth/verify", json=body))
        client.headers["Authorization"] = f"Bearer {result['token']}"
        return client

    return create_signed_in_client


@pytest.fixture
async def first_client(sign_in):
    return await sign_in("first@example.org")


@pytest.fixture
async def second_client(sign_in):
    return await sign_in("second@example.org")


@pytest.fixture
async def third_client(sign_in):
    return await sign_in("third@example.org")


@pytest.fixture
async def server_url(app, execute_sql):
    """Serve `app` on a loopback port, with its background tasks."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        while not (await execute_sql(f"SELECT pid FROM {LISTENERS}")).first():
            assert not task.done()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def connect_socket(server_url):
    """Open a Socket.IO connection with the token of a signed-in client."""
    socket_clients = []

    async def connect(client):
        socket_client = SocketClient()
        socket_clients.append(socket_client)
        await socket_client.connect(server_url, get_token(client))
        return socket_client

    yield connect
    for socket_client in socket_clients:
        await socket_client.disconnect()
