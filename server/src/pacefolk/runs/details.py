"""Reads one run and its participants."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.runs.models import Participation
from pacefolk.runs.schemas import ParticipantPage, RunDetail
from pacefolk.runs.summaries import load_run_summaries
from pacefolk.runs.visibility import get_visible_run
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import select_visible_users

DETAIL_PREVIEW_SIZE = 6
JOIN_TIME_KEYSET = Keyset(
    (Participation.joined_at, Participation.user_id), TypeAdapter(tuple[AwareDatetime, UUID])
)


async def get_run_detail(
    session: AsyncSession, viewer: User, run_id: UUID, origin: Point
) -> RunDetail:
    run = await get_visible_run(session, viewer, run_id)
    [summary] = await load_run_summaries(session, viewer, [run.id], origin, DETAIL_PREVIEW_SIZE)
    organiser = await session.scalar(
        select_visible_users(viewer).where(User.id == run.organiser_id)
    )
    return RunDetail(
        **dict(summary),
        description=run.description,
        lat=run.lat,
        lng=run.lng,
        time_zone=run.time_zone,
        capacity=run.capacity,
        organiser=UserSummary.model_validate(organiser) if organiser else None,
    )


async def list_participants(
    session: AsyncSession, viewer: User, run_id: UUID, page: PageRequest
) -> ParticipantPage:
    run = await get_visible_run(session, viewer, run_id)
    statement = (
        select_visible_users(viewer)
        .join(Participation, Participation.user_id == User.id)
        .where(Participation.run_id == run.id)
    )
    rows, next_cursor = await fetch_page(session, statement, JOIN_TIME_KEYSET, page)
    items = [UserSummary.model_validate(user) for (user,) in rows]
    return ParticipantPage(items=items, next_cursor=next_cursor)
