import pytest

from esquina.core.errors import ApiError, ErrorBody
from esquina.core.geometry import Point
from esquina.core.i18n import Locale
from esquina.geocoding.service_area import is_in_service_area, validate_service_area

POINTS_INSIDE = {
    "Lancaster": Point(34.698, -118.137),
    "Malibu": Point(34.036, -118.689),
    "San Pedro": Point(33.736, -118.292),
}
POINTS_OUTSIDE = {
    "Anaheim": Point(33.837, -117.914),
    "Thousand Oaks": Point(34.171, -118.838),
    "Ontario": Point(34.063, -117.651),
    "Santa Monica Bay": Point(33.9, -118.6),
}


@pytest.mark.parametrize("name", POINTS_INSIDE)
def test_point_in_county_is_in_service_area(name):
    assert is_in_service_area(POINTS_INSIDE[name])


@pytest.mark.parametrize("name", POINTS_OUTSIDE)
def test_point_outside_county_is_not_in_service_area(name):
    assert not is_in_service_area(POINTS_OUTSIDE[name])


@pytest.mark.parametrize(
    ("lat", "expected_result"),
    [pytest.param(34.824, True, id="448 m north"), pytest.param(34.825, False, id="559 m north")],
)
def test_service_area_extends_500_meters_beyond_county_outline(lat, expected_result):
    assert is_in_service_area(Point(lat, -118.2)) == expected_result


def test_validate_service_area_raises_error_for_field():
    with pytest.raises(ApiError) as error:
        validate_service_area(POINTS_OUTSIDE["Anaheim"], "originLabel")

    assert error.value.build_body(Locale.EN) == ErrorBody(
        code="outside_service_area", message="Not available here yet", field="originLabel"
    )
