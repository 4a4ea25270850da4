"""Loads the seed data, dated from today."""

from datetime import timedelta

import time_machine
from sqlalchemy import select, true
from sqlalchemy.orm import Session

from dev.seed.neighbors import create_neighbor, read_rows
from dev.seed.scenarios import SCENARIOS, Commutes
from dev.seed.simulator import Simulator
from esquina.core.clock import get_now
from esquina.matching.scans import process_next_scan
from esquina.notifications.service import expire_notifications
from esquina.ride_requests.transitions import expire_ride_requests
from esquina.rides.timeouts import request_ride_confirmations
from esquina.users.models import User
from esquina.users.service import record_activity

_NEWEST_ACCOUNT_AGE = timedelta(days=30)
_SIGN_UP_INTERVAL = timedelta(days=9)


def load_seed_data(session: Session) -> None:
    """Do nothing if the database already has an account."""
    if session.scalar(select(User.id).limit(1)):
        return
    now = get_now()
    commutes: Commutes = {}
    with time_machine.travel(now.timestamp()) as traveller:
        simulator = Simulator(session, traveller, now)
        for index, row in enumerate(read_rows("neighbors.csv")):
            simulator.move_to(now - _NEWEST_ACCOUNT_AGE - index * _SIGN_UP_INTERVAL)
            commutes |= create_neighbor(session, row)
        for seed_scenario in SCENARIOS:
            seed_scenario(simulator, commutes)
    for commute in commutes.values():
        record_activity(commute.user)
    _discard_past_notifications(session)


def _discard_past_notifications(session: Session) -> None:
    """Do the worker's outstanding work now, so that it does not announce the whole history."""
    while process_next_scan(session):
        pass
    expire_ride_requests(session)
    request_ride_confirmations(session)
    expire_notifications(session, true())
