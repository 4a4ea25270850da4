"""A signed-in API client with shortcuts for arranging trips, requests and rides."""

from functools import partialmethod
from uuid import uuid4

# The `clock` fixture starts on the Sunday before these dates.
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = (f"2027-01-{day}" for day in range(11, 16))

HIGHLAND_PARK = {"originLabel": "5420 York Blvd", "originLat": 34.119, "originLng": -118.197}
SANTA_MONICA = {"destLabel": "2425 Olympic Blvd", "destLat": 34.029, "destLng": -118.471}
MEET_FIELDS = {"meetLabel": "York Blvd & Avenue 50", "meetLat": 34.1213, "meetLng": -118.2065}


def build_trip_body(role, **overrides):
    """Return a weekday 07:00–07:30 trip from Highland Park to Santa Monica."""
    return {
        "id": str(uuid4()),
        "role": role,
        **HIGHLAND_PARK,
        **SANTA_MONICA,
        "windowStart": "07:00",
        "windowEnd": "07:30",
        "days": None if "date" in overrides else [1, 2, 3, 4, 5],
        "seatsTotal": 3 if role == "driver" else None,
        **overrides,
    }


def build_request_body(from_trip, to_trip, **overrides):
    return {
        "id": str(uuid4()),
        "fromTripId": from_trip["id"],
        "toTripId": to_trip["id"],
        **MEET_FIELDS,
        "meetTime": "07:10",
        "rideDates": [MONDAY],
        **overrides,
    }


def read_json(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code of a refused request."""
    return response.status_code, response.json().get("code")


class ApiUser:
    def __init__(self, client, user, token):
        self.client = client
        self.id = str(user.id)
        self.email = user.email
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}", "Accept-Language": user.locale}

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def list_items(self, path, **params):
        return read_json(self.get(path, params=params))["items"]

    def post_trip(self, role, **overrides):
        return read_json(self.post("/trips", json=build_trip_body(role, **overrides)))

    def send_request(self, from_trip, to_trip, **overrides):
        body = build_request_body(from_trip, to_trip, **overrides)
        return read_json(self.post("/requests", json=body))

    def accept_request(self, ride_request, **body):
        return read_json(self.post(f"/requests/{ride_request['id']}/accept", json=body))

    def get_request(self, ride_request):
        return read_json(self.get(f"/requests/{ride_request['id']}"))

    def get_ride(self, ride):
        return read_json(self.get(f"/rides/{ride['id']}"))

    def change_ride(self, ride, action, **params):
        """POST `action` (start, end, cancel, settle or unsettle) and return the changed ride."""
        return read_json(self.post(f"/rides/{ride['id']}/{action}", params=params))


def book_rides(driver, driver_trip, rider, rider_trip, **overrides):
    """Have `rider` ask and `driver` accept. Returns the rides as the rider sees them."""
    accepted = driver.accept_request(rider.send_request(rider_trip, driver_trip, **overrides))
    return [rider.get_ride(ride) for ride in accepted["rides"]]


def complete_ride(driver, ride):
    driver.change_ride(ride, "start")
    return driver.change_ride(ride, "end", scope="occurrence")
