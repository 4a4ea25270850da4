"""Notifications, their preferences and the devices that receive them."""

from alembic import op

revision = "0005"
down_revision = "0004"

SQL = """
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    type text NOT NULL
        CHECK (type IN ('match', 'request', 'response', 'message', 'setoff', 'settled')),
    neighbor_id uuid REFERENCES users ON DELETE SET NULL,
    trip_id uuid,
    my_trip_id uuid,
    request_id uuid,
    ride_id uuid,
    ride_date date,
    ride_count smallint NOT NULL,
    amount numeric(8, 2),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    push_due_at timestamptz,
    push_failure_count smallint NOT NULL DEFAULT 0,
    mail_due_at timestamptz,
    mail_failure_count smallint NOT NULL DEFAULT 0,
    mailed_at timestamptz
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at);
CREATE INDEX notifications_neighbor_idx ON notifications (neighbor_id);
CREATE INDEX notifications_expiry_idx ON notifications (expires_at);
CREATE INDEX notifications_push_due_idx ON notifications (push_due_at)
    WHERE push_due_at IS NOT NULL;
CREATE INDEX notifications_mail_due_idx ON notifications (mail_due_at)
    WHERE mail_due_at IS NOT NULL;
CREATE INDEX notifications_mailed_idx ON notifications (mailed_at) WHERE mailed_at IS NOT NULL;

-- auth_session_id has no foreign key: a receipt keeps suppressing the mail after a sign-out.
CREATE TABLE notification_receipts (
    notification_id uuid REFERENCES notifications ON DELETE CASCADE,
    auth_session_id uuid,
    PRIMARY KEY (notification_id, auth_session_id)
);

CREATE TABLE notification_prefs (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    type text
        CHECK (type IN ('match', 'request', 'response', 'message', 'setoff', 'settled', 'email')),
    enabled boolean NOT NULL,
    PRIMARY KEY (user_id, type)
);

CREATE TABLE device_tokens (
    token uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('android', 'ios')),
    updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_user_idx ON device_tokens (user_id);
CREATE INDEX device_tokens_auth_session_idx ON device_tokens (auth_session_id);
"""


def upgrade() -> None:
    op.execute(SQL)
