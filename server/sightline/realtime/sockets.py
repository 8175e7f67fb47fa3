"""This worker's Socket.IO connections."""

import json
from uuid import UUID

import socketio
from sqlalchemy import ARRAY, Uuid, any_, bindparam

from sightline.auth.tokens import SELECT_VALID_SESSIONS, decode_token, get_valid_session
from sightline.database import UNAVAILABILITY_ERRORS
from sightline.errors import ApiError, ErrorCode
from sightline.models import UserSessionRecord
from sightline.resources import Resources

SELECT_VALID_SESSIONS_BY_ID = SELECT_VALID_SESSIONS.where(
    UserSessionRecord.id == any_(bindparam("ids", type_=ARRAY(Uuid())))
)


class SocketServer:
    """Puts each authenticated socket into a room named after its user's id."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._user_session_ids: dict[str, UUID] = {}
        # Long polling would need sticky sessions across workers. The origin is not checked,
        # because the credential is a token, which a browser never attaches by itself.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins=[],
            max_http_buffer_size=4096,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server)

    async def emit_event(self, payload: str) -> None:
        """Emit a `SocketEvent` that `publish_events` serialized."""
        event = json.loads(payload)
        data = {"refId": event["ref_id"], "notificationId": event["notification_id"]}
        await self._server.emit(event["name"], data, room=event["user_id"])

    async def disconnect_sessions(self, user_session_ids: set[UUID]) -> None:
        for socket_id, user_session_id in list(self._user_session_ids.items()):
            if user_session_id in user_session_ids:
                await self._server.disconnect(socket_id)

    async def resynchronize_clients(self) -> None:
        """Recover from the revocations and events that were missed while LISTEN was down."""
        connected_ids = set(self._user_session_ids.values())
        parameters = {"ids": list(connected_ids), "now": self._resources.clock()}
        async with self._resources.database.begin() as session:
            valid_ids = set(await session.scalars(SELECT_VALID_SESSIONS_BY_ID, parameters))
        await self.disconnect_sessions(connected_ids - valid_ids)
        await self._server.emit("resync")

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            await self._authenticate_socket(socket_id, str(token))
        except (ApiError, *UNAVAILABILITY_ERRORS) as error:
            self._user_session_ids.pop(socket_id, None)
            code = error.code if isinstance(error, ApiError) else ErrorCode.DATABASE_UNAVAILABLE
            raise socketio.exceptions.ConnectionRefusedError(code.value) from None

    async def _authenticate_socket(self, socket_id: str, token: str) -> None:
        user_session_id = decode_token(token, secret=self._resources.settings.jwt_secret)
        # Registered before the query, so that a simultaneous revocation finds the socket.
        self._user_session_ids[socket_id] = user_session_id
        async with self._resources.database.begin() as session:
            user_session = await get_valid_session(
                session, user_session_id=user_session_id, now=self._resources.clock()
            )
        await self._server.enter_room(socket_id, str(user_session.user_id))

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._user_session_ids.pop(socket_id, None)
