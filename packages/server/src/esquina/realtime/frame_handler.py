"""Runs a client's frames through the same services as the REST routes."""

from contextlib import suppress
from uuid import UUID

from pydantic import ValidationError

from esquina.auth.dependencies import Caller
from esquina.auth.sessions import decode_session_token
from esquina.core.database import DATABASE_UNAVAILABLE_ERRORS
from esquina.core.errors import INVALID_VALUE, SERVICE_UNAVAILABLE, ApiError
from esquina.core.i18n import Locale
from esquina.core.runtime import Runtime
from esquina.core.schemas import Schema
from esquina.core.validation import convert_validation_error
from esquina.messages.service import MESSAGE_RATE_LIMIT, send_message
from esquina.realtime.errors import CloseCode, SocketCloseError
from esquina.realtime.schemas import (
    AuthenticateFrame,
    ClientFrame,
    ErrorFrame,
    LocationUpdateFrame,
    MessageSendFrame,
)
from esquina.rides.locations import update_driver_location


class _FrameId(Schema):
    id: UUID


class FrameHandler:
    """Its methods block on the database, so the connection calls them in a thread."""

    def __init__(self, runtime: Runtime, first_frame: str) -> None:
        try:
            token = AuthenticateFrame.model_validate_json(first_frame).token
            self.auth_session_id = decode_session_token(runtime.settings, token)
        except (ValidationError, ApiError):
            raise SocketCloseError(CloseCode.UNAUTHENTICATED) from None
        self._caller = Caller(runtime, self.auth_session_id)
        self.locale = Locale.EN

    def verify_session(self) -> UUID:
        """Return the user's ID, or close the socket if the session is revoked."""
        try:
            with self._caller.begin_transaction() as (_, user):
                self.locale = user.locale
                return user.id
        except ApiError:
            raise SocketCloseError(CloseCode.UNAUTHENTICATED) from None
        except DATABASE_UNAVAILABLE_ERRORS:
            raise SocketCloseError(CloseCode.TRY_AGAIN_LATER) from None

    def handle_frame(self, frame_json: str) -> ErrorFrame | None:
        """Return the refusal, if any. A success is confirmed by the event that it publishes."""
        try:
            self._execute_frame(ClientFrame.model_validate_json(frame_json))
        except ValidationError as validation_error:
            details = validation_error.errors()[0]
            error = convert_validation_error(details, details["loc"][1:])
        except ApiError as api_error:
            error = api_error
        except DATABASE_UNAVAILABLE_ERRORS:
            return self._build_error_frame(frame_json, ApiError(SERVICE_UNAVAILABLE))
        else:
            return None
        # The user can have changed language, or signed out, since the socket opened.
        self.verify_session()
        return self._build_error_frame(frame_json, error)

    def _execute_frame(self, frame: ClientFrame) -> None:
        match frame.root:
            case MessageSendFrame() as draft:
                with self._caller.begin_transaction(MESSAGE_RATE_LIMIT) as (session, user):
                    send_message(session, user, draft)
            case LocationUpdateFrame() as point:
                with self._caller.begin_transaction() as (session, user):
                    update_driver_location(session, user, point)
            case AuthenticateFrame():
                raise ApiError(INVALID_VALUE, "type")

    def _build_error_frame(self, frame_json: str, error: ApiError) -> ErrorFrame:
        error_frame = ErrorFrame(error=error.build_body(self.locale))
        with suppress(ValidationError):
            error_frame.message_id = _FrameId.model_validate_json(frame_json).id
        return error_frame
