"""Moves the clock of the API and the worker together, so that weeks can pass in minutes."""

import time
from contextlib import ExitStack
from datetime import datetime, timedelta
from pathlib import Path
from threading import Lock
from typing import Annotated

import time_machine
from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import RedirectResponse

from esquina.core.clock import SERVICE_TIME_ZONE, get_now
from esquina.core.i18n import Locale
from esquina.core.runtime import CurrentRuntime
from esquina.core.schemas import Schema
from esquina.core.templates import render_page
from esquina.worker import PERIODIC_TASKS

router = APIRouter(prefix="/dev", include_in_schema=False)


class FakeClock:
    """Processes share an offset from the real time in a file, which also outlasts a restart."""

    def __init__(self, data_directory: Path) -> None:
        self.offset_seconds = 0.0
        self._offset_path = data_directory / "clock_offset"
        self._traveller: time_machine.Traveller | None = None
        self._exit_stack = ExitStack()
        self._lock = Lock()

    def save_offset(self, offset_seconds: float) -> None:
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(offset_seconds))
        temporary_path.replace(self._offset_path)
        self.apply_saved_offset()

    def apply_saved_offset(self) -> None:
        if not self._offset_path.exists():
            return
        with self._lock:
            offset_seconds = float(self._offset_path.read_text())
            if self._traveller is None:
                self._traveller = self._exit_stack.enter_context(time_machine.travel(time.time()))
            self._traveller.shift(offset_seconds - self.offset_seconds)
            self.offset_seconds = offset_seconds

    def close(self) -> None:
        """Return this process to the real time."""
        self._exit_stack.close()


class ClockState(Schema):
    now: datetime
    offset_seconds: float


class ClockChange(Schema):
    now: datetime | None = None
    """The time to move to. Without a UTC offset, it is Los Angeles wall time."""
    advance_seconds: float = 0


def get_fake_clock(request: Request) -> FakeClock:
    clock: FakeClock = request.app.state.clock
    return clock


CurrentClock = Annotated[FakeClock, Depends(get_fake_clock)]


@router.get("/clock")
def get_clock_state(clock: CurrentClock) -> ClockState:
    now = get_now().astimezone(SERVICE_TIME_ZONE)
    return ClockState(now=now, offset_seconds=clock.offset_seconds)


@router.post("/clock")
def move_clock(change: ClockChange, clock: CurrentClock, runtime: CurrentRuntime) -> ClockState:
    """Move the clock and run every periodic task, so that its effects are visible on return."""
    now = get_now()
    start = change.now or now
    start = start.replace(tzinfo=start.tzinfo or SERVICE_TIME_ZONE)
    shift = start - now + timedelta(seconds=change.advance_seconds)
    clock.save_offset(clock.offset_seconds + shift.total_seconds())
    for run_task in PERIODIC_TASKS:
        run_task(runtime)
    return get_clock_state(clock)


@router.delete("/clock")
def reset_clock(clock: CurrentClock) -> ClockState:
    clock.save_offset(0)
    return get_clock_state(clock)


@router.get("/time")
def show_clock_page(request: Request, clock: CurrentClock) -> Response:
    return render_page(request, "clock.html", Locale.EN, clock=get_clock_state(clock))


@router.post("/time")
def submit_clock_form(
    change: Annotated[ClockChange, Form()], clock: CurrentClock, runtime: CurrentRuntime
) -> Response:
    move_clock(change, clock, runtime)
    return RedirectResponse("time", 303)
