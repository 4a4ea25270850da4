from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlalchemy import update

from esquina.core.clock import get_now
from esquina.users.models import User
from tests.support.api_user import read_error, read_json
from tests.support.sign_in import EMAIL, sign_in


def test_first_sign_in_creates_an_account_without_a_profile(client):
    account = read_json(client.get("/me", headers=sign_in(client, ui_locales="es")))

    assert account == {
        "id": account["id"],
        "email": EMAIL,
        "locale": "es",
        "fuelPricePerGal": "4.80",
        "profile": None,
    }


def test_address_in_another_case_signs_in_to_the_same_account(client, create_user):
    user = create_user(email=EMAIL)

    headers = sign_in(client, " Jordan@Example.ORG ")

    assert read_json(client.get("/me", headers=headers))["id"] == user.id


@pytest.mark.parametrize(
    "overrides",
    [
        {"code": "unknown"},
        {"codeVerifier": "v" * 43},
        {"codeVerifier": "é"},
        {"redirectUri": "org.esquina.auth:/other"},
        {"nonce": "another-nonce"},
    ],
)
def test_create_session_returns_400_for_a_mismatched_parameter(flow, overrides):
    response = flow.create_session(flow.request_authorization_code(), **overrides)

    assert read_error(response) == (400, "invalid_grant")


def test_authorization_code_expires_after_five_minutes(flow, clock):
    code = flow.request_authorization_code()
    clock.advance(minutes=5)

    assert read_error(flow.create_session(code)) == (400, "invalid_grant")


def test_concurrent_redemptions_of_one_code_create_one_session(flow):
    code = flow.request_authorization_code()

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(flow.create_session, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_create_session_returns_403_for_a_suspended_account(flow, runtime):
    code = flow.request_authorization_code()
    with runtime.begin_transaction() as session:
        session.execute(update(User).values(suspended_at=get_now()))

    assert read_error(flow.create_session(code)) == (403, "account_suspended")


def test_sign_out_revokes_the_token(rider):
    rider.delete("/auth/session")

    assert read_error(rider.get("/me")) == (401, "unauthenticated")


def test_sign_out_keeps_the_sessions_of_other_devices(client, rider):
    other_device_headers = sign_in(client, rider.email)

    rider.delete("/auth/session")

    assert client.get("/me", headers=other_device_headers).status_code == 200


def test_token_signed_with_another_key_returns_401(client, rider):
    claims = jwt.decode(rider.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("another-key" * 4, "HS256"))

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == (401, "unauthenticated")
