"""Sends the outbox by SMTP, at least once for each mail."""

import logging
from datetime import timedelta
from email.header import Header
from email.mime.text import MIMEText
from email.utils import format_datetime, parseaddr

import aiosmtplib
from joserfc.errors import JoseError
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.settings import Settings
from pacefolk.core.tasks import TaskContext
from pacefolk.mail.encryption import decrypt_secret
from pacefolk.mail.models import SECRET_PLACEHOLDER, OutgoingMail

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 200
RETRY_DELAY = timedelta(seconds=20)
SMTP_TIMEOUT_SEC = 10
MIN_PERMANENT_ERROR_CODE = 500


def insert_secret(settings: Settings, mail: OutgoingMail, text: str) -> str:
    if mail.encrypted_secret is None:
        return text
    return text.replace(SECRET_PLACEHOLDER, decrypt_secret(settings, mail.encrypted_secret))


def build_message(settings: Settings, mail: OutgoingMail) -> MIMEText:
    sender = settings.mail_sender
    message = MIMEText(insert_secret(settings, mail, mail.body), "plain", "utf-8")
    subject_line = " ".join(insert_secret(settings, mail, mail.subject).split())
    # EmailMessage would decode an RFC 2047 encoded word in a run's title; Header keeps it literal.
    subject = Header(subject_line, "utf-8", header_name="Subject")
    message["Subject"] = subject.encode()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Date"] = format_datetime(mail.created_at)
    # A stable id lets the receiving server drop the duplicate of a repeated delivery.
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    return message


async def send_mail(settings: Settings, mail: OutgoingMail) -> None:
    await aiosmtplib.send(
        build_message(settings, mail),
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        start_tls=settings.smtp_start_tls,
        timeout=SMTP_TIMEOUT_SEC,
    )


def is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= MIN_PERMANENT_ERROR_CODE for refusal in error.recipients
    )


async def send_next_mail(session: AsyncSession, settings: Settings) -> bool:
    """Send the due mail that expires first, which puts codes ahead of notifications.

    Return whether the batch can continue: False if no mail is due or the attempt must be retried.
    """
    now = get_current_time()
    mail = await session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= now, OutgoingMail.expires_at > now)
        .order_by(OutgoingMail.expires_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False
    try:
        await send_mail(settings, mail)
    except JoseError:
        logger.warning("mail_id=%s is dropped: secret_key has changed since it was queued", mail.id)
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text can contain the recipient's address.
        logger.warning("mail_id=%s was not sent: %s", mail.id, type(error).__name__)
        if not is_permanent_refusal(error):
            mail.next_attempt_at = get_current_time() + RETRY_DELAY
            return False
    await session.delete(mail)
    return True


async def send_due_mail(context: TaskContext) -> None:
    for _ in range(MAX_BATCH_SIZE):
        async with context.session_factory.begin() as session:
            if not await send_next_mail(session, context.settings):
                return


async def delete_expired_mail(context: TaskContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(OutgoingMail).where(OutgoingMail.expires_at <= get_current_time())
        )
