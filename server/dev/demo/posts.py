"""The demo's posts, and the times at which its runs appear between them in the Feed."""

from datetime import timedelta
from random import Random
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.illustrations import Scene, Sprite, draw_scene, store_illustration
from dev.demo.users import build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.core.settings import Settings
from pacefolk.feed.models import Post
from pacefolk.runs.models import Run, RunSeries

FIR, TREE, SUN, CLOUD, MOON, STAR = "1f332", "1f333", "2600-fe0f", "2601-fe0f", "1f319", "2b50"
MEDAL, COFFEE, CROISSANT, DOG = "1f3c5", "2615", "1f950", "1f415"
RUNNERS = ["1f3c3-1f3fe-200d-2640-fe0f", "1f3c3-1f3fc-200d-2642-fe0f", "1f3c3-1f3fb-200d-2640-fe0f"]


class DemoPost(NamedTuple):
    key: str
    author_key: str
    organisation_key: str | None
    age_hours: float
    text: str


# fmt: off
SCENES = {
    "riverside": Scene(("#8FD3F4", "#FFF3D6"), ("#A5DDA0", "#7CC98A"), [
        Sprite(SUN, 130, 120, 150), Sprite(CLOUD, 560, 110, 170), Sprite(TREE, 800, 270, 220),
        Sprite(RUNNERS[0], 230, 410, 270), Sprite(RUNNERS[1], 440, 420, 260), Sprite(RUNNERS[2], 640, 440, 250),
    ]),
    "night": Scene(("#141E46", "#5B5FA8"), ("#2C5A63", "#1F444D"), [
        Sprite(MOON, 750, 110, 130), Sprite(STAR, 140, 80, 40), Sprite(STAR, 380, 130, 30), Sprite(STAR, 560, 60, 34),
        Sprite(FIR, 100, 330, 270), Sprite(FIR, 670, 290, 210), Sprite(FIR, 810, 350, 290), Sprite(RUNNERS[1], 390, 410, 280),
    ]),
    "buns": Scene(("#FFE2C4", "#FFF6EA"), ("#F3CFA4", "#E7B886"), [
        Sprite(COFFEE, 300, 340, 320), Sprite(CROISSANT, 620, 390, 270),
    ]),
    "medal": Scene(("#D9D2FF", "#FFF0F5"), ("#C5BCF5", "#AFA4EE"), [
        Sprite(STAR, 170, 170, 90), Sprite(STAR, 740, 130, 70), Sprite(STAR, 700, 330, 50), Sprite(MEDAL, 450, 290, 370),
    ]),
    "collie": Scene(("#B8E6F2", "#F4FBE8"), ("#B6DC8F", "#8FC873"), [
        Sprite(CLOUD, 200, 110, 190), Sprite(FIR, 690, 270, 200), Sprite(FIR, 820, 300, 250),
        Sprite(DOG, 230, 460, 180), Sprite(RUNNERS[2], 490, 410, 280),
    ]),
}

DEMO_POSTS = [DemoPost(*row) for row in [
    ("riverside", "anais", None, 0.4, "Fourteen of us along the river tonight, five for the first time. Everyone made it to the last bridge."),
    ("intervals", "samuel", None, 2, "Six times 1 km done before breakfast. Anyone up for 28 easy kilometres on Sunday?"),
    ("night", "oskar", None, 7, "Skatås by head torch. The boardwalk past the lake is icy, so take the upper path this week."),
    ("beginners", "elin", "majorna", 11, "Our spring beginners’ course opens for sign-up on Monday.\n\nWe meet twice a week for ten weeks, starting with one minute of running and two of walking. By the end you’ll run 5 km without stopping, at whatever pace suits you.\n\nYou need shoes you can jog in and nothing else. Two coaches join every session, one at the front and one at the back, and there are showers at the clubhouse.\n\nLast year’s course filled in four days, so bring a friend and be quick."),
    ("buns", "chiara", None, 26, "5 km, then cardamom buns. I can confirm that the order matters."),
    ("comeback", "maja", None, 31, "First 8 km since my year off. Slow, cold and very happy."),
    ("mud", "nadia", None, 47, "Trail report from Partille: mud to the ankles after the second stile. Highly recommended."),
    ("fitting", "tomas", "stride", 55, "Studded shoes are back in every size. Bring your old pair and we’ll read the soles for you."),
    ("medal", "johanna", None, 70, "My first race medal! A year ago I couldn’t run to the tram stop."),
    ("marshals", "elin", "vattlefjall", 96, "We need six more marshals for the spring race. You get soup, a hat and the best view of the climb."),
    ("collie", "zofia", None, 120, "My pacer did 14 km to my 10 and still wanted the ball afterwards."),
    ("poles", "greta", None, 140, "I have two spare pairs of poles for anyone who wants to try Nordic walking on Thursday."),
]]
# fmt: on


async def backdate_runs(session: AsyncSession) -> None:
    """Spread the creation times over five days. Otherwise every run would precede every post."""
    plans: list[Run | RunSeries] = [
        *await session.scalars(select(RunSeries)),
        *await session.scalars(select(Run).where(Run.series_id.is_(None))),
    ]
    for plan in plans:
        plan.created_at -= timedelta(hours=Random(plan.title).uniform(1, 5 * 24))


async def load_posts(session: AsyncSession, settings: Settings) -> None:
    await backdate_runs(session)
    for demo in DEMO_POSTS:
        post = Post(
            id=build_demo_id(f"post:{demo.key}"),
            author_id=build_demo_id(demo.author_key),
            text=demo.text,
            created_at=get_current_time() - timedelta(hours=demo.age_hours),
        )
        if demo.organisation_key:
            post.organisation_id = build_demo_id(f"organisation:{demo.organisation_key}")
        if demo.key in SCENES:
            illustration = draw_scene(SCENES[demo.key])
            post.photo_id = await store_illustration(
                session, settings, post.author_id, illustration
            )
        session.add(post)
