from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.clock import get_now
from esquina.core.database import Model
from esquina.core.i18n import Locale

DEFAULT_FUEL_PRICE_PER_GAL = Decimal("4.80")


class CarColor(StrEnum):
    WHITE = auto()
    BLACK = auto()
    SILVER = auto()
    GRAY = auto()
    BLUE = auto()
    RED = auto()
    GREEN = auto()
    BROWN = auto()
    BEIGE = auto()
    YELLOW = auto()
    ORANGE = auto()
    PURPLE = auto()


class User(Model):
    """An account. `first_name` and the home columns are null until the profile is set up."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str]
    email: Mapped[str]
    locale: Mapped[Locale]
    first_name: Mapped[str | None]
    photo_signing_key: Mapped[str | None]
    home_label: Mapped[str | None]
    home_area: Mapped[str | None]
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    car_make: Mapped[str | None]
    car_model: Mapped[str | None]
    car_color: Mapped[CarColor | None]
    license_plate: Mapped[str | None]
    mpg: Mapped[Decimal | None]
    seats: Mapped[int | None]
    fuel_price_per_gal: Mapped[Decimal] = mapped_column(default=DEFAULT_FUEL_PRICE_PER_GAL)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_active_on: Mapped[date | None]
    suspended_at: Mapped[datetime | None]


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
