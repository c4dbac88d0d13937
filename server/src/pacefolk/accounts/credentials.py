"""Account lookup and the password checks that every way of signing in shares."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.attempts import record_attempt, reset_attempts
from pacefolk.accounts.models import Account
from pacefolk.accounts.passwords import verify_password
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError

MAX_PASSWORD_ATTEMPT_COUNT = 10


async def lock_account_by_email(session: AsyncSession, email: str) -> Account | None:
    """Lock and return the account, so that no session is created during a password reset."""
    return await session.scalar(
        select(Account).where(Account.email == email).with_for_update(key_share=True)
    )


async def record_password_attempt(session_factory: SessionFactory, email: str) -> None:
    await record_attempt(session_factory, f"password:{email}", MAX_PASSWORD_ATTEMPT_COUNT)


async def reset_password_attempts(session: AsyncSession, email: str) -> None:
    await reset_attempts(session, f"password:{email}")


async def require_password(session: AsyncSession, account: Account, password: str | None) -> None:
    """Check password if the account has one. The caller has recorded the attempt."""
    if account.password_hash is None:
        return
    if password is None:
        raise ForbiddenError("password is required", ErrorCode.PASSWORD_REQUIRED)
    if not await verify_password(password, account.password_hash):
        raise ForbiddenError("password is incorrect", ErrorCode.INCORRECT_PASSWORD)
    await reset_password_attempts(session, account.email)


async def claim_account(session: AsyncSession, account: Account, password: str | None) -> None:
    """Admit a caller who has proved that they own account.email, and confirm that address.

    Anyone can sign up with another person's address, so an unconfirmed account needs its password.
    """
    if account.email_confirmed_at is None:
        await require_password(session, account, password)
        account.email_confirmed_at = get_current_time()
