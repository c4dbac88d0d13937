"""The signed-in user's e-mail and password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.codes import (
    consume_code,
    issue_code,
    record_code_attempt,
    record_code_request,
    revoke_codes,
)
from pacefolk.accounts.credentials import record_password_attempt, require_password
from pacefolk.accounts.models import Account, AccountIdentity, CodePurpose
from pacefolk.accounts.passwords import hash_password
from pacefolk.accounts.schemas import (
    CodeInput,
    EmailCodeRequestInput,
    OwnAccount,
    PasswordChangeInput,
)
from pacefolk.accounts.sessions import Principal, revoke_other_sessions
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.core.settings import Settings
from pacefolk.mail.outbox import queue_mail

CHANGE_NOTICE_LIFETIME = timedelta(days=2)


async def get_own_account(session: AsyncSession, account: Account) -> OwnAccount:
    providers = await session.scalars(
        select(AccountIdentity.provider).where(AccountIdentity.account_id == account.id)
    )
    return OwnAccount(
        email=account.email,
        is_email_confirmed=account.email_confirmed_at is not None,
        has_password=account.password_hash is not None,
        providers=sorted(set(providers)),
        is_moderator=account.is_moderator,
    )


async def lock_own_account(session: AsyncSession, principal: Principal) -> Account:
    return await session.get_one(Account, principal.account.id, with_for_update={"key_share": True})


async def request_email_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    principal: Principal,
    body: EmailCodeRequestInput,
) -> None:
    """Mail a code to body.email. Replacing a confirmed address needs the password."""
    if body.password is not None:
        await record_password_attempt(session_factory, principal.account.email)
    await record_code_request(session_factory, str(principal.account.id))
    await record_code_request(session_factory, body.email)
    account = await lock_own_account(session, principal)
    if account.email_confirmed_at is not None:
        await require_password(session, account, body.password)
    await issue_code(session, settings, account, CodePurpose.CONFIRM_EMAIL, body.email)


async def confirm_email(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    principal: Principal,
    body: CodeInput,
) -> None:
    """Make body.email the account's confirmed address."""
    await record_code_attempt(session_factory, body.email)
    account = await lock_own_account(session, principal)
    await consume_code(
        session, settings, account, CodePurpose.CONFIRM_EMAIL, email=body.email, code=body.code
    )
    if account.email_confirmed_at is not None and account.email != body.email:
        queue_mail(
            session,
            account,
            subject="Your Pacefolk e-mail has changed",
            body=f"Your Pacefolk account now uses {body.email} instead of this address.",
            lifetime=CHANGE_NOTICE_LIFETIME,
        )
    account.email = body.email
    account.email_confirmed_at = get_current_time()
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("email belongs to another account", ErrorCode.EMAIL_TAKEN) from error


async def change_password(
    session: AsyncSession,
    session_factory: SessionFactory,
    principal: Principal,
    body: PasswordChangeInput,
) -> None:
    """Set the password and revoke the account's other sessions."""
    await record_password_attempt(session_factory, principal.account.email)
    account = await lock_own_account(session, principal)
    await require_password(session, account, body.current_password)
    account.password_hash = await hash_password(body.new_password)
    await revoke_other_sessions(session, principal)
    await revoke_codes(session, account)
