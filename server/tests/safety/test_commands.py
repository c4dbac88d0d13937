import asyncio

import pytest
from typer.testing import CliRunner

from pacefolk.accounts.models import Account
from pacefolk.cli import cli
from pacefolk.core.clock import get_current_time
from pacefolk.users.models import User
from tests.factories.users import create_account, create_user

EMAIL = "greta@example.com"


def run_command(database, *arguments):
    environment = {"DATABASE_URL": str(database.settings.database_url)}
    return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


@pytest.mark.parametrize(
    ("command", "is_moderator"), [("grant-moderator", True), ("revoke-moderator", False)]
)
async def test_command_sets_moderator_role(database, command, is_moderator):
    account = await create_account(database, email=EMAIL, is_moderator=not is_moderator)

    await run_command(database, command, " Greta@Example.com")

    assert (await database.get(Account, account.id)).is_moderator is is_moderator


async def test_grant_moderator_fails_for_unknown_email(database):
    result = await run_command(database, "grant-moderator", EMAIL)

    assert (result.exit_code, result.stderr) == (1, f"Error: no account has email={EMAIL}\n")


async def test_lift_suspension_clears_suspension(database):
    account = await create_account(database, email=EMAIL)
    await create_user(database, account=account, suspended_at=get_current_time())

    await run_command(database, "lift-suspension", EMAIL)

    assert (await database.get(User, account.id)).suspended_at is None
