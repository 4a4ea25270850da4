from esquina.core.runtime import Runtime
from esquina.trips import service


def archive_past_trips(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        service.archive_past_trips(session)
