from esquina.core.runtime import Runtime
from esquina.rides import locations, timeouts


def end_abandoned_rides(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        timeouts.end_abandoned_rides(session)


def request_ride_confirmations(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        timeouts.request_ride_confirmations(session)


def cancel_unconfirmed_rides(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        timeouts.cancel_unconfirmed_rides(session)


def delete_orphaned_locations(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        locations.delete_orphaned_locations(session)
