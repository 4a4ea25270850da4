from datetime import date

import pytest

from esquina.core.i18n import Locale
from esquina.users.models import User
from tests.support.api_user import read_json

PROFILE = {
    "firstName": "Jordan",
    "locale": "en",
    "homeLabel": "York Blvd & Avenue 54",
    "homeLat": 34.11949,
    "homeLng": -118.19871,
}


def put_profile(user, **overrides):
    return user.put("/me", json={**PROFILE, **overrides})


def save_profile(user, **overrides):
    read_json(put_profile(user, **overrides))
    return read_json(user.get("/me"))["profile"]


def test_home_is_stored_at_three_decimals(rider):
    profile = save_profile(rider)

    assert (profile["homeLat"], profile["homeLng"]) == (34.119, -118.199)


def test_home_gets_its_area_name(rider):
    assert save_profile(rider, homeLat=34.02, homeLng=-118.49)["homeArea"] == "Santa Monica"


def test_home_outside_the_county_is_refused(rider):
    body = put_profile(rider, homeLat=33.836, homeLng=-117.914).json()

    assert (body["code"], body["field"]) == ("outside_service_area", "homeLabel")


def test_update_profile_changes_the_locale(rider):
    assert read_json(put_profile(rider, locale="es"))["locale"] == "es"


def test_omitted_car_fields_are_cleared(driver):
    profile = save_profile(driver)

    assert (profile["carMake"], profile["carModel"], profile["carColor"]) == (None, None, None)


@pytest.mark.parametrize(
    "first_name", ["José", "Nguyễn", "D’Andre", "D'Andre", "Mary-Kate", "J.R.", "지훈", "प्रिया"]
)
def test_first_name_is_accepted(rider, first_name):
    assert save_profile(rider, firstName=first_name)["firstName"] == first_name


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("firstName", "  Ana   María ", "Ana María"),
        ("firstName", "Jose\u0301", "José"),
        ("carMake", "  ", None),
        ("carModel", " Model  3 ", "Model 3"),
        ("carColor", "silver", "silver"),
        ("licensePlate", "8abc 123", "8ABC123"),
        ("licensePlate", "8-ABC-123", "8ABC123"),
        ("licensePlate", "", None),
        ("mpg", 5, 5),
        ("mpg", "150", 150),
        ("mpg", "32,5", 32.5),
        ("mpg", " 32 MPG", 32),
        ("mpg", "", None),
    ],
)
def test_typed_value_is_normalized(rider, field, typed_value, expected_value):
    assert save_profile(rider, **{field: typed_value})[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("firstName", " J ", "text_too_short"),
        ("firstName", "J" * 31, "text_too_long"),
        ("firstName", "J0rdan", "invalid_first_name"),
        ("firstName", "<b>Jo", "invalid_first_name"),
        ("firstName", "--", "invalid_first_name"),
        ("homeLabel", "", "required"),
        ("carMake", "H" * 31, "text_too_long"),
        ("carColor", "plaid", "invalid_value"),
        ("licensePlate", "8ABC12345", "invalid_license_plate"),
        ("mpg", "4.9", "invalid_mpg"),
        ("mpg", 151, "invalid_mpg"),
        ("mpg", "a lot", "invalid_mpg"),
        ("seats", 0, "number_too_small"),
        ("seats", 7, "number_too_large"),
    ],
)
def test_invalid_value_is_refused_under_its_field(rider, field, value, expected_code):
    body = put_profile(rider, **{field: value}).json()

    assert (body["code"], body["field"]) == (expected_code, field)


@pytest.mark.parametrize("price", ["5.20", "5,20", "$5.20", " $ 5.2 ", "5.199", "$5.20/gal", 5.2])
def test_fuel_price_is_accepted_as_typed(driver, price):
    driver.patch("/me", json={"fuelPricePerGal": price})

    assert read_json(driver.get("/me"))["fuelPricePerGal"] == "5.20"


@pytest.mark.parametrize("price", ["", "0.99", "15.01", "480", "-4.80", "4.8.0", "NaN", True])
def test_invalid_fuel_price_is_refused_under_its_field(driver, price):
    body = driver.patch("/me", json={"fuelPricePerGal": price}).json()

    assert (body["code"], body["field"]) == ("invalid_fuel_price", "fuelPricePerGal")


def test_refusal_is_in_the_callers_language(create_user):
    response = create_user(locale=Locale.ES).patch("/me", json={"fuelPricePerGal": "20"})

    assert response.json()["message"] == "Escribe un precio de $1 a $15, como 4.80."


def test_changing_the_locale_keeps_the_rest_of_the_account(driver):
    account = read_json(driver.patch("/me", json={"fuelPricePerGal": "5.10"}))

    assert read_json(driver.patch("/me", json={"locale": "es"})) == {**account, "locale": "es"}


def test_get_me_records_the_los_angeles_date_as_last_active(rider, runtime, clock):
    clock.move_to("2027-01-12 23:00")

    rider.get("/me")

    with runtime.begin_transaction() as session:
        assert session.get_one(User, rider.id).last_active_on == date(2027, 1, 12)
