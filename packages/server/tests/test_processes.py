import pytest
import uvicorn
from fastapi.testclient import TestClient
from limits import RateLimitItemPerHour
from typer.testing import CliRunner

from dev.servers import create_temporary_database, find_free_port
from esquina.auth import sign_in_codes
from esquina.cli import cli
from tests.support.sign_in import SignInFlow
from tests.support.smtp import run_smtp_server


@pytest.fixture(autouse=True)
def environment(runtime, monkeypatch, tmp_path):
    """A complete production environment, in a directory without a `.env` file."""
    settings = runtime.settings
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": settings.public_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PHOTO_DIRECTORY": str(tmp_path / "photos"),
        "OPERATOR_EMAIL": settings.operator_email,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "no-reply@example.org",
    }
    monkeypatch.chdir(tmp_path)
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture(autouse=True)
def uvicorn_configs(monkeypatch, log_output):
    """Receives the configuration with which `esquina serve` would start listening."""
    configs = []
    monkeypatch.setattr(
        uvicorn, "run", lambda app, **options: configs.append(uvicorn.Config(app, **options))
    )
    return configs


@pytest.fixture
def send_code(environment, uvicorn_configs, monkeypatch):
    """Request a sign-in code from the production app, which allows one per IP address."""
    monkeypatch.setattr(sign_in_codes, "IP_ADDRESS_LIMIT", RateLimitItemPerHour(1))
    CliRunner().invoke(cli, ["serve"], catch_exceptions=False)
    [config] = uvicorn_configs
    config.load()

    def send(peer_address, forwarded_address):
        headers = {"X-Forwarded-For": forwarded_address}
        client = TestClient(config.loaded_app, client=(peer_address, 1), headers=headers)
        return SignInFlow(client).send_code().status_code

    with run_smtp_server(int(environment["SMTP_PORT"])):
        yield send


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


def test_unreachable_database_is_reported_in_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/esquina")

    [line] = read_refusal("migrate")

    assert line.startswith("Cannot connect to DATABASE_URL: ")


def test_sign_in_limit_counts_each_address_that_the_proxy_forwards(send_code):
    statuses = [send_code("127.0.0.1", f"192.0.2.{host}") for host in (1, 2, 2)]

    assert statuses == [200, 200, 429]


def test_forwarded_address_from_another_peer_is_ignored(send_code):
    statuses = [send_code("198.51.100.1", f"192.0.2.{host}") for host in (1, 2)]

    assert statuses == [200, 429]
