from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.database import Model


class NotifiedMatch(Model):
    """A trip pair whose owners have had their one match notification."""

    __tablename__ = "notified_matches"

    driver_trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), primary_key=True)
    rider_trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), primary_key=True)
