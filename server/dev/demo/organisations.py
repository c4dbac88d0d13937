"""The demo's organisations, with their managers, followers, subscriptions and verifications."""

from datetime import timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.logos import draw_logo
from dev.demo.towns import get_demo_town
from dev.demo.users import MODERATOR_KEY, build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.core.settings import Settings
from pacefolk.follows.models import Follow
from pacefolk.media.service import store_photo
from pacefolk.organisations.models import (
    Organisation,
    OrganisationManager,
    VerificationRequest,
    VerificationStatus,
)
from pacefolk.organisations.models import OrganisationKind as Kind
from pacefolk.subscriptions.models import Entitlement, Plan
from pacefolk.users.models import User


class DemoOrganisation(NamedTuple):
    key: str
    kind: Kind
    name: str
    town_name: str
    # The address, lat and lng. None for the town's centre.
    position: tuple[str, float, float] | None
    activities: str
    manager_keys: str
    follower_count: int
    logo_color: str | None
    description: str


# fmt: off
DEMO_ORGANISATIONS = [DemoOrganisation(*row) for row in [
    ("majorna", Kind.CLUB, "Majorna Löparklubb", "Göteborg", ("Clubhouse, Karl Johansgatan", 57.6962, 11.9235), "road track", "elin tomas freja", 164, "#B3263E", "A neighbourhood club since 1987. Coached sessions twice a week, a relay team every summer and a place for every pace."),
    ("vattlefjall", Kind.ASSOCIATION, "Vättlefjäll Trail Friends", "Göteborg", ("Trail cabin, Utby", 57.7360, 12.0300), "trail hiking", "elin hanna", 97, "#23663B", "Volunteers who mark and mend the forest trails. Our races pay for the boardwalks."),
    ("hisingen", Kind.ASSOCIATION, "Hisingen Runs Together", "Göteborg", ("Keillers park", 57.7145, 11.9340), "road nordic_walking", "yusuf", 31, None, "Free runs and walks for people who are new to the city, with shoes to borrow."),
    ("stride", Kind.SHOP, "Stride & Sole", "Göteborg", ("Vasagatan, by the park", 57.6986, 11.9690), "road trail", "tomas", 122, "#1F3A68", "An independent running shop with gait analysis and a treadmill to try shoes on."),
    ("outfitters", Kind.SHOP, "Delsjön Trail Outfitters", "Göteborg", ("Töpelsgatan, near Skatås", 57.6990, 12.0190), "trail hiking", "viktor", 58, "#A8500F", "Trail shoes, packs and head torches. Borrow a pair and test it in the forest next door."),
    ("amina", Kind.COACH, "Amina Warsame Coaching", "Göteborg", ("Slottsskogsvallen", 57.6787, 11.9395), "track road", "amina", 76, "#5B2C91", "Technique and speed for everyday runners, in small groups or one to one."),
    ("uphill", Kind.COACH, "Uphill with Carl", "Mölndal", None, "trail", "carl", 24, None, "Training plans for your first ultra, built around a job and a family."),
    ("kust", Kind.ORGANISER, "Västkust Races", "Göteborg", ("Lindholmspiren", 57.7062, 11.9385), "road trail", "samuel", 181, "#00636E", "Well-marked, accurately measured races by the water, from 5 km to the marathon."),
    ("partille", Kind.CLUB, "Partille Pacers", "Partille", None, "road trail", "nadia", 43, "#C2410C", "A small, friendly club east of the city. Guests are welcome on Thursdays."),
    ("molndal", Kind.CLUB, "Mölndal Walk & Run Club", "Mölndal", ("Gunnebo slott", 57.6579, 12.0600), "nordic_walking road", "priya", 38, None, "Walkers and runners start together and finish at the same café."),
    ("skane", Kind.ORGANISER, "Skåne Coast Events", "Ystad", None, "trail road", "ebba", 19, "#8A6A00", "Beach, cliff and beech forest races on the south coast."),
]]
# fmt: on

PLANS = {
    "majorna": Plan.CLUB,
    "amina": Plan.COACH,
    "stride": Plan.ORGANISATION,
    "kust": Plan.ORGANISATION,
    "skane": Plan.ORGANISATION,
}
SUBSCRIPTION_LENGTH = timedelta(days=365)
MAJA_FOLLOWED_KEYS = {"majorna", "vattlefjall", "stride", "amina", "kust"}
VERIFIED_KEY = "vattlefjall"
UNVERIFIED_KEY = "hisingen"


def build_organisation_id(key: str) -> UUID:
    return build_demo_id(f"organisation:{key}")


def get_first_manager_id(demo: DemoOrganisation) -> UUID:
    return build_demo_id(demo.manager_keys.split()[0])


async def list_runner_ids(session: AsyncSession) -> list[UUID]:
    """Return every user except maja, whose follows and runs the demo chooses one by one."""
    statement = select(User.id).where(User.id != build_demo_id("maja")).order_by(User.id)
    return list(await session.scalars(statement))


async def add_profile(session: AsyncSession, settings: Settings, demo: DemoOrganisation) -> None:
    town = await get_demo_town(session, demo.town_name)
    address, lat, lng = demo.position or (None, town.lat, town.lng)
    organisation = Organisation(
        id=build_organisation_id(demo.key),
        kind=demo.kind,
        name=demo.name,
        description=demo.description,
        activities=demo.activities.split(),
        town_id=town.id,
        town_name=town.name,
        address=address,
        lat=lat,
        lng=lng,
        website_url=f"https://{demo.key}.example.com/",
        is_verified=demo.key == VERIFIED_KEY,
    )
    if demo.logo_color:
        image = draw_logo(demo.name, demo.logo_color)
        owner_id = get_first_manager_id(demo)
        logo = await store_photo(session, settings.media_directory, owner_id, image)
        organisation.logo_id = logo.id
    session.add(organisation)
    await session.flush()


def add_people(session: AsyncSession, demo: DemoOrganisation, runner_ids: list[UUID]) -> None:
    organisation_id = build_organisation_id(demo.key)
    session.add_all(
        OrganisationManager(organisation_id=organisation_id, user_id=build_demo_id(key))
        for key in demo.manager_keys.split()
    )
    follower_ids = Random(demo.key).sample(runner_ids, demo.follower_count)
    if demo.key in MAJA_FOLLOWED_KEYS:
        follower_ids.append(build_demo_id("maja"))
    session.add_all(
        Follow(follower_id=follower_id, organisation_id=organisation_id)
        for follower_id in follower_ids
    )


def build_entitlement(demo: DemoOrganisation) -> Entitlement:
    return Entitlement(
        user_id=get_first_manager_id(demo),
        plan=PLANS[demo.key],
        organisation_id=build_organisation_id(demo.key),
        expires_at=get_current_time() + SUBSCRIPTION_LENGTH,
        source="demo",
        transaction_id=f"demo:organisation:{demo.key}",
    )


def build_verification_requests() -> list[VerificationRequest]:
    return [
        VerificationRequest(
            organisation_id=build_organisation_id(VERIFIED_KEY),
            registration_number="802000-0001",
            status=VerificationStatus.APPROVED,
            decided_by_id=build_demo_id(MODERATOR_KEY),
            decided_at=get_current_time(),
        ),
        VerificationRequest(
            organisation_id=build_organisation_id(UNVERIFIED_KEY),
            registration_number="802000-0002",
            created_at=get_current_time() - timedelta(hours=19),
        ),
    ]


async def load_organisations(session: AsyncSession, settings: Settings) -> None:
    runner_ids = await list_runner_ids(session)
    for demo in DEMO_ORGANISATIONS:
        await add_profile(session, settings, demo)
        add_people(session, demo, runner_ids)
    session.add_all(build_entitlement(demo) for demo in DEMO_ORGANISATIONS if demo.key in PLANS)
    session.add_all(build_verification_requests())
    await session.flush()
