"""Loads the seed data into a running server, dated from its fake clock."""

from fastapi import APIRouter

from dev.seed.loader import load_seed_data
from esquina.core.runtime import CurrentRuntime

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/seed", status_code=204)
def create_seed_data(runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as session:
        load_seed_data(session)
