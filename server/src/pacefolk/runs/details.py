"""Reads one run and its participants."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.runs.models import Participation, Run, RunSeries, WaitlistEntry
from pacefolk.runs.permissions import can_manage_run, is_group_admin
from pacefolk.runs.plans import load_route_snapshot
from pacefolk.runs.roster import is_removed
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


def get_series_weekday(series: RunSeries) -> int:
    return series.next_local_starts_at.isoweekday() % 7


async def load_host_organisation(session: AsyncSession, run: Run) -> OrganisationReference | None:
    if run.organisation_id is None:
        return None
    organisation = await session.scalar(
        select_visible_organisations().filter_by(id=run.organisation_id)
    )
    return OrganisationReference.model_validate(organisation) if organisation else None


async def load_waitlist_figures(
    session: AsyncSession, viewer: User, run: Run
) -> tuple[int, int | None]:
    """Return the length of the waitlist and the position of viewer in it."""
    position = func.row_number().over(order_by=(WaitlistEntry.created_at, WaitlistEntry.user_id))
    waitlist = (
        select(WaitlistEntry.user_id, position.label("position"))
        .where(WaitlistEntry.run_id == run.id)
        .subquery()
    )
    viewer_position = func.min(waitlist.c.position).filter(waitlist.c.user_id == viewer.id)
    count, position_or_none = (await session.execute(select(func.count(), viewer_position))).one()
    return count, position_or_none


async def get_run_detail(
    session: AsyncSession, viewer: User, run_id: UUID, origin: Point
) -> RunDetail:
    run = await get_visible_run(session, viewer, run_id)
    [summary] = await load_run_summaries(session, viewer, [run.id], origin, DETAIL_PREVIEW_SIZE)
    series = await session.get(RunSeries, run.series_id) if run.series_id else None
    organiser = await session.scalar(
        select_visible_users(viewer).where(User.id == run.organiser_id)
    )
    waitlist_count, waitlist_position = await load_waitlist_figures(session, viewer, run)
    can_manage = await can_manage_run(session, viewer, run)
    can_take_over = (
        run.is_open and not can_manage and await is_group_admin(session, viewer, run.group_id)
    )
    return RunDetail(
        **dict(summary),
        description=run.description,
        lat=run.lat,
        lng=run.lng,
        time_zone=run.time_zone,
        capacity=run.capacity,
        organiser=UserSummary.model_validate(organiser) if organiser else None,
        host_organisation=await load_host_organisation(session, run),
        registration_url=run.registration_url,
        route=await load_route_snapshot(session, run.id),
        series_weekday=get_series_weekday(series) if series else None,
        is_series_active=series is not None and series.ended_at is None,
        cancellation_reason=run.cancellation_reason,
        waitlist_count=waitlist_count,
        waitlist_position=waitlist_position,
        is_viewer_removed=await is_removed(session, run, viewer.id),
        can_manage=can_manage,
        can_take_over=can_take_over,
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
