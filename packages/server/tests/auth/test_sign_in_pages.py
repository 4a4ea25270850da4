import re

import pytest
from redis import Redis
from sqlalchemy import func, select

from dev.servers import find_free_port
from esquina.core.clock import get_now
from esquina.core.rate_limits import RateLimiter
from esquina.users.models import User
from tests.support.sign_in import EMAIL, REDIRECT_URI, SignInFlow, read_alert, read_redirect_query

INVALID_AUTHORIZATION_PARAMETERS = [
    {"client_id": "another-client"},
    {"redirect_uri": None},
    {"redirect_uri": f"{REDIRECT_URI}/other"},
    {"redirect_uri": "http://localhost:5173/auth-callback.html"},
    {"response_type": "token"},
    {"scope": None},
    {"scope": "openid email"},
    {"nonce": None},
    {"nonce": "null\x00byte"},
    {"code_challenge": None, "code_challenge_method": None},
    {"code_challenge_method": None},
    {"code_challenge_method": "plain"},
]


@pytest.mark.parametrize(
    ("ui_locales", "expected_heading"),
    [("en", "What’s your email?"), ("es", "¿Cuál es tu correo?")],
)
def test_email_page_uses_the_requested_language(client, ui_locales, expected_heading):
    response = SignInFlow(client, ui_locales=ui_locales).open_page()

    assert f"<h1>{expected_heading}</h1>" in response.text


@pytest.mark.parametrize("overrides", INVALID_AUTHORIZATION_PARAMETERS)
def test_invalid_authorization_request_returns_400(client, overrides):
    response = SignInFlow(client, **overrides).open_page()

    assert response.status_code == 400
    assert "Start from the app" in response.text


def test_invalid_authorization_request_sends_no_mail(client, runtime):
    SignInFlow(client, code_challenge_method="plain").send_code()

    assert runtime.mailer.sent_mails == []


def test_pages_use_only_relative_urls(flow):
    pages = flow.open_page().text + flow.send_code().text

    urls = re.findall(r'(?:href|src|action)="([^"]*)"', pages)

    assert urls
    assert [url for url in urls if url.startswith(("/", "http"))] == []


def test_correct_code_redirects_to_the_app_with_its_state(flow):
    response = flow.verify_code(flow.request_code())

    assert response.headers["location"].startswith(f"{REDIRECT_URI}?code=")
    assert read_redirect_query(response)["state"] == flow.parameters["state"]


def test_code_mail_uses_the_requested_language(client, runtime):
    code = SignInFlow(client, ui_locales="es").request_code()

    assert runtime.mailer.sent_mails[0].subject == f"{code} es tu código de Esquina"


@pytest.mark.parametrize("email", ["", "jordan", "jordan@example", "a@example.org\nBcc: b@c.org"])
def test_invalid_email_is_refused_and_kept(flow, email):
    response = flow.send_code(email)

    assert read_alert(response) == "Enter a full email address, like name@example.com."
    assert f'value="{email}"' in response.text


def test_typed_markup_is_escaped(flow):
    assert "<b>" not in flow.send_code('"><b>jordan').text


def test_known_and_unknown_addresses_get_the_same_page(flow, create_user):
    unknown_address_page = flow.send_code().text
    create_user(email=EMAIL)

    assert flow.send_code().text == unknown_address_page


def test_sending_a_code_creates_no_account(flow, runtime):
    flow.request_code()

    with runtime.begin_transaction() as session:
        assert session.scalar(select(func.count(User.id))) == 0


def test_change_email_shows_the_typed_address(flow):
    response = flow.submit_form("/oauth/authorize", email="jordna@example.org")

    assert 'type="email" value="jordna@example.org"' in response.text


def test_resend_confirms_the_new_code(flow):
    assert "We sent you a new code." in flow.send_code(is_resend="true").text


def test_smtp_outage_offers_a_retry_with_the_address_kept(flow, runtime):
    runtime.mailer.is_reachable = False

    response = flow.send_code()

    assert read_alert(response).startswith("We couldn’t send your code.")
    assert f'type="email" value="{EMAIL}"' in response.text


def test_redis_outage_sends_no_code(flow, runtime, monkeypatch):
    redis = Redis.from_url(f"redis://127.0.0.1:{find_free_port()}")
    monkeypatch.setattr(runtime, "rate_limiter", RateLimiter(redis))

    assert flow.send_code().status_code == 503
    assert runtime.mailer.sent_mails == []


def test_suspended_account_is_told_after_its_code(flow, create_user):
    create_user(email=EMAIL, suspended_at=get_now())

    response = flow.verify_code(flow.request_code())

    assert response.status_code == 403
    assert "This account is suspended" in response.text
