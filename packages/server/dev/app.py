"""The development API: `uvicorn dev.app:create_dev_app --factory`."""

from functools import partial

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from jinja2 import ChoiceLoader, PackageLoader, PrefixLoader

from dev import fake_clock, fake_mailer, fake_push_gateway, logins
from dev.seed import router as seed_router
from dev.settings import DevEnvironment, create_dev_settings
from esquina.app import create_app
from esquina.core.memory import configure_garbage_collector


def create_dev_app() -> FastAPI:
    environment = DevEnvironment()
    settings = create_dev_settings(environment)
    app = create_app(
        settings, fake_push_gateway.FakePushGateway(settings), fake_mailer.FakeMailer(settings)
    )
    app.state.clock = fake_clock.FakeClock(environment.data_directory)
    app.state.clock.apply_saved_offset()
    for module in (fake_clock, fake_mailer, fake_push_gateway, logins, seed_router):
        app.include_router(module.router)
    app.mount("/dev/static", StaticFiles(packages=[("dev", "static")]))
    _add_dev_templates(app)
    configure_garbage_collector()
    return app


def _add_dev_templates(app: FastAPI) -> None:
    """A template in `dev/templates` replaces the product's, and extends it as `product/NAME`."""
    templates = app.state.templates
    templates.loader = ChoiceLoader(
        [PackageLoader("dev"), PrefixLoader({"product": templates.loader}), templates.loader]
    )
    templates.globals.update(
        test_logins=logins.TEST_LOGINS,
        list_recorded_mails=partial(fake_mailer.list_recorded_mails, app.state.runtime),
    )
