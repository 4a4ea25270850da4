import pytest

from dev.prepare import prepare_database
from dev.servers import find_free_port


def test_missing_postgresql_exits_with_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/esquina_dev")

    with pytest.raises(SystemExit, match=r"\APostgreSQL must be running at DATABASE_URL.*\Z"):
        prepare_database()
