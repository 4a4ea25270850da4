"""Derives a thread's events from the timestamps of its request and rides. None is stored."""

from collections.abc import Iterator
from datetime import timedelta

from esquina.core.clock import get_local_date
from esquina.messages.chats import ChatContext
from esquina.messages.schemas import ChatActor, ChatEvent, ChatEventKind
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.rides.models import Ride
from esquina.trips.models import Role

# One action on several rides, such as settling a balance, stamps them within this interval.
_MERGE_INTERVAL = timedelta(seconds=1)

_KINDS_BY_STATUS = {
    RequestStatus.ACCEPTED: ChatEventKind.REQUEST_ACCEPTED,
    RequestStatus.DECLINED: ChatEventKind.REQUEST_DECLINED,
    RequestStatus.CANCELLED: ChatEventKind.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: ChatEventKind.REQUEST_EXPIRED,
}


def list_chat_events(chat: ChatContext, replaced_request: RideRequest | None) -> list[ChatEvent]:
    events: list[ChatEvent] = []
    # A sender's edit of their own request repeats its note, and is no counter-proposal.
    if replaced_request and replaced_request.from_role is not chat.ride_request.from_role:
        events.extend(_generate_note_events(chat, replaced_request))
        events.append(_build_counter_event(chat))
    events.extend(_generate_note_events(chat, chat.ride_request))
    events.extend(_generate_closing_events(chat))
    for ride in chat.rides:
        events.extend(_generate_ride_events(chat, ride))
    return _merge_events(sorted(events, key=lambda event: event.occurred_at))


def _build_counter_event(chat: ChatContext) -> ChatEvent:
    return ChatEvent(
        id=f"{ChatEventKind.REQUEST_COUNTERED}:{chat.ride_request.id}",
        kind=ChatEventKind.REQUEST_COUNTERED,
        occurred_at=chat.ride_request.created_at,
        actor=_get_actor(chat, chat.ride_request.from_role),
    )


def _generate_note_events(chat: ChatContext, ride_request: RideRequest) -> Iterator[ChatEvent]:
    sender = _get_actor(chat, ride_request.from_role)
    if ride_request.note and (sender is ChatActor.ME or chat.neighbor_id):
        yield ChatEvent(
            id=f"{ChatEventKind.REQUEST_NOTE}:{ride_request.id}",
            kind=ChatEventKind.REQUEST_NOTE,
            occurred_at=ride_request.created_at,
            actor=sender,
            note=ride_request.note,
        )


def _generate_closing_events(chat: ChatContext) -> Iterator[ChatEvent]:
    ride_request = chat.ride_request
    sender = _get_actor(chat, ride_request.from_role)
    recipient = ChatActor.NEIGHBOR if sender is ChatActor.ME else ChatActor.ME
    if ride_request.closed_at:
        kind = _KINDS_BY_STATUS[ride_request.status]
        is_answer = ride_request.status in (RequestStatus.ACCEPTED, RequestStatus.DECLINED)
        yield ChatEvent(
            id=f"{kind}:{ride_request.id}",
            kind=kind,
            occurred_at=ride_request.closed_at,
            actor=recipient if is_answer else None,
            ride_dates=[get_local_date(ride.meet_at) for ride in chat.rides],
        )


def _generate_ride_events(chat: ChatContext, ride: Ride) -> Iterator[ChatEvent]:
    # Without a start, `ended_at` is when "Did you ride?" was answered.
    end_kind = ChatEventKind.RIDE_ENDED if ride.started_at else ChatEventKind.RIDE_CONFIRMED
    for kind, occurred_at, role in (
        (ChatEventKind.RIDE_STARTED, ride.started_at, Role.DRIVER),
        (end_kind, ride.ended_at, None),
        (ChatEventKind.RIDE_CANCELLED, ride.cancelled_at, ride.cancelled_by_role),
        (ChatEventKind.RIDE_SETTLED, ride.settled_at, ride.settled_by_role),
    ):
        if occurred_at:
            yield ChatEvent(
                id=f"{kind}:{ride.id}",
                kind=kind,
                occurred_at=occurred_at,
                actor=_get_actor(chat, role) if role else None,
                ride_dates=[get_local_date(ride.meet_at)],
                amount=ride.share_each if kind is ChatEventKind.RIDE_SETTLED else None,
            )


def _get_actor(chat: ChatContext, role: Role) -> ChatActor:
    return ChatActor.ME if role is chat.viewer_role else ChatActor.NEIGHBOR


def _merge_events(events: list[ChatEvent]) -> list[ChatEvent]:
    merged_events: list[ChatEvent] = []
    for event in events:
        if merged_events and _is_same_action(previous := merged_events[-1], event):
            previous.ride_dates = sorted([*previous.ride_dates, *event.ride_dates])
            if previous.amount is not None and event.amount is not None:
                previous.amount += event.amount
        else:
            merged_events.append(event)
    return merged_events


def _is_same_action(first: ChatEvent, second: ChatEvent) -> bool:
    return (
        first.kind is second.kind
        and first.actor is second.actor
        and second.occurred_at - first.occurred_at < _MERGE_INTERVAL
    )
