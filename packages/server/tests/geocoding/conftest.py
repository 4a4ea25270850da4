"""Fixtures that search the bundled gazetteer, or streets that a test imports."""

import pytest
from sqlalchemy.orm import Session

from dev.edges_file import write_edges_file
from esquina.geocoding.loading.census import import_census_streets
from tests.support.api_user import read_json


@pytest.fixture
def search_places(rider):
    """Return the page that GET /geocode answers with."""
    return lambda query: read_json(rider.get("/geocode", params={"q": query}))


@pytest.fixture
def get_first_result(search_places):
    return lambda query: search_places(query)["items"][0]


@pytest.fixture
def session(runtime):
    """A transaction that is rolled back, so the gazetteer stays intact for other tests."""
    with Session(runtime.engine) as uncommitted_session:
        yield uncommitted_session


@pytest.fixture
def import_edges(session, tmp_path):
    def run_import(*edges):
        path = write_edges_file(tmp_path / "edges.zip", edges)
        return import_census_streets(session, path, report_progress=lambda *counts: None)

    return run_import
