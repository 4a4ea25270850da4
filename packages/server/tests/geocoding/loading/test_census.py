"""Which edges of a Census file become streets and intersections."""

import pytest
from sqlalchemy import text

from dev.edges_file import Edge
from esquina.core.geometry import Point
from esquina.geocoding.intersections import find_nearest_intersections
from esquina.geocoding.loading.bundled import load_bundled_gazetteer
from esquina.geocoding.search.service import search_gazetteer

NODE = Point(34.02, -118.47)
NORTH, SOUTH = Point(34.021, -118.47), Point(34.019, -118.47)
EAST, WEST = Point(34.02, -118.469), Point(34.02, -118.471)
INTERSECTION_EDGES = [Edge("Quail St", [NODE, NORTH]), Edge("Wren Ave", [NODE, EAST])]


def list_intersection_labels(session):
    return [intersection.label for intersection in find_nearest_intersections(session, NODE)]


def test_streets_that_share_node_form_intersection(session, import_edges):
    import_edges(*INTERSECTION_EDGES)

    (result,) = search_gazetteer(session, "quail and wren").items

    assert (result.label, Point(result.lat, result.lng)) == ("Quail St & Wren Ave", NODE)


def test_overpass_forms_no_intersection(import_edges):
    counts = import_edges(Edge("Quail St", [SOUTH, NORTH]), Edge("Wren Ave", [WEST, EAST]))

    assert counts.intersection_count == 0


@pytest.mark.parametrize("feature_class", ["S1100", "S1630", "S1730", "R1011"])
def test_freeway_ramp_alley_or_railway_forms_no_intersection(import_edges, feature_class):
    counts = import_edges(
        INTERSECTION_EDGES[0], Edge("Wren", [NODE, EAST], feature_class=feature_class)
    )

    assert counts.intersection_count == 0


def test_change_of_direction_prefix_forms_no_intersection(import_edges):
    counts = import_edges(Edge("N Quail St", [NODE, NORTH]), Edge("S Quail St", [NODE, SOUTH]))

    assert counts.intersection_count == 0


def test_suggestions_leave_out_side_streets_when_main_street_is_near(session, import_edges):
    import_edges(*INTERSECTION_EDGES, Edge("Heron Blvd", [NORTH, Point(34.021, -118.469)]))

    assert list_intersection_labels(session) == ["Heron Blvd & Quail St"]


def test_import_replaces_bundled_streets(session, import_edges):
    import_edges(*INTERSECTION_EDGES)

    assert search_gazetteer(session, "York and Figueroa").items == []


def test_import_keeps_areas(session, import_edges):
    import_edges(*INTERSECTION_EDGES)

    assert search_gazetteer(session, "Ktown").items[0].label == "Koreatown"


def test_import_can_be_repeated(session, import_edges):
    import_edges(*INTERSECTION_EDGES)
    import_edges(*INTERSECTION_EDGES)

    assert list_intersection_labels(session) == ["Wren Ave & Quail St"]


def test_loading_bundled_gazetteer_keeps_census_streets(session, import_edges):
    import_edges(*INTERSECTION_EDGES)

    load_bundled_gazetteer(session)

    assert list_intersection_labels(session) == ["Wren Ave & Quail St"]


def test_search_uses_old_streets_until_import_commits(import_edges, get_first_result):
    import_edges(*INTERSECTION_EDGES)

    assert get_first_result("York and Figueroa")["label"] == "York Blvd & Figueroa St"


@pytest.mark.usefixtures("ride")
@pytest.mark.parametrize("table_name", ["trips", "rides"])
def test_import_leaves_saved_rows_unchanged(session, import_edges, table_name):
    query = text(f"SELECT * FROM {table_name} ORDER BY id")
    expected_rows = session.execute(query).all()

    import_edges(*INTERSECTION_EDGES)

    assert session.execute(query).all() == expected_rows
