"""One socket's queue of outgoing frames."""

import asyncio
from uuid import UUID

from esquina.realtime.errors import CloseCode

# Above the largest real burst, which is one notification for each match of a new trip.
MAX_QUEUED_FRAME_COUNT = 4096


class Subscription:
    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, frame: str) -> None:
        """Never blocks, so that a slow client delays no other.

        A full queue closes the subscription. The app then reconnects and refetches, which it could
        not know to do if a frame were dropped from an open socket.
        """
        if self.close_code.done():
            return
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
