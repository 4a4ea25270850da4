from enum import IntEnum


class CloseCode(IntEnum):
    """Why the server closed a socket. Codes from 4000 are 4000 plus the matching HTTP status."""

    UNSUPPORTED_DATA = 1003
    FRAME_TOO_LARGE = 1009
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408
    LIMIT_EXCEEDED = 4429


class SocketCloseError(Exception):
    """Ends a connection with `code`. `reason` is localized text of at most 123 bytes."""

    def __init__(self, code: CloseCode, reason: str = "") -> None:
        super().__init__(code.name)
        self.code = code
        self.reason = reason
