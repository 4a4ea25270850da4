"""The app, which is the issuer's only client. It is public, so it has no secret."""

from dataclasses import dataclass

from authlib.oauth2.rfc6749 import ClientMixin

from esquina.auth.models import OPENID_SCOPE

CLIENT_ID = "esquina-mobile"


@dataclass(frozen=True)
class MobileClient(ClientMixin):
    redirect_uris: list[str]

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str | None:
        return OPENID_SCOPE if scope == OPENID_SCOPE else None

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_client_secret(self, client_secret: str) -> bool:
        return False

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"
