"""Sign-up and sign-in with e-mail and password."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.credentials import (
    lock_account_by_email,
    record_password_attempt,
    reset_password_attempts,
)
from pacefolk.accounts.models import Account
from pacefolk.accounts.passwords import hash_password, verify_password
from pacefolk.accounts.schemas import SessionGrant, SignInInput, SignUpInput
from pacefolk.accounts.sessions import create_session
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, ForbiddenError
from pacefolk.core.settings import Settings


async def sign_up(session: AsyncSession, settings: Settings, body: SignUpInput) -> SessionGrant:
    password_hash = await hash_password(body.password)
    account_id = await session.scalar(
        insert(Account)
        .values(email=body.email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account.id)
    )
    if account_id is None:
        raise ConflictError("email already has an account", ErrorCode.EMAIL_TAKEN)
    return await create_session(session, settings, account_id)


async def sign_in(
    session: AsyncSession, session_factory: SessionFactory, settings: Settings, body: SignInInput
) -> SessionGrant:
    await record_password_attempt(session_factory, body.email)
    account = await lock_account_by_email(session, body.email)
    is_match = await verify_password(body.password, account.password_hash if account else None)
    if account is None or not is_match:
        raise ForbiddenError("email or password is incorrect", ErrorCode.INVALID_CREDENTIALS)
    await reset_password_attempts(session, body.email)
    return await create_session(session, settings, account.id)
