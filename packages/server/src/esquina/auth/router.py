from fastapi import APIRouter

from esquina.auth.dependencies import CurrentCaller
from esquina.auth.schemas import SessionCreate, SessionToken
from esquina.auth.service import redeem_authorization_code
from esquina.auth.sessions import revoke_session
from esquina.core.runtime import CurrentRuntime

router = APIRouter(tags=["auth"])


@router.post("/auth/session")
def create_session(result: SessionCreate, runtime: CurrentRuntime) -> SessionToken:
    with runtime.begin_transaction() as session:
        return SessionToken(token=redeem_authorization_code(session, runtime.settings, result))


@router.delete("/auth/session", status_code=204)
def delete_session(caller: CurrentCaller) -> None:
    """Sign out, which also unregisters this session's device."""
    with caller.begin_transaction() as (session, user):
        revoke_session(session, user, caller.auth_session_id)
