from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    """Apply every revision up to `revision`, in one transaction."""
    config = Config()
    config.set_main_option("script_location", "esquina:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, revision)
