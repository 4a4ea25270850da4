"""Configuration, read from environment variables and an optional `.env` file."""

from pathlib import Path

from pydantic import Field, SecretStr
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
