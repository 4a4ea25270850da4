"""Loads the gazetteer that ships in the package."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from esquina.geocoding.loading.bundled_streets import build_street_edges, read_bundled_streets
from esquina.geocoding.loading.places import replace_places
from esquina.geocoding.loading.street_network import replace_streets
from esquina.geocoding.loading.tables import lock_gazetteer
from esquina.geocoding.models import AreaPoint, Street


def load_bundled_gazetteer(session: Session) -> None:
    """Replace the areas, landmarks and ZIP codes, and the streets unless they are the Census's."""
    lock_gazetteer(session)
    replace_places(session)
    if not has_census_streets(session):
        replace_streets(session, build_street_edges(read_bundled_streets()), is_approximate=True)


def is_gazetteer_loaded(session: Session) -> bool:
    return bool(session.scalar(select(exists().select_from(AreaPoint))))


def has_census_streets(session: Session) -> bool:
    return bool(session.scalar(select(exists().where(~Street.is_approximate))))
