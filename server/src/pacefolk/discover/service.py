"""The Discover lists."""

from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import build_distance_m, is_within_radius
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.discover.schemas import NearbyRunner, NearbyRunnerPage
from pacefolk.towns.search_area import SearchArea
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import select_visible_users

DISTANCE_CURSOR = TypeAdapter(tuple[FiniteFloat, UUID])


async def list_nearby_runners(
    session: AsyncSession, viewer: User, area: SearchArea, page: PageRequest
) -> NearbyRunnerPage:
    """Return the other discoverable users whose home town is within area, nearest first."""
    distance_m = build_distance_m(User.location, area.origin)
    statement = (
        select_visible_users(viewer)
        .add_columns(distance_m)
        .where(
            User.is_discoverable,
            User.id != viewer.id,
            is_within_radius(User.location, area.origin, area.radius_m),
        )
    )
    keyset = Keyset((distance_m, User.id), DISTANCE_CURSOR)
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    items = [
        NearbyRunner(
            **dict(UserSummary.model_validate(user)),
            bio=user.bio,
            distance_from_origin_m=round(distance_from_origin_m),
        )
        for user, distance_from_origin_m in rows
    ]
    return NearbyRunnerPage(items=items, next_cursor=next_cursor)
