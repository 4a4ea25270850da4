"""A grid over the county that gives each pair of origin and destination cells one integer key."""

from itertools import product
from math import floor

from esquina.core.geometry import Point

# Stored keys depend on these values: changing one needs a migration of `trips.route_key`.
_SOUTHWEST_CORNER = Point(32.5, -119.2)
_CELL_LAT_DEGREES = 0.029
_CELL_LNG_DEGREES = 0.036
_ROW_COUNT = 128
_COLUMN_COUNT = 64


def calculate_route_key(origin: Point, destination: Point) -> int:
    return _combine_cells(_get_cell(origin), _get_cell(destination))


def list_route_keys(
    origin_box: tuple[Point, Point], destination_box: tuple[Point, Point]
) -> list[int]:
    """Return the keys of all routes between two boxes, each given as (southwest, northeast)."""
    cell_pairs = product(_list_cells(*origin_box), _list_cells(*destination_box))
    return [_combine_cells(*cell_pair) for cell_pair in cell_pairs]


def _get_cell(point: Point) -> tuple[int, int]:
    return (
        floor((point.lat - _SOUTHWEST_CORNER.lat) / _CELL_LAT_DEGREES),
        floor((point.lng - _SOUTHWEST_CORNER.lng) / _CELL_LNG_DEGREES),
    )


def _list_cells(southwest: Point, northeast: Point) -> list[tuple[int, int]]:
    first_row, first_column = _get_cell(southwest)
    last_row, last_column = _get_cell(northeast)
    return list(product(range(first_row, last_row + 1), range(first_column, last_column + 1)))


def _combine_cells(origin_cell: tuple[int, int], destination_cell: tuple[int, int]) -> int:
    origin_index = origin_cell[0] * _COLUMN_COUNT + origin_cell[1]
    destination_index = destination_cell[0] * _COLUMN_COUNT + destination_cell[1]
    return origin_index * _ROW_COUNT * _COLUMN_COUNT + destination_index
