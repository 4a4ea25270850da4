"""Separate indexes for scheduled and live rides."""

from alembic import op

revision = "0010"
down_revision = "0009"

# Statistics usually count no live ride, so PostgreSQL prefers any index that can select them.
# Unless its key is the driver, each point then reads every live ride.
SQL = """
DROP INDEX rides_active_idx;
CREATE INDEX rides_scheduled_idx ON rides (window_end_at) WHERE state = 'scheduled';
CREATE INDEX rides_live_idx ON rides (driver_id) WHERE state = 'live';
"""


def upgrade() -> None:
    op.execute(SQL)
