"""Composition root of the API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from esquina.auth.router import router as auth_router
from esquina.auth.sign_in_pages import router as sign_in_pages_router
from esquina.core.body_limit import add_body_limit
from esquina.core.error_handlers import add_error_handlers
from esquina.core.errors import ErrorBody
from esquina.core.mail import Mailer
from esquina.core.push import PushGateway
from esquina.core.runtime import Runtime
from esquina.core.settings import Settings
from esquina.core.templates import create_template_environment
from esquina.geocoding.router import router as geocoding_router
from esquina.health.router import router as health_router
from esquina.matching.router import router as matching_router
from esquina.messages.router import router as messages_router
from esquina.moderation.router import router as moderation_router
from esquina.notifications.router import router as notifications_router
from esquina.pages.router import router as pages_router
from esquina.realtime.event_listener import run_event_listener
from esquina.realtime.router import router as realtime_router
from esquina.ride_requests.router import router as ride_requests_router
from esquina.rides.router import router as rides_router
from esquina.trips.router import router as trips_router
from esquina.users.router import router as users_router

ROUTERS: list[APIRouter] = [
    health_router,
    auth_router,
    sign_in_pages_router,
    pages_router,
    users_router,
    moderation_router,
    geocoding_router,
    trips_router,
    matching_router,
    ride_requests_router,
    rides_router,
    notifications_router,
    messages_router,
    realtime_router,
]


def create_app(settings: Settings, push_gateway: PushGateway, mailer: Mailer) -> FastAPI:
    app = create_unconfigured_app()
    app.state.runtime = Runtime(settings, push_gateway, mailer)
    app.state.templates = create_template_environment()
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
    add_body_limit(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("esquina", "static")]))
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_listener(app.state.runtime.settings) as event_listener:
        app.state.event_listener = event_listener
        yield
    app.state.runtime.close()
