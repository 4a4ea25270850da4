from typing import Annotated

from pydantic import StringConstraints

from esquina.core.schemas import Schema

_OAuthParameter = Annotated[str, StringConstraints(min_length=1, max_length=256)]


class SessionCreate(Schema):
    """The result of the authorization request that the app opened in the browser."""

    code: _OAuthParameter
    code_verifier: _OAuthParameter
    redirect_uri: _OAuthParameter
    nonce: _OAuthParameter


class SessionToken(Schema):
    token: str
