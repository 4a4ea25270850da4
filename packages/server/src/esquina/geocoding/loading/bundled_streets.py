"""Reads the bundled street polylines, and computes their intersections."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import combinations, pairwise
from math import cos, dist, radians
from typing import NamedTuple

import shapely

from esquina.core.geometry import Point
from esquina.geocoding.data_files import DATA_DIRECTORY, read_csv_rows, split_list_field
from esquina.geocoding.loading.street_network import AddressRange, StreetEdge
from esquina.geocoding.projection import project_path, project_point, unproject_point

# The polylines are approximate, so one that stops this short of another still meets it.
_JUNCTION_TOLERANCE_METERS = 120
# Streets that end at one vertex and turn by less than this are one road under two names.
_MIN_TURN_DEGREES = 20
_SAMPLE_SPACING_METERS = 400


class BundledStreet(NamedTuple):
    name: str
    path: list[Point]
    house_numbers_by_vertex_index: dict[int, int]


def read_bundled_streets() -> list[BundledStreet]:
    paths = sorted((DATA_DIRECTORY / "streets").glob("*.csv"))
    return [parse_street_row(row) for path in paths for row in read_csv_rows(path)]


def parse_street_row(row: dict[str, str]) -> BundledStreet:
    vertices = [vertex.split() for vertex in split_list_field(row["vertices"])]
    return BundledStreet(
        row["name"],
        [Point(float(vertex[0]), float(vertex[1])) for vertex in vertices],
        {index: int(vertex[2]) for index, vertex in enumerate(vertices) if len(vertex) > 2},
    )


def build_street_edges(streets: Sequence[BundledStreet]) -> Iterator[StreetEdge]:
    crossings_by_index = _find_crossings(streets)
    for index, street in enumerate(streets):
        yield StreetEdge(
            street.name,
            is_main_street=True,
            nodes=crossings_by_index[index],
            samples=_sample_path(street.path),
            address_ranges=_list_address_ranges(street),
        )


def _list_address_ranges(street: BundledStreet) -> list[AddressRange]:
    numbers = street.house_numbers_by_vertex_index
    return [
        AddressRange(numbers[start], numbers[end], None, street.path[start : end + 1])
        for start, end in pairwise(numbers)
    ]


def _sample_path(path: Sequence[Point]) -> list[Point]:
    line = project_path(path)
    sample_count = max(1, round(line.length / _SAMPLE_SPACING_METERS))
    fractions = [(index + 0.5) / sample_count for index in range(sample_count)]
    samples = shapely.line_interpolate_point(line, fractions, normalized=True)
    return [unproject_point(x, y) for x, y in shapely.get_coordinates(samples).tolist()]


def _find_crossings(streets: Sequence[BundledStreet]) -> defaultdict[int, list[Point]]:
    """Return the points at which each of `streets`, by index, crosses another."""
    tree = shapely.STRtree([_extend_path(street.path) for street in streets])
    lines = tree.geometries
    index_pairs = tree.query(lines, predicate="intersects")
    first_indexes, second_indexes = index_pairs[:, index_pairs[0] < index_pairs[1]]
    crossings = shapely.intersection(lines[first_indexes], lines[second_indexes])
    coordinates, pair_indexes = shapely.get_coordinates(crossings, return_index=True)

    continuations = _find_continuations(list(lines))
    crossings_by_index: defaultdict[int, list[Point]] = defaultdict(list)
    for (x, y), pair_index in zip(coordinates.tolist(), pair_indexes.tolist(), strict=True):
        index_pair = int(first_indexes[pair_index]), int(second_indexes[pair_index])
        if index_pair not in continuations:
            for index in index_pair:
                crossings_by_index[index].append(unproject_point(x, y))
    return crossings_by_index


def _find_continuations(extended_lines: Sequence[shapely.LineString]) -> set[tuple[int, int]]:
    """Return the index pairs of lines that share an end vertex and point in opposite directions."""
    tips_by_end_vertex = defaultdict(list)
    for index, line in enumerate(extended_lines):
        vertices = list(line.coords)
        tips_by_end_vertex[vertices[1]].append((index, vertices[0]))
        tips_by_end_vertex[vertices[-2]].append((index, vertices[-1]))
    min_tip_distance = 2 * _JUNCTION_TOLERANCE_METERS * cos(radians(_MIN_TURN_DEGREES / 2))
    return {
        (index, other_index)
        for tips in tips_by_end_vertex.values()
        for (index, tip), (other_index, other_tip) in combinations(tips, 2)
        if dist(tip, other_tip) > min_tip_distance
    }


def _extend_path(path: Sequence[Point]) -> shapely.LineString:
    """Extend both ends straight ahead. Unlike a buffer, this never joins parallel streets."""
    vertices = [project_point(point) for point in dict.fromkeys(path)]
    start = _extrapolate_vertex(vertices[1], vertices[0])
    end = _extrapolate_vertex(vertices[-2], vertices[-1])
    return shapely.LineString([start, *vertices, end])


def _extrapolate_vertex(
    previous: tuple[float, float], last: tuple[float, float]
) -> tuple[float, float]:
    ratio = _JUNCTION_TOLERANCE_METERS / dist(previous, last)
    return last[0] + (last[0] - previous[0]) * ratio, last[1] + (last[1] - previous[1]) * ratio
