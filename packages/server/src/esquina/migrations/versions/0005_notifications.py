"""Notifications, their preferences and the devices that receive them."""

from alembic import op

revision = "0005"
down_revision = "0004"

SQL = """
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    neighbor_id uuid REFERENCES users ON DELETE SET NULL,
    trip_id uuid,
    my_trip_id uuid,
    request_id uuid,
    ride_id uuid,
    ride_date date,
    amount numeric(8, 2),
    created_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(SQL)
