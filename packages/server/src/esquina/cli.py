"""Composition root of the `esquina` command."""

import json
from pathlib import Path

import typer

from esquina.app import create_unconfigured_app
from esquina.core.database import create_database_engine
from esquina.core.runtime import Runtime
from esquina.core.settings import DatabaseSettings, Settings
from esquina.core.smtp_mailer import SmtpMailer, SmtpSettings
from esquina.geocoding.commands import gazetteer_cli
from esquina.migrations.runner import upgrade_database
from esquina.moderation.commands import accounts_cli, reports_cli
from esquina.notifications.redis_push_gateway import RedisPushGateway


def create_runtime() -> Runtime:
    settings = Settings()
    return Runtime(settings, RedisPushGateway(settings), SmtpMailer(SmtpSettings()))


cli = typer.Typer(
    help="Operate an Esquina server.",
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    context_settings={"obj": create_runtime},
)
cli.add_typer(gazetteer_cli, name="gazetteer")
cli.add_typer(reports_cli, name="reports")
cli.add_typer(accounts_cli, name="accounts")


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to this release's schema."""
    upgrade_database(create_database_engine(DatabaseSettings()))
    typer.echo("The database schema is up to date.")


@cli.command("openapi")
def write_openapi_document(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(create_unconfigured_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
