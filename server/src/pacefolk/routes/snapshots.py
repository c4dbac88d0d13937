"""The copy of a route that a run stores."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.routes.models import Route
from pacefolk.routes.quota import get_readable_route
from pacefolk.routes.schemas import RouteSnapshot
from pacefolk.users.models import User


def build_route_snapshot(route: Route) -> RouteSnapshot:
    return RouteSnapshot.model_validate(route)


async def create_route_snapshot(
    session: AsyncSession, viewer: User, route_id: UUID
) -> RouteSnapshot:
    """Return the route's snapshot. A route that is locked for viewer is refused, not unlocked."""
    route, _ = await get_readable_route(session, viewer, route_id)
    return build_route_snapshot(route)
