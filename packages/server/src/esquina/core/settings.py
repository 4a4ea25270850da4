"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path

from authlib.common.security import is_secure_transport
from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    """The subset of settings that migrations and gazetteer commands need."""

    database_url: str = Field(pattern="^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern="^rediss?://")
    public_url: str
    secret_key: SecretStr
    photo_directory: Path
    operator_email: EmailStr
    oauth_redirect_uris: list[str] = Field(default=["org.esquina.auth:/callback"])
    trusted_proxies: str = "127.0.0.1,::1"

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        """Fail at startup, since Authlib would otherwise refuse every sign-in."""
        if not is_secure_transport(public_url):
            raise ValueError("PUBLIC_URL must start with https:// unless its host is loopback")
        return public_url

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
        return secret_key


def validate_environment(*settings_classes: type[EnvironmentSettings]) -> None:
    """Exit with one line for each setting of `settings_classes` that is missing or invalid."""
    problems: list[str] = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as error:
            problems += map(_describe_problem, error.errors())
    if problems:
        raise SystemExit("\n".join(problems))


def _describe_problem(details: ErrorDetails) -> str:
    name = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{name} is not set."
    message = details["msg"].removeprefix("Value error, ").removesuffix(".")
    return f"{message}." if message.startswith(name) else f"{name} is invalid: {message}."
