from datetime import datetime
from uuid import UUID, uuid4

from authlib.oidc.core import AuthorizationCodeMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.clock import get_now
from esquina.core.database import Model

OPENID_SCOPE = "openid"


class AuthSession(Model):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SignInCode(Model):
    """An emailed code. It holds no address, so an unfinished sign-in stores no personal data."""

    __tablename__ = "sign_in_codes"

    lookup_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthorizationCode(Model, AuthorizationCodeMixin):
    """The OAuth code that the browser hands to the app."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    redirect_uri: Mapped[str]
    nonce: Mapped[str]
    code_challenge: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return OPENID_SCOPE

    def get_nonce(self) -> str:
        return self.nonce

    def get_auth_time(self) -> int:
        return int(self.created_at.timestamp())
