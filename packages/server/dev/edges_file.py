"""Writes shapefiles in the layout of the Census's EDGES layer, for tests and benchmarks."""

import shutil
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import shapefile

from esquina.core.geometry import Point

_TEXT_FIELD_SIZES = {
    "STATEFP": 2,
    "COUNTYFP": 3,
    "MTFCC": 5,
    "FULLNAME": 100,
    "LFROMADD": 12,
    "LTOADD": 12,
    "RFROMADD": 12,
    "RTOADD": 12,
    "ZIPL": 5,
    "ZIPR": 5,
    "ROADFLG": 1,
}


@dataclass(frozen=True)
class Edge:
    name: str
    path: Sequence[Point]
    left_range: tuple[str, str] = ("", "")
    right_range: tuple[str, str] = ("", "")
    zip_code: str = ""
    feature_class: str = "S1400"


def write_edges_file(path: Path, edges: Iterable[Edge], fips_code: str = "06037") -> Path:
    """Write `edges` to the ZIP archive `path`. Edges that end at one point share a node."""
    node_ids: dict[Point, int] = {}
    with TemporaryDirectory() as directory:
        with shapefile.Writer(Path(directory) / path.stem, shapefile.POLYLINE) as writer:
            for name, size in _TEXT_FIELD_SIZES.items():
                writer.field(name, "C", size)
            for name in ("TNIDF", "TNIDT"):
                writer.field(name, "N", 10)
            for edge in edges:
                writer.line([[(point.lng, point.lat) for point in edge.path]])
                writer.record(
                    STATEFP=fips_code[:2],
                    COUNTYFP=fips_code[2:],
                    MTFCC=edge.feature_class,
                    FULLNAME=edge.name,
                    LFROMADD=edge.left_range[0],
                    LTOADD=edge.left_range[1],
                    RFROMADD=edge.right_range[0],
                    RTOADD=edge.right_range[1],
                    ZIPL=edge.zip_code,
                    ZIPR=edge.zip_code,
                    ROADFLG="Y" if edge.feature_class.startswith("S") else "N",
                    TNIDF=node_ids.setdefault(edge.path[0], len(node_ids)),
                    TNIDT=node_ids.setdefault(edge.path[-1], len(node_ids)),
                )
        return Path(shutil.make_archive(str(path.with_suffix("")), "zip", directory))
