"""Sign-in and password reset with a mailed code. No response reveals whether an account exists."""

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.codes import (
    build_invalid_code_error,
    consume_code,
    issue_code,
    record_code_attempt,
    record_code_request,
    revoke_codes,
)
from pacefolk.accounts.credentials import (
    claim_account,
    lock_account_by_email,
    record_password_attempt,
    reset_password_attempts,
)
from pacefolk.accounts.models import Account, CodePurpose
from pacefolk.accounts.passwords import hash_password
from pacefolk.accounts.schemas import (
    CodeInput,
    CodeRequestInput,
    CodeSignInInput,
    PasswordResetInput,
    SessionGrant,
)
from pacefolk.accounts.sessions import create_session, revoke_all_sessions
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.settings import Settings


async def request_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    body: CodeRequestInput,
) -> None:
    await record_code_request(session_factory, body.email)
    account = await lock_account_by_email(session, body.email)
    if account is not None:
        await issue_code(session, settings, account, CodePurpose(body.purpose), body.email)


async def authenticate_code(
    session: AsyncSession, settings: Settings, purpose: CodePurpose, body: CodeInput
) -> Account:
    account = await lock_account_by_email(session, body.email)
    if account is None:
        raise build_invalid_code_error()
    await consume_code(session, settings, account, purpose, email=body.email, code=body.code)
    return account


async def sign_in_with_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    body: CodeSignInInput,
) -> SessionGrant:
    await record_code_attempt(session_factory, body.email)
    if body.password is not None:
        await record_password_attempt(session_factory, body.email)
    account = await authenticate_code(session, settings, CodePurpose.SIGN_IN, body)
    await claim_account(session, account, body.password)
    return await create_session(session, settings, account.id)


async def reset_password(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    body: PasswordResetInput,
) -> SessionGrant:
    await record_code_attempt(session_factory, body.email)
    account = await authenticate_code(session, settings, CodePurpose.RESET_PASSWORD, body)
    account.password_hash = await hash_password(body.new_password)
    account.email_confirmed_at = account.email_confirmed_at or get_current_time()
    await revoke_all_sessions(session, account.id)
    await revoke_codes(session, account)
    await reset_password_attempts(session, account.email)
    return await create_session(session, settings, account.id)
