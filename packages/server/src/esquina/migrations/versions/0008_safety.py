"""Blocks, reports, suspensions and the profile details that build trust."""

from alembic import op

revision = "0008"
down_revision = "0007"

SQL = """
ALTER TABLE users
    ADD COLUMN license_plate text,
    ADD COLUMN last_active_on date,
    ADD COLUMN suspended_at timestamptz;

CREATE TABLE blocks (
    blocker_id uuid REFERENCES users ON DELETE CASCADE,
    blocked_id uuid REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);
"""


def upgrade() -> None:
    op.execute(SQL)
