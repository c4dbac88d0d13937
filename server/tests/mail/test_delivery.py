import asyncio
from dataclasses import replace
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import SecretStr
from sqlalchemy import select

from pacefolk.core.clock import get_current_time
from pacefolk.mail.delivery import RETRY_DELAY, send_due_mail
from pacefolk.mail.models import OutgoingMail
from pacefolk.notifications.models import NotificationKind as Kind
from pacefolk.notifications.service import MAIL_LIFETIME
from tests.factories.credentials import EMAIL, create_password_account, read_latest_code
from tests.factories.notifications import notify_user
from tests.factories.runs import create_run
from tests.factories.users import create_account, create_user


class FakeSmtpHandler:
    def __init__(self):
        self.messages = []
        self.refusal = None

    async def handle_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.refusal or "250 OK"

    async def handle_data(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def create_protocol(self):
        hooks = SimpleNamespace(handle_RCPT=self.handle_recipient, handle_DATA=self.handle_data)
        return SMTP(hooks, hostname="smtp.test")


@pytest.fixture
def smtp():
    return FakeSmtpHandler()


@pytest.fixture
async def smtp_server(smtp):
    server = await asyncio.get_running_loop().create_server(smtp.create_protocol, "127.0.0.1", 0)
    yield server
    server.close()


@pytest.fixture
def context(task_context, smtp_server):
    host, port = smtp_server.sockets[0].getsockname()
    overrides = {"smtp_host": host, "smtp_port": port, "smtp_start_tls": False}
    return replace(task_context, settings=task_context.settings.model_copy(update=overrides))


async def notify_new_user(database, kind=Kind.RUN_CANCELLED, is_confirmed=True, **run_overrides):
    account = await create_account(
        database,
        email="maja@example.com",
        email_confirmed_at=get_current_time() if is_confirmed else None,
    )
    user = await create_user(database, account=account)
    await notify_user(database, user, kind, run=await create_run(database, **run_overrides))


@pytest.mark.parametrize("kind", [Kind.RUN_CANCELLED, Kind.RUN_CHANGED, Kind.WAITLIST_PROMOTED])
async def test_concurrent_tasks_send_a_mail_once(database, context, smtp, kind):
    await notify_new_user(database, kind)

    await asyncio.gather(send_due_mail(context), send_due_mail(context))

    assert [message["To"] for message in smtp.messages] == ["maja@example.com"]


async def test_reminder_is_not_mailed(database, context, smtp):
    await notify_new_user(database, Kind.RUN_REMINDER)

    await send_due_mail(context)

    assert smtp.messages == []


async def test_unconfirmed_email_gets_no_notification_mail(database, context, smtp):
    await notify_new_user(database, is_confirmed=False)

    await send_due_mail(context)

    assert smtp.messages == []


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("Easy 8\r\nBcc: other@example.com", "Easy 8 Bcc: other@example.com"),
        ("=?utf-8?q?a=0D=0Ab?=", "=?utf-8?q?a=0D=0Ab?="),
        ("Skatås på kväll " * 4 + "🏃", "Skatås på kväll " * 4 + "🏃"),
    ],
)
async def test_run_title_stays_text_in_the_subject(database, context, smtp, title, expected_title):
    await notify_new_user(database, title=title)

    await send_due_mail(context)

    assert smtp.messages[0]["Subject"] == f"{expected_title} is cancelled"


async def test_mail_stays_queued_while_the_server_is_down(database, context, smtp_server):
    await notify_new_user(database)
    smtp_server.close()

    await send_due_mail(context)

    assert len(await database.fetch_all(select(OutgoingMail))) == 1


async def test_mail_is_sent_after_a_temporary_failure(database, context, smtp, time_machine):
    await notify_new_user(database)
    smtp.refusal = "451 Try again later"
    await send_due_mail(context)
    smtp.refusal = None
    time_machine.move_to(get_current_time() + RETRY_DELAY)

    await send_due_mail(context)

    assert len(smtp.messages) == 1


async def test_permanently_refused_mail_is_dropped(database, context, smtp):
    await notify_new_user(database)
    smtp.refusal = "550 No such user"

    await send_due_mail(context)

    assert await database.fetch_all(select(OutgoingMail)) == []


async def test_expired_mail_is_not_sent(database, context, smtp, time_machine):
    await notify_new_user(database)
    time_machine.move_to(get_current_time() + MAIL_LIFETIME)

    await send_due_mail(context)

    assert smtp.messages == []


@pytest.fixture
async def sign_in_code(client, database):
    """A sign-in code whose mail is queued."""
    await create_password_account(database)
    await client.post("/codes", json={"email": EMAIL, "purpose": "sign_in"})
    return await read_latest_code(database, EMAIL)


async def test_queued_mail_does_not_hold_the_code_in_plain_text(database, sign_in_code):
    [mail] = await database.fetch_all(select(OutgoingMail))

    assert sign_in_code not in mail.subject + mail.body + mail.encrypted_secret


async def test_sent_mail_has_the_code(context, smtp, sign_in_code):
    await send_due_mail(context)

    [message] = smtp.messages
    assert message["Subject"] == f"{sign_in_code} is your Pacefolk code"
    assert sign_in_code in message.get_content()


async def test_code_mail_is_dropped_after_a_change_of_secret_key(
    context, database, smtp, sign_in_code
):
    settings = context.settings.model_copy(update={"secret_key": SecretStr("another-secret-key")})

    await send_due_mail(replace(context, settings=settings))

    assert (smtp.messages, await database.fetch_all(select(OutgoingMail))) == ([], [])
