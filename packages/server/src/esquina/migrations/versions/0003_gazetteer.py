"""The gazetteer. Its tables are replaced together by bulk loads, so they have no foreign keys."""

from alembic import op

revision = "0003"
down_revision = "0002"

SQL = """
-- An equirectangular projection at the county's latitude, for nearest-neighbor ordering.
CREATE FUNCTION project_point(lat double precision, lng double precision) RETURNS point
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN point(lng * 0.828, lat);

CREATE TABLE places (
    id integer PRIMARY KEY,
    kind text NOT NULL CHECK (
        kind IN ('city', 'neighborhood', 'district', 'region', 'landmark', 'zip', 'outside')
    ),
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_miles double precision NOT NULL
);

CREATE TABLE place_names (
    search_key text COLLATE "C",
    place_id integer,
    words tsvector NOT NULL,
    PRIMARY KEY (search_key, place_id)
);
CREATE INDEX place_names_words ON place_names USING gin (words) WITH (fastupdate = off);

CREATE TABLE area_points (
    area_name text,
    lat double precision,
    lng double precision,
    PRIMARY KEY (area_name, lat, lng)
);
CREATE INDEX area_points_location ON area_points USING gist (project_point(lat, lng));

CREATE TABLE streets (
    id integer PRIMARY KEY,
    name text NOT NULL,
    short_name text NOT NULL,
    search_key text COLLATE "C" NOT NULL,
    direction text,
    suffix text,
    is_approximate boolean NOT NULL
);
CREATE INDEX streets_search_key ON streets (search_key);

CREATE TABLE street_sections (
    street_id integer,
    area_name text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    sample_count integer NOT NULL,
    PRIMARY KEY (street_id, area_name)
);

CREATE TABLE street_segments (
    street_id integer NOT NULL,
    low_number integer NOT NULL,
    high_number integer NOT NULL CHECK (high_number >= low_number),
    zip_code text,
    encoded_path text NOT NULL
);
CREATE INDEX street_segments_range ON street_segments (street_id, low_number, high_number);

CREATE TABLE intersections (
    street_id integer,
    cross_street_id integer,
    lat double precision,
    lng double precision,
    is_canonical boolean NOT NULL,
    is_on_main_street boolean NOT NULL,
    PRIMARY KEY (street_id, cross_street_id, lat, lng)
);
CREATE INDEX intersections_location ON intersections USING gist (project_point(lat, lng))
    WHERE is_canonical;
"""


def upgrade() -> None:
    op.execute(SQL)
