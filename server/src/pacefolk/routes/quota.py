"""The free library quota. unlock_route is the only function that spends it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.routes.models import LibraryUnlock, Route
from pacefolk.routes.schemas import LibraryQuota, RouteAccess
from pacefolk.routes.visibility import get_visible_route
from pacefolk.subscriptions.access import has_unlimited_access
from pacefolk.users.models import User

FREE_UNLOCK_COUNT = 5


async def get_library_quota(session: AsyncSession, viewer: User) -> LibraryQuota:
    result = await session.execute(select(func.count()).where(LibraryUnlock.user_id == viewer.id))
    return LibraryQuota(
        # Unlocks made with unlimited access can exceed the free count.
        used_count=min(result.scalar_one(), FREE_UNLOCK_COUNT),
        free_count=FREE_UNLOCK_COUNT,
        has_unlimited_access=await has_unlimited_access(session, viewer),
    )


async def load_route_accesses(
    session: AsyncSession, viewer: User, routes: Sequence[Route]
) -> list[RouteAccess]:
    """Return viewer's access to each of routes, in order."""
    unlocked_route_ids = set(
        await session.scalars(
            select(LibraryUnlock.route_id).where(
                LibraryUnlock.user_id == viewer.id,
                LibraryUnlock.route_id.in_([route.id for route in routes]),
            )
        )
    )
    is_unlimited = await has_unlimited_access(session, viewer)

    def get_access(route: Route) -> RouteAccess:
        if route.owner_id == viewer.id:
            return RouteAccess.OWN
        if route.id in unlocked_route_ids:
            return RouteAccess.UNLOCKED
        return RouteAccess.UNLIMITED if is_unlimited else RouteAccess.LOCKED

    return [get_access(route) for route in routes]


async def get_readable_route(
    session: AsyncSession, viewer: User, route_id: UUID
) -> tuple[Route, RouteAccess]:
    """Return a route whose geometry viewer can read. Every read of geometry starts here."""
    route = await get_visible_route(session, viewer, route_id)
    [access] = await load_route_accesses(session, viewer, [route])
    if access == RouteAccess.LOCKED:
        raise ForbiddenError(f"route_id={route_id} is not unlocked", ErrorCode.ROUTE_LOCKED)
    return route, access


async def unlock_route(session: AsyncSession, viewer: User, route_id: UUID) -> None:
    """Create viewer's LibraryUnlock, unless the route is their own or already unlocked."""
    # The user's row lock serializes their concurrent unlocks, so the count below is current.
    await session.execute(
        select(User.id).where(User.id == viewer.id).with_for_update(key_share=True)
    )
    route = await get_visible_route(session, viewer, route_id, is_locking=True)
    [access] = await load_route_accesses(session, viewer, [route])
    if access in (RouteAccess.OWN, RouteAccess.UNLOCKED):
        return

    quota = await get_library_quota(session, viewer)
    if quota.used_count >= quota.free_count and not quota.has_unlimited_access:
        raise ForbiddenError(
            f"used_count={quota.used_count} has reached free_count={quota.free_count}",
            ErrorCode.LIBRARY_QUOTA_EXCEEDED,
        )
    session.add(LibraryUnlock(user_id=viewer.id, route_id=route.id))
