"""Adapts Authlib's framework-neutral `AuthorizationServer` to one database transaction."""

import secrets
from collections.abc import Mapping
from datetime import timedelta
from typing import Any, NamedTuple

from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, AuthorizationServer, OAuth2Request
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc6750 import BearerTokenGenerator
from authlib.oauth2.rfc7636 import CodeChallenge
from authlib.oidc.core import AuthorizationSessionMixin
from joserfc.jwk import OKPKey
from sqlalchemy.orm import Session

from esquina.auth.hashing import compute_keyed_hash
from esquina.auth.models import OPENID_SCOPE, AuthorizationCode
from esquina.auth.oidc.client import CLIENT_ID, MobileClient
from esquina.auth.oidc.id_tokens import IdTokenExtension, derive_signing_key
from esquina.core.clock import get_now
from esquina.core.settings import Settings
from esquina.users.models import User

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


class IssuerRequest(OAuth2Request[MobileClient, User]):
    def __init__(self, settings: Settings, parameters: Mapping[str, str]) -> None:
        # Authlib requires HTTPS, which ends at the proxy, so it is given the public URL.
        super().__init__("POST", settings.public_url)
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def args(self) -> Mapping[str, str]:
        return {}

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


class IssuerResponse(NamedTuple):
    body: dict[str, Any]
    headers: dict[str, str]


class BrowserSession(AuthorizationSessionMixin):
    """The browser keeps no cookie, so `user` is only someone who has just entered their code."""

    def __init__(self, user: User | None) -> None:
        super().__init__()
        self._user = user
        self._timestamp = get_now().timestamp()

    def get_user(self) -> User | None:
        return self._user

    def get_request_time(self, request: OAuth2Request[MobileClient, User]) -> float:
        return self._timestamp

    def get_interaction_time(
        self, request: OAuth2Request[MobileClient, User], interaction: str
    ) -> float | None:
        return self._timestamp if self._user else None


class Issuer(AuthorizationServer[MobileClient, User, IssuerResponse]):
    # An invalid request is refused before anybody types an address into it.
    defer_anonymous_errors = False

    def __init__(self, session: Session, settings: Settings) -> None:
        super().__init__(scopes_supported=[OPENID_SCOPE])
        self.session = session
        self.settings = settings
        self.register_grant(_CodeGrant, [_S256CodeChallenge(), IdTokenExtension(session, settings)])
        self.register_token_generator(
            "default", BearerTokenGenerator(lambda **_: secrets.token_urlsafe())
        )

    def query_client(self, client_id: str) -> MobileClient | None:
        return MobileClient(self.settings.oauth_redirect_uris) if client_id == CLIENT_ID else None

    def resolve_jwks(self) -> OKPKey:
        return derive_signing_key(self.settings)

    def create_oauth2_request(self, request: IssuerRequest) -> IssuerRequest:
        return request

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> IssuerResponse:
        return IssuerResponse(body if isinstance(body, dict) else {}, dict(headers))

    def save_token(self, token: dict[str, Any], request: OAuth2Request[MobileClient, User]) -> None:
        """The access token is discarded: the app gets a session token for the ID token."""

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Nothing subscribes to Authlib's signals."""


class _S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012

    def get_authorization_code_challenge_method(self, authorization_code: AuthorizationCode) -> str:
        return "S256"


class _CodeGrant(AuthorizationCodeGrant[MobileClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    server: Issuer

    def save_authorization_code(
        self, code: str, request: OAuth2Request[MobileClient, User]
    ) -> None:
        self.server.session.add(
            AuthorizationCode(
                code_hash=self._compute_code_hash(code),
                user_id=request.user.id,
                redirect_uri=request.payload.redirect_uri,
                nonce=request.payload.data["nonce"],
                code_challenge=request.payload.data["code_challenge"],
            )
        )

    def query_authorization_code(self, code: str, client: MobileClient) -> AuthorizationCode | None:
        # The lock makes a concurrent redemption wait, and then find the row deleted.
        stored = self.server.session.get(
            AuthorizationCode, self._compute_code_hash(code), with_for_update=True
        )
        is_valid = stored and get_now() < stored.created_at + AUTHORIZATION_CODE_LIFETIME
        return stored if is_valid else None

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        self.server.session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User | None:
        return self.server.session.get(User, authorization_code.user_id)

    def _compute_code_hash(self, code: str) -> str:
        return compute_keyed_hash(self.server.settings, "authorization-code", code)
