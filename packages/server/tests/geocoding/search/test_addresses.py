"""House numbers on Census address ranges."""

import pytest

from dev.edges_file import Edge
from esquina.core.geometry import Point
from esquina.geocoding.search.service import search_gazetteer

SANTA_MONICA_BLOCK = [Point(34.0, -118.48), Point(34.001, -118.48)]
NEARBY_BLOCK = [Point(34.0, -118.47), Point(34.001, -118.47)]
FIFTH_STREET = Edge("5th St", SANTA_MONICA_BLOCK, ("2501", "2597"), ("2500", "2598"), "90405")


@pytest.fixture
def geocode(session):
    return lambda query: search_gazetteer(session, query).items[0]


def test_house_number_is_interpolated_along_its_range(import_edges, geocode):
    import_edges(FIFTH_STREET)

    result = geocode("2525 Fifth Street")

    assert (result.label, result.lat, result.lng) == ("2525 5th St", 34.00025, -118.48)


def test_address_within_census_range_is_not_approximate(import_edges, geocode):
    import_edges(FIFTH_STREET)

    assert not geocode("2525 5th St, Santa Monica").is_approximate


def test_descending_range_is_interpolated_from_its_end(import_edges, geocode):
    import_edges(Edge("5th St", SANTA_MONICA_BLOCK, ("2597", "2501")))

    assert geocode("2525 5th St").lat == 34.00075


def test_house_number_uses_side_with_its_parity(import_edges, geocode):
    import_edges(Edge("5th St", SANTA_MONICA_BLOCK, ("2501", "2599"), ("2500", "2520")))

    assert geocode("2520 5th St").lat == 34.001


def test_range_with_letters_or_hyphens_keeps_its_numbers(import_edges, geocode):
    import_edges(Edge("5th St", SANTA_MONICA_BLOCK, ("A2000", "2048-99")))

    assert geocode("2024 5th St").lat == 34.0005


def test_street_named_like_suffix_has_addresses(import_edges, geocode):
    import_edges(Edge("Court St", SANTA_MONICA_BLOCK, ("101", "199")))

    assert geocode("121 Court").label == "121 Court St"


def test_typed_zip_code_prefers_range_with_that_code(import_edges, geocode):
    import_edges(
        Edge("5th St", SANTA_MONICA_BLOCK, ("2501", "2599"), zip_code="90291"),
        Edge("5th St", NEARBY_BLOCK, ("2501", "2599"), zip_code="90405"),
    )

    assert geocode("2525 5th St 90291").lng == -118.48


def test_typed_city_outranks_exact_range_in_adjacent_area(import_edges, geocode):
    import_edges(
        Edge("Main St", [Point(34.01, -118.49), Point(34.011, -118.491)], ("101", "149")),
        Edge("Main St", [Point(33.99, -118.47), Point(33.991, -118.471)], ("101", "199")),
    )

    assert geocode("175 Main St, Santa Monica").area == "Santa Monica"


@pytest.mark.parametrize(
    "query",
    [
        "225 Pearl St",
        "125 Paerl St",
        "125 Pearl Ave",
        "125 S Pearl St",
        "125 Pearl St, Springfield",
    ],
)
def test_inexact_address_is_approximate(import_edges, geocode, query):
    import_edges(Edge("Pearl St", SANTA_MONICA_BLOCK, ("101", "199")))

    result = geocode(query)

    assert (result.precision, result.is_approximate) == ("address", True)


@pytest.mark.parametrize(
    ("street_name", "query"),
    [
        ("N Pearl St", "125 S Pearl St"),
        ("Pearl St", "125 Paerl Ave"),
        ("5th St", "125 5th Ave"),
        ("50th St", "125 5th St"),
        ("Avenue K", "125 Avenue J"),
    ],
)
def test_address_is_never_moved_to_different_street(import_edges, geocode, street_name, query):
    import_edges(Edge(street_name, SANTA_MONICA_BLOCK, ("101", "199")))

    assert geocode(f"{query} 90405").precision == "zip"
