"""The notification toggles in Settings."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.notifications.models import NotificationPref
from esquina.notifications.schemas import NotificationPrefs
from esquina.users.models import User


def get_prefs(session: Session, user: User) -> NotificationPrefs:
    disabled_types = session.scalars(
        select(NotificationPref.type).where(
            NotificationPref.user_id == user.id, ~NotificationPref.enabled
        )
    ).all()
    return NotificationPrefs.model_validate(
        {pref_type: pref_type not in disabled_types for pref_type in NotificationPrefs.model_fields}
    )


def update_prefs(session: Session, user: User, prefs: NotificationPrefs) -> None:
    statement = insert(NotificationPref).values(
        [
            {"user_id": user.id, "type": pref_type, "enabled": enabled}
            for pref_type, enabled in prefs.model_dump().items()
        ]
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[NotificationPref.user_id, NotificationPref.type],
            set_={"enabled": statement.excluded.enabled},
        )
    )
