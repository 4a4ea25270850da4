from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.outbox import publish_event
from esquina.rides.models import Ride
from esquina.rides.schemas import RideStateEvent


def publish_ride_state(session: Session, ride: Ride, *user_ids: UUID | None) -> None:
    event = RideStateEvent(ride_id=ride.id, request_id=ride.request_id, state=ride.state)
    publish_event(session, event, *user_ids)
