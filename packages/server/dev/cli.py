"""The `esquina` command with the development settings: `python -m dev.cli reports list`."""

from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.settings import DevEnvironment, create_dev_settings
from esquina.cli import cli
from esquina.core.runtime import Runtime


def create_dev_runtime() -> Runtime:
    environment = DevEnvironment()
    FakeClock(environment.data_directory).apply_saved_offset()
    settings = create_dev_settings(environment)
    return Runtime(settings, FakePushGateway(settings), FakeMailer(settings))


if __name__ == "__main__":
    cli(obj=create_dev_runtime)
