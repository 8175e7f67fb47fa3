"""An access log without client addresses, query strings, ids or tokens."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("sightline").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(_exclude_websocket_access)


def _exclude_websocket_access(record: logging.LogRecord) -> bool:
    # uvicorn writes the access lines of WebSocket handshakes to its error logger.
    return '"WebSocket %s"' not in str(record.msg)


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code = 500
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            route_template = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info(
                "%s %s %d %.0fms", scope["method"], route_template, status_code, duration_ms
            )
