"""The gazetteer."""

from alembic import op

revision = "0003"
down_revision = "0002"

SQL = """
CREATE EXTENSION IF NOT EXISTS pg_trgm;
"""


def upgrade() -> None:
    op.execute(SQL)
