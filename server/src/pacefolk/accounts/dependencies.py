"""Request dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pacefolk.accounts.sessions import Principal, authenticate_token
from pacefolk.core.database import DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, UnauthenticatedError
from pacefolk.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_principal(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_viewer(principal: CurrentPrincipal) -> User:
    if principal.user is None:
        raise ForbiddenError(
            f"account_id={principal.account.id} has no profile", ErrorCode.PROFILE_REQUIRED
        )
    return principal.user


Viewer = Annotated[User, Depends(get_viewer)]
