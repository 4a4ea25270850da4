"""Namesakes, fallbacks and places outside the county."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from esquina.core.geometry import Point
from esquina.geocoding.models import Place, PlaceKind
from esquina.geocoding.search.service import search_gazetteer
from esquina.geocoding.service_area import is_in_service_area

QUERY_TOKENS = [
    "200",
    "5th",
    "n",
    "main",
    "st",
    "ave",
    "jr",
    "&",
    "y",
    ",",
    "#",
    "la",
    "ca",
    "90012",
]


def test_search_lists_namesakes_by_area(search_places):
    areas = {item["area"] for item in search_places("100 Main St")["items"]}

    assert {"Downtown", "Alhambra", "El Segundo"} <= areas


@pytest.mark.parametrize(
    ("query", "expected_area"),
    [
        ("100 Main St, Alhambra", "Alhambra"),
        ("100 main st el segundo", "El Segundo"),
        ("100 Main St 90245", "El Segundo"),
        ("100 Main St, Alhamrba", "Alhambra"),
        ("100 Main St, Alham", "Alhambra"),
    ],
)
def test_typed_city_or_zip_code_decides_among_namesakes(search_places, query, expected_area):
    assert {item["area"] for item in search_places(query)["items"]} == {expected_area}


def test_typed_direction_decides_among_namesakes(get_first_result):
    assert get_first_result("1570 E Colorado Blvd")["area"] == "Pasadena"


def test_comma_in_landmark_name_does_not_select_another_landmark(get_first_result):
    name = "University of California, Los Angeles"

    assert get_first_result(name)["label"] == name


@pytest.mark.parametrize("name", ["San Gabriel Valley", "Pico-Robertson"])
def test_area_outranks_intersection_of_its_words(get_first_result, name):
    assert get_first_result(name)["label"] == name


def test_zip_code_that_spans_mountains_is_in_its_city(get_first_result):
    assert get_first_result("93550")["area"] == "Palmdale"


def test_street_followed_by_city_is_not_read_as_intersection(get_first_result):
    result = get_first_result("Ocean Blvd Long Beach")

    assert (result["label"], result["area"]) == ("Ocean Blvd", "Long Beach")


def test_bundled_address_is_approximate_and_needs_no_pin(get_first_result):
    result = get_first_result("5420 York Blvd")

    assert (result["isApproximate"], result["needsPin"]) == (True, False)


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("123 Nowhere Ln, Los Angeles, CA 90042", "90042"),
        ("123 nowhere ln west hollywood", "West Hollywood"),
        ("123 Nowhere Ln, Pomona, CA 90042", "Pomona"),
        ("5420 York Blvd, Long Beach", "Long Beach"),
        ("99999 York Blvd", "York Blvd"),
        ("York Blvd & Nowhere Ln", "York Blvd"),
    ],
)
def test_unknown_location_asks_for_pin_at_known_part(get_first_result, query, expected_label):
    result = get_first_result(query)

    assert (result["label"], result["needsPin"]) == (expected_label, True)


@pytest.mark.parametrize(
    "query", ["Anaheim", "anahiem", "Thousand Oaks, CA", "Ontario airport", "92801", "91762"]
)
def test_search_flags_place_outside_county(search_places, query):
    assert search_places(query)["isOutsideServiceArea"]


@pytest.mark.parametrize(
    "query",
    [
        "100 Main St, Anaheim",
        "100 main st santa ana ca",
        "100 main st las vegas nv",
        "100 Main St 92801",
        "100 Main St, New York, NY 10001",
        "Main St & 1st St, Anaheim",
        "100 Main St, Anahiem",
        "Main St Las Vegas NV 89101",
        "100 main st santa anna",
        "100 Main St, Riverside County",
    ],
)
def test_address_outside_county_offers_no_namesake(search_places, query):
    page = search_places(query)

    assert (page["items"], page["isOutsideServiceArea"]) == ([], True)


@pytest.mark.parametrize("query", ["Anaheim St", "14000 Ventura", "14630", "Cypress Park"])
def test_search_does_not_flag_local_namesake_of_outside_place(search_places, query):
    assert not search_places(query)["isOutsideServiceArea"]


@pytest.mark.parametrize(
    "query", ["Nowhere & La Brea", "123 Via Corona", "Nowhere Ln, Montana", "Sunset Blvd, bread"]
)
def test_unknown_location_is_not_flagged_for_resembling_outside_city(search_places, query):
    assert not search_places(query)["isOutsideServiceArea"]


def test_typo_is_corrected_in_intersection_that_ends_with_outside_city(get_first_result):
    assert get_first_result("Wilshre & La Brea")["label"] == "Wilshire Blvd & La Brea Ave"


def test_misspelled_cross_street_is_not_read_as_outside_city(search_places):
    assert not search_places("Sepulveda, Venutra")["isOutsideServiceArea"]


def test_five_digit_house_number_after_street_is_not_read_as_zip_code(get_first_result):
    assert get_first_result("Ventura Blvd 14630")["label"] == "14630 Ventura Blvd"


def test_every_city_is_first_result_for_its_name(session):
    names = session.scalars(select(Place.name).where(Place.kind == PlaceKind.CITY)).all()

    assert [search_gazetteer(session, name).items[0].label for name in names] == names


@settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(tokens=st.lists(st.sampled_from(QUERY_TOKENS) | st.text(max_size=4), max_size=8))
def test_any_text_gives_only_results_in_service_area(session, tokens):
    items = search_gazetteer(session, " ".join(tokens)).items

    assert all(is_in_service_area(Point(item.lat, item.lng)) for item in items)
