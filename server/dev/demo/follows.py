"""Who follows whom among the demo's runners."""

from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import DEMO_USERS, build_demo_id
from pacefolk.follows.models import Follow

# Every other runner follows these organisers, so each test login has a full Feed.
POPULAR_USER_KEYS = {"anais", "oskar", "samuel", "nadia", "chiara"}


async def load_follows(session: AsyncSession) -> None:
    keys = [user.key for user in DEMO_USERS]
    for follower_key in keys:
        random = Random(follower_key)
        followed_keys = POPULAR_USER_KEYS | set(random.sample(keys, random.randint(3, 9)))
        session.add_all(
            Follow(follower_id=build_demo_id(follower_key), user_id=build_demo_id(followed_key))
            for followed_key in sorted(followed_keys - {follower_key})
        )
