from esquina.core.errors import ErrorType

REQUEST_NOT_FOUND = ErrorType(
    status=404,
    code="request_not_found",
    en="This request is no longer available.",
    es="Esta solicitud ya no está disponible.",
)
RECIPIENT_ONLY = ErrorType(
    status=403,
    code="recipient_only",
    en="Only the person you asked can answer.",
    es="Solo quien recibió la solicitud puede responderla.",
)
SENDER_ONLY = ErrorType(
    status=403,
    code="sender_only",
    en="Only the person who sent this request can cancel it.",
    es="Solo quien envió la solicitud puede cancelarla.",
)
REQUEST_ALREADY_SENT = ErrorType(
    status=409,
    code="request_already_sent",
    en="You’re already waiting for an answer from {name}. Cancel that request to send a new one.",
    es="Ya estás esperando la respuesta de {name}. Cancela esa solicitud para mandar otra.",
)
REQUEST_ALREADY_RECEIVED = ErrorType(
    status=409,
    code="request_already_received",
    en="{name} has already asked you. Answer that request first.",
    es="{name} ya te envió una solicitud. Respóndela primero.",
)
REQUEST_ACCEPTED = ErrorType(
    status=409,
    code="request_accepted",
    en="This request has already been accepted. You’ll find it under Rides.",
    es="Esta solicitud ya se aceptó. La encuentras en Viajes.",
)
REQUEST_DECLINED = ErrorType(
    status=409,
    code="request_declined",
    en="This request has already been declined.",
    es="Esta solicitud ya se rechazó.",
)
REQUEST_CANCELLED = ErrorType(
    status=409,
    code="request_cancelled",
    en="This request was cancelled.",
    es="Esta solicitud se canceló.",
)
REQUEST_EXPIRED = ErrorType(
    status=409,
    code="request_expired",
    en="This request has expired.",
    es="Esta solicitud ya venció.",
)
DATE_NOT_REQUESTED = ErrorType(
    status=409,
    code="date_not_requested",
    en="{meet_date} is no longer part of this request.",
    es="El {meet_date} ya no es parte de esta solicitud.",
)
DATE_NOT_SHARED = ErrorType(
    status=422,
    code="date_not_shared",
    en="{meet_date} has passed or isn’t a day you both travel.",
    es="El {meet_date} ya pasó o no es un día en que viajen los dos.",
)
DATE_BEYOND_HORIZON = ErrorType(
    status=422,
    code="date_beyond_horizon",
    en="A weekly trip can be booked up to {day_count} days ahead.",
    es="Una ruta semanal se puede apartar hasta con {day_count} días de anticipación.",
)
MEET_TIME_OUTSIDE_WINDOW = ErrorType(
    status=422,
    code="meet_time_outside_window",
    en="Choose a time when you’re both ready to leave.",
    es="Elige una hora a la que los dos puedan salir.",
)
MEET_POINT_OFF_ROUTE = ErrorType(
    status=422,
    code="meet_point_off_route",
    en="This corner is {miles} miles from your start and off your route. Choose a closer one.",
    es="Esta esquina está a {miles} millas de tu salida y no queda de paso. Elige una más cerca.",
)
DROP_OFF_POINT_OFF_ROUTE = ErrorType(
    status=422,
    code="drop_off_point_off_route",
    en="This drop-off is {miles} miles from your destination and off your route. "
    "Choose a closer one.",
    es="Esta bajada está a {miles} millas de tu destino y no queda de paso. Elige una más cerca.",
)
