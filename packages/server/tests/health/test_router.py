import pytest
from fastapi.testclient import TestClient

from dev.servers import find_free_port
from esquina.app import create_app


@pytest.fixture
def create_client(runtime):
    def create(**changes):
        settings = runtime.settings.model_copy(update=changes)
        return TestClient(create_app(settings, runtime.push_gateway, runtime.mailer))

    return create


@pytest.fixture
def client_without_database(create_client):
    return create_client(database_url=f"postgresql://127.0.0.1:{find_free_port()}/esquina")


def test_readiness_reports_both_dependencies(client):
    response = client.get("/ready")

    assert response.status_code == 200
    assert response.json() == {"isDatabaseAvailable": True, "isRedisAvailable": True}


def test_api_is_ready_without_redis(create_client):
    response = create_client(redis_url=f"redis://127.0.0.1:{find_free_port()}/0").get("/ready")

    assert (response.status_code, response.json()["isRedisAvailable"]) == (200, False)


def test_api_is_not_ready_without_the_database(client_without_database):
    assert client_without_database.get("/ready").status_code == 503


def test_api_is_healthy_without_the_database(client_without_database):
    assert client_without_database.get("/health").status_code == 200
