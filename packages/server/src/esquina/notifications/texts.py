"""The wording of each kind of notification. Mail reuses it, so it never names a place."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from babel.dates import format_date
from babel.lists import format_list

from esquina.core.i18n import Locale, LocalizedText
from esquina.notifications.models import NotificationKind

_DAY_PATTERNS = {Locale.EN: "EEE d", Locale.ES: "EEEE d"}


@dataclass(frozen=True)
class NotificationText:
    title: LocalizedText
    body: LocalizedText
    anonymous_title: LocalizedText | None = None
    """Replaces `title` for a deleted, blocked or suspended neighbor. None withholds the kind."""
    plural_body: LocalizedText | None = None
    """Replaces `body` when the notification is about several rides."""


TEXTS = {
    NotificationKind.MATCH_FOUND: NotificationText(
        title=LocalizedText("{name} is going your way", "{name} va por tu rumbo"),
        body=LocalizedText(
            "See the trip and decide if you want to ride together.",
            "Mira su ruta y decide si quieres compartir el viaje.",
        ),
    ),
    NotificationKind.REQUEST_RECEIVED: NotificationText(
        title=LocalizedText("{name} asked to ride with you", "{name} te pidió aventón"),
        body=LocalizedText(
            "Check the corner and the days, then answer.",
            "Revisa la esquina y los días, y respóndele.",
        ),
    ),
    NotificationKind.OFFER_RECEIVED: NotificationText(
        title=LocalizedText("{name} offered you a seat", "{name} te ofreció lugar"),
        body=LocalizedText(
            "Check the corner and the days, then answer.",
            "Revisa la esquina y los días, y respóndele.",
        ),
    ),
    NotificationKind.REQUEST_ACCEPTED: NotificationText(
        title=LocalizedText("{name} said yes", "{name} dijo que sí"),
        body=LocalizedText(
            "You meet at the corner on {ride_date}.", "Se ven en la esquina el {ride_date}."
        ),
    ),
    NotificationKind.REQUEST_PARTLY_ACCEPTED: NotificationText(
        title=LocalizedText("{name} said yes to only some days", "{name} aceptó solo algunos días"),
        body=LocalizedText(
            "No ride on {unaccepted_dates}. You meet on {accepted_dates}.",
            "No hay viaje el {unaccepted_dates}. Se ven el {accepted_dates}.",
        ),
    ),
    NotificationKind.REQUEST_PARTLY_DECLINED: NotificationText(
        title=LocalizedText("{name} can’t make every day", "{name} no puede todos los días"),
        body=LocalizedText("No ride on {unaccepted_dates}.", "No hay viaje el {unaccepted_dates}."),
    ),
    NotificationKind.REQUEST_DECLINED: NotificationText(
        title=LocalizedText("{name} can’t this time", "{name} no puede esta vez"),
        body=LocalizedText("See who else is going your way.", "Mira quién más va por tu rumbo."),
    ),
    NotificationKind.REQUEST_CANCELLED: NotificationText(
        title=LocalizedText(
            "The request with {name} was cancelled", "Se canceló la solicitud con {name}"
        ),
        body=LocalizedText("See who else is going your way.", "Mira quién más va por tu rumbo."),
        anonymous_title=LocalizedText("A request was cancelled", "Se canceló una solicitud"),
    ),
    NotificationKind.REQUEST_EXPIRED: NotificationText(
        title=LocalizedText("The request with {name} expired", "Venció la solicitud con {name}"),
        body=LocalizedText(
            "It wasn’t answered in time. You can try another day.",
            "No hubo respuesta a tiempo. Puedes intentar con otro día.",
        ),
    ),
    NotificationKind.RIDE_CANCELLED: NotificationText(
        title=LocalizedText("{name} can’t make it", "{name} no va a poder"),
        body=LocalizedText(
            "Your ride on {ride_date} is cancelled.", "Se canceló tu viaje del {ride_date}."
        ),
        anonymous_title=LocalizedText("Ride cancelled", "Viaje cancelado"),
        plural_body=LocalizedText(
            "{ride_count} rides are cancelled, starting {ride_date}.",
            "Se cancelaron {ride_count} viajes a partir del {ride_date}.",
        ),
    ),
    NotificationKind.RIDE_UNCONFIRMED: NotificationText(
        title=LocalizedText("Did you ride with {name}?", "¿Viajaste con {name}?"),
        body=LocalizedText(
            "Confirm the ride on {ride_date} to split the gas.",
            "Confirma el viaje del {ride_date} para dividir la gasolina.",
        ),
    ),
    NotificationKind.MESSAGE_RECEIVED: NotificationText(
        title=LocalizedText("{name} sent you a message", "{name} te envió un mensaje"),
        body=LocalizedText("Open the chat to read it.", "Abre el chat para leerlo."),
    ),
    NotificationKind.RIDE_STARTED: NotificationText(
        title=LocalizedText("{name} set off", "{name} ya viene en camino"),
        body=LocalizedText(
            "Get ready to meet at your corner.", "Prepárate para llegar a tu esquina."
        ),
    ),
    NotificationKind.RIDE_SETTLED: NotificationText(
        title=LocalizedText(
            "{name} marked ${amount} settled", "{name} marcó ${amount} como pagado"
        ),
        body=LocalizedText(
            "You’re even for the ride on {ride_date}.", "Están a mano por el viaje del {ride_date}."
        ),
        plural_body=LocalizedText(
            "You’re even for {ride_count} rides.", "Están a mano por {ride_count} viajes."
        ),
    ),
    NotificationKind.SETTLEMENT_UNDONE: NotificationText(
        title=LocalizedText(
            "{name} marked ${amount} as not settled", "{name} marcó ${amount} como pendiente"
        ),
        body=LocalizedText(
            "Check the gas split for {ride_date}.", "Revisa la cuenta del {ride_date}."
        ),
        plural_body=LocalizedText(
            "Check the gas split for {ride_count} rides.",
            "Revisa la cuenta de {ride_count} viajes.",
        ),
    ),
}

ANONYMOUS_KINDS = [kind for kind, text in TEXTS.items() if text.anonymous_title]


def format_day_list(dates: Iterable[date], locale: Locale) -> str:
    """Write one request's `dates` as "Mon 11 and Thu 14"."""
    days = [format_date(day, _DAY_PATTERNS[locale], locale=f"{locale}_US") for day in dates]
    return format_list(days, locale=f"{locale}_US")
