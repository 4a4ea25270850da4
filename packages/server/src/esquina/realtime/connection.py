"""The lifecycle of one socket: authentication, then frames in both directions until it closes."""

import asyncio
import time
from collections import deque
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState

from esquina.core.errors import BODY_TOO_LARGE, RATE_LIMITED
from esquina.core.i18n import Locale
from esquina.core.runtime import Runtime
from esquina.realtime.errors import CloseCode, SocketCloseError
from esquina.realtime.event_listener import EventListener
from esquina.realtime.frame_handler import FrameHandler
from esquina.realtime.schemas import HeartbeatFrame, ReadyFrame
from esquina.realtime.subscription import Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 20.0
CLOSE_TIMEOUT_SECONDS = 5.0
# The longest real frame is a message of 1,000 emoji as JSON escapes, at 12 bytes each.
MAX_FRAME_BYTES = 16 * 1024
MAX_FRAME_COUNT_PER_MINUTE = 240


async def serve_connection(websocket: WebSocket, runtime: Runtime, listener: EventListener) -> None:
    await websocket.accept()
    try:
        await _exchange_frames(websocket, runtime, listener)
    except* SocketCloseError as group:
        error = next(error for error in group.exceptions if isinstance(error, SocketCloseError))
        await _close_socket(websocket, error)
    except* WebSocketDisconnect:
        pass


async def _exchange_frames(websocket: WebSocket, runtime: Runtime, listener: EventListener) -> None:
    handler = FrameHandler(runtime, await _receive_first_frame(websocket))
    user_id = await run_in_threadpool(handler.verify_session)
    with listener.subscribe(user_id, handler.auth_session_id) as subscription:
        # A revocation between the first check and the subscription would otherwise go unnoticed.
        await run_in_threadpool(handler.verify_session)
        ready_frame = ReadyFrame(heartbeat_interval_seconds=HEARTBEAT_INTERVAL_SECONDS)
        await websocket.send_text(ready_frame.model_dump_json())
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_send_frames(websocket, subscription))
            tasks.create_task(_receive_frames(websocket, subscription, handler))
            raise SocketCloseError(await subscription.close_code)


async def _send_frames(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                frame = await subscription.frames.get()
        except TimeoutError:
            frame = HeartbeatFrame().model_dump_json()
        await websocket.send_text(frame)


async def _receive_frames(
    websocket: WebSocket, subscription: Subscription, handler: FrameHandler
) -> None:
    """Handle one frame at a time, which keeps a client's messages in order."""
    arrival_times: deque[float] = deque(maxlen=MAX_FRAME_COUNT_PER_MINUTE)
    while True:
        frame = await _receive_frame(websocket, handler.locale)
        now = time.monotonic()
        if len(arrival_times) == arrival_times.maxlen and now - arrival_times[0] < 60:
            reason = RATE_LIMITED.render(handler.locale, minutes=1)
            raise SocketCloseError(CloseCode.LIMIT_EXCEEDED, reason)
        arrival_times.append(now)
        if error_frame := await run_in_threadpool(handler.handle_frame, frame):
            subscription.enqueue_frame(error_frame.model_dump_json())


async def _receive_first_frame(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return await _receive_frame(websocket, Locale.EN)
    except TimeoutError:
        raise SocketCloseError(CloseCode.AUTHENTICATION_TIMEOUT) from None


async def _receive_frame(websocket: WebSocket, locale: Locale) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    frame: str | None = message.get("text")
    if frame is None:
        raise SocketCloseError(CloseCode.UNSUPPORTED_DATA)
    if len(frame.encode()) > MAX_FRAME_BYTES:
        raise SocketCloseError(CloseCode.FRAME_TOO_LARGE, BODY_TOO_LARGE.render(locale))
    return frame


async def _close_socket(websocket: WebSocket, error: SocketCloseError) -> None:
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    # A client that has stopped reading never takes the close frame either.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(error.code, error.reason)
