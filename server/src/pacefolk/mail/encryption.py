"""Encrypts the secret that a queued mail carries, so that the database alone cannot reveal it."""

import hmac

from joserfc import jwe
from joserfc.jwk import OctKey

from pacefolk.core.settings import Settings

JWE_HEADER = {"alg": "dir", "enc": "A256GCM"}


def derive_key(settings: Settings) -> OctKey:
    secret_key = settings.secret_key.get_secret_value().encode()
    return OctKey.import_key(hmac.digest(secret_key, b"mail-secret", "sha256"))


def encrypt_secret(settings: Settings, secret: str) -> str:
    return jwe.encrypt_compact(dict(JWE_HEADER), secret, derive_key(settings))


def decrypt_secret(settings: Settings, encrypted_secret: str) -> str:
    """Return the secret. Raises JoseError if secret_key has changed since the encryption."""
    plaintext = jwe.decrypt_compact(encrypted_secret, derive_key(settings)).plaintext
    return (plaintext or b"").decode()
