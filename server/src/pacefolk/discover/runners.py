"""Discover's runners. A runner's position is their home town, so both queries work town by town."""

from uuid import UUID

from sqlalchemy import Select, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import build_distance_m
from pacefolk.core.pagination import Keyset, PageRequest, decode_cursor, fetch_page
from pacefolk.core.prepared_statements import build_constant
from pacefolk.core.schemas import Coordinates
from pacefolk.discover.filters import DiscoverFilters
from pacefolk.discover.queries import DISTANCE_CURSOR, is_in_area, select_matching_runners
from pacefolk.discover.schemas import DiscoverItem, DiscoverPage
from pacefolk.towns.models import Town
from pacefolk.users.models import User

MIN_UUID = UUID(int=0)


def select_town_runner_ids(viewer: User, filters: DiscoverFilters) -> Select[UUID]:
    """Select the matching runners of the enclosing statement's Town."""
    runners = select_matching_runners(viewer, filters).where(User.home_town_id == Town.id)
    return runners.with_only_columns(User.id).correlate(Town)


async def list_runners(
    session: AsyncSession,
    viewer: User,
    filters: DiscoverFilters,
    pin: Coordinates | None,
    page: PageRequest,
) -> DiscoverPage:
    """Read at most one page from each town's index range, and merge by (distance, id)."""
    distance_m = build_distance_m(Town.location, filters.area.origin)
    runner_ids = select_town_runner_ids(viewer, filters)
    if page.cursor is not None:
        last_distance_m, last_id = decode_cursor(page.cursor, DISTANCE_CURSOR)
        town_boundary = case((distance_m == last_distance_m, last_id), else_=MIN_UUID)
        runner_ids = runner_ids.where(User.id > town_boundary)
    town_page = runner_ids.order_by(User.id).limit(build_constant(page.limit + 1)).lateral()
    statement = (
        select(town_page.c.id)
        .join_from(Town, town_page, true())
        .where(is_in_area(Town.location, Town.id, filters))
    )
    if pin is not None:
        statement = statement.where(Town.lat == pin.lat, Town.lng == pin.lng)
    keyset = Keyset((distance_m, town_page.c.id), DISTANCE_CURSOR)
    rows, next_cursor = await fetch_page(session, statement, keyset, page)

    user_ids = [user_id for (user_id,) in rows]
    users = await session.scalars(select(User).where(User.id.in_(user_ids)))
    items = [DiscoverItem(id=user.id, runner=user) for user in users]
    items.sort(key=lambda item: user_ids.index(item.id))
    return DiscoverPage(items=items, next_cursor=next_cursor)


def select_runner_pins(viewer: User, filters: DiscoverFilters) -> Select[float, float, int]:
    """Select (lat, lng, result_count) for each town that has a matching runner."""
    runners = select_town_runner_ids(viewer, filters)
    counts = runners.with_only_columns(func.count().label("runner_count")).lateral()
    return (
        select(Town.lat, Town.lng, func.sum(counts.c.runner_count).label("result_count"))
        .join_from(Town, counts, counts.c.runner_count > 0)
        .where(is_in_area(Town.location, Town.id, filters))
        .group_by(Town.lat, Town.lng)
    )
