from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from esquina.core.clock import get_now
from esquina.core.database import Model
from esquina.users.models import User


class ReportReason(StrEnum):
    UNSAFE_DRIVING = auto()
    HARASSMENT = auto()
    NO_SHOW = auto()
    OVERCHARGING = auto()
    FAKE_PROFILE = auto()
    OTHER = auto()


class Report(Model):
    """A report outlives both accounts; a deleted one leaves a null reference."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reported_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    mailed_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=[reporter_id], lazy="raise")
    reported_user: Mapped[User | None] = relationship(foreign_keys=[reported_user_id], lazy="raise")
