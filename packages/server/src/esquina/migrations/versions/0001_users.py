"""Accounts and profiles."""

from alembic import op

revision = "0001"
down_revision = None

SQL = """
CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_subject text NOT NULL UNIQUE,
    email text NOT NULL UNIQUE,
    locale text NOT NULL CHECK (locale IN ('en', 'es')),
    first_name text,
    photo_signing_key text,
    home_label text,
    home_area text,
    home_lat double precision,
    home_lng double precision,
    car_make text,
    car_model text,
    car_color text,
    mpg numeric(4, 1) CHECK (mpg BETWEEN 5 AND 150),
    seats smallint CHECK (seats BETWEEN 1 AND 6),
    fuel_price_per_gal numeric(4, 2) NOT NULL CHECK (fuel_price_per_gal BETWEEN 1 AND 15),
    created_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(SQL)
