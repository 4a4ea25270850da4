"""Keyed hashes, so that a copy of the database reveals no code, however short."""

import hmac
import json

from esquina.core.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, *values: str) -> str:
    """Return HMAC-SHA256 in hex. `purpose` separates the hashes of unrelated values."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, json.dumps([purpose, *values]).encode(), "sha256").hexdigest()
