"""Limits the size of request bodies. A route that needs more sets its own `max_body_size`."""

from fastapi import FastAPI, Request
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from esquina.core.error_handlers import build_error_response
from esquina.core.errors import BODY_TOO_LARGE, ApiError

MAX_BODY_BYTES = 256 * 1024


def add_body_limit(app: FastAPI) -> None:
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(_LocalizedRefusalMiddleware)


class _LocalizedRefusalMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_localized(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                response = build_error_response(Request(scope), ApiError(BODY_TOO_LARGE))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_localized)


def _is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == BODY_TOO_LARGE.status
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )
