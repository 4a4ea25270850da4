"""Return trips and paused trips."""

from alembic import op

revision = "0007"
down_revision = "0006"

SQL = """
ALTER TABLE trips
    ADD COLUMN outbound_trip_id uuid REFERENCES trips ON DELETE SET NULL,
    DROP CONSTRAINT trips_status_check,
    ADD CONSTRAINT trips_status_check CHECK (status IN ('open', 'paused', 'archived'));
CREATE INDEX trips_outbound_trip_idx ON trips (outbound_trip_id)
    WHERE outbound_trip_id IS NOT NULL;
"""


def upgrade() -> None:
    op.execute(SQL)
