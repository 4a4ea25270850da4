"""The access log. It names a request by its route template, never by its URL."""

import time
from http import HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        # Starlette answers an unhandled exception outside of every added middleware.
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
