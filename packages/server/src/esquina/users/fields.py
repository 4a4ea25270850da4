"""Field types that accept names, numbers and plates in the forms in which people type them."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, StringConstraints

from esquina.core.errors import ApiError
from esquina.core.schemas import NORMALIZE_LINE
from esquina.users import errors

MIN_MPG, MAX_MPG = 5, 150
MIN_FUEL_PRICE, MAX_FUEL_PRICE = 1, 15

# Separators, apostrophes, and the zero-width joiners that Persian and Indic names need.
_NAME_PUNCTUATION = frozenset(" -.'`\u00b4\u2018\u2019\u200c\u200d")
_NUMBER = r"([0-9]{1,4}(?:[.,][0-9]{0,20})?)"
_MPG_PATTERN = re.compile(rf"{_NUMBER} ?(?:mpg)?", re.IGNORECASE)
_PRICE_PATTERN = re.compile(rf"\$? ?{_NUMBER} ?\$? ?(?:/ ?gal(?:l?[oó]n)?)?", re.IGNORECASE)
_PLATE_SEPARATORS = re.compile(r"[ .·–-]")
_PLATE_PATTERN = re.compile(r"[A-Z0-9]{2,8}")


def _validate_first_name(name: str) -> str:
    has_only_name_characters = all(
        character in _NAME_PUNCTUATION or unicodedata.category(character)[0] in "LM"
        for character in name
    )
    if not has_only_name_characters or not any(character.isalpha() for character in name):
        raise ApiError(errors.INVALID_FIRST_NAME, "firstName")
    return name


def _parse_decimal(value: object, pattern: re.Pattern[str], precision: str) -> Decimal | None:
    match = pattern.fullmatch(" ".join(str(value).split()))
    if match is None:
        return None
    return Decimal(match[1].replace(",", ".")).quantize(Decimal(precision), ROUND_HALF_UP)


def _parse_mpg(value: object) -> Decimal | None:
    if value is None or not str(value).strip():
        return None
    mpg = _parse_decimal(value, _MPG_PATTERN, "0.1")
    if mpg is None or not MIN_MPG <= mpg <= MAX_MPG:
        raise ApiError(errors.INVALID_MPG, "mpg", minimum=MIN_MPG, maximum=MAX_MPG)
    return mpg


def _parse_fuel_price(value: object) -> Decimal:
    price = _parse_decimal(value, _PRICE_PATTERN, "0.01")
    if price is None or not MIN_FUEL_PRICE <= price <= MAX_FUEL_PRICE:
        raise ApiError(
            errors.INVALID_FUEL_PRICE,
            "fuelPricePerGal",
            minimum=MIN_FUEL_PRICE,
            maximum=MAX_FUEL_PRICE,
        )
    return price


def _parse_license_plate(text: str | None) -> str | None:
    if text is None:
        return None
    plate = _PLATE_SEPARATORS.sub("", text).upper()
    if not _PLATE_PATTERN.fullmatch(plate):
        raise ApiError(errors.INVALID_LICENSE_PLATE, "licensePlate")
    return plate


FirstName = Annotated[
    str,
    StringConstraints(min_length=2, max_length=30),
    NORMALIZE_LINE,
    AfterValidator(_validate_first_name),
]
OptionalCarText = Annotated[
    Annotated[str, StringConstraints(max_length=30)] | None,
    NORMALIZE_LINE,
    AfterValidator(lambda text: text or None),
]
OptionalLicensePlate = Annotated[OptionalCarText, AfterValidator(_parse_license_plate)]
OptionalMpg = Annotated[
    Decimal | None, BeforeValidator(_parse_mpg, json_schema_input_type=str | float | None)
]
FuelPrice = Annotated[
    Decimal, BeforeValidator(_parse_fuel_price, json_schema_input_type=str | float)
]
