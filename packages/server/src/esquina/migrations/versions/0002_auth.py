"""Sign-in and sessions."""

from alembic import op

revision = "0002"
down_revision = "0001"

SQL = """
CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_user_idx ON auth_sessions (user_id);
"""


def upgrade() -> None:
    op.execute(SQL)
