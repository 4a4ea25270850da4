from esquina.core.runtime import Runtime
from esquina.matching.scans import enqueue_full_trip_scans, process_next_scan


def rescan_full_trips(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        enqueue_full_trip_scans(session)


def notify_new_matches(runtime: Runtime) -> None:
    """Empty the scan queue, with one transaction per scan."""
    has_more_scans = True
    while has_more_scans:
        with runtime.begin_transaction() as session:
            has_more_scans = process_next_scan(session)
