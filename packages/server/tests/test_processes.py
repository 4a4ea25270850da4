import os

import pytest
from typer.testing import CliRunner

from dev.servers import create_temporary_database, find_free_port
from esquina.cli import cli
from tests.support.production import build_environment


@pytest.fixture(autouse=True)
def set_environment(settings, monkeypatch, tmp_path):
    """A complete production environment, in a directory without a `.env` file."""
    monkeypatch.chdir(tmp_path)
    for name, value in build_environment(settings, find_free_port()).items():
        monkeypatch.setenv(name, value)


@pytest.fixture(autouse=True)
def forbid_exec(monkeypatch):
    monkeypatch.setattr(os, "execv", lambda *_: pytest.fail("`esquina serve` did not refuse"))


def read_refusal(*arguments):
    result = CliRunner().invoke(cli, arguments, catch_exceptions=False)
    assert result.exit_code == 1
    return result.output.splitlines()


@pytest.mark.parametrize("command", ["serve", "worker", "beat"])
def test_process_refuses_to_start_with_one_line_per_missing_setting(command, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "")
    monkeypatch.delenv("SMTP_HOST")

    assert read_refusal(command) == ["SECRET_KEY is not set.", "SMTP_HOST is not set."]


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    assert read_refusal("serve") == ["SECRET_KEY must have at least 32 characters."]


def test_unwritable_photo_directory_is_refused(monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setenv("PHOTO_DIRECTORY", str(tmp_path / "file" / "photos"))

    assert read_refusal("serve") == ["PHOTO_DIRECTORY is not writable: Not a directory."]


def test_unmigrated_database_is_refused(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        [line] = read_refusal("serve")

    assert line.endswith("Run `esquina migrate`.")


def test_database_without_the_gazetteer_is_refused(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        CliRunner().invoke(cli, ["migrate"])
        [line] = read_refusal("serve")

    assert line.endswith("Run `esquina gazetteer load`.")


def test_malformed_operator_email_is_refused(monkeypatch):
    monkeypatch.setenv("OPERATOR_EMAIL", "operator.example.org")

    [line] = read_refusal("serve")

    assert line.startswith("OPERATOR_EMAIL is invalid: ")


def test_unreachable_database_is_reported_in_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/esquina")

    [line] = read_refusal("migrate")

    assert line.startswith("Cannot connect to DATABASE_URL: ")
