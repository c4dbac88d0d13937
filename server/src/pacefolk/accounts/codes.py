"""Six-digit codes by mail: issued, stored as a keyed hash, and consumed once."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.attempts import record_attempt, reset_attempts
from pacefolk.accounts.models import Account, CodePurpose, VerificationCode
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.core.settings import Settings
from pacefolk.mail.encryption import encrypt_secret
from pacefolk.mail.models import SECRET_PLACEHOLDER
from pacefolk.mail.outbox import queue_mail

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPT_COUNT = 5
MAX_CODE_REQUEST_COUNT = 5

MAIL_ACTIONS = {
    CodePurpose.SIGN_IN: "sign in",
    CodePurpose.RESET_PASSWORD: "reset your password",
    CodePurpose.CONFIRM_EMAIL: "confirm your e-mail",
}


def hash_code(settings: Settings, code: str) -> str:
    """Return an HMAC of code. An unkeyed hash of six digits can be reversed by enumeration."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"code:{code}".encode(), "sha256").hexdigest()


def build_invalid_code_error() -> ForbiddenError:
    return ForbiddenError("code is incorrect, used or expired", ErrorCode.INVALID_CODE)


async def record_code_request(session_factory: SessionFactory, requester: str) -> None:
    await record_attempt(session_factory, f"code-request:{requester}", MAX_CODE_REQUEST_COUNT)


async def record_code_attempt(session_factory: SessionFactory, email: str) -> None:
    await record_attempt(session_factory, f"code:{email}", MAX_CODE_ATTEMPT_COUNT)


async def issue_code(
    session: AsyncSession, settings: Settings, account: Account, purpose: CodePurpose, email: str
) -> None:
    """Mail a new code to email. It replaces the account's previous code for purpose."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "email": email,
        "code_hash": hash_code(settings, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(VerificationCode)
        .values(account_id=account.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["account_id", "purpose"], set_=values)
    )
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    body = (
        f"Enter this code in Pacefolk to {MAIL_ACTIONS[purpose]}:\n\n{SECRET_PLACEHOLDER}\n\n"
        f"It works once, within {lifetime_minutes} minutes. Don’t share it with anyone.\n"
        "If you didn’t ask for it, you can ignore this mail."
    )
    queue_mail(
        session,
        account,
        recipient=email,
        subject=f"{SECRET_PLACEHOLDER} is your Pacefolk code",
        body=body,
        lifetime=CODE_LIFETIME,
        encrypted_secret=encrypt_secret(settings, code),
    )


async def consume_code(
    session: AsyncSession,
    settings: Settings,
    account: Account,
    purpose: CodePurpose,
    *,
    email: str,
    code: str,
) -> None:
    """Delete the code that was mailed to email, or raise. A rollback makes it usable again."""
    deleted_account_id = await session.scalar(
        delete(VerificationCode)
        .filter_by(account_id=account.id, purpose=purpose, email=email)
        .where(
            VerificationCode.code_hash == hash_code(settings, code),
            VerificationCode.expires_at > get_current_time(),
        )
        .returning(VerificationCode.account_id)
    )
    if deleted_account_id is None:
        raise build_invalid_code_error()
    await reset_attempts(session, f"code:{email}")


async def revoke_codes(session: AsyncSession, account: Account) -> None:
    await session.execute(delete(VerificationCode).filter_by(account_id=account.id))
