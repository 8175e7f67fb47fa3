"""One LISTEN connection per worker, which forwards PostgreSQL notifications to its sockets."""

import asyncio
import logging
from typing import NoReturn
from uuid import UUID

from sightline.database import open_connection
from sightline.notifications.delivery import EVENT_CHANNEL
from sightline.realtime.sockets import SocketServer

# Triggers publish the id of each deleted session, and of each session of a banned user.
REVOCATION_CHANNEL = "revoked_sessions"
HEARTBEAT_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def forward_database_events(database_url: str, sockets: SocketServer) -> NoReturn:
    while True:
        try:
            await _listen_until_disconnected(database_url, sockets)
        except Exception as error:
            logger.error("The LISTEN connection failed: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(database_url: str, sockets: SocketServer) -> None:
    # Holds (channel, payload); None makes the loop notice a closed connection at once.
    messages: asyncio.Queue[tuple[str, str] | None] = asyncio.Queue()

    def enqueue_message(_connection: object, _process_id: int, channel: str, payload: str) -> None:
        messages.put_nowait((channel, payload))

    connection = await open_connection(database_url)
    try:
        connection.add_termination_listener(lambda _connection: messages.put_nowait(None))
        await connection.add_listener(REVOCATION_CHANNEL, enqueue_message)
        await connection.add_listener(EVENT_CHANNEL, enqueue_message)
        await sockets.resynchronize_clients()
        while True:
            try:
                message = await asyncio.wait_for(messages.get(), HEARTBEAT_INTERVAL_SECONDS)
            except TimeoutError:
                # Detects a connection that was dropped without a TCP reset.
                await connection.execute("SELECT 1", timeout=HEARTBEAT_INTERVAL_SECONDS)
                continue
            if message is None:
                return
            await _dispatch_message(sockets, *message)
    finally:
        connection.terminate()


async def _dispatch_message(sockets: SocketServer, channel: str, payload: str) -> None:
    if channel == REVOCATION_CHANNEL:
        await sockets.disconnect_sessions({UUID(payload)})
    else:
        await sockets.emit_event(payload)
