"""The development worker: `celery -A dev.worker worker --beat`."""

from celery.signals import task_prerun

from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.settings import DevEnvironment, create_dev_settings
from esquina.worker import create_worker

_environment = DevEnvironment()
_settings = create_dev_settings(_environment)
_clock = FakeClock(_environment.data_directory)

app = create_worker(_settings, FakePushGateway(_settings), FakeMailer(_settings))
app.conf.beat_schedule_filename = str(_environment.data_directory / "beat_schedule")
# Beat keeps the real time, so a worker whose clock is ahead would find every run expired.
for entry in app.conf.beat_schedule.values():
    entry["options"].pop("expires", None)


@task_prerun.connect
def apply_clock_offset(**_: object) -> None:
    _clock.apply_saved_offset()
