import asyncio

import socketio

from sightline.notifications.delivery import EVENT_CHANNEL

EVENT_TIMEOUT_SECONDS = 20
# SQL that follows FROM: the workers' established LISTEN connections to the current database.
LISTENERS = f"""
    pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query = 'LISTEN "{EVENT_CHANNEL}"'
"""


class SocketClient:
    """A real Socket.IO client that queues its events as (name, data)."""

    def __init__(self):
        self._events = asyncio.Queue()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, data=None: self._events.put_nowait((name, data)))
        self._client.on("disconnect", lambda _reason: self._events.put_nowait(("disconnect", None)))

    async def connect(self, server_url, token):
        await self._client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    async def disconnect(self):
        await self._client.disconnect()

    async def receive_event(self):
        """Return the next event other than `resync`, which a starting server may also send."""
        while (event := await self._receive_any_event())[0] == "resync":
            pass
        return event

    async def wait_for_resync(self):
        while (await self._receive_any_event())[0] != "resync":
            pass

    async def _receive_any_event(self):
        return await asyncio.wait_for(self._events.get(), EVENT_TIMEOUT_SECONDS)


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")
