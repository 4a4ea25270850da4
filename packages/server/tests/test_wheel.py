from contextlib import chdir
from pathlib import Path
from zipfile import ZipFile

import pytest
from poetry.core.masonry.api import build_wheel

PROJECT_DIRECTORY = Path(__file__).parents[1]
SOURCE_DIRECTORY = PROJECT_DIRECTORY / "src"


@pytest.fixture(scope="module")
def wheel(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    with chdir(PROJECT_DIRECTORY):
        file_name = build_wheel(str(output_directory))
    with ZipFile(output_directory / file_name) as archive:
        yield archive


@pytest.mark.parametrize("directory", ["geocoding/data", "migrations", "static", "templates"])
def test_wheel_holds_every_file_that_is_loaded_by_path(wheel, directory):
    expected_names = {
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in (SOURCE_DIRECTORY / "esquina" / directory).rglob("*.*")
        if path.suffix not in ("", ".pyc")
    }

    assert expected_names
    assert expected_names - set(wheel.namelist()) == set()


def test_wheel_holds_no_development_code(wheel):
    top_level_names = {name.split("/")[0] for name in wheel.namelist() if ".dist-info/" not in name}

    assert top_level_names == {"esquina"}


def test_wheel_installs_the_command(wheel):
    [name] = (name for name in wheel.namelist() if name.endswith("/entry_points.txt"))

    assert "esquina=esquina.cli:cli" in wheel.read(name).decode()
