"""The ways in which people type an intersection, an address or a place."""

import pytest


@pytest.mark.parametrize(
    "query",
    [
        "sunset and alvarado",
        "Sunset & Alvarado",
        "sunset/alvarado",
        "sunset at alvarado",
        "sunset @ alvarado",
        "sunset alvarado",
        "Sunset, Alvarado",
        "  SUNSET BL   &  ALVARADO ST ",
        "W. Sunset Boulevard and North Alvarado Street",
        "corner of Sunset and Alvarado",
        "Sunset & Alvarado, Los Angeles, CA 90026",
        "sunset and alvarado in echo park",
        "Sunset y Alvarado",
        "la Sunset y la Alvarado",
        "en la esquina de Sunset con Alvarado",
        "bulevar Sunset esquina con calle Alvarado",
        "sunset between alvarado and mohawk",
        "Sunset entre Alvarado y Mohawk",
        "Sunset cerca de la Alvarado",
        "sunset and alv",
        "sunest and alvarado",
        "sunset and alverado",
        "sunset ave and alvarado",
    ],
)
def test_search_finds_intersection_however_it_is_typed(get_first_result, query):
    result = get_first_result(query)

    assert (result["label"], result["area"]) == ("Sunset Blvd & Alvarado St", "Echo Park")


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("York and Figueroa", "York Blvd & Figueroa St"),
        ("Alvarado y Sunset", "Alvarado St & Sunset Blvd"),
        ("26th & Colorado", "26th St & Colorado Ave"),
        ("twenty-sixth and colorado", "26th St & Colorado Ave"),
        ("calle 26 y Colorado", "26th St & Colorado Ave"),
        ("la ocho y Vermont", "8th St & Vermont Ave"),
        ("SM Blvd & Fairfax", "Santa Monica Blvd & Fairfax Ave"),
        ("figueroa and 7t", "Figueroa St & 7th St"),
        ("esquina de Vermont con Slauson", "Vermont Ave & Slauson Ave"),
        ("wilshire/western", "Wilshire Blvd & Western Ave"),
        ("MLK & Crenshaw", "Martin Luther King Jr Blvd & Crenshaw Blvd"),
        ("César Chávez y Soto", "Cesar E Chavez Ave & Soto St"),
        ("York y avenida 50", "York Blvd & Avenue 50"),
        ("labrea & wilshire", "La Brea Ave & Wilshire Blvd"),
        ("laurel cyn & ventura", "Laurel Canyon Blvd & Ventura Blvd"),
        ("western & santa monica", "Western Ave & Santa Monica Blvd"),
        ("4th & California", "4th St & California Ave"),
        ("Avenue S and 47th Street East", "Avenue S & 47th St E"),
    ],
)
def test_search_resolves_street_names_of_intersection(get_first_result, query, expected_label):
    result = get_first_result(query)

    assert (result["label"], result["precision"]) == (expected_label, "intersection")


@pytest.mark.parametrize(
    "query",
    [
        "200 n. spring st #4, LA 90012",
        "200 North Spring Street, Los Angeles, CA 90012-4801, USA",
        "200 n spring st los angeles california 90012",
        "200 N Spring St Apt. 4B L.A.",
        "200 N Spring St, Suite 300, Los Angeles",
        "200 N Spring St 3rd floor",
        "200 N Spring St depto 4",
        "200 1/2 N Spring St",
        "200½ N Spring St",
        "200B N Spring St",
        "City Hall, 200 N Spring St",
        "calle Spring norte 200",
        "200 N Spr",
        "200 N Spring Stre",
        "200 N Spring St, Los Ang",
        "200 N Spring St, Los Angeles, CA 900",
        "200 N Sprnig St",
    ],
)
def test_search_finds_address_however_it_is_typed(get_first_result, query):
    result = get_first_result(query)

    assert (result["label"], result["area"]) == ("200 N Spring St", "Downtown")


@pytest.mark.parametrize(
    ("query", "expected_label", "expected_precision"),
    [
        ("la canada", "La Cañada Flintridge", "area"),
        ("LA CAÑADA", "La Cañada Flintridge", "area"),
        ("DTLA", "Downtown", "area"),
        ("Ktown", "Koreatown", "area"),
        ("east l.a.", "East Los Angeles", "area"),
        ("N. Hollywood", "North Hollywood", "area"),
        ("Highland Park, Los Angeles, CA", "Highland Park", "area"),
        ("highl", "Highland Park", "area"),
        ("pasedena", "Pasadena", "area"),
        ("UCLA", "University of California, Los Angeles", "landmark"),
        ("Children’s Hospital", "Children's Hospital Los Angeles", "landmark"),
        ("childrens hospital", "Children's Hospital Los Angeles", "landmark"),
        ("wilshire/western station", "Wilshire/Western Station", "landmark"),
        ("the beverly center", "Beverly Center", "landmark"),
        ("el aeropuerto", "Los Angeles International Airport", "landmark"),
        ("union sta", "Union Station", "landmark"),
        ("90042", "90042", "zip"),
        ("Los Angeles, CA 90042", "90042", "zip"),
        ("120 st", "120th St", "street"),
        ("sunset an", "Sunset Blvd", "street"),
        ("PCH", "Pacific Coast Hwy", "street"),
    ],
)
def test_search_finds_place_by_name(get_first_result, query, expected_label, expected_precision):
    result = get_first_result(query)

    assert (result["label"], result["precision"]) == (expected_label, expected_precision)


@pytest.mark.parametrize(
    "query", ["", " ", "%", "_", "%%% & ___", "\\", "&", ",,,", "':*", "\x00", "🚗", "9" * 200]
)
def test_search_returns_nothing_for_text_that_names_nothing(search_places, query):
    assert search_places(query)["items"] == []
