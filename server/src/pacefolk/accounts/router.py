from fastapi import APIRouter

from pacefolk.accounts import service
from pacefolk.accounts.dependencies import CurrentPrincipal
from pacefolk.accounts.schemas import SessionGrant, SignInInput, SignUpInput
from pacefolk.accounts.sessions import revoke_session
from pacefolk.core.database import AppSessionFactory, DatabaseSession
from pacefolk.core.dependencies import AppSettings

router = APIRouter(tags=["sessions"])


@router.post("/accounts", status_code=201)
async def sign_up(
    session: DatabaseSession, settings: AppSettings, body: SignUpInput
) -> SessionGrant:
    return await service.sign_up(session, settings, body)


@router.post("/sessions", status_code=201)
async def sign_in(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    body: SignInInput,
) -> SessionGrant:
    return await service.sign_in(session, session_factory, settings, body)


@router.delete("/sessions/current", status_code=204)
async def sign_out(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    await revoke_session(session, principal.session_id)
