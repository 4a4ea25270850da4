import pytest
from pydantic import ValidationError

from esquina.core.settings import Settings


def test_public_url_without_https_is_refused(settings):
    with pytest.raises(ValidationError, match="PUBLIC_URL must start with https://"):
        Settings(**{**settings.model_dump(), "public_url": "http://esquina.example.org"})
