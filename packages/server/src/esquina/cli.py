"""Composition root of the `esquina` command."""

import json
from pathlib import Path

import typer

from esquina.app import create_unconfigured_app
from esquina.core.database import connect_database
from esquina.geocoding.commands import gazetteer_cli
from esquina.migrations.runner import upgrade_database
from esquina.moderation.commands import accounts_cli, reports_cli
from esquina.processes import processes_cli
from esquina.production import create_production_runtime

cli = typer.Typer(
    help="Operate an Esquina server.",
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    context_settings={"obj": create_production_runtime},
)
cli.add_typer(processes_cli)
cli.add_typer(gazetteer_cli, name="gazetteer")
cli.add_typer(reports_cli, name="reports")
cli.add_typer(accounts_cli, name="accounts")


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to this release's schema."""
    with connect_database() as engine:
        upgrade_database(engine)
    typer.echo("The database schema is up to date.")


@cli.command("openapi")
def write_openapi_document(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(create_unconfigured_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
