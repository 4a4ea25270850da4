from esquina.core.errors import ErrorType

RIDE_NOT_FOUND = ErrorType(
    status=404,
    code="ride_not_found",
    en="This ride is no longer available.",
    es="Este viaje ya no está disponible.",
)
OCCURRENCE_NOT_FOUND = ErrorType(
    status=404,
    code="occurrence_not_found",
    en="You aren’t driving this trip on that date.",
    es="No manejas esta ruta en esa fecha.",
)
DRIVER_ONLY = ErrorType(
    status=403,
    code="driver_only",
    en="Only the driver can do that.",
    es="Solo quien maneja puede hacer eso.",
)
SETTLED_BY_NEIGHBOR = ErrorType(
    status=403,
    code="settled_by_neighbor",
    en="Only the person who marked this settled can undo it.",
    es="Solo quien lo marcó como pagado puede deshacerlo.",
)
RIDE_CANCELLED = ErrorType(
    status=409,
    code="ride_cancelled",
    en="This ride was cancelled.",
    es="Este viaje se canceló.",
)
RIDE_ENDED = ErrorType(
    status=409,
    code="ride_ended",
    en="This ride has already ended.",
    es="Este viaje ya terminó.",
)
RIDE_NOT_LIVE = ErrorType(
    status=409,
    code="ride_not_live",
    en="This ride isn’t under way.",
    es="Este viaje no está en curso.",
)
RIDE_NOT_ENDED = ErrorType(
    status=409,
    code="ride_not_ended",
    en="This ride isn’t over yet.",
    es="Este viaje todavía no termina.",
)
RIDE_OVERDUE = ErrorType(
    status=409,
    code="ride_overdue",
    en="It’s too late to set off. Tell us whether you rode together.",
    es="Ya es muy tarde para salir. Dinos si hicieron el viaje.",
)
OTHER_RIDE_LIVE = ErrorType(
    status=409,
    code="other_ride_live",
    en="End your current ride before you set off on this one.",
    es="Termina el viaje en el que vas antes de empezar este.",
)
NO_SEAT_AVAILABLE = ErrorType(
    status=409,
    code="no_seat_available",
    en="The car is full that day ({meet_date}).",
    es="El carro ya va lleno ese día ({meet_date}).",
)
RIDE_CONFLICT = ErrorType(
    status=409,
    code="ride_conflict",
    en="One of you already has a ride at that time on {meet_date}.",
    es="Uno de ustedes ya tiene un viaje a esa hora el {meet_date}.",
)
SEATS_BELOW_BOOKED = ErrorType(
    status=409,
    code="seats_below_booked",
    en="You already have {seat_count} riders on {ride_date}.",
    es="Ya van {seat_count} personas contigo el {ride_date}.",
)
