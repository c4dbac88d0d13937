"""The demo's runners. The test logins in dev/testLogins.json are among them."""

import json
from typing import NamedTuple
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.paths import REPOSITORY_ROOT
from dev.demo.towns import get_demo_town
from pacefolk.accounts.models import Account
from pacefolk.accounts.passwords import hash_password
from pacefolk.core.clock import get_current_time
from pacefolk.users.models import User

TEST_LOGINS = json.loads((REPOSITORY_ROOT / "dev/testLogins.json").read_bytes())
MODERATOR_KEY = "greta"


class DemoUser(NamedTuple):
    key: str
    display_name: str
    town_name: str
    level: int
    activities: str
    bio: str


# fmt: off
DEMO_USERS = [DemoUser(*row) for row in [
    ("maja", "Maja Lindqvist", "Göteborg", 2, "road trail", "Back to running after a year off. Easy kilometres, good coffee."),
    ("oskar", "Oskar Berglund", "Göteborg", 4, "trail hiking", "I know every root in Skatås. Ask me about head torches."),
    ("elin", "Elin Sandberg", "Göteborg", 3, "road track", "Club secretary and part-time race marshal."),
    ("greta", "Greta Holm", "Mölndal", 2, "nordic_walking hiking", "Poles in hand since 2015."),
    ("anais", "Anaïs Bernard", "Göteborg", 3, "road", "Tuesday evenings by the river. Nobody gets left behind."),
    ("tomas", "Tomas Kjellberg", "Göteborg", 4, "road track", "Chasing a sub-40 10K, one interval at a time."),
    ("nadia", "Nadia Rahimi", "Partille", 3, "trail road", "Mud is a feature."),
    ("carl", "Carl Dahlgren", "Mölndal", 5, "trail", "Ultras in summer, hill repeats in winter."),
    ("johanna", "Johanna Mattsson", "Göteborg", 1, "road", "Finished couch to 5K in the autumn and kept going."),
    ("samuel", "Samuel Okafor", "Göteborg", 4, "road", "Marathon block until spring. Long runs need company."),
    ("ines", "Inès Moreau", "Mölndal", 3, "trail", "New in Sweden and training for my first 30 km trail."),
    ("karim", "Karim Haddad", "Göteborg", 4, "trail road", "Early riser. Usually done before the trams fill up."),
    ("lou", "Lou Petit", "Partille", 2, "road hiking", "Slow, steady and always carrying snacks."),
    ("freja", "Freja Nyström", "Göteborg", 3, "road trail", "Run commuter between Majorna and Lindholmen."),
    ("mateo", "Mateo Álvarez", "Göteborg", 2, "road", "Looking for lunchtime company near Heden."),
    ("sigrid", "Sigrid Åkesson", "Kungälv", 2, "nordic_walking", "Retired teacher. I walk faster than my pupils ran."),
    ("wei", "Wei Zhang", "Göteborg", 3, "track road", "PhD student. The track is my thinking time."),
    ("hanna", "Hanna Virtanen", "Lerum", 4, "trail hiking", "Orienteer at heart. I bring the map."),
    ("yusuf", "Yusuf Demir", "Göteborg", 1, "road other", "Just started. Walk breaks welcome."),
    ("ebba", "Ebba Rosenqvist-Wallenstierna", "Kungsbacka", 3, "road", "Coastal roads and a swim afterwards."),
    ("priya", "Priya Nair", "Mölndal", 2, "road", "Pram runner on weekdays, free on Sundays."),
    ("lars", "Lars Öberg", "Göteborg", 3, "road trail", "Twenty half marathons in this city and counting."),
    ("amina", "Amina Warsame", "Göteborg", 5, "track road", "Middle distance. Happy to pace your intervals."),
    ("viktor", "Viktor Ek", "Mölnlycke", 4, "trail", "Lakes, ridges and long Sundays."),
    ("chiara", "Chiara Romano", "Göteborg", 2, "road hiking", "I run for the cinnamon bun at the end."),
    ("nils", "Nils Hedlund", "Kungälv", 3, "road trail", "Fortress loops most evenings."),
    ("zofia", "Zofia Kowalska", "Partille", 3, "trail nordic_walking", "Runs with a very keen border collie."),
    ("daniel", "Daniel Tesfaye", "Göteborg", 5, "road", "Tempo on Thursdays. All welcome for the warm-up."),
    ("linnea", "Linnéa Forsberg", "Lerum", 1, "hiking nordic_walking", "Forest walks with a flask."),
    ("rafael", "Rafael Costa", "Göteborg", 3, "road other", "Swimrun curious."),
]]
# fmt: on


def build_demo_id(key: str) -> UUID:
    """Return the same id for key on every load, so that demo modules can refer to each other."""
    return uuid5(NAMESPACE_URL, f"pacefolk:demo:{key}")


async def load_users(session: AsyncSession) -> None:
    password_hash = await hash_password(TEST_LOGINS["password"])
    for demo_user in DEMO_USERS:
        user_id = build_demo_id(demo_user.key)
        session.add(
            Account(
                id=user_id,
                email=f"{demo_user.key}@example.com",
                password_hash=password_hash,
                email_confirmed_at=get_current_time(),
                is_moderator=demo_user.key == MODERATOR_KEY,
            )
        )
        town = await get_demo_town(session, demo_user.town_name)
        session.add(
            User(
                id=user_id,
                display_name=demo_user.display_name,
                bio=demo_user.bio,
                home_town_id=town.id,
                home_town_name=town.name,
                lat=town.lat,
                lng=town.lng,
                activities=demo_user.activities.split(),
                level=demo_user.level,
                is_discoverable=True,
            )
        )
        await session.flush()
