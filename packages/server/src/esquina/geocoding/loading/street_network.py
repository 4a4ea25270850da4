"""The form in which both street sources, bundled and Census, are written to the database."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import permutations
from typing import NamedTuple

import polyline
import shapely
from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.core.geometry import Point
from esquina.geocoding.loading.tables import replace_rows
from esquina.geocoding.models import AreaPoint
from esquina.geocoding.normalization import split_words
from esquina.geocoding.projection import project_point
from esquina.geocoding.street_names import StreetName, parse_street_name


class AddressRange(NamedTuple):
    """`path` runs from `from_number` to `to_number`, which may be the lower of the two."""

    from_number: int
    to_number: int
    zip_code: str | None
    path: Sequence[Point]


class StreetEdge(NamedTuple):
    """A part of one street. A node that edges of different streets share is an intersection."""

    name: str
    is_main_street: bool
    nodes: Sequence[Point]
    samples: Sequence[Point]
    """Points along the edge, which decide the areas that the street is listed in."""
    address_ranges: Sequence[AddressRange]


class StreetCounts(NamedTuple):
    street_count: int
    intersection_count: int


@dataclass(eq=False)
class _Street:
    id: int
    name: str
    parsed_name: StreetName
    samples: list[Point] = field(default_factory=list)

    @property
    def short_name(self) -> str:
        prefix, _, remainder = self.name.partition(" ")
        return remainder if prefix.lower() == self.parsed_name.direction else self.name


def replace_streets(
    session: Session, edges: Iterable[StreetEdge], *, is_approximate: bool
) -> StreetCounts:
    """Replace all street data. `edges` is streamed, so their paths are never all in memory."""
    area_points = session.scalars(select(AreaPoint)).all()
    network = _StreetNetwork()
    replace_rows(
        session,
        "street_segments",
        "street_id, low_number, high_number, zip_code, encoded_path",
        (row for edge in edges for row in _build_segment_rows(network.add_edge(edge), edge)),
    )
    replace_rows(
        session,
        "streets",
        "id, name, short_name, search_key, direction, suffix, is_approximate",
        ((*row, is_approximate) for row in network.build_street_rows()),
    )
    replace_rows(
        session,
        "street_sections",
        "street_id, area_name, lat, lng, sample_count",
        network.build_section_rows(area_points),
    )
    replace_rows(
        session,
        "intersections",
        "street_id, cross_street_id, lat, lng, is_canonical, is_on_main_street",
        network.build_intersection_rows(),
    )
    return network.get_counts()


def _build_segment_rows(street_id: int, edge: StreetEdge) -> Iterator[tuple[object, ...]]:
    for from_number, to_number, zip_code, path in edge.address_ranges:
        encoded_path = polyline.encode(list(path if from_number <= to_number else reversed(path)))
        yield street_id, *sorted((from_number, to_number)), zip_code, encoded_path


def _list_street_pairs(streets: Iterable[_Street]) -> list[tuple[_Street, _Street]]:
    """Return the pairs that form an intersection. "N Main St" and "S Main St" do not."""
    return [pair for pair in permutations(streets, 2) if pair[0].short_name != pair[1].short_name]


class _StreetNetwork:
    def __init__(self) -> None:
        self._streets_by_name: dict[str, _Street] = {}
        self._streets_by_node: defaultdict[Point, list[_Street]] = defaultdict(list)
        self._main_streets: set[_Street] = set()

    def add_edge(self, edge: StreetEdge) -> int:
        """Record the nodes and samples of `edge`, and return the ID of its street."""
        street = self._streets_by_name.get(edge.name)
        if street is None:
            parsed_name = parse_street_name(split_words(edge.name))
            street = _Street(len(self._streets_by_name), edge.name, parsed_name)
            self._streets_by_name[edge.name] = street
        street.samples.extend(edge.samples)
        if edge.is_main_street:
            self._main_streets.add(street)
        for node in edge.nodes:
            if street not in self._streets_by_node[node]:
                self._streets_by_node[node].append(street)
        return street.id

    def build_street_rows(self) -> Iterator[tuple[object, ...]]:
        for street in self._streets_by_name.values():
            parsed = street.parsed_name
            names = street.name, street.short_name, parsed.search_key
            yield street.id, *names, parsed.direction, parsed.suffix

    def build_section_rows(self, area_points: Sequence[AreaPoint]) -> Iterator[tuple[object, ...]]:
        area_index = shapely.STRtree(_project_points(row.point for row in area_points))
        area_names = [row.area_name for row in area_points]
        for street in self._streets_by_name.values():
            samples_by_area: defaultdict[str, list[Point]] = defaultdict(list)
            nearest_indexes = area_index.nearest(_project_points(street.samples))
            for sample, nearest_index in zip(street.samples, nearest_indexes, strict=True):
                samples_by_area[area_names[nearest_index]].append(sample)
            for area_name, samples in samples_by_area.items():
                yield street.id, area_name, *sorted(samples)[len(samples) // 2], len(samples)

    def build_intersection_rows(self) -> Iterator[tuple[object, ...]]:
        for node, streets in self._streets_by_node.items():
            for street, cross_street in _list_street_pairs(streets):
                is_canonical = self._get_importance(street) > self._get_importance(cross_street)
                is_on_main_street = not self._main_streets.isdisjoint((street, cross_street))
                yield street.id, cross_street.id, *node, is_canonical, is_on_main_street

    def get_counts(self) -> StreetCounts:
        pair_lists = map(_list_street_pairs, self._streets_by_node.values())
        return StreetCounts(len(self._streets_by_name), sum(map(bool, pair_lists)))

    def _get_importance(self, street: _Street) -> tuple[bool, int, str]:
        return street in self._main_streets, len(street.samples), street.name


def _project_points(points: Iterable[Point]) -> list[shapely.Point]:
    return list(shapely.points([project_point(point) for point in points]))
