"""Whom an empty Feed suggests following: runners and clubs around the viewer's home town."""

from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.schemas import Coordinates
from pacefolk.discover.filters import DiscoverFilters
from pacefolk.discover.queries import select_organisations, select_runners
from pacefolk.discover.schemas import DiscoverSegment
from pacefolk.feed.models import Post
from pacefolk.feed.schemas import FollowSuggestions, SuggestedClub, SuggestedRunner
from pacefolk.follows.models import Follow
from pacefolk.organisations.models import Organisation
from pacefolk.towns.search_area import RadiusKm, SearchArea
from pacefolk.users.models import User

RUNNER_COUNT = 5
CLUB_COUNT = 3
# Bounds the ranking in a large city.
CANDIDATE_COUNT = 500


def build_home_filters(viewer: User, segment: DiscoverSegment) -> DiscoverFilters:
    area = SearchArea(Coordinates.model_validate(viewer), RadiusKm.KM_25, viewer.home_town_id)
    return DiscoverFilters(
        segment=segment, area=area, origin_town_id=viewer.home_town_id, activities=[], levels=[]
    )


def select_recent_posters(
    model: type[User] | type[Organisation],
    candidates: Select[Any],
    is_own_post: ColumnElement[bool],
    is_followed: ColumnElement[bool],
) -> Select[Any, bool]:
    """Select the candidates and is_followed, the one with the most recent post first."""
    candidate_ids = candidates.with_only_columns(model.id).limit(CANDIDATE_COUNT).correlate(None)
    last_posted_at = select(func.max(Post.created_at)).where(is_own_post).scalar_subquery()
    return (
        select(model, is_followed)
        .where(model.id.in_(candidate_ids))
        .order_by(last_posted_at.desc().nulls_last(), model.id)
    )


async def list_suggestions(session: AsyncSession, viewer: User) -> FollowSuggestions:
    viewer_follows = exists().where(Follow.follower_id == viewer.id)
    runners = await session.execute(
        select_recent_posters(
            User,
            select_runners(viewer, build_home_filters(viewer, DiscoverSegment.RUNNERS)),
            (Post.author_id == User.id) & Post.organisation_id.is_(None),
            viewer_follows.where(Follow.user_id == User.id),
        ).limit(RUNNER_COUNT)
    )
    clubs = await session.execute(
        select_recent_posters(
            Organisation,
            select_organisations(build_home_filters(viewer, DiscoverSegment.CLUBS)),
            Post.organisation_id == Organisation.id,
            viewer_follows.where(Follow.organisation_id == Organisation.id),
        ).limit(CLUB_COUNT)
    )
    return FollowSuggestions(
        runners=[SuggestedRunner(user=row[0], is_followed=row[1]) for row in runners],
        clubs=[SuggestedClub(organisation=row[0], is_followed=row[1]) for row in clubs],
    )
