"""Composition root of the `esquina` command."""

import json
from pathlib import Path

import typer

from esquina.app import create_unconfigured_app
from esquina.core.database import create_database_engine
from esquina.core.settings import DatabaseSettings
from esquina.geocoding.commands import gazetteer_cli
from esquina.migrations.runner import upgrade_database

cli = typer.Typer(
    help="Operate an Esquina server.", no_args_is_help=True, pretty_exceptions_enable=False
)
cli.add_typer(gazetteer_cli, name="gazetteer")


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
