"""A request's replacement, and the dates of a partial acceptance."""

from alembic import op

revision = "0009"
down_revision = "0008"

SQL = """
ALTER TABLE ride_requests
    ADD COLUMN replaced_by_id uuid REFERENCES ride_requests ON DELETE SET NULL;
CREATE UNIQUE INDEX ride_requests_replaced_by_idx ON ride_requests (replaced_by_id)
    WHERE replaced_by_id IS NOT NULL;

ALTER TABLE notifications
    ADD COLUMN accepted_dates date[],
    ADD COLUMN unaccepted_dates date[];
"""


def upgrade() -> None:
    op.execute(SQL)
