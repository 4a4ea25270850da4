from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from esquina.core.geometry import Point
from esquina.trips.cost import CostBasis, calculate_cost_split, estimate_road_miles


def build_basis(miles, mpg="25", fuel_price="4.80"):
    return CostBasis(Decimal(miles), Decimal(mpg), Decimal(fuel_price))


cost_bases = st.builds(
    CostBasis,
    st.decimals("0.1", "150", places=1),
    st.decimals("5", "150", places=1),
    st.decimals("1", "15", places=2),
)


@pytest.mark.parametrize(
    ("miles", "rider_count", "expected_total", "expected_share"),
    [
        ("10.0", 1, "2.92", "1.46"),
        ("10.0", 2, "2.92", "0.97"),
        ("10.0", 3, "2.92", "0.73"),
        ("22.9", 1, "6.69", "3.34"),
        ("22.9", 2, "6.69", "2.23"),
        ("22.9", 3, "6.69", "1.67"),
    ],
)
def test_cost_is_split_among_everyone_in_the_car(
    miles, rider_count, expected_total, expected_share
):
    split = calculate_cost_split(build_basis(miles), rider_count)

    assert (str(split.total), str(split.rider_share)) == (expected_total, expected_share)


def test_total_rounds_half_a_cent_up():
    split = calculate_cost_split(build_basis("1.0", mpg="20", fuel_price="2.50"), rider_count=1)

    assert split.total == Decimal("0.23")


@given(cost_bases, st.integers(1, 6))
def test_driver_never_pays_less_than_a_rider(basis, rider_count):
    split = calculate_cost_split(basis, rider_count)

    assert split.driver_share >= split.rider_share


def test_road_distance_is_the_straight_line_plus_a_quarter():
    eight_miles_north = Point(34.116, -118.3)

    assert estimate_road_miles(Point(34.0, -118.3), eight_miles_north) == Decimal("10.0")
