"""Queues mail in the caller's transaction."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.mail.models import OutgoingMail


def queue_mail(
    session: AsyncSession,
    account: Account,
    *,
    subject: str,
    body: str,
    lifetime: timedelta,
    recipient: str | None = None,
    encrypted_secret: str | None = None,
) -> None:
    """Queue a plain-text mail to recipient (default: account.email) to send within lifetime."""
    session.add(
        OutgoingMail(
            account_id=account.id,
            recipient=recipient or account.email,
            subject=subject,
            body=body,
            encrypted_secret=encrypted_secret,
            expires_at=get_current_time() + lifetime,
        )
    )
