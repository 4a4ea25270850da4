"""The dependency that every signed-in route takes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItem
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from sqlalchemy.orm.exc import StaleDataError

from esquina.auth.errors import UNAUTHENTICATED
from esquina.auth.sessions import decode_session_token, get_session_user
from esquina.core.errors import NOT_FOUND, ApiError
from esquina.core.runtime import CurrentRuntime, Runtime
from esquina.users.locks import CALLER_ID_KEY, CallerRemovedError
from esquina.users.models import User

_bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Caller:
    """The sender of a request whose token has a valid signature."""

    runtime: Runtime
    auth_session_id: UUID

    @contextmanager
    def begin_transaction(
        self, rate_limit: RateLimitItem | None = None
    ) -> Iterator[tuple[Session, User]]:
        """Open the request's transaction and load its user; a revoked session raises a 401."""
        with self._handle_account_removal(), self.runtime.begin_transaction() as session:
            user = get_session_user(session, self.auth_session_id)
            session.info[CALLER_ID_KEY] = user.id
            if rate_limit:
                self.runtime.rate_limiter.enforce_limit_if_available(rate_limit, user.id)
            yield session, user

    @contextmanager
    def _handle_account_removal(self) -> Iterator[None]:
        """Turn a race with an account's removal into a 401 if it is the caller's, else a 404."""
        try:
            yield
        except (CallerRemovedError, IntegrityError, StaleDataError) as error:
            if isinstance(error, IntegrityError) and not isinstance(
                error.orig, ForeignKeyViolation
            ):
                raise
            with self.runtime.begin_transaction() as session:
                get_session_user(session, self.auth_session_id)
            raise ApiError(NOT_FOUND) from error


async def get_caller(
    runtime: CurrentRuntime,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise ApiError(UNAUTHENTICATED)
    return Caller(runtime, decode_session_token(runtime.settings, credentials.credentials))


CurrentCaller = Annotated[Caller, Depends(get_caller)]
