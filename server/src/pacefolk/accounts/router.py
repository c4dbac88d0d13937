from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from pacefolk.accounts import code_sign_in, own_account, password_sign_in, provider_sign_in
from pacefolk.accounts.dependencies import (
    AppIdentityVerifiers,
    CurrentPrincipal,
    DetachedPrincipal,
    Viewer,
)
from pacefolk.accounts.identity_tokens import create_identity_verifiers
from pacefolk.accounts.models import IdentityProvider
from pacefolk.accounts.schemas import (
    CodeInput,
    CodeRequestInput,
    CodeSignInInput,
    DiscoverabilityInput,
    EmailCodeRequestInput,
    OwnAccount,
    PasswordChangeInput,
    PasswordResetInput,
    ProviderSignInInput,
    SessionGrant,
    SignInInput,
    SignUpInput,
)
from pacefolk.accounts.sessions import revoke_all_sessions, revoke_session
from pacefolk.core.database import AppSessionFactory, DatabaseSession
from pacefolk.core.dependencies import AppSettings


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.identity_verifiers = create_identity_verifiers(app.state.settings)
    yield


router = APIRouter(lifespan=lifespan)


@router.post("/accounts", status_code=201, tags=["sessions"])
async def sign_up(
    session: DatabaseSession, settings: AppSettings, body: SignUpInput
) -> SessionGrant:
    return await password_sign_in.sign_up(session, settings, body)


@router.post("/sessions", status_code=201, tags=["sessions"])
async def sign_in(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: SignInInput,
) -> SessionGrant:
    return await password_sign_in.sign_in(session, session_factory, settings, body)


@router.post("/codes", status_code=204, tags=["sessions"])
async def request_code(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: CodeRequestInput,
) -> None:
    await code_sign_in.request_code(session, session_factory, settings, body)


@router.post("/sessions/code", status_code=201, tags=["sessions"])
async def sign_in_with_code(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: CodeSignInInput,
) -> SessionGrant:
    return await code_sign_in.sign_in_with_code(session, session_factory, settings, body)


@router.post("/password-resets", status_code=201, tags=["sessions"])
async def reset_password(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: PasswordResetInput,
) -> SessionGrant:
    return await code_sign_in.reset_password(session, session_factory, settings, body)


@router.get("/identity-providers", tags=["identityProviders"])
async def list_identity_providers(verifiers: AppIdentityVerifiers) -> list[IdentityProvider]:
    return sorted(verifiers)


@router.post("/sessions/provider", status_code=201, tags=["sessions"])
async def sign_in_with_provider(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    verifiers: AppIdentityVerifiers,
    body: ProviderSignInInput,
) -> SessionGrant:
    return await provider_sign_in.sign_in_with_provider(
        session, session_factory, settings, verifiers, body
    )


@router.delete("/sessions/current", status_code=204, tags=["sessions"])
async def sign_out(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    await revoke_session(session, principal.session_id)


@router.delete("/sessions", status_code=204, tags=["sessions"])
async def sign_out_everywhere(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    await revoke_all_sessions(session, principal.account.id)


@router.get("/me/account", tags=["accounts"])
async def get_own_account(session: DatabaseSession, principal: CurrentPrincipal) -> OwnAccount:
    return await own_account.get_own_account(session, principal.account)


@router.post("/me/email-codes", status_code=204, tags=["accounts"])
async def request_email_code(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    principal: DetachedPrincipal,
    body: EmailCodeRequestInput,
) -> None:
    await own_account.request_email_code(session, session_factory, settings, principal, body)


@router.put("/me/email", status_code=204, tags=["accounts"])
async def confirm_email(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    principal: DetachedPrincipal,
    body: CodeInput,
) -> None:
    await own_account.confirm_email(session, session_factory, settings, principal, body)


@router.put("/me/password", status_code=204, tags=["accounts"])
async def change_password(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    principal: DetachedPrincipal,
    body: PasswordChangeInput,
) -> None:
    await own_account.change_password(session, session_factory, principal, body)


@router.put("/me/discoverability", status_code=204, tags=["users", "discover"])
async def set_discoverability(viewer: Viewer, body: DiscoverabilityInput) -> None:
    viewer.is_discoverable = body.is_discoverable
