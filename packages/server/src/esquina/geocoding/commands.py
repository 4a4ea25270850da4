"""The `esquina gazetteer` commands."""

from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from esquina.core.database import connect_database
from esquina.geocoding.loading.bundled import has_census_streets, load_bundled_gazetteer
from esquina.geocoding.loading.census import import_census_streets
from esquina.geocoding.loading.census_file import CensusFileError

_PROGRESS_INTERVAL_RECORDS = 25_000

gazetteer_cli = typer.Typer(help="Load the data that search uses.", no_args_is_help=True)


@gazetteer_cli.command("load")
def load_gazetteer() -> None:
    """Load the bundled gazetteer. Imported Census streets are kept."""
    with connect_database() as engine, Session(engine) as session, session.begin():
        load_bundled_gazetteer(session)
        street_source = "imported Census" if has_census_streets(session) else "bundled, approximate"
    typer.echo(f"Loaded the gazetteer. Search uses the {street_source} streets.")


@gazetteer_cli.command("import")
def import_gazetteer(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace all streets with those of FILE, the Census's tl_<year>_06037_edges.zip."""
    try:
        with connect_database() as engine, Session(engine) as session, session.begin():
            counts = import_census_streets(session, file, _print_progress)
    except CensusFileError as error:
        typer.echo(f"Error: {error}. The gazetteer is unchanged.", err=True)
        raise typer.Exit(1) from error
    typer.echo(
        f"Import complete. Streets: {counts.street_count:,}. "
        f"Intersections: {counts.intersection_count:,}."
    )


def _print_progress(read_count: int, record_count: int) -> None:
    if read_count % _PROGRESS_INTERVAL_RECORDS == 0 or read_count == record_count:
        typer.echo(f"Read {read_count:,} of {record_count:,} edges.")
