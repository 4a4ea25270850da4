from fastapi import APIRouter, HTTPException, WebSocket

from esquina.core.errors import ErrorBody
from esquina.core.runtime import CurrentRuntime
from esquina.realtime.connection import serve_connection
from esquina.realtime.schemas import SocketProtocol

router = APIRouter(tags=["realtime"])


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_connection(websocket, runtime, websocket.app.state.event_listener)


@router.get(
    "/ws",
    status_code=426,
    responses={
        "default": {"model": SocketProtocol, "description": "The frames after the upgrade."}
    },
    response_description="The request is not a WebSocket handshake.",
)
async def open_socket() -> ErrorBody:
    """Upgrade to the event socket, which OpenAPI can describe only as this HTTP operation."""
    raise HTTPException(426, headers={"Upgrade": "websocket"})
