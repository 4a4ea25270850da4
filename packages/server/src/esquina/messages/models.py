from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.database import Model


class Message(Model):
    """`sequence` numbers a chat's messages from 1, in commit order."""

    __tablename__ = "messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("ride_requests.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    sent_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False)
