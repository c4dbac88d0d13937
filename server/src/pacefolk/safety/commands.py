import asyncio

import typer
from sqlalchemy import Update, select, update

from pacefolk.accounts.models import Account
from pacefolk.core.commands import exit_with_error, load_settings
from pacefolk.core.database import open_session_factory
from pacefolk.core.settings import DatabaseSettings
from pacefolk.users.models import User

commands = typer.Typer()


async def update_account(settings: DatabaseSettings, email: str, statement: Update) -> bool:
    """Apply statement to the row whose id is that of email's account. Return whether it exists."""
    async with open_session_factory(settings) as factory, factory.begin() as session:
        account_id = await session.scalar(select(Account.id).where(Account.email == email))
        await session.execute(statement.filter_by(id=account_id))
    return account_id is not None


def run_account_update(email: str, statement: Update) -> None:
    settings = load_settings(DatabaseSettings)
    if not asyncio.run(update_account(settings, email.strip().lower(), statement)):
        exit_with_error(f"no account has email={email}")


@commands.command("grant-moderator")
def grant_moderator(email: str) -> None:
    """Give an account the moderation queues."""
    run_account_update(email, update(Account).values(is_moderator=True))
    typer.echo(f"{email} is a moderator.")


@commands.command("revoke-moderator")
def revoke_moderator(email: str) -> None:
    """Take the moderation queues from an account."""
    run_account_update(email, update(Account).values(is_moderator=False))
    typer.echo(f"{email} is not a moderator.")


@commands.command("lift-suspension")
def lift_suspension(email: str) -> None:
    """Let a suspended user sign in again."""
    run_account_update(email, update(User).values(suspended_at=None))
    typer.echo(f"{email} is not suspended.")
