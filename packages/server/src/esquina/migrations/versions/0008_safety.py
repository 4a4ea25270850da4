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

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reported_user_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL,
    mailed_at timestamptz,
    resolved_at timestamptz,
    resolution text
);
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_reported_user_idx ON reports (reported_user_id);
CREATE INDEX reports_unmailed_idx ON reports (created_at) WHERE mailed_at IS NULL;
"""


def upgrade() -> None:
    op.execute(SQL)
