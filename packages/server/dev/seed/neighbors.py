"""Creates the accounts and weekly commutes that `neighbors.csv` lists."""

import csv
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from esquina.core.geometry import Point
from esquina.core.i18n import Locale
from esquina.trips.models import Role
from esquina.trips.schemas import ReturnTripCreate, TripCreate
from esquina.trips.service import create_return_trip, create_trip
from esquina.users.models import User
from esquina.users.schemas import ProfileUpdate
from esquina.users.service import get_or_create_user, update_profile


def read_rows(file_name: str) -> list[dict[str, str]]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


INTERSECTIONS = {
    row["label"]: Point(float(row["lat"]), float(row["lng"]))
    for row in read_rows("intersections.csv")
}


@dataclass(frozen=True)
class Commute:
    user: User
    trip_id: UUID


def build_place_fields(prefix: str, label: str) -> dict[str, object]:
    point = INTERSECTIONS[label]
    return {f"{prefix}_label": label, f"{prefix}_lat": point.lat, f"{prefix}_lng": point.lng}


def create_neighbor(session: Session, row: dict[str, str]) -> dict[str, Commute]:
    """Return the neighbor's commutes under the keys `LOGIN` and, if any, `LOGIN:return`."""
    user = get_or_create_user(session, f"{row['login']}@example.org", Locale(row["locale"]))
    fields = {name: value for name, value in row.items() if value}
    profile = ProfileUpdate.model_validate(fields | build_place_fields("home", row["origin"]))
    update_profile(session, user, profile)

    outbound = post_trip(
        session,
        user,
        row["origin"],
        row["destination"],
        window_start=row["window_start"],
        window_end=row["window_end"],
        days=list(row["days"]),
    )
    commutes = {row["login"]: outbound}
    if row["return_start"]:
        body = ReturnTripCreate.model_validate(
            {"id": uuid4(), "window_start": row["return_start"], "window_end": row["return_end"]}
        )
        return_trip = create_return_trip(session, user, outbound.trip_id, body)
        commutes[f"{row['login']}:return"] = Commute(user, return_trip.id)
    return commutes


def post_trip(
    session: Session, user: User, origin: str, destination: str, **schedule: object
) -> Commute:
    """Post as a driver if `user` has seats, and otherwise as a rider."""
    body = TripCreate.model_validate(
        {
            "id": uuid4(),
            "role": Role.DRIVER if user.seats else Role.RIDER,
            "seats_total": user.seats,
            **build_place_fields("origin", origin),
            **build_place_fields("dest", destination),
            **schedule,
        }
    )
    return Commute(user, create_trip(session, user, body).id)
