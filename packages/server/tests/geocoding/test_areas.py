import pytest
from sqlalchemy import delete

from esquina.core.geometry import Point
from esquina.geocoding.areas import get_area_name, list_area_names
from esquina.geocoding.models import AreaPoint

HIGHLAND_PARK = Point(34.119, -118.197)


def test_list_area_names_keeps_order_of_points(session):
    points = [Point(33.939, -118.241), HIGHLAND_PARK, Point(34.029, -118.471)]

    assert list_area_names(session, points) == ["Watts", "Highland Park", "Santa Monica"]


def test_get_area_name_names_load_command_when_gazetteer_is_empty(session):
    session.execute(delete(AreaPoint))

    with pytest.raises(LookupError, match="esquina gazetteer load"):
        get_area_name(session, HIGHLAND_PARK)
