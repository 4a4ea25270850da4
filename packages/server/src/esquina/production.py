"""Builds the API, the worker and the CLI's runtime from the environment, with the real gateways."""

from celery import Celery
from fastapi import FastAPI

from esquina.app import create_app
from esquina.core.logs import configure_logging
from esquina.core.memory import configure_garbage_collector
from esquina.core.request_log import RequestLogMiddleware
from esquina.core.runtime import Runtime
from esquina.core.settings import Settings, validate_environment
from esquina.core.smtp_mailer import SmtpMailer, SmtpSettings
from esquina.notifications.redis_push_gateway import RedisPushGateway
from esquina.worker import create_worker


def create_production_app() -> FastAPI:
    """Uvicorn calls this once in each API process."""
    configure_logging()
    app = create_app(*_load_dependencies())
    app.add_middleware(RequestLogMiddleware)
    configure_garbage_collector()
    return app


def create_production_worker() -> Celery:
    return create_worker(*_load_dependencies())


def create_production_runtime() -> Runtime:
    return Runtime(*_load_dependencies())


def _load_dependencies() -> tuple[Settings, RedisPushGateway, SmtpMailer]:
    validate_environment(Settings, SmtpSettings)
    settings = Settings()
    return settings, RedisPushGateway(settings), SmtpMailer(SmtpSettings())
