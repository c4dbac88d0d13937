"""Verifies the OpenID Connect ID tokens of Google and Apple."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from hashlib import sha256

import httpx
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from pacefolk.accounts.models import IdentityProvider
from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, ServiceUnavailableError
from pacefolk.core.settings import Settings

TOKEN_ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SEC = 60
KEY_CACHE_LIFETIME = timedelta(hours=1)
# Tokens with invented key ids cannot make the server fetch the keys more often than this.
MIN_KEY_REFETCH_INTERVAL = timedelta(seconds=30)


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider has verified the address.
    email: str | None
    # The token's nonce claim, which identifies the token.
    nonce: str
    accepted_until: datetime


def hash_nonce(nonce: str) -> str:
    return sha256(nonce.encode()).hexdigest()


class ProviderKeyCache:
    """A provider's JSON Web Key Set."""

    def __init__(self, keys_url: str, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._keys_url = keys_url
        self._transport = transport
        self._key_set = KeySet([])
        self._fetched_at = datetime.min.replace(tzinfo=UTC)
        self._lock = asyncio.Lock()

    async def get_key_set(self, max_age: timedelta) -> KeySet:
        async with self._lock:
            if get_current_time() - self._fetched_at >= max_age:
                self._key_set = await self._fetch_key_set()
                self._fetched_at = get_current_time()
            return self._key_set

    async def _fetch_key_set(self) -> KeySet:
        try:
            async with httpx.AsyncClient(transport=self._transport) as client:
                response = await client.get(self._keys_url)
            return KeySet.import_key_set(response.raise_for_status().json())
        except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
            raise ServiceUnavailableError(f"keys_url={self._keys_url} returned no keys") from error


@dataclass(frozen=True)
class IdentityVerifier:
    issuers: Sequence[str]
    client_ids: Sequence[str]
    key_cache: ProviderKeyCache

    async def verify_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        try:
            token = await self._decode_token(id_token)
            self._validate_claims(token, nonce)
        except (JoseError, ValueError) as error:
            raise ForbiddenError(
                f"idToken is invalid: {error}", ErrorCode.INVALID_IDENTITY_TOKEN
            ) from error
        claims = token.claims
        # Apple sends email_verified as a string or as a boolean.
        is_email_verified = claims.get("email_verified") in (True, "true")
        return VerifiedIdentity(
            subject=claims["sub"],
            email=claims["email"].lower() if is_email_verified and "email" in claims else None,
            nonce=claims["nonce"],
            accepted_until=datetime.fromtimestamp(claims["exp"] + CLOCK_LEEWAY_SEC, UTC),
        )

    async def _decode_token(self, id_token: str) -> jwt.Token:
        try:
            key_set = await self.key_cache.get_key_set(KEY_CACHE_LIFETIME)
            return jwt.decode(id_token, key_set, TOKEN_ALGORITHMS)
        except InvalidKeyIdError:
            key_set = await self.key_cache.get_key_set(MIN_KEY_REFETCH_INTERVAL)
            return jwt.decode(id_token, key_set, TOKEN_ALGORITHMS)

    def _validate_claims(self, token: jwt.Token, nonce: str) -> None:
        # Each platform has its own client id, so aud and azp are checked against all of them.
        claims = CodeIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": list(self.issuers)},
                "aud": {"essential": True, "values": list(self.client_ids)},
                "azp": {"values": list(self.client_ids)},
                # Apple's native sign-in puts the SHA-256 digest of the nonce in the token.
                "nonce": {"essential": True, "values": [nonce, hash_nonce(nonce)]},
            },
        )
        claims.validate(now=int(get_current_time().timestamp()), leeway=CLOCK_LEEWAY_SEC)


IdentityVerifiers = dict[IdentityProvider, IdentityVerifier]


def create_identity_verifiers(settings: Settings) -> IdentityVerifiers:
    """Return a verifier for each provider that has client ids in settings."""
    verifiers = {
        IdentityProvider.APPLE: IdentityVerifier(
            issuers=["https://appleid.apple.com"],
            client_ids=settings.apple_client_ids,
            key_cache=ProviderKeyCache("https://appleid.apple.com/auth/keys"),
        ),
        IdentityProvider.GOOGLE: IdentityVerifier(
            issuers=["https://accounts.google.com", "accounts.google.com"],
            client_ids=settings.google_client_ids,
            key_cache=ProviderKeyCache("https://www.googleapis.com/oauth2/v3/certs"),
        ),
    }
    return {provider: verifier for provider, verifier in verifiers.items() if verifier.client_ids}
