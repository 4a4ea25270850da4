"""Composition root of the API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel

from esquina.core.error_handlers import add_error_handlers
from esquina.core.errors import ErrorBody
from esquina.core.mail import Mailer
from esquina.core.push import PushGateway
from esquina.core.runtime import Runtime
from esquina.core.settings import Settings
from esquina.geocoding.router import router as geocoding_router
from esquina.notifications.router import router as notifications_router

ROUTERS: list[APIRouter] = [
    geocoding_router,
    notifications_router,
]


def create_app(settings: Settings, push_gateway: PushGateway, mailer: Mailer) -> FastAPI:
    app = create_unconfigured_app()
    app.state.runtime = Runtime(settings, push_gateway, mailer)
    return app


def create_unconfigured_app() -> FastAPI:
    """Return the app without a `Runtime`, which is enough to generate its OpenAPI document."""
    app = FastAPI(
        title="Esquina",
        version=version("esquina"),
        lifespan=_manage_lifespan,
        docs=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.runtime.close()
