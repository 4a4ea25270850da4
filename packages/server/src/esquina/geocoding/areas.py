"""Names the neighborhood or city of a point, after the nearest `AreaPoint`."""

from collections.abc import Sequence

from sqlalchemy import ARRAY, Float, bindparam, func, select
from sqlalchemy.orm import Session

from esquina.core.geometry import Point
from esquina.geocoding.models import AreaPoint

_POINTS = (
    func.unnest(bindparam("lats", type_=ARRAY(Float)), bindparam("lngs", type_=ARRAY(Float)))
    .table_valued("lat", "lng", with_ordinality="point_index")
    .render_derived()
)
_NEAREST_AREA_NAME = (
    select(AreaPoint.area_name)
    .order_by(AreaPoint.build_distance_order(_POINTS.c.lat, _POINTS.c.lng))
    .limit(1)
    .scalar_subquery()
)
_AREA_NAMES_QUERY = select(_NEAREST_AREA_NAME).select_from(_POINTS).order_by(_POINTS.c.point_index)


def get_area_name(session: Session, point: Point) -> str:
    return list_area_names(session, [point])[0]


def list_area_names(session: Session, points: Sequence[Point]) -> list[str]:
    """Return the area name of each of `points`, in one SQL statement."""
    if not points:
        return []
    parameters = {
        "lats": [float(point.lat) for point in points],
        "lngs": [float(point.lng) for point in points],
    }
    area_names = list(session.scalars(_AREA_NAMES_QUERY, parameters))
    if not all(area_names):
        raise LookupError("table area_points is empty; run `esquina gazetteer load`")
    return area_names
