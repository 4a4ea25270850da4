from esquina.core.errors import ErrorType

TRIP_NOT_FOUND = ErrorType(
    status=404,
    code="trip_not_found",
    en="This trip is no longer available.",
    es="Esta ruta ya no está disponible.",
)
PROFILE_REQUIRED = ErrorType(
    status=409,
    code="profile_required",
    en="Finish your profile before you post a trip.",
    es="Completa tu perfil antes de publicar una ruta.",
)
TRIP_LIMIT_REACHED = ErrorType(
    status=409,
    code="trip_limit_reached",
    en="You can have up to {limit} trips. Delete one to post another.",
    es="Puedes tener hasta {limit} rutas. Elimina una para publicar otra.",
)
RETURN_TRIP_EXISTS = ErrorType(
    status=409,
    code="return_trip_exists",
    en="You’ve already posted the trip back.",
    es="Ya publicaste la ruta de regreso.",
)
TRIP_TOO_SHORT = ErrorType(
    status=422,
    code="trip_too_short",
    en="Your destination is the same as your start.",
    es="Tu destino es el mismo lugar del que sales.",
)
INVALID_WINDOW = ErrorType(
    status=422,
    code="invalid_window",
    en="Leave 15 minutes to 2 hours between the earliest and latest time.",
    es="Deja de 15 minutos a 2 horas entre la primera hora y la última.",
)
DAYS_REQUIRED = ErrorType(
    status=422,
    code="days_required",
    en="Choose days of the week or a single date.",
    es="Elige días de la semana o una sola fecha.",
)
DATE_IN_PAST = ErrorType(
    status=422,
    code="date_in_past",
    en="That day and time have already passed.",
    es="Ese día y esa hora ya pasaron.",
)
DATE_TOO_FAR = ErrorType(
    status=422,
    code="date_too_far",
    en="Choose a date within the next {day_count} days.",
    es="Elige una fecha dentro de los próximos {day_count} días.",
)
SEATS_REQUIRED = ErrorType(
    status=422,
    code="seats_required",
    en="Choose how many seats you can share.",
    es="Elige cuántos lugares puedes compartir.",
)
TRIP_LOCKED = ErrorType(
    status=409,
    code="trip_locked",
    en="This trip has rides coming up, so its role and route can’t change.",
    es="Esta ruta tiene viajes apartados, así que no puedes cambiar quién maneja ni el recorrido.",
)
LINKED_TRIP_LOCKED = ErrorType(
    status=409,
    code="linked_trip_locked",
    en="The other direction has rides coming up, so its role and route can’t change.",
    es="La otra dirección tiene viajes apartados, así que no puede cambiar quién maneja ni el "
    "recorrido.",
)
