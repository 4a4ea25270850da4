"""Sends, lists and marks messages as read. REST and the socket share `send_message`."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerMinute
from pydantic import TypeAdapter
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ID_CONFLICT, ApiError
from esquina.core.outbox import publish_event
from esquina.core.pagination import decode_cursor, split_page
from esquina.core.statements import inline_constant
from esquina.messages import schemas
from esquina.messages.chats import get_chat, lock_chat
from esquina.messages.errors import CHAT_READ_ONLY
from esquina.messages.models import Message
from esquina.notifications.models import NotificationKind
from esquina.notifications.service import (
    NotificationDraft,
    create_notifications,
    expire_message_notifications,
)
from esquina.ride_requests.models import RideRequest
from esquina.ride_requests.queries import find_replaced_request
from esquina.users.models import User

MESSAGE_RATE_LIMIT = RateLimitItemPerMinute(60, namespace="messages")
MAX_EXCERPT_LENGTH = 160

_SORT_KEY_ADAPTER: TypeAdapter[int] = TypeAdapter(schemas.MessageSequence)
_LAST_MESSAGE_QUERY = (
    select(Message)
    .where(Message.request_id == bindparam("request_id"))
    .order_by(Message.sequence.desc())
    .limit(inline_constant(1))
)


def send_message(session: Session, sender: User, draft: schemas.MessageCreate) -> Message:
    chat = lock_chat(session, sender, draft.request_id)
    draft = draft.model_copy(update={"request_id": chat.ride_request.id})
    if existing := session.get(Message, draft.id):
        if (existing.sender_id, existing.request_id) != (sender.id, draft.request_id):
            raise ApiError(ID_CONFLICT)
        # A socket client repeats a send because it missed this confirmation.
        _publish_message(session, existing, sender.id)
        return existing
    if chat.is_read_only:
        raise ApiError(CHAT_READ_ONLY)

    message = _append_message(session, draft, sender.id, chat.neighbor_id)
    _publish_message(session, message, sender.id, chat.neighbor_id)
    create_notifications(
        session,
        NotificationDraft(
            user_id=chat.neighbor_id,
            kind=NotificationKind.MESSAGE_RECEIVED,
            neighbor_id=sender.id,
            request_id=draft.request_id,
            message_id=message.id,
            message_excerpt=_build_excerpt(message.body),
        ),
    )
    return message


def list_messages(
    session: Session, viewer: User, query: schemas.MessageQuery
) -> tuple[Sequence[Message], str | None]:
    """Return a page, newest first. A blocked or suspended neighbor's messages are omitted."""
    chat = get_chat(session, viewer, query.request_id)
    statement = (
        select(Message)
        .where(
            Message.request_id == chat.ride_request.id,
            Message.sender_id.in_([viewer.id, chat.neighbor_id]),
        )
        .order_by(Message.sequence.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sequence = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(Message.sequence < sequence)
    messages = session.scalars(statement).all()
    return split_page(messages, query.limit, lambda message: message.sequence)


def mark_chat_read(session: Session, reader: User, request_id: UUID, sequence: int) -> None:
    """Mark messages up to `sequence` as read, and stop their notifications."""
    chat = lock_chat(session, reader, request_id)
    message_ids = session.scalars(
        update(Message)
        .where(
            Message.recipient_id == reader.id,
            ~Message.is_read,
            Message.request_id == chat.ride_request.id,
            Message.sequence <= sequence,
        )
        .values(is_read=True)
        .returning(Message.id)
    )
    expire_message_notifications(session, *message_ids)


def move_replaced_messages(session: Session, replacement: RideRequest) -> None:
    """Give a new request the messages of the one that it replaces, with their order and state."""
    if replaced_request := find_replaced_request(session, replacement):
        session.execute(
            update(Message)
            .where(Message.request_id == replaced_request.id)
            .values(request_id=replacement.id)
        )


def _append_message(
    session: Session, draft: schemas.MessageCreate, sender_id: UUID, recipient_id: UUID | None
) -> Message:
    previous = session.scalar(_LAST_MESSAGE_QUERY, {"request_id": draft.request_id})
    now = get_now()
    message = Message(
        id=draft.id,
        request_id=draft.request_id,
        sequence=previous.sequence + 1 if previous else 1,
        sender_id=sender_id,
        recipient_id=recipient_id,
        body=draft.body,
        # Two API hosts' clocks can differ, and `sent_at` must keep the order of `sequence`.
        sent_at=max(now, previous.sent_at + timedelta(milliseconds=1)) if previous else now,
    )
    session.add(message)
    session.flush()
    return message


def _publish_message(session: Session, message: Message, *user_ids: UUID | None) -> None:
    event = schemas.MessageEvent(message=schemas.Message.model_validate(message))
    publish_event(session, event, *user_ids)


def _build_excerpt(body: str) -> str:
    line = " ".join(body.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
