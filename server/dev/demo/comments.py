"""Comments on the demo's runs, by their participants."""

from datetime import timedelta
from random import Random

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import DEMO_USERS, build_demo_id
from pacefolk.comments.models import Comment
from pacefolk.core.clock import get_current_time
from pacefolk.runs.models import Participation, Run, RunStatus

COMMENT_PERIOD = timedelta(days=8)

# A participant's question and the organiser's answer.
# fmt: off
EXCHANGES = [
    ("Is there somewhere to leave a jacket?", "Yes, my bike has a big pannier and a good lock."),
    ("First time for me. How will I recognise you?", "Yellow jacket, too much enthusiasm. Welcome!"),
    ("I might be five minutes late, the tram is unpredictable.", "No stress, we always wait five."),
    ("Can I bring a friend who is visiting?", "Of course. Ask them to join here so we know how many to count."),
    ("The forecast says rain. Still on?", "Always. We only cancel for thunder or ice."),
    ("Anyone up for coffee afterwards?", "Count me in. There’s a good place two minutes from the finish."),
]
# fmt: on


async def add_run_comments(session: AsyncSession, run: Run) -> None:
    demo_user_ids = [build_demo_id(user.key) for user in DEMO_USERS]
    participant_ids = await session.scalars(
        select(Participation.user_id)
        .where(Participation.run_id == run.id, Participation.user_id != run.organiser_id)
        .where(Participation.user_id.in_(demo_user_ids))
        .order_by(Participation.user_id)
    )
    random = Random(run.id.int)
    exchanges = random.sample(EXCHANGES, 2)
    created_at = min(get_current_time(), run.starts_at) - timedelta(hours=random.randint(20, 40))
    for participant_id, exchange in zip(participant_ids, exchanges, strict=False):
        for author_id, text in zip((participant_id, run.organiser_id), exchange, strict=True):
            created_at += timedelta(minutes=random.randint(10, 280))
            client_id = build_demo_id(f"comment:{text}").hex
            session.add(
                Comment(
                    run_id=run.id,
                    author_id=author_id,
                    client_id=client_id,
                    text=text,
                    created_at=created_at,
                )
            )


async def load_comments(session: AsyncSession) -> None:
    """Comment on the demo users' runs that start within COMMENT_PERIOD and have no comment."""
    runs = await session.scalars(
        select(Run).where(
            Run.organiser_id.in_([build_demo_id(user.key) for user in DEMO_USERS]),
            Run.starts_at < get_current_time() + COMMENT_PERIOD,
            Run.status != RunStatus.CANCELLED,
            ~exists().where(Comment.run_id == Run.id),
        )
    )
    for run in runs.all():
        await add_run_comments(session, run)
