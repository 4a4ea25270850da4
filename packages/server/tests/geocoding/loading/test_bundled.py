"""The bundled data files, and the intersections computed from their polylines."""

from sqlalchemy import func, select

from esquina.core.geometry import Point
from esquina.geocoding.loading.bundled_streets import build_street_edges, parse_street_row
from esquina.geocoding.models import Place, PlaceKind
from esquina.geocoding.service_area import is_in_service_area

EAST_WEST_STREET = {"name": "Wren Ave", "vertices": "34.0200 -118.4800;34.0200 -118.4600"}


def list_crossings(vertices):
    rows = [{"name": "Quail St", "vertices": vertices}, EAST_WEST_STREET]
    return next(build_street_edges([parse_street_row(row) for row in rows])).nodes


def test_crossing_streets_form_intersection():
    assert list_crossings("34.0100 -118.4700;34.0300 -118.4700") == [Point(34.02, -118.47)]


def test_street_that_ends_100_meters_short_forms_intersection():
    assert list_crossings("34.0100 -118.4700;34.0191 -118.4700") == [Point(34.02, -118.47)]


def test_street_that_ends_200_meters_short_forms_no_intersection():
    assert list_crossings("34.0100 -118.4700;34.0182 -118.4700") == []


def test_close_parallel_streets_form_no_intersection():
    assert list_crossings("34.0205 -118.4750;34.0205 -118.4650") == []


def test_street_that_continues_under_another_name_forms_no_intersection():
    assert list_crossings("34.0200 -118.4600;34.0200 -118.4400") == []


def test_gazetteer_has_all_88_cities(session):
    # Los Angeles itself is a region, because its neighborhoods name its points.
    query = select(func.count()).where(
        (Place.kind == PlaceKind.CITY) | (Place.name == "Los Angeles")
    )

    assert session.scalar(query) == 88


def test_every_searchable_place_is_in_service_area(session):
    places = session.scalars(select(Place).where(Place.kind != PlaceKind.OUTSIDE))

    assert [place.name for place in places if not is_in_service_area(place.point)] == []
