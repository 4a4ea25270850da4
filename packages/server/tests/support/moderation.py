from typer.testing import CliRunner

from esquina.cli import cli
from esquina.core.runtime import Runtime


def run_command(runtime, *arguments, typed_input=None):
    """Run `esquina` on the test database. A command closes its runtime, so it gets a new one."""
    return CliRunner().invoke(
        cli,
        arguments,
        input=typed_input,
        catch_exceptions=False,
        obj=lambda: Runtime(runtime.settings, runtime.push_gateway, runtime.mailer),
    )
