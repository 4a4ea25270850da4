"""A trip back whose outbound trip is deleted becomes a trip of its own."""

from alembic import op

revision = "0011"
down_revision = "0010"

SQL = """
UPDATE trips SET outbound_trip_id = NULL
WHERE outbound_trip_id IN (SELECT id FROM trips WHERE deleted_at IS NOT NULL);
"""


def upgrade() -> None:
    op.execute(SQL)
