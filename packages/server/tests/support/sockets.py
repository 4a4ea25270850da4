"""An API instance on a loopback port, and a WebSocket client for it."""

import json
import socket
from contextlib import contextmanager
from threading import Thread
from uuid import uuid4

import pytest
import uvicorn
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.servers import wait_until

RECEIVE_TIMEOUT_SECONDS = 20


@contextmanager
def run_socket_server(app):
    """Serve `app` from a thread, and yield the URL of its socket."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def connect_socket(url):
    with connect(url, proxy=None, compression=None, close_timeout=1) as connection:
        yield SocketClient(connection)


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    def authenticate(self, user):
        self.send_frame("authenticate", token=user.token)
        assert self.receive_frame()["type"] == "ready"

    def send_frame(self, frame_type, **fields):
        self.connection.send(json.dumps({"type": frame_type, **fields}))

    def receive_frame(self, frame_type=None):
        """Return the next frame, or the next one of `frame_type`."""
        while True:
            frame = json.loads(self.connection.recv(RECEIVE_TIMEOUT_SECONDS))
            if frame_type in (None, frame["type"]):
                return frame

    def drain_frames(self):
        """Return once the server, which keeps their order, has handled every frame sent so far."""
        marker_id = str(uuid4())
        self.send_frame("unknown", id=marker_id)
        while self.receive_frame("error")["messageId"] != marker_id:
            pass

    def receive_close_code(self):
        return self.receive_close_frame().code

    def receive_close_frame(self):
        """Fails if another frame comes first."""
        with pytest.raises(ConnectionClosed) as closure:
            self.receive_frame()
        return closure.value.rcvd
