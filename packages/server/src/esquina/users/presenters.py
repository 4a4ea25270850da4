from esquina.users.models import User
from esquina.users.photo_urls import build_photo_url
from esquina.users.schemas import Account, Profile


def present_account(user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        locale=user.locale,
        fuel_price_per_gal=user.fuel_price_per_gal,
        profile=_present_profile(user) if user.first_name else None,
    )


def _present_profile(user: User) -> Profile:
    return Profile.model_validate(user).model_copy(update={"photo_url": build_photo_url(user)})
