import pytest

from esquina.core.body_limit import MAX_BODY_BYTES
from esquina.users.photos import MAX_PHOTO_BYTES
from tests.support.api_user import read_error
from tests.support.photos import put_photo

OVERSIZED_BODY = bytes(MAX_BODY_BYTES + 1)


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_returns_a_localized_413(client, content):
    headers = {"Accept-Language": "es", "Content-Type": "application/json"}

    response = client.post("/auth/session", content=content, headers=headers)

    assert response.status_code == 413
    assert response.json()["message"] == "Eso pesa demasiado para enviarlo."


def test_photo_route_refuses_a_body_past_its_own_limit(rider):
    response = put_photo(rider, bytes(MAX_PHOTO_BYTES + MAX_BODY_BYTES))

    assert read_error(response) == (413, "body_too_large")
