"""Builds the fallback mail. It holds no place and no message text."""

from collections.abc import Sequence
from datetime import datetime

from esquina.core.i18n import LocalizedText
from esquina.core.mail import Mail
from esquina.core.mail_rendering import render_mail
from esquina.notifications.deliveries import Delivery
from esquina.notifications.models import NotificationKind
from esquina.notifications.policies import POLICIES, MailSchedule
from esquina.users.models import User

MAX_LISTED_MATCH_COUNT = 5

_SUMMARY_SUBJECT = LocalizedText("{title}, and {count:,} more", "{title}, y {count:,} más")
_MORE_MATCHES = LocalizedText(
    "More neighbors going your way: {count:,}.", "Más vecinos que van por tu rumbo: {count:,}."
)
_OPEN_APP = LocalizedText("Open Esquina for the details.", "Abre Esquina para ver los detalles.")
_FOOTER = LocalizedText(
    "We email you only when a notification hasn’t reached your phone. "
    "You can turn these emails off in the app’s Settings.",
    "Solo te escribimos cuando una notificación no llega a tu teléfono. "
    "Puedes desactivar estos correos en los Ajustes de la app.",
)


def build_notification_mail(user: User, deliveries: Sequence[Delivery]) -> Mail:
    """Return one mail for all of `deliveries`, which must not be empty."""
    locale = user.locale
    unique = {_get_deduplication_key(item): item for item in deliveries}.values()
    matches = [item for item in unique if item.notification.kind is NotificationKind.MATCH_FOUND]
    others = [item for item in unique if item.notification.kind is not NotificationKind.MATCH_FOUND]
    title = max(others or matches[:1], key=_get_priority).render_title()

    if len(unique) > 1:
        subject = _SUMMARY_SUBJECT.render(locale, title=title, count=len(unique) - 1)
        paragraphs = [f"{_render_sentence(item)} {item.render_body()}" for item in others]
        paragraphs += [_render_sentence(item) for item in matches[:MAX_LISTED_MATCH_COUNT]]
    else:
        subject = title
        paragraphs = [deliveries[0].render_body()]
    if unlisted_matches := matches[MAX_LISTED_MATCH_COUNT:]:
        paragraphs.append(_MORE_MATCHES.render(locale, count=len(unlisted_matches)))

    return render_mail(
        recipient=user.email,
        locale=locale,
        subject=subject,
        paragraphs=[*paragraphs, _OPEN_APP.render(locale)],
        footer=_FOOTER.render(locale),
    )


def _get_deduplication_key(delivery: Delivery) -> object:
    """Several messages from one neighbor, or matches with them, make one line."""
    notification = delivery.notification
    if notification.kind in (NotificationKind.MATCH_FOUND, NotificationKind.MESSAGE_RECEIVED):
        return notification.kind, notification.neighbor_id
    return notification.id


def _get_priority(delivery: Delivery) -> tuple[bool, datetime]:
    notification = delivery.notification
    is_urgent = POLICIES[notification.kind].mail_schedule is MailSchedule.IMMEDIATE
    return is_urgent, notification.created_at


def _render_sentence(delivery: Delivery) -> str:
    title = delivery.render_title()
    return title if title.endswith("?") else f"{title}."
