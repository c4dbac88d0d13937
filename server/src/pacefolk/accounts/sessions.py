"""Session tokens: a signed JWT that names a revocable AccountSession row."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.models import Account, AccountSession
from pacefolk.accounts.schemas import SessionGrant
from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, UnauthenticatedError
from pacefolk.core.settings import Settings
from pacefolk.users.models import User

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 4096
# Built once, because every request runs it.
SELECT_PRINCIPAL = (
    select(Account, User)
    .join(AccountSession, AccountSession.account_id == Account.id)
    .outerjoin(User, User.id == Account.id)
    .where(AccountSession.id == bindparam("session_id"), User.suspended_at.is_(None))
)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller. user is None until onboarding creates the profile."""

    session_id: UUID
    account: Account
    user: User | None


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    account_id: UUID
    expires_at: datetime


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_session(
    session: AsyncSession, settings: Settings, account_id: UUID
) -> SessionGrant:
    user = await session.get(User, account_id)
    if user is not None and user.suspended_at is not None:
        raise ForbiddenError(f"account_id={account_id} is suspended", ErrorCode.ACCOUNT_SUSPENDED)
    account_session = AccountSession(
        account_id=account_id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(account_session)
    await session.flush()
    claims = {
        "sid": str(account_session.id),
        "sub": str(account_id),
        "exp": account_session.expires_at,
    }
    token = jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)
    return SessionGrant(token=token, user_id=account_id, has_profile=user is not None)


@lru_cache(TOKEN_CACHE_SIZE)
def verify_token_signature(secret_key: SecretStr, token: str) -> TokenClaims:
    """Cached, because the rate limiter and the handler of each request both decode its token."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is invalid") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sid"]), UUID(claims["sub"]), expires_at)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    claims = verify_token_signature(settings.secret_key, token)
    if claims.expires_at <= get_current_time():
        raise UnauthenticatedError(f"token expired at {claims.expires_at.isoformat()}")
    return claims


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    session_id = decode_token(settings, token).session_id
    result = await session.execute(SELECT_PRINCIPAL, {"session_id": session_id})
    row = result.first()
    if row is None:
        raise UnauthenticatedError("session is revoked")
    account, user = row
    return Principal(session_id, account, user)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AccountSession).where(AccountSession.id == session_id))


async def revoke_all_sessions(session: AsyncSession, account_id: UUID) -> None:
    await session.execute(delete(AccountSession).where(AccountSession.account_id == account_id))


async def revoke_other_sessions(session: AsyncSession, principal: Principal) -> None:
    await session.execute(
        delete(AccountSession).where(
            AccountSession.account_id == principal.account.id,
            AccountSession.id != principal.session_id,
        )
    )
