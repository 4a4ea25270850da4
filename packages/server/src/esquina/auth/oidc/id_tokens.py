"""Issues and verifies ID tokens. Both happen in this server, so their key is never published."""

from typing import Any

from authlib.oauth2.rfc6749 import InvalidRequestError, OAuth2Request
from authlib.oidc.core import CodeIDToken, OpenIDCode, UserInfo
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from joserfc import jwt
from joserfc.jwk import OKPKey
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from esquina.auth.hashing import compute_keyed_hash
from esquina.auth.models import AuthorizationCode
from esquina.auth.oidc.client import CLIENT_ID, MobileClient
from esquina.core.settings import Settings
from esquina.users.models import User

_ALGORITHM = "Ed25519"
_MAX_NONCE_LENGTH = 256


class IdTokenExtension(OpenIDCode[MobileClient, User, AuthorizationCode]):
    def __init__(self, session: Session, settings: Settings) -> None:
        super().__init__(require_nonce=True)
        self._session = session
        self._settings = settings

    def exists_nonce(self, nonce: str, request: OAuth2Request[MobileClient, User]) -> bool:
        if len(nonce) > _MAX_NONCE_LENGTH or not nonce.isprintable():
            raise InvalidRequestError("Invalid 'nonce' in request.")
        return self._session.scalars(select(exists().where(AuthorizationCode.nonce == nonce))).one()

    def get_client_algorithm(self, client: MobileClient) -> str:
        return _ALGORITHM

    def get_client_claims(self, client: MobileClient) -> dict[str, Any]:
        return {"iss": self._settings.public_url}

    def generate_user_info(self, user: User, scope: str, claims: dict[str, Any] | None) -> UserInfo:
        return UserInfo(sub=user.auth_subject)


def derive_signing_key(settings: Settings) -> OKPKey:
    seed = bytes.fromhex(compute_keyed_hash(settings, "id-token-key"))
    return OKPKey.import_key(Ed25519PrivateKey.from_private_bytes(seed))


def verify_id_token(settings: Settings, id_token: str, nonce: str) -> str:
    """Return the subject of `id_token`, or raise `JoseError`."""
    token = jwt.decode(id_token, derive_signing_key(settings), [_ALGORITHM])
    claims = CodeIDToken(
        token.claims,
        token.header,
        options={"iss": {"value": settings.public_url}},
        params={"client_id": CLIENT_ID, "nonce": nonce},
    )
    claims.validate()
    return str(claims["sub"])
