"""A local OpenID Connect issuer that signs real ID tokens in place of Google and Apple."""

from datetime import timedelta

import httpx
from fastapi import FastAPI
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from pacefolk.accounts.dependencies import get_identity_verifiers
from pacefolk.accounts.identity_tokens import (
    IdentityVerifier,
    IdentityVerifiers,
    ProviderKeyCache,
    hash_nonce,
)
from pacefolk.accounts.models import IdentityProvider
from pacefolk.core.clock import get_current_time
from pacefolk.core.schemas import ApiModel

ISSUER_URL = "https://issuer.invalid"
CLIENT_IDS = ["pacefolk-ios", "pacefolk-android"]
TOKEN_LIFETIME = timedelta(minutes=10)


class IdentityTokenRequest(ApiModel):
    provider: IdentityProvider
    email: str
    nonce: str


class FakeIdentityIssuer:
    def __init__(self) -> None:
        self.key_request_count = 0
        self.is_available = True
        self.rotate_key()

    def rotate_key(self) -> None:
        self.key = RSAKey.generate_key(2048, auto_kid=True)

    def sign_token(
        self, provider: IdentityProvider, email: str, nonce: str, /, **claim_overrides: object
    ) -> str:
        now = get_current_time()
        is_apple = provider == IdentityProvider.APPLE
        claims = {
            "iss": f"{ISSUER_URL}/{provider}",
            "aud": CLIENT_IDS[0],
            "sub": f"{provider}:{email}",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "nonce": hash_nonce(nonce) if is_apple else nonce,
            "email": email,
            "email_verified": "true" if is_apple else True,
        }
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, claims | claim_overrides, self.key)

    def handle_key_request(self, _: httpx.Request) -> httpx.Response:
        self.key_request_count += 1
        if not self.is_available:
            return httpx.Response(503)
        return httpx.Response(200, json=KeySet([self.key]).as_dict(private=False))

    def install(self, app: FastAPI) -> None:
        """Make app verify tokens against this issuer's keys, served by an in-process transport."""
        transport = httpx.MockTransport(self.handle_key_request)
        verifiers = {
            provider: IdentityVerifier(
                issuers=[f"{ISSUER_URL}/{provider}"],
                client_ids=CLIENT_IDS,
                key_cache=ProviderKeyCache(f"{ISSUER_URL}/keys", transport),
            )
            for provider in IdentityProvider
        }

        async def get_fake_verifiers() -> IdentityVerifiers:
            return verifiers

        app.dependency_overrides[get_identity_verifiers] = get_fake_verifiers

    def add_token_route(self, app: FastAPI) -> None:
        """Add the endpoint that dev/fakes/fakeSocialSignIn.ts calls."""

        @app.post("/dev/identity-tokens", include_in_schema=False)
        async def issue_identity_token(body: IdentityTokenRequest) -> str:
            return self.sign_token(body.provider, body.email, body.nonce)
