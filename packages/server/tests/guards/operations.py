"""Who may call each operation in openapi.json, with a well-formed call of it.

A new route fails `test_every_operation_is_classified` until it has an entry here. That entry puts
it under the authorization, leak, contract and race guards.
"""

import json
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from PIL import Image

from esquina.notifications.schemas import NotificationPrefs
from tests.guards.scenario import DRIVER_POSITION, MESSAGE_BODY
from tests.support.api_user import FRIDAY, build_request_body, build_trip_body
from tests.support.messages import build_message_body
from tests.support.photos import encode_image

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
SEARCH_TEXT = "Figueroa"

PUBLIC_OPERATION_IDS = ["createSession", "getPhoto", "openSocket"]

# Absent from openapi.json, so the guards cannot call them. None may return a user's data.
UNDOCUMENTED_PATHS = [
    *("/health", "/ready", "/openapi.json", "/static"),
    *("/oauth/authorize", "/oauth/send-code", "/oauth/verify-code"),
    *("/privacy", "/terms", "/contact", "/delete-account"),
]
# Open to every signed-in user, on that user's own data.
ACCOUNT_OPERATION_IDS = [
    *("getMe", "updateProfile", "updateAccount", "uploadPhoto", "deletePhoto"),
    *("searchPlaces", "reverseGeocode", "listIntersections"),
    *("listTrips", "createTrip", "estimateTrip", "listRequests", "listRepeatSuggestions"),
    *("listRides", "getRideSummary", "listBalances", "getBadges"),
    *("listNotifications", "acknowledgeNotifications", "registerDevice", "getPrefs", "updatePrefs"),
    *("createReport", "blockUser", "listBlocks", "unblockUser"),
]
SIGN_OUT_OPERATION_IDS = ["deleteSession", "deleteMe"]

# These name a trip, request, chat or ride, and are open only to its owner or its two members.
MEMBER_OPERATION_IDS = [
    *("listMatches", "listMatchSuggestions", "getMatch", "createRequestReport"),
    *("getChat", "listMessages", "sendMessage", "markChatRead"),
    *("getRequest", "acceptRequest", "declineRequest", "cancelRequest", "createRequest"),
    *("getRide", "getDriverLocation", "updateDriverLocation"),
    *("endRide", "startRide", "confirmRideCompletion", "cancelRide"),
    *("settleRide", "unsettleRide", "settleBalance", "unsettleBalance"),
    *("getTrip", "listTripOccurrences", "cancelTripOccurrence", "restoreTripOccurrence"),
    *("updateTrip", "createReturnTrip", "pauseTrip", "resumeTrip", "deleteTrip"),
]


class Operation(NamedTuple):
    method: str
    path: str
    query_names: list[str]


OPERATIONS = {
    definition["operationId"]: Operation(
        method.upper(),
        path,
        [item["name"] for item in definition.get("parameters", []) if item["in"] == "query"],
    )
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def call_operation(sender, operation_id, scenario, member=None):
    """Have `sender` make the call that `member` of `scenario` would; by default, its driver's."""
    method, path, query_names = OPERATIONS[operation_id]
    parameters = build_parameters(operation_id, scenario, member)
    query = {name: parameters[name] for name in query_names if name in parameters}
    if operation_id == "uploadPhoto":
        content = {"files": {"photo": encode_image(Image.new("RGB", (8, 8)))}}
    else:
        content = {"json": build_body(operation_id, parameters)}
    return sender.request(method, path.format_map(parameters), params=query, **content)


def build_parameters(operation_id, scenario, member=None):
    is_rider = member is scenario.rider
    own_trip = scenario.rider_trip if is_rider else scenario.driver_trip
    neighbor_trip = scenario.driver_trip if is_rider else scenario.rider_trip
    is_request_route = OPERATIONS[operation_id].path.startswith("/requests")
    chat_id = scenario.live_ride["requestId"]
    return {
        **{name: own_trip[name] for name in ("originLat", "originLng", "destLat", "destLng")},
        **DRIVER_POSITION,
        "q": SEARCH_TEXT,
        "token": "unsigned",
        "userId": neighbor_trip["ownerId"],
        "tripId": neighbor_trip["id"] if operation_id == "getMatch" else own_trip["id"],
        "myTripId": own_trip["id"],
        "neighborTripId": neighbor_trip["id"],
        "requestId": scenario.pending_request["id"] if is_request_route else chat_id,
        "rideId": _select_ride(operation_id, scenario)["id"],
        "rideDate": FRIDAY,
    }


def build_body(operation_id, parameters):
    own_trip, neighbor_trip = ({"id": parameters[name]} for name in ("myTripId", "neighborTripId"))
    home = {"homeLabel": "5420 York Blvd", "homeLat": 34.119, "homeLng": -118.197}
    new_id = str(uuid4())
    return {
        "createSession": dict.fromkeys(["code", "codeVerifier", "redirectUri", "nonce"], "unknown"),
        "updateProfile": {"firstName": "Carla", "locale": "en", **home},
        "updateAccount": {"fuelPricePerGal": "5.10"},
        "createReport": {"id": new_id, "userId": parameters["userId"], "reason": "other"},
        "createRequestReport": {"id": new_id, "reason": "other"},
        "createTrip": build_trip_body("driver"),
        "updateTrip": build_trip_body("driver", seatsTotal=2),
        "createReturnTrip": {"id": new_id, "windowStart": "17:00", "windowEnd": "17:30"},
        "createRequest": build_request_body(own_trip, neighbor_trip, rideDates=[FRIDAY]),
        "confirmRideCompletion": {"didRide": True},
        "updateDriverLocation": DRIVER_POSITION,
        "settleBalance": {"rideIds": [parameters["rideId"]]},
        "unsettleBalance": {"rideIds": [parameters["rideId"]]},
        "sendMessage": build_message_body(parameters["requestId"], MESSAGE_BODY),
        "markChatRead": {"sequence": 2},
        "acknowledgeNotifications": {"ids": [new_id]},
        "registerDevice": {"token": new_id, "platform": "ios"},
        "updatePrefs": dict.fromkeys(NotificationPrefs.model_fields, True),
    }.get(operation_id)


def _select_ride(operation_id, scenario):
    if "settle" in operation_id:
        return scenario.ended_ride
    if operation_id in ("startRide", "cancelRide", "confirmRideCompletion"):
        return scenario.scheduled_ride
    return scenario.live_ride
