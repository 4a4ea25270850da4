"""The history of the test logins. Jordan has a request and a ride in every state."""

from datetime import timedelta

from dev.seed.neighbors import INTERSECTIONS, Commute, post_trip
from dev.seed.simulator import Simulator
from esquina.core.clock import SERVICE_TIME_ZONE
from esquina.ride_requests.service import cancel_request, decline_request
from esquina.rides.locations import update_ride_location
from esquina.rides.schemas import DriverLocationUpdate, RideActionScope
from esquina.rides.service import cancel_ride, start_ride
from esquina.rides.settlement import settle_rides

Commutes = dict[str, Commute]

_YORK = "York Blvd & Avenue 50"
_FIGUEROA = "Figueroa St & Avenue 57"
_COLORADO = "26th St & Colorado Ave"
_SOTO = "1st St & Soto St"
_LE_CONTE = "Westwood Blvd & Le Conte Ave"


def seed_morning_carpool(simulator: Simulator, commutes: Commutes) -> None:
    """Jordan and Marisol have a settled week, an unsettled balance and upcoming rides."""
    jordan, marisol = commutes["jordan"], commutes["marisol"]
    simulator.move_to_day(-11, "19:10")
    dates = simulator.list_dates(-10, -9, -8, -7, -6, -5)
    note = "Hi! I work two blocks from you. I’ll have a green backpack."
    request = simulator.send_request(jordan, marisol, dates, _YORK, "07:10", note)
    rides = simulator.accept_request(request, dates[:-1])
    simulator.send_message(request, marisol, "Great, look for a silver CR-V.")
    simulator.complete_rides(rides)
    settle_rides(simulator.session, jordan.user, [ride.id for ride in rides])

    simulator.move_to_day(-5, "18:30")
    dates = simulator.list_dates(-3, 1)
    simulator.accept_request(
        simulator.send_request(commutes["ana"], marisol, dates, _YORK, "07:10")
    )
    dates = simulator.list_dates(-3, -2, -1, 1, 2, 3)
    request = simulator.send_request(jordan, marisol, dates, _YORK, "07:10", "Same corner?")
    rides = simulator.accept_request(request)
    simulator.send_message(request, marisol, "Same corner. Ana is joining us a couple of days.")
    simulator.send_message(request, jordan, "Sounds good. Carpool lane!")
    simulator.complete_rides(rides[:3])
    simulator.send_message(request, jordan, "Thanks for the ride! I’ll bring cash next time.")
    simulator.send_message(request, marisol, "No rush. See you at 7:10.", is_read=False)


def seed_evening_carpool(simulator: Simulator, commutes: Commutes) -> None:
    """Daniel drove Jordan home twice, forgot to set off once, and cancelled a coming date."""
    jordan, daniel = commutes["jordan:return"], commutes["daniel:return"]
    simulator.move_to_day(-4, "12:20")
    dates = simulator.list_dates(-3, -2, -1, 1, 2)
    request = simulator.send_request(jordan, daniel, dates, _COLORADO, "17:20")
    rides = simulator.accept_request(request)
    simulator.complete_rides(rides[:2])
    simulator.move_to_day(-1, "20:05")
    cancel_ride(simulator.session, daniel.user, rides[-1].id, RideActionScope.RIDE)
    simulator.send_message(request, daniel, "Sorry, I have the dentist that afternoon.")
    simulator.send_message(request, jordan, "No problem, thanks for the heads-up.")


def seed_closed_requests(simulator: Simulator, commutes: Commutes) -> None:
    """Grace declined, Jordan withdrew from Omar, and Tomás never answered."""
    jordan, grace = commutes["jordan"], commutes["grace"]
    dates = simulator.list_dates(-5, -4)
    simulator.move_to_day(-8, "20:15")
    simulator.send_request(jordan, commutes["tomas"], dates, _FIGUEROA, "07:05")
    simulator.move_to_day(-7, "12:40")
    request = simulator.send_request(jordan, grace, dates, _FIGUEROA, "07:20")
    decline_request(simulator.session, grace.user, request.id)
    simulator.move_to_day(-6, "18:05")
    request = simulator.send_request(jordan, commutes["omar"], dates, _YORK, "07:30")
    cancel_request(simulator.session, jordan.user, request.id)


def seed_pending_requests(simulator: Simulator, commutes: Commutes) -> None:
    simulator.move_to_day(-1, "20:30")
    dates = simulator.list_dates(4, 5)
    note = "I pass your way and have room, if you need a ride."
    simulator.send_request(commutes["priya"], commutes["jordan"], dates, _FIGUEROA, "07:15", note)

    dates = simulator.list_dates(2, 3)
    jordan, kenji = commutes["jordan:return"], commutes["kenji:return"]
    simulator.send_request(jordan, kenji, dates, _COLORADO, "17:30", "Looking for a ride home.")

    dates = simulator.list_dates(2, 3, 4)
    note = "Hi Marisol! My car is in the shop for a few days."
    simulator.send_request(commutes["wei"], commutes["marisol"], dates, _FIGUEROA, "07:05", note)


def seed_spanish_carpool(simulator: Simulator, commutes: Commutes) -> None:
    lupe, rafael = commutes["lupe"], commutes["rafael"]
    simulator.move_to_day(-4, "17:45")
    dates = simulator.list_dates(-3, -2, -1, 1, 2)
    note = "¡Hola! Entro al hospital a las 7:30. ¿Me das aventón?"
    request = simulator.send_request(lupe, rafael, dates, _SOTO, "06:15", note)
    rides = simulator.accept_request(request)
    simulator.send_message(request, rafael, "Claro que sí. Traigo un Corolla blanco.")
    simulator.send_message(request, lupe, "Perfecto, te espero afuera del Metro.")
    simulator.complete_rides(rides[:3])
    simulator.send_message(request, rafael, "Se te quedó el suéter en el carro.", is_read=False)

    note = "Yo también salgo a esa hora. ¿Te llevo de regreso?"
    araceli, lupe = commutes["araceli:return"], commutes["lupe:return"]
    simulator.send_request(araceli, lupe, simulator.list_dates(1, 2), _LE_CONTE, "16:00", note)


def seed_live_ride(simulator: Simulator, commutes: Commutes) -> None:
    """Marisol has just set off to take Jordan downtown, on a trip for one date."""
    session, origin = simulator.session, "York Blvd & Figueroa St"
    meet_at = (simulator.seeded_at + timedelta(minutes=10)).astimezone(SERVICE_TIME_ZONE)
    meet_at -= timedelta(minutes=meet_at.minute % 5)
    meet_time = f"{meet_at:%H:%M}"
    schedule = {
        "date": meet_at.date(),
        "window_start": meet_time,
        "window_end": f"{meet_at + timedelta(minutes=30):%H:%M}",
    }
    simulator.move_to(simulator.seeded_at - timedelta(hours=2))
    driver = post_trip(session, commutes["marisol"].user, origin, "5th St & Grand Ave", **schedule)
    rider = post_trip(session, commutes["jordan"].user, _YORK, "7th St & Figueroa St", **schedule)
    request = simulator.send_request(rider, driver, [meet_at.date()], _YORK, meet_time)
    [ride] = simulator.accept_request(request)
    simulator.move_to(simulator.seeded_at)
    start_ride(session, driver.user, ride.id)
    location = DriverLocationUpdate(lat=INTERSECTIONS[origin].lat, lng=INTERSECTIONS[origin].lng)
    update_ride_location(session, driver.user, ride.id, location)


SCENARIOS = [
    seed_morning_carpool,
    seed_evening_carpool,
    seed_closed_requests,
    seed_pending_requests,
    seed_spanish_carpool,
    seed_live_ride,
]
