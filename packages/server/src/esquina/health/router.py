from fastapi import APIRouter, Response
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from esquina.core.runtime import CurrentRuntime, Runtime
from esquina.core.schemas import Schema

router = APIRouter(include_in_schema=False)


class Readiness(Schema):
    is_database_available: bool
    is_redis_available: bool


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Answer as long as the process runs."""
    return {"status": "ok"}


@router.get("/ready")
def get_readiness(runtime: CurrentRuntime, response: Response) -> Readiness:
    """Answer 503 without PostgreSQL. Without Redis, signed-in users can still use every route."""
    readiness = Readiness(
        is_database_available=_is_database_available(runtime),
        is_redis_available=_is_redis_available(runtime),
    )
    if not readiness.is_database_available:
        response.status_code = 503
    return readiness


def _is_database_available(runtime: Runtime) -> bool:
    try:
        with runtime.begin_transaction() as session:
            session.execute(select(1))
    except SQLAlchemyError:
        return False
    return True


def _is_redis_available(runtime: Runtime) -> bool:
    try:
        runtime.redis.ping()
    except RedisError:
        return False
    return True
