"""Development settings. None needs a value; environment variables override the defaults."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

from esquina.core.settings import Settings

DATA_ROOT_DIRECTORY = Path(__file__).parents[1] / ".data"


class DevEnvironment(BaseSettings):
    database_url: str = "postgresql:///esquina_dev"
    # Large enough that no request waits for a connection: the pool's timeout uses wall time,
    # so moving the development clock would expire it at once.
    database_pool_size: int = 20
    api_port: int = 8000
    preview_port: int = 5173
    redis_port: int = 6380

    @property
    def database_name(self) -> str:
        return str(make_url(self.database_url).database)

    @property
    def data_directory(self) -> Path:
        """Holds the files that belong with the database: photos and the clock offset."""
        return DATA_ROOT_DIRECTORY / self.database_name


def create_dev_settings(environment: DevEnvironment) -> Settings:
    settings = Settings(
        _env_file=None,
        database_url=environment.database_url,
        database_pool_size=environment.database_pool_size,
        redis_url=f"redis://127.0.0.1:{environment.redis_port}/0",
        public_url=f"http://localhost:{environment.api_port}",
        secret_key=SecretStr("development-only-key-that-protects-nothing"),
        photo_directory=environment.data_directory / "photos",
        operator_email="operator@example.org",
    )
    settings.oauth_redirect_uris += [
        f"http://{host}:{environment.preview_port}/auth-callback.html"
        for host in ("localhost", "127.0.0.1")
    ]
    return settings
