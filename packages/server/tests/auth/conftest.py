import pytest

from tests.support.sign_in import SignInFlow


@pytest.fixture
def flow(client):
    return SignInFlow(client)
