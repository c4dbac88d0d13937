from sqlalchemy import select

from pacefolk.accounts.passwords import hash_password
from pacefolk.core.clock import get_current_time
from pacefolk.mail.encryption import decrypt_secret
from pacefolk.mail.models import OutgoingMail
from tests.factories.users import create_account

EMAIL = "maja@example.com"
PASSWORD = "correct horse"


async def create_password_account(database, *, is_confirmed=True):
    return await create_account(
        database,
        email=EMAIL,
        password_hash=await hash_password(PASSWORD),
        email_confirmed_at=get_current_time() if is_confirmed else None,
    )


async def list_queued_mail(database, recipient):
    return await database.fetch_all(
        select(OutgoingMail).filter_by(recipient=recipient).order_by(OutgoingMail.created_at)
    )


async def read_latest_code(database, recipient):
    latest_mail = (await list_queued_mail(database, recipient))[-1]
    return decrypt_secret(database.settings, latest_mail.encrypted_secret)


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
