from datetime import datetime
from uuid import UUID

from pydantic import Field

from esquina.core.i18n import Locale
from esquina.core.pagination import Page
from esquina.core.schemas import Latitude, Longitude, Money, PlaceLabel, Schema
from esquina.users.fields import (
    FirstName,
    FuelPrice,
    OptionalCarText,
    OptionalLicensePlate,
    OptionalMpg,
)
from esquina.users.models import CarColor


class Profile(Schema):
    """A user's own profile, which nobody else receives."""

    first_name: str
    photo_url: str | None = None
    """A signed path under the API's address."""
    home_label: str
    home_area: str
    home_lat: float
    home_lng: float
    car_make: str | None
    car_model: str | None
    car_color: CarColor | None
    license_plate: str | None
    mpg: float | None
    seats: int | None


class Account(Schema):
    id: UUID
    email: str
    locale: Locale
    fuel_price_per_gal: Money
    profile: Profile | None
    """Null until the profile is set up."""


class ProfileUpdate(Schema):
    """Replaces the whole profile except its photo. An omitted or blank car field is cleared."""

    first_name: FirstName
    locale: Locale
    home_label: PlaceLabel
    home_lat: Latitude
    home_lng: Longitude
    car_make: OptionalCarText = None
    car_model: OptionalCarText = None
    car_color: CarColor | None = None
    license_plate: OptionalLicensePlate = None
    mpg: OptionalMpg = None
    """5 to 150, as typed: `32`, `32,5` or `32 mpg`."""
    seats: int | None = Field(default=None, ge=1, le=6)


class AccountUpdate(Schema):
    """An omitted or null field keeps its value."""

    locale: Locale | None = None
    fuel_price_per_gal: FuelPrice | None = None
    """1 to 15 US dollars, as typed: `4.80`, `4,80` or `$4.80`."""


class BlockedUser(Schema):
    user_id: UUID
    first_name: str
    blocked_at: datetime


class BlockedUserPage(Page[BlockedUser]):
    pass
