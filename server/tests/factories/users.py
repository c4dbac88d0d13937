from uuid import uuid4

from pacefolk.accounts.models import Account
from pacefolk.accounts.sessions import create_session
from pacefolk.safety.models import Block
from pacefolk.towns.models import Town
from pacefolk.users.models import User
from tests.factories.towns import GOTHENBURG


async def create_account(database, **overrides):
    return await database.add(Account(**{"email": f"{uuid4()}@example.com"} | overrides))


async def create_user(database, *, account=None, town=None, **overrides):
    account = account or await create_account(database)
    town = town or Town(**GOTHENBURG)
    defaults = {
        "id": account.id,
        "display_name": "Test Runner",
        "home_town_id": town.id,
        "home_town_name": town.name,
        "lat": town.lat,
        "lng": town.lng,
        "activities": ["road"],
        "level": 3,
        "is_discoverable": True,
    }
    return await database.add(User(**defaults | overrides))


async def build_auth_headers(database, user):
    """Return the headers of a new session of user, which can also be an Account."""
    async with database.session_factory.begin() as session:
        grant = await create_session(session, database.settings, user.id)
    return {"Authorization": f"Bearer {grant.token}"}


async def create_auth_headers(database, **overrides):
    """Return the headers of a new user."""
    return await build_auth_headers(database, await create_user(database, **overrides))


async def create_block(database, blocker, blocked):
    return await database.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
