"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path

from authlib.common.security import is_secure_transport
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and gazetteer commands need."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str
    public_url: str
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path
    operator_email: str
    oauth_redirect_uris: list[str] = Field(default=["org.esquina.auth:/callback"])

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        """Fail at startup, since Authlib would otherwise refuse every sign-in."""
        if not is_secure_transport(public_url):
            raise ValueError("PUBLIC_URL must start with https:// unless its host is loopback")
        return public_url
