import secrets

import pytest
from pydantic import ValidationError

from pacefolk.core.settings import Settings


@pytest.mark.parametrize(
    "secret_key",
    [
        "short",
        "x" * 64,
        "change-me-to-a-long-random-string-now",
        "YOUR_SECRET_KEY_GOES_HERE_0123456789",
    ],
)
def test_placeholder_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(secret_key=secret_key)


def test_client_ids_are_comma_separated(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "ios.apps, android.apps")

    settings = Settings(secret_key=secrets.token_hex(32))

    assert settings.google_client_ids == ("ios.apps", "android.apps")
