"""A user's public profile and their upcoming public runs."""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import PageRequest
from pacefolk.follows.queries import count_followed, get_follower_summary
from pacefolk.follows.schemas import FollowerSummary
from pacefolk.runs.models import Run
from pacefolk.runs.pages import fetch_run_page
from pacefolk.runs.schemas import RunPage
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import get_visible_user


class Profile(UserSummary, FollowerSummary):
    bio: str
    followed_count: int


async def get_profile(session: AsyncSession, viewer: User, user_id: UUID) -> Profile:
    user = await get_visible_user(session, viewer, user_id)
    return Profile(
        **dict(UserSummary.model_validate(user)),
        **dict(await get_follower_summary(session, viewer, user)),
        bio=user.bio,
        followed_count=await count_followed(session, viewer, user),
    )


async def list_profile_runs(
    session: AsyncSession, viewer: User, user_id: UUID, origin: Point, page: PageRequest
) -> RunPage:
    """Return the upcoming public runs that user_id organises.

    Runs that the user only joined are excluded: they would be a list of where to find the user.
    """
    user = await get_visible_user(session, viewer, user_id)
    condition = and_(Run.organiser_id == user.id, ~Run.is_members_only, is_upcoming_run())
    return await fetch_run_page(session, viewer, condition, origin, page)
