"""Chat messages."""

from alembic import op

revision = "0006"
down_revision = "0005"

SQL = """
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES ride_requests ON DELETE CASCADE,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    sent_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(SQL)
