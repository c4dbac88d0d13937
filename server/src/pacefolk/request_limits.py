"""Refuses a request above a rate or size limit before its body is read.

FastAPI reads a whole body before it runs any dependency, so these checks are middleware.
"""

from contextlib import suppress
from uuid import UUID

import limits
from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from pacefolk.accounts.sessions import decode_token
from pacefolk.core.errors import (
    ApiError,
    PayloadTooLargeError,
    RateLimitedError,
    UnauthenticatedError,
    build_error_response,
)
from pacefolk.core.settings import Settings

MAX_BODY_BYTES = 256 * 1024
# A 10 MiB upload and its multipart framing, or the points of a route.
MAX_LARGE_BODY_BYTES = 11 * 1024 * 1024
LARGE_BODY_OPERATIONS = {("POST", "/media"), ("POST", "/routes")}
SIGN_IN_OPERATIONS = {
    ("POST", "/accounts"),
    ("POST", "/codes"),
    ("POST", "/password-resets"),
    ("POST", "/sessions"),
    ("POST", "/sessions/code"),
    ("POST", "/sessions/provider"),
}
# Probes and photos carry no token, and many phones can share one address.
UNLIMITED_PATH_PREFIXES = ("/health", "/ready", "/media/photos/")


def get_operation(connection: HTTPConnection) -> tuple[str, str]:
    return connection.scope.get("method", "GET"), connection.scope["path"]


def find_account_id(connection: HTTPConnection, settings: Settings) -> UUID | None:
    """Return the account of a correctly signed token. The handler checks for its revocation."""
    if subprotocols := connection.scope.get("subprotocols"):
        token = subprotocols[-1]
    else:
        _, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    with suppress(UnauthenticatedError):
        return decode_token(settings, token).account_id
    return None


def check_body_size(connection: HTTPConnection, account_id: UUID | None) -> int:
    """Return the operation's maximum body size, or raise if Content-Length exceeds it."""
    max_body_bytes = MAX_BODY_BYTES
    if get_operation(connection) in LARGE_BODY_OPERATIONS:
        if account_id is None:
            raise UnauthenticatedError("token is missing, invalid or expired")
        max_body_bytes = MAX_LARGE_BODY_BYTES
    content_length = int(connection.headers.get("Content-Length", 0))
    if content_length > max_body_bytes:
        raise PayloadTooLargeError(f"Content-Length={content_length} exceeds {max_body_bytes}")
    return max_body_bytes


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings
        self.request_limit = limits.RateLimitItemPerMinute(settings.max_requests_per_minute)
        self.sign_in_limit = limits.RateLimitItemPerMinute(settings.max_sign_ins_per_minute)

    async def check_rate(self, connection: HTTPConnection, account_id: UUID | None) -> None:
        if connection.scope["path"].startswith(UNLIMITED_PATH_PREFIXES):
            return
        address = connection.client.host if connection.client else "unknown"
        if get_operation(connection) in SIGN_IN_OPERATIONS:
            limit, key = self.sign_in_limit, f"sign-in:{address}"
        else:
            limit, key = self.request_limit, f"request:{account_id or address}"
        if not await connection.app.state.rate_limiter.count_request(limit, key):
            raise RateLimitedError(f"request rate exceeds {limit.amount} per minute")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        connection = HTTPConnection(scope)
        account_id = find_account_id(connection, self.settings)
        try:
            await self.check_rate(connection, account_id)
            max_body_bytes = check_body_size(connection, account_id)
        except ApiError as error:
            response = build_error_response(error.status_code, error.code, error.detail)
            await response(scope, receive, send)
        else:
            # Counts the bytes of a chunked body, which has no Content-Length.
            await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
