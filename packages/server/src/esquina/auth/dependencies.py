"""The dependency that every signed-in route takes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItem
from sqlalchemy.orm import Session

from esquina.auth.errors import UNAUTHENTICATED
from esquina.auth.sessions import decode_session_token, get_session_user
from esquina.core.errors import ApiError
from esquina.core.runtime import CurrentRuntime, Runtime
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
        with self.runtime.begin_transaction() as session:
            user = get_session_user(session, self.auth_session_id)
            if rate_limit:
                self.runtime.rate_limiter.enforce_limit_if_available(rate_limit, user.id)
            yield session, user


async def get_caller(
    runtime: CurrentRuntime,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise ApiError(UNAUTHENTICATED)
    return Caller(runtime, decode_session_token(runtime.settings, credentials.credentials))


CurrentCaller = Annotated[Caller, Depends(get_caller)]
