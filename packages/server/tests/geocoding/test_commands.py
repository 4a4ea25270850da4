"""`esquina gazetteer`, which commits, and so runs on a database of its own."""

import shutil
from zipfile import ZipFile

import psycopg
import pytest
import shapefile
from typer.testing import CliRunner

from dev.edges_file import Edge, write_edges_file
from dev.servers import create_temporary_database
from esquina.cli import cli
from esquina.core.geometry import Point

NODE = Point(34.02, -118.47)
OLD_EDGES = [Edge("Heron Blvd", [NODE, Point(34.019, -118.47)])]
NEW_EDGES = [
    Edge("Quail St", [NODE, Point(34.021, -118.47)], ("101", "199")),
    Edge("Wren Ave", [NODE, Point(34.02, -118.469)]),
]


@pytest.fixture(scope="module")
def command_database_url():
    with create_temporary_database() as url:
        CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": url}, catch_exceptions=False)
        yield url


@pytest.fixture
def run_command(command_database_url):
    runner = CliRunner(env={"DATABASE_URL": command_database_url})
    return lambda *arguments: runner.invoke(cli, ["gazetteer", *map(str, arguments)])


@pytest.fixture
def list_street_names(command_database_url):
    def list_names():
        with psycopg.connect(command_database_url) as connection:
            return [name for (name,) in connection.execute("SELECT name FROM streets ORDER BY 1")]

    return list_names


@pytest.fixture
def edges_path(tmp_path):
    return write_edges_file(tmp_path / "edges.zip", NEW_EDGES)


def write_other_county(path):
    write_edges_file(path, NEW_EDGES, fips_code="06059")


def write_other_layer(path):
    directory = path.parent / "place"
    with shapefile.Writer(directory / "place", shapefile.POINT) as writer:
        writer.field("NAME", "C")
        writer.point(NODE.lng, NODE.lat)
        writer.record("Santa Monica")
    shutil.make_archive(path.with_suffix(""), "zip", directory)


def write_no_streets(path):
    write_edges_file(path, [Edge("Ballona Crk", OLD_EDGES[0].path, feature_class="H3010")])


def truncate_archive(path):
    path.write_bytes(path.read_bytes()[:-100])


def truncate_member(path, suffix):
    with ZipFile(path) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    with ZipFile(path, "w") as archive:
        for name, content in members.items():
            archive.writestr(name, content[:-40] if name.endswith(suffix) else content)


INVALID_FILES = pytest.mark.parametrize(
    ("damage_file", "expected_message"),
    [
        (write_other_county, "is for county 06059; expected 06037"),
        (write_other_layer, "is not the EDGES layer"),
        (write_no_streets, "has no named streets"),
        (truncate_archive, "is truncated or corrupt"),
        (lambda path: truncate_member(path, ".shp"), "is truncated or corrupt"),
        (lambda path: truncate_member(path, ".dbf"), "is truncated or corrupt"),
    ],
)


def test_import_commits_streets(run_command, edges_path, list_street_names):
    run_command("import", edges_path)

    assert list_street_names() == ["Quail St", "Wren Ave"]


def test_import_prints_progress_and_counts(run_command, edges_path):
    assert run_command("import", edges_path).output.splitlines() == [
        "Read 2 of 2 edges.",
        "Import complete. Streets: 2. Intersections: 1.",
    ]


def test_load_reports_that_census_streets_stay(run_command, edges_path):
    run_command("import", edges_path)

    assert "Search uses the imported Census streets" in run_command("load").output


@INVALID_FILES
def test_import_of_invalid_file_names_cause_and_keeps_old_streets(
    run_command, edges_path, list_street_names, damage_file, expected_message
):
    run_command("import", write_edges_file(edges_path.with_name("old.zip"), OLD_EDGES))
    damage_file(edges_path)

    result = run_command("import", edges_path)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert list_street_names() == ["Heron Blvd"]
