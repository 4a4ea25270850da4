"""Acts as users at past times. Day -1 is the last weekday before today, and day 1 the next."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import uuid4

from sqlalchemy.orm import Session
from time_machine import Traveller

from dev.seed.neighbors import Commute, build_place_fields
from esquina.core.clock import SERVICE_TIME_ZONE, get_local_date
from esquina.messages.schemas import MessageCreate
from esquina.messages.service import mark_chat_read, send_message
from esquina.ride_requests.creation import create_request
from esquina.ride_requests.models import RideRequest
from esquina.ride_requests.schemas import RideRequestCreate
from esquina.ride_requests.service import accept_request
from esquina.rides.models import Ride
from esquina.rides.queries import find_rides
from esquina.rides.schemas import RideActionScope
from esquina.rides.service import end_ride, start_ride
from esquina.users.models import User

_REPLY_DELAY = timedelta(minutes=4)
_APPROACH_DURATION = timedelta(minutes=6)
_ISO_FRIDAY = 5


class Simulator:
    def __init__(self, session: Session, traveller: Traveller, seeded_at: datetime) -> None:
        self.session = session
        self.seeded_at = seeded_at
        self._traveller = traveller

    def list_dates(self, *day_offsets: int) -> list[date]:
        return [self._get_date(day_offset) for day_offset in day_offsets]

    def move_to(self, instant: datetime) -> None:
        self.session.flush()
        self._traveller.move_to(instant.timestamp())

    def move_to_day(self, day_offset: int, wall_time: str) -> None:
        day = self._get_date(day_offset)
        self.move_to(datetime.combine(day, time.fromisoformat(wall_time), SERVICE_TIME_ZONE))

    def send_request(
        self,
        sender: Commute,
        recipient: Commute,
        ride_dates: Sequence[date],
        meet_label: str,
        meet_time: str,
        note: str = "",
    ) -> RideRequest:
        body = RideRequestCreate.model_validate(
            {
                "id": uuid4(),
                "from_trip_id": sender.trip_id,
                "to_trip_id": recipient.trip_id,
                "ride_dates": ride_dates,
                "meet_time": meet_time,
                "note": note,
                **build_place_fields("meet", meet_label),
            }
        )
        return create_request(self.session, sender.user, body)

    def accept_request(
        self, request: RideRequest, ride_dates: list[date] | None = None
    ) -> Sequence[Ride]:
        self._traveller.shift(_REPLY_DELAY)
        recipient = self.session.get_one(User, request.to_user_id)
        accept_request(self.session, recipient, request.id, ride_dates)
        return find_rides(self.session, Ride.request_id == request.id)

    def complete_rides(self, rides: Sequence[Ride]) -> None:
        for ride in rides:
            driver = self.session.get_one(User, ride.driver_id)
            self.move_to(ride.meet_at - _APPROACH_DURATION)
            start_ride(self.session, driver, ride.id)
            self.move_to(ride.arrive_at)
            end_ride(self.session, driver, ride.id, RideActionScope.OCCURRENCE)

    def send_message(
        self, request: RideRequest, sender: Commute, body: str, *, is_read: bool = True
    ) -> None:
        self._traveller.shift(_REPLY_DELAY)
        draft = MessageCreate(id=uuid4(), request_id=request.id, body=body)
        message = send_message(self.session, sender.user, draft)
        if is_read:
            recipient = self.session.get_one(User, message.recipient_id)
            mark_chat_read(self.session, recipient, request.id, message.sequence)

    def _get_date(self, day_offset: int) -> date:
        day = get_local_date(self.seeded_at)
        step = timedelta(days=1 if day_offset > 0 else -1)
        for _ in range(abs(day_offset)):
            day += step
            while day.isoweekday() > _ISO_FRIDAY:
                day += step
        return day
