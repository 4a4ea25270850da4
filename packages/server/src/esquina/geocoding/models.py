"""The gazetteer's tables. Trips and rides copy labels and points, and never reference these."""

from enum import StrEnum, auto

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, func
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.database import Model
from esquina.core.geometry import Point

Coordinate = float | SQLColumnExpression[float]


class PlaceKind(StrEnum):
    """In the order in which equally good name matches are listed."""

    CITY = auto()
    NEIGHBORHOOD = auto()
    REGION = auto()
    DISTRICT = auto()
    LANDMARK = auto()
    ZIP = auto()
    OUTSIDE = auto()


class PointMixin:
    lat: Mapped[float]
    lng: Mapped[float]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @classmethod
    def build_distance_order(cls, lat: Coordinate, lng: Coordinate) -> ColumnElement[float]:
        """Return the nearest-first ORDER BY expression that the table's GiST index serves."""
        distance_to = func.project_point(cls.lat, cls.lng).op("<->", return_type=Float[float])
        return distance_to(func.project_point(lat, lng))


class Place(PointMixin, Model):
    """An area, landmark or ZIP code. It reaches `radius_miles` from its center and its points."""

    __tablename__ = "places"

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[PlaceKind]
    name: Mapped[str]
    radius_miles: Mapped[float]


class PlaceName(Model):
    """A place's name or one of its aliases, normalized for search."""

    __tablename__ = "place_names"

    search_key: Mapped[str] = mapped_column(primary_key=True)
    place_id: Mapped[int] = mapped_column(primary_key=True)
    words: Mapped[str] = mapped_column(TSVECTOR)


class AreaPoint(PointMixin, Model):
    """One of the points spread over a city or neighborhood."""

    __tablename__ = "area_points"

    area_name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)


class Street(Model):
    """A distinct street name, county-wide. `short_name` lacks the directional prefix."""

    __tablename__ = "streets"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    short_name: Mapped[str]
    search_key: Mapped[str]
    direction: Mapped[str | None]
    suffix: Mapped[str | None]
    is_approximate: Mapped[bool]


class StreetSection(PointMixin, Model):
    """The middle of a street within one area. `sample_count` grows with its length there."""

    __tablename__ = "street_sections"

    street_id: Mapped[int] = mapped_column(primary_key=True)
    area_name: Mapped[str] = mapped_column(primary_key=True)
    sample_count: Mapped[int]


class StreetSegment(Model):
    """An address range. `encoded_path` is a polyline from `low_number` to `high_number`."""

    __tablename__ = "street_segments"

    street_id: Mapped[int] = mapped_column(primary_key=True)
    low_number: Mapped[int] = mapped_column(primary_key=True)
    high_number: Mapped[int] = mapped_column(primary_key=True)
    zip_code: Mapped[str | None]
    encoded_path: Mapped[str] = mapped_column(primary_key=True)


class Intersection(PointMixin, Model):
    """Stored in both street orders. The canonical row has the more important street first."""

    __tablename__ = "intersections"

    street_id: Mapped[int] = mapped_column(primary_key=True)
    cross_street_id: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    is_canonical: Mapped[bool]
    is_on_main_street: Mapped[bool]
