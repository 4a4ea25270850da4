from esquina.core.runtime import Runtime
from esquina.ride_requests import transitions


def expire_ride_requests(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        transitions.expire_ride_requests(session)
