from contextlib import closing
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.fake_clock import FakeClock
from dev.settings import DevEnvironment
from esquina.core.clock import get_now
from tests.support.api_user import MONDAY
from tests.support.sign_in import EMAIL, SignInFlow, read_redirect_query


@pytest.fixture
def dev_client(runtime, settings, monkeypatch, tmp_path):
    """The development app, on the database and the Redis server of the tests."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("REDIS_PORT", str(make_url(settings.redis_url).port))
    monkeypatch.setenv("PREVIEW_PORT", "5200")
    monkeypatch.setattr("dev.settings.DATA_ROOT_DIRECTORY", tmp_path)
    DevEnvironment().data_directory.mkdir()
    app = create_dev_app()
    with TestClient(app) as test_client, closing(app.state.clock):
        yield test_client


def test_test_login_signs_in_through_the_previews_redirect_uri(dev_client):
    flow = SignInFlow(dev_client, redirect_uri="http://localhost:5200/auth-callback.html")

    code = read_redirect_query(flow.submit_form("/dev/authorize", email=EMAIL))["code"]

    assert flow.create_session(code).status_code == 200


def test_only_the_development_sign_in_page_has_test_logins(dev_client, client):
    assert "Test logins" in SignInFlow(dev_client).open_page().text
    assert "Test logins" not in SignInFlow(client).open_page().text


def test_only_the_development_app_creates_sessions_by_email(dev_client, client):
    assert dev_client.post("/dev/sessions", json={"email": EMAIL}).status_code == 200
    assert client.post("/dev/sessions", json={"email": EMAIL}).status_code == 404


def test_mail_page_lists_a_sent_mail(dev_client):
    SignInFlow(dev_client).send_code()

    assert "is your Esquina code" in dev_client.get("/dev/mail").text


def test_moving_the_clock_runs_the_periodic_tasks(
    dev_client, ride_request, rider, list_notification_kinds
):
    dev_client.post("/dev/clock", json={"now": f"{MONDAY}T07:01"})

    assert "request_expired" in list_notification_kinds(rider)


def test_clock_page_advances_the_clock(dev_client):
    response = dev_client.post("/dev/time", data={"advanceSeconds": 86400})

    assert "Monday, January 11" in response.text


def test_clock_applies_the_offset_that_another_process_saved(tmp_path):
    expected_now = get_now() + timedelta(days=14)
    with closing(FakeClock(tmp_path)) as api_clock:
        api_clock.save_offset(timedelta(days=14).total_seconds())

    with closing(FakeClock(tmp_path)) as worker_clock:
        worker_clock.apply_saved_offset()

        assert abs(get_now() - expected_now) < timedelta(hours=1)
