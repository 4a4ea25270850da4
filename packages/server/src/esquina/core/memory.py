import gc

# At Python's default of 700, a process with 1,000 busy sockets runs a full collection every 25 s.
ALLOCATION_THRESHOLD = 10_000


def configure_garbage_collector() -> None:
    """Make full collections, which pause every socket, shorter and rarer. Call after startup."""
    # Modules, schemas and routes are never freed, so no collection needs to scan them.
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
