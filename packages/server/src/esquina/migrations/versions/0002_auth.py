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

CREATE TABLE sign_in_codes (
    lookup_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    failed_attempt_count smallint NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
    code_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    redirect_uri text NOT NULL,
    nonce text NOT NULL,
    code_challenge text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX authorization_codes_user_idx ON authorization_codes (user_id);
CREATE INDEX authorization_codes_nonce_idx ON authorization_codes (nonce);
"""


def upgrade() -> None:
    op.execute(SQL)
