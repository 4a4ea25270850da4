"""The writes that two drivers and three riders can make, as Hypothesis rules."""

from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, initialize, multiple, rule
from sqlalchemy import delete

from esquina.ride_requests.models import RideRequest
from esquina.users.models import User
from tests.guards.scenario import DRIVER_POSITION
from tests.support.api_user import MONDAY, TUESDAY, build_request_body, build_trip_body

ROLES = ["driver", "driver", "rider", "rider", "rider"]
DATES = [MONDAY, TUESDAY]

user_indexes = st.integers(0, 4)
driver_indexes = st.integers(0, 1)
rider_indexes = st.integers(2, 4)
member_roles = st.sampled_from(["driver", "rider"])
scopes = st.sampled_from(["ride", "occurrence"])
date_lists = st.sampled_from([DATES, [MONDAY], [TUESDAY]])


class CarpoolMachine(RuleBasedStateMachine):
    """The server may refuse any write; the test client raises on a 500.

    A request or a ride is a dict of its `path` and its `driver` and `rider`.
    """

    requests = Bundle("requests")
    rides = Bundle("rides")

    def __init__(self, runtime, create_user):
        super().__init__()
        self.runtime = runtime
        with runtime.begin_transaction() as session:
            session.execute(delete(RideRequest))
            session.execute(delete(User))
        self.users = [create_user() for _ in ROLES]
        self.trips = [self._post_trip(index) for index in range(len(ROLES))]
        # Three riders ask for two seats, since random steps seldom fill a car.
        self.initial_requests = [
            request for index in (2, 3, 4) for request in self._send_request(0, index, DATES)
        ]

    @initialize(target=requests)
    def add_initial_requests(self):
        return multiple(*self.initial_requests)

    @initialize(target=rides)
    def fill_first_car(self):
        return self.accept_requests(self.initial_requests[:2])

    @rule(target=requests, driver_index=driver_indexes, rider_index=rider_indexes, dates=date_lists)
    def send_request(self, driver_index, rider_index, dates):
        return multiple(*self._send_request(driver_index, rider_index, dates))

    @rule(target=rides, chosen_requests=st.lists(requests, min_size=1, max_size=3))
    def accept_requests(self, chosen_requests):
        return multiple(*(ride for item in chosen_requests for ride in self._accept_request(item)))

    @rule(request=requests)
    def cancel_request(self, request):
        request["rider"].post(f"{request['path']}/cancel")

    @rule(ride=rides, role=member_roles, scope=scopes, should_start=st.booleans())
    def cancel_ride(self, ride, role, scope, should_start):
        if should_start:
            self.start_ride(ride)
        ride[role].post(f"{ride['path']}/cancel", params={"scope": scope})

    @rule(ride=rides)
    def start_ride(self, ride):
        ride["driver"].post(f"{ride['path']}/start")
        ride["driver"].put(f"{ride['path']}/location", json=DRIVER_POSITION)

    @rule(ride=rides, scope=scopes, should_start=st.booleans())
    def end_ride(self, ride, scope, should_start):
        if should_start:
            self.start_ride(ride)
        ride["driver"].post(f"{ride['path']}/end", params={"scope": scope})

    @rule(ride=rides, role=member_roles, should_end=st.booleans())
    def settle_ride(self, ride, role, should_end):
        if should_end:
            self.end_ride(ride, "occurrence", should_start=True)
        ride[role].post(f"{ride['path']}/settle")

    @rule(ride=rides, role=member_roles)
    def unsettle_ride(self, ride, role):
        ride[role].post(f"{ride['path']}/unsettle")

    @rule(index=user_indexes, seats=st.integers(1, 3), lat=st.sampled_from([34.029, 34.02]))
    def edit_trip(self, index, seats, lat):
        body = build_trip_body(ROLES[index], seatsTotal=seats, destLat=lat)
        self.users[index].put(f"/trips/{self.trips[index]['id']}", json=body)

    @rule(index=driver_indexes, price=st.decimals(1, 15, places=2))
    def edit_fuel_price(self, index, price):
        self.users[index].patch("/me", json={"fuelPricePerGal": str(price)})

    @rule(index=driver_indexes, action=st.sampled_from(["cancel", "restore"]))
    def change_occurrence(self, index, action):
        self.users[index].post(f"/trips/{self.trips[index]['id']}/occurrences/{MONDAY}/{action}")

    @rule(index=user_indexes)
    def delete_and_repost_trip(self, index):
        self.users[index].delete(f"/trips/{self.trips[index]['id']}")
        self.trips[index] = self._post_trip(index)

    def _post_trip(self, index):
        return self.users[index].post_trip(ROLES[index], seatsTotal=2)

    def _send_request(self, driver_index, rider_index, dates):
        driver, rider = self.users[driver_index], self.users[rider_index]
        trips = self.trips[rider_index], self.trips[driver_index]
        body = build_request_body(*trips, rideDates=dates)
        if not rider.post("/requests", json=body).is_success:
            return []
        return [{"driver": driver, "rider": rider, "path": f"/requests/{body['id']}"}]

    def _accept_request(self, request):
        rides = request["driver"].post(f"{request['path']}/accept").json().get("rides", [])
        return [{**request, "path": f"/rides/{ride['id']}"} for ride in rides]
