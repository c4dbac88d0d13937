"""The demo's groups, and the generated runners who fill them."""

from datetime import timedelta
from itertools import product
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.towns import get_demo_town
from dev.demo.users import build_demo_id
from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.core.schemas import Activity
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.users.models import User


class DemoGroup(NamedTuple):
    key: str
    name: str
    town_name: str
    activity: Activity
    level: int
    # None for a group without approval.
    join_question: str | None
    admin_keys: str
    member_keys: str
    generated_member_count: int
    description: str


class DemoRequest(NamedTuple):
    group_key: str
    user_key: str
    status: MembershipStatus
    age_hours: int
    answer: str


# fmt: off
DEMO_GROUPS = [DemoGroup(*row) for row in [
    ("skatas", "Skatås Trail Crew", "Göteborg", Activity.TRAIL, 4, "What do you usually run, and what are you training for?", "oskar nadia", "carl freja hanna viktor zofia nils lars tomas samuel rafael", 136, "Hills on Wednesdays, long trails on Sundays. We regroup at every summit."),
    ("riverside", "Riverside Runners", "Göteborg", Activity.ROAD, 2, None, "anais", "maja elin johanna freja mateo yusuf priya lars chiara wei lou oskar", 51, "Easy kilometres along the river, at a pace where everyone can talk. Nobody gets left behind, and there is usually coffee afterwards."),
    ("dawn", "Majorna Dawn Patrol", "Göteborg", Activity.ROAD, 3, "Which mornings can you usually make?", "freja", "karim samuel lars anais", 18, "Out of the door at six, back before the first meeting. We keep the group small so that we know who to wait for."),
    ("track", "Slottsskogen Track Tuesdays", "Göteborg", Activity.TRACK, 5, "What is your recent 5K time?", "amina tomas", "wei daniel elin samuel", 31, "Structured intervals in three pace groups. Warm up on your own and be ready for the first rep."),
    ("poles", "Mölndal Pole Walkers", "Mölndal", Activity.NORDIC_WALKING, 2, None, "greta", "sigrid zofia linnea", 23, "Brisk walks around Gunnebo and Stensjön. We have spare poles for your first time."),
    ("first5k", "First 5K Göteborg", "Göteborg", Activity.ROAD, 1, None, "johanna", "maja yusuf chiara mateo", 42, "Run a little, walk a little. Ten weeks from the sofa to five kilometres, with people who did it last year."),
    ("hikers", "Lerum Lake and Ridge Hikers", "Lerum", Activity.HIKING, 2, None, "hanna", "linnea lou greta oskar", 14, "Day hikes on Bohusleden and Vildmarksleden, always reachable by train or bus. Bring a flask."),
    ("fortress", "Kungälv Fortress Loop", "Kungälv", Activity.TRAIL, 3, "", "nils", "sigrid viktor", 9, "Evening loops past Bohus Fortress and up Fontinberget. Head torch from October to March."),
]]

DEMO_REQUESTS = [DemoRequest(*row) for row in [
    ("skatas", "ines", MembershipStatus.PENDING, 2, "Just moved here and training for my first 30 km trail."),
    ("skatas", "karim", MembershipStatus.PENDING, 26, "I ran with you as a guest last Sunday."),
    ("skatas", "lou", MembershipStatus.PENDING, 75, "Hello! Mostly roads so far, but I hike a lot and I’m not afraid of hills."),
    ("skatas", "daniel", MembershipStatus.BANNED, 900, ""),
    ("dawn", "maja", MembershipStatus.PENDING, 20, "Tuesdays and Fridays, before work."),
    ("track", "maja", MembershipStatus.REJECTED, 50, "About 31 minutes."),
]]

GIVEN_NAMES = ["Agnes", "Ahmed", "Alva", "Anders", "Astrid", "Axel", "Björn", "Camilla", "Dalia", "Emil", "Erik", "Farah", "Filip", "Frida", "Gustav", "Hugo", "Ida", "Isak", "Jakob", "Jonna", "Kajsa", "Leila", "Linus", "Malin", "Marek", "Mikael", "Noor", "Olle", "Pernilla", "Rasmus", "Saga", "Sanna", "Sofia", "Thea", "Tuva", "Vera"]
FAMILY_NAMES = ["Abdi", "Ahlström", "Andersson", "Axelsson", "Bergqvist", "Björk", "Blom", "Cederholm", "Ekdahl", "Engström", "Fransson", "Gunnarsson", "Hassan", "Hellberg", "Holmgren", "Isaksson", "Jansson", "Jovanović", "Karlsson", "Korhonen", "Lindgren", "Lundin", "Nguyen", "Nordin", "Novak", "Olofsson", "Persson", "Sjöberg", "Strand", "Svensson", "Wallin", "Yilmaz", "Åberg", "Östlund"]
GENERATED_USER_TOWN_NAMES = ["Göteborg", "Göteborg", "Göteborg", "Mölndal", "Partille", "Mölnlycke", "Lerum"]
# fmt: on
GENERATED_USER_COUNT = 180


async def add_generated_users(session: AsyncSession, random: Random) -> list[UUID]:
    """Add runners who cannot sign in and are not discoverable, and return their ids."""
    names = random.sample(list(product(GIVEN_NAMES, FAMILY_NAMES)), GENERATED_USER_COUNT)
    towns = [await get_demo_town(session, name) for name in GENERATED_USER_TOWN_NAMES]
    user_ids = [build_demo_id(f"member:{index}") for index in range(GENERATED_USER_COUNT)]
    session.add_all(
        Account(id=user_id, email=f"member{index}@example.com")
        for index, user_id in enumerate(user_ids)
    )
    await session.flush()
    for user_id, name in zip(user_ids, names, strict=True):
        town = random.choice(towns)
        session.add(
            User(
                id=user_id,
                display_name=" ".join(name),
                home_town_id=town.id,
                home_town_name=town.name,
                lat=town.lat,
                lng=town.lng,
                activities=[Activity.ROAD, Activity.TRAIL],
                level=random.choice([2, 3, 3, 4, 4, 5]),
                is_discoverable=False,
            )
        )
    await session.flush()
    return user_ids


async def add_group(
    session: AsyncSession, demo_group: DemoGroup, generated_ids: list[UUID]
) -> None:
    town = await get_demo_town(session, demo_group.town_name)
    group = Group(
        id=build_demo_id(f"group:{demo_group.key}"),
        name=demo_group.name,
        description=demo_group.description,
        activity=demo_group.activity,
        level=demo_group.level,
        town_id=town.id,
        town_name=town.name,
        lat=town.lat,
        lng=town.lng,
        requires_approval=demo_group.join_question is not None,
        join_question=demo_group.join_question or "",
    )
    session.add(group)
    await session.flush()
    admin_ids = [build_demo_id(key) for key in demo_group.admin_keys.split()]
    member_ids = [build_demo_id(key) for key in demo_group.member_keys.split()]
    session.add_all(
        Membership(
            group_id=group.id,
            user_id=user_id,
            status=MembershipStatus.MEMBER,
            is_admin=user_id in admin_ids,
            requested_at=get_current_time() - timedelta(days=400 - 2 * index),
        )
        for index, user_id in enumerate([*admin_ids, *member_ids, *generated_ids])
    )


async def load_groups(session: AsyncSession) -> None:
    random = Random(0)
    generated_ids = await add_generated_users(session, random)
    for demo_group in DEMO_GROUPS:
        await add_group(
            session, demo_group, random.sample(generated_ids, demo_group.generated_member_count)
        )
    for request in DEMO_REQUESTS:
        requested_at = get_current_time() - timedelta(hours=request.age_hours)
        session.add(
            Membership(
                group_id=build_demo_id(f"group:{request.group_key}"),
                user_id=build_demo_id(request.user_key),
                status=request.status,
                answer=request.answer,
                requested_at=requested_at,
                decided_at=requested_at,
            )
        )
    await session.flush()
