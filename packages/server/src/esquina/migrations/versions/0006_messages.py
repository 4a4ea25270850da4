"""Chat messages."""

from alembic import op

revision = "0006"
down_revision = "0005"

SQL = """
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES ride_requests ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient_id uuid REFERENCES users ON DELETE SET NULL,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
    sent_at timestamptz NOT NULL,
    is_read boolean NOT NULL,
    UNIQUE (request_id, sequence)
);
CREATE INDEX messages_sender_idx ON messages (sender_id);
CREATE INDEX messages_recipient_idx ON messages (recipient_id, is_read, request_id);

-- The cascade removes an excerpt together with its message.
ALTER TABLE notifications
    ADD COLUMN message_id uuid REFERENCES messages ON DELETE CASCADE,
    ADD COLUMN message_excerpt text;
CREATE INDEX notifications_message_idx ON notifications (message_id) WHERE message_id IS NOT NULL;
"""


def upgrade() -> None:
    op.execute(SQL)
