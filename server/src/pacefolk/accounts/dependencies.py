"""Request dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pacefolk.accounts.identity_tokens import IdentityVerifiers
from pacefolk.accounts.sessions import Principal, authenticate_token
from pacefolk.core.database import AppSessionFactory, DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, UnauthenticatedError
from pacefolk.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_principal(
    session: DatabaseSession, settings: AppSettings, credentials: BearerCredentials
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_detached_principal(
    session_factory: AppSessionFactory, settings: AppSettings, credentials: BearerCredentials
) -> Principal:
    """Authenticate in a separate transaction, for handlers that open their own."""
    async with session_factory() as session:
        return await get_principal(session, settings, credentials)


DetachedPrincipal = Annotated[Principal, Depends(get_detached_principal)]


async def get_viewer(principal: CurrentPrincipal) -> User:
    if principal.user is None:
        raise ForbiddenError(
            f"account_id={principal.account.id} has no profile", ErrorCode.PROFILE_REQUIRED
        )
    return principal.user


Viewer = Annotated[User, Depends(get_viewer)]


async def get_identity_verifiers(request: Request) -> IdentityVerifiers:
    verifiers: IdentityVerifiers = request.app.state.identity_verifiers
    return verifiers


AppIdentityVerifiers = Annotated[IdentityVerifiers, Depends(get_identity_verifiers)]
