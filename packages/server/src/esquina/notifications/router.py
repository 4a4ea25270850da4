from typing import Annotated

from fastapi import APIRouter, Query

from esquina.auth.dependencies import CurrentCaller
from esquina.core.pagination import PageQuery
from esquina.notifications import devices, inbox, prefs, schemas

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    page: Annotated[PageQuery, Query()], caller: CurrentCaller
) -> schemas.PushNotificationPage:
    """List what this device has not acknowledged since it signed in, oldest first."""
    with caller.begin_transaction() as (session, user):
        deliveries, next_cursor = inbox.list_unacknowledged_deliveries(
            session, user, caller.auth_session_id, page
        )
    items = [delivery.build_payload() for delivery in deliveries]
    return schemas.PushNotificationPage(items=items, next_cursor=next_cursor)


@router.post("/notifications/acknowledge", status_code=204)
def acknowledge_notifications(
    body: schemas.NotificationAcknowledgement, caller: CurrentCaller
) -> None:
    """Remove notifications from this device's list, and keep them from being mailed."""
    with caller.begin_transaction() as (session, user):
        inbox.acknowledge_notifications(session, user, caller.auth_session_id, body.ids)


@router.post("/devices", status_code=204)
def register_device(body: schemas.DeviceRegistration, caller: CurrentCaller) -> None:
    """Register this installation until its session ends."""
    with caller.begin_transaction() as (session, user):
        devices.register_device(session, user, caller.auth_session_id, body)
    caller.runtime.push_gateway.register(str(body.token))


@router.get("/prefs")
def get_prefs(caller: CurrentCaller) -> schemas.NotificationPrefs:
    with caller.begin_transaction() as (session, user):
        return prefs.get_prefs(session, user)


@router.put("/prefs")
def update_prefs(
    body: schemas.NotificationPrefs, caller: CurrentCaller
) -> schemas.NotificationPrefs:
    with caller.begin_transaction() as (session, user):
        prefs.update_prefs(session, user, body)
    return body
