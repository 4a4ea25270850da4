"""Alembic migrations. Each revision is plain SQL and only upgrades."""
