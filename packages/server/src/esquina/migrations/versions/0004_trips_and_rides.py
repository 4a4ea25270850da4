"""Trips, matches, ride requests and rides."""

from alembic import op

revision = "0004"
down_revision = "0003"

SQL = """
CREATE TABLE trips (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('driver', 'rider')),
    origin_label text NOT NULL,
    origin_area text NOT NULL,
    origin_lat double precision NOT NULL,
    origin_lng double precision NOT NULL,
    dest_label text NOT NULL,
    dest_area text NOT NULL,
    dest_lat double precision NOT NULL,
    dest_lng double precision NOT NULL,
    route_key integer NOT NULL,
    start_minute smallint NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute smallint NOT NULL,
    day_mask smallint NOT NULL CHECK (day_mask BETWEEN 1 AND 127),
    single_date date,
    seats_total smallint CHECK (seats_total BETWEEN 1 AND 6),
    distance_miles numeric(4, 1) NOT NULL,
    status text NOT NULL CONSTRAINT trips_status_check CHECK (status IN ('open', 'archived')),
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CONSTRAINT trips_window_check CHECK (end_minute - start_minute BETWEEN 15 AND 120),
    CONSTRAINT trips_driver_seats_check CHECK ((role = 'driver') = (seats_total IS NOT NULL))
);
CREATE INDEX trips_owner_idx ON trips (owner_id);
CREATE INDEX trips_single_date_idx ON trips (single_date)
    WHERE single_date IS NOT NULL AND status <> 'archived';
-- Holds every column of the match query, which therefore never reads the table.
CREATE INDEX trips_match_idx ON trips (route_key, role, start_minute)
    INCLUDE (end_minute, day_mask, single_date, origin_lat, origin_lng, dest_lat, dest_lng,
             id, owner_id)
    WHERE status = 'open';

CREATE TABLE match_scans (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE
);

CREATE TABLE notified_matches (
    driver_trip_id uuid REFERENCES trips ON DELETE CASCADE,
    rider_trip_id uuid REFERENCES trips ON DELETE CASCADE,
    PRIMARY KEY (driver_trip_id, rider_trip_id)
);
CREATE INDEX notified_matches_rider_trip_idx ON notified_matches (rider_trip_id);

CREATE TABLE trip_occurrences (
    trip_id uuid REFERENCES trips ON DELETE CASCADE,
    ride_date date,
    seats_total smallint NOT NULL,
    seats_booked smallint NOT NULL,
    has_departed boolean NOT NULL,
    is_cancelled boolean NOT NULL,
    seats_available smallint NOT NULL GENERATED ALWAYS AS (
        CASE WHEN has_departed OR is_cancelled THEN 0 ELSE seats_total - seats_booked END
    ) STORED,
    PRIMARY KEY (trip_id, ride_date),
    CONSTRAINT trip_occurrences_seats_check CHECK (seats_booked BETWEEN 0 AND seats_total)
);
CREATE INDEX trip_occurrences_full_idx ON trip_occurrences (trip_id, ride_date)
    WHERE seats_available = 0;

CREATE TABLE ride_requests (
    id uuid PRIMARY KEY,
    from_user_id uuid REFERENCES users ON DELETE SET NULL,
    to_user_id uuid REFERENCES users ON DELETE SET NULL,
    from_trip_id uuid REFERENCES trips ON DELETE SET NULL,
    to_trip_id uuid REFERENCES trips ON DELETE SET NULL,
    from_role text NOT NULL CHECK (from_role IN ('driver', 'rider')),
    origin_area text NOT NULL,
    dest_area text NOT NULL,
    meet_label text NOT NULL,
    meet_lat double precision NOT NULL,
    meet_lng double precision NOT NULL,
    meet_minute smallint NOT NULL,
    drop_off_label text,
    drop_off_lat double precision,
    drop_off_lng double precision,
    note text NOT NULL,
    ride_dates date[] NOT NULL CHECK (cardinality(ride_dates) > 0),
    driver_start_minute smallint NOT NULL,
    status text NOT NULL
        CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    closed_at timestamptz
);
CREATE INDEX ride_requests_from_user_idx ON ride_requests (from_user_id, created_at);
CREATE INDEX ride_requests_to_user_idx ON ride_requests (to_user_id, created_at);
CREATE INDEX ride_requests_from_trip_idx ON ride_requests (from_trip_id);
CREATE INDEX ride_requests_to_trip_idx ON ride_requests (to_trip_id);
CREATE INDEX ride_requests_expiry_idx ON ride_requests (expires_at) WHERE status = 'pending';
CREATE UNIQUE INDEX ride_requests_pending_pair_idx
    ON ride_requests (least(from_trip_id, to_trip_id), greatest(from_trip_id, to_trip_id))
    WHERE status = 'pending';

CREATE TABLE rides (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES ride_requests ON DELETE CASCADE,
    driver_id uuid REFERENCES users ON DELETE SET NULL,
    rider_id uuid REFERENCES users ON DELETE SET NULL,
    driver_trip_id uuid REFERENCES trips ON DELETE SET NULL,
    rider_trip_id uuid REFERENCES trips ON DELETE SET NULL,
    ride_date date NOT NULL,
    rider_date date NOT NULL,
    origin_area text NOT NULL,
    dest_area text NOT NULL,
    meet_label text NOT NULL,
    meet_lat double precision NOT NULL,
    meet_lng double precision NOT NULL,
    drop_off_label text,
    drop_off_lat double precision,
    drop_off_lng double precision,
    meet_at timestamptz NOT NULL,
    arrive_at timestamptz NOT NULL,
    window_end_at timestamptz NOT NULL,
    state text NOT NULL CHECK (state IN ('scheduled', 'live', 'ended', 'cancelled')),
    started_at timestamptz,
    driver_arrived_at timestamptz,
    confirmation_requested_at timestamptz,
    ended_at timestamptz,
    cancelled_at timestamptz,
    cancelled_by_role text CHECK (cancelled_by_role IN ('driver', 'rider')),
    distance_miles numeric(4, 1) NOT NULL,
    mpg numeric(4, 1) NOT NULL,
    fuel_price_per_gal numeric(4, 2) NOT NULL,
    rider_count smallint NOT NULL,
    cost_total numeric(6, 2) NOT NULL,
    share_each numeric(6, 2) NOT NULL,
    settled_at timestamptz,
    settled_by_role text CHECK (settled_by_role IN ('driver', 'rider')),
    CONSTRAINT rides_settled_check CHECK (settled_at IS NULL OR state = 'ended'),
    CONSTRAINT rides_cancelled_share_check CHECK (state <> 'cancelled' OR share_each = 0),
    CONSTRAINT rides_no_profit_check CHECK (share_each * (rider_count + 1) <= cost_total),
    UNIQUE (request_id, ride_date)
);
CREATE INDEX rides_driver_idx ON rides (driver_id, state, meet_at) INCLUDE (rider_id);
CREATE INDEX rides_rider_idx ON rides (rider_id, state, meet_at) INCLUDE (driver_id);
CREATE INDEX rides_occurrence_idx ON rides (driver_trip_id, ride_date, state);
CREATE INDEX rides_rider_trip_idx ON rides (rider_trip_id, state);
CREATE INDEX rides_active_idx ON rides (state, window_end_at) WHERE state IN ('scheduled', 'live');
CREATE UNIQUE INDEX rides_rider_date_idx ON rides (rider_trip_id, rider_date)
    WHERE state <> 'cancelled';

-- Unlogged, so that a driver's position never reaches the write-ahead log or a replica.
CREATE UNLOGGED TABLE driver_locations (
    ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    heading double precision,
    initial_distance_miles double precision NOT NULL,
    updated_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(SQL)
