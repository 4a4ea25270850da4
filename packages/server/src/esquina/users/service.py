"""Creates accounts and changes their profiles and preferences."""

import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.geometry import STORED_DECIMALS, Point, round_point
from esquina.core.i18n import Locale
from esquina.geocoding.areas import get_area_name
from esquina.geocoding.service_area import validate_service_area
from esquina.users.models import User
from esquina.users.schemas import AccountUpdate, ProfileUpdate


def get_or_create_user(session: Session, email: str, locale: Locale) -> User:
    """`email` must be normalized. `locale` applies to a new account only."""
    session.execute(
        insert(User)
        .values(email=email, locale=locale, auth_subject=secrets.token_urlsafe(24))
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return session.scalars(select(User).where(User.email == email)).one()


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email.strip().lower()))


def record_activity(user: User) -> None:
    user.last_active_on = get_local_date(get_now())


def update_profile(session: Session, user: User, profile: ProfileUpdate) -> None:
    home = round_point(Point(profile.home_lat, profile.home_lng), STORED_DECIMALS)
    validate_service_area(home, "homeLabel")
    user.home_area = get_area_name(session, home)
    user.home_label = profile.home_label
    user.home_lat, user.home_lng = home
    user.first_name = profile.first_name
    user.locale = profile.locale
    user.car_make = profile.car_make
    user.car_model = profile.car_model
    user.car_color = profile.car_color
    user.license_plate = profile.license_plate
    user.mpg = profile.mpg
    user.seats = profile.seats


def update_account(user: User, changes: AccountUpdate) -> None:
    user.locale = changes.locale or user.locale
    user.fuel_price_per_gal = changes.fuel_price_per_gal or user.fuel_price_per_gal
