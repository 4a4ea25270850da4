from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    """Apply every revision up to `revision`, in one transaction."""
    config = _create_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, revision)


def is_schema_current(engine: Engine) -> bool:
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == ScriptDirectory.from_config(_create_config()).get_current_head()


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "esquina:migrations")
    return config
