"""Shortcuts for arranging notifications and devices."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from esquina.auth.sessions import create_session_token
from esquina.notifications.service import NotificationDraft, create_notifications
from esquina.users.models import User
from tests.support.api_user import ApiUser, read_json


def store_notifications(runtime, user, kind, neighbor, count=1, **columns):
    draft = NotificationDraft(
        user_id=UUID(user.id),
        kind=kind,
        neighbor_id=UUID(neighbor.id),
        **{"ride_date": date(2027, 1, 11), "amount": Decimal("1.46"), **columns},
    )
    with runtime.begin_transaction() as session:
        create_notifications(session, *[draft] * count)


def sign_in_another_device(runtime, user):
    with runtime.begin_transaction() as session:
        row = session.get_one(User, user.id)
        return ApiUser(user.client, row, create_session_token(session, runtime.settings, row))


def set_prefs(user, **changes):
    return read_json(user.put("/prefs", json={**read_json(user.get("/prefs")), **changes}))


def acknowledge_notifications(user, notifications):
    ids = [notification["id"] for notification in notifications]
    assert user.post("/notifications/acknowledge", json={"ids": ids}).status_code == 204


def list_titles(user):
    return [notification["title"] for notification in user.list_items("/notifications")]
