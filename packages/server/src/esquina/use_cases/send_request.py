from sqlalchemy.orm import Session

from esquina.messages.service import move_replaced_messages
from esquina.ride_requests.creation import create_request
from esquina.ride_requests.models import RideRequest
from esquina.ride_requests.schemas import RideRequestCreate
from esquina.users.models import User


def send_request(session: Session, sender: User, body: RideRequestCreate) -> RideRequest:
    """Create a request, which continues the chat of any request that it replaces."""
    request = create_request(session, sender, body)
    move_replaced_messages(session, request)
    return request
