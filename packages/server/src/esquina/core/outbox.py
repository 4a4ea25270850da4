"""Socket events and tasks that wait for their transaction to commit."""

from dataclasses import dataclass, field
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.schemas import Schema


class TaskName(StrEnum):
    """Tasks that a transaction can trigger.

    Each takes no arguments and finds its work in the database. Each also runs periodically, so a
    trigger that is lost while Redis is down only delays that work.
    """

    DISPATCH_NOTIFICATIONS = auto()
    NOTIFY_NEW_MATCHES = auto()
    SEND_REPORT_MAILS = auto()


@dataclass
class Outbox:
    events: list[tuple[UUID, Schema]] = field(default_factory=list)
    task_names: set[TaskName] = field(default_factory=set)


def get_outbox(session: Session) -> Outbox:
    outbox: Outbox = session.info.setdefault("outbox", Outbox())
    return outbox


def get_user_channel(user_id: UUID) -> str:
    """Return the Redis pub/sub channel that carries the socket events of `user_id`."""
    return f"user:{user_id}"


def publish_event(session: Session, event: Schema, *user_ids: UUID | None) -> None:
    """Send `event` to the sockets of `user_ids` after the commit. None is a deleted user."""
    get_outbox(session).events.extend((user_id, event) for user_id in user_ids if user_id)


def enqueue_task(session: Session, task_name: TaskName) -> None:
    get_outbox(session).task_names.add(task_name)
