"""`esquina serve`, `esquina worker` and `esquina beat`, the processes of a production server."""

import os
import sys
from importlib.metadata import version
from tempfile import TemporaryFile
from typing import Annotated

import structlog
import typer
from celery.signals import setup_logging
from sqlalchemy.orm import Session

from esquina.core.database import connect_database
from esquina.core.logs import configure_logging
from esquina.core.settings import Settings, validate_environment
from esquina.core.smtp_mailer import SmtpSettings
from esquina.geocoding.loading.bundled import is_gazetteer_loaded
from esquina.migrations.runner import is_schema_current
from esquina.production import create_production_worker

logger = structlog.get_logger()

# Above the app's own frame limit, and far below the 16 MiB that uvicorn buffers by default.
MAX_BUFFERED_FRAME_BYTES = 64 * 1024
# Longer than a proxy keeps an idle connection, so that it never reuses one that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 15
# Pushes go on while the three mail tasks wait for a slow SMTP server.
DEFAULT_WORKER_CONCURRENCY = 4

UVICORN_OPTIONS = [
    # With uvloop, the slowest requests of `benchmark concurrency` waited longer.
    "--loop=asyncio",
    f"--ws-max-size={MAX_BUFFERED_FRAME_BYTES}",
    # Compression keeps a zlib context for each socket.
    "--ws-per-message-deflate=false",
    f"--timeout-keep-alive={KEEP_ALIVE_TIMEOUT_SECONDS}",
    f"--timeout-graceful-shutdown={SHUTDOWN_TIMEOUT_SECONDS}",
    "--log-level=warning",
    "--no-access-log",
    "--no-server-header",
]

_APP_FACTORY = "esquina.production:create_production_app"

processes_cli = typer.Typer()


@processes_cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    process_count: Annotated[int, typer.Option("--processes", min=1, help="One per core.")] = 2,
) -> None:
    """Serve the API and its socket over plain HTTP, for a TLS proxy."""
    validate_environment(Settings, SmtpSettings)
    settings = Settings()
    _validate_photo_directory(settings)
    _validate_database()
    _start_logging("api")
    options = [
        "--factory",
        f"--host={host}",
        f"--port={port}",
        f"--workers={process_count}",
        f"--forwarded-allow-ips={settings.trusted_proxies}",
        *UVICORN_OPTIONS,
    ]
    # Under `uvicorn.run`, each new process would import this whole CLI before it could answer the
    # supervisor's health check, and on a busy host be killed for that.
    os.execv(sys.executable, [sys.executable, "-m", "uvicorn", _APP_FACTORY, *options])


@processes_cli.command("worker")
def run_worker(
    concurrency: Annotated[
        int, typer.Option(min=1, help="The number of tasks that run at once.")
    ] = DEFAULT_WORKER_CONCURRENCY,
) -> None:
    """Run the background tasks: matching, notifications, mail and expiry."""
    validate_environment(Settings, SmtpSettings)
    _validate_database()
    # Workers share no state, so they need none of Celery's messages between workers.
    options = ["--without-gossip", "--without-mingle", "--without-heartbeat"]
    _run_celery("worker", f"--concurrency={concurrency}", *options)


@processes_cli.command("beat")
def run_beat() -> None:
    """Schedule the periodic tasks. Run exactly one."""
    validate_environment(Settings, SmtpSettings)
    # This scheduler keeps no file, which a crash could corrupt.
    _run_celery("beat", "--scheduler=celery.beat:Scheduler")


def _run_celery(command: str, *options: str) -> None:
    _start_logging(command)
    # Celery replaces the logging configuration unless this signal has a receiver.
    setup_logging.connect(lambda **_: None, weak=False)
    create_production_worker().start(["--quiet", command, *options])


def _start_logging(process_name: str) -> None:
    configure_logging()
    logger.info("process_starting", process=process_name, version=version("esquina"))


def _validate_database() -> None:
    with connect_database() as engine, Session(engine) as session:
        if not is_schema_current(engine):
            raise SystemExit("The database schema is not this release's. Run `esquina migrate`.")
        if not is_gazetteer_loaded(session):
            raise SystemExit("The gazetteer is empty. Run `esquina gazetteer load`.")


def _validate_photo_directory(settings: Settings) -> None:
    try:
        settings.photo_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=settings.photo_directory).close()
    except OSError as error:
        raise SystemExit(f"PHOTO_DIRECTORY is not writable: {error.strerror}.") from None
