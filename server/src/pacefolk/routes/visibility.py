"""Which routes a viewer can see. quota.py decides whether they can also read the geometry."""

from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import NotFoundError
from pacefolk.routes.models import Route
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def select_visible_routes(viewer: User) -> Select[Route]:
    return select(Route).where(
        Route.removed_at.is_(None),
        or_(Route.is_shared, Route.owner_id == viewer.id),
        is_visible_user(viewer, Route.owner_id),
    )


async def get_visible_route(
    session: AsyncSession, viewer: User, route_id: UUID, *, is_locking: bool = False
) -> Route:
    """Return the route. With is_locking, it cannot change until the transaction ends."""
    statement = select_visible_routes(viewer).where(Route.id == route_id)
    route = await session.scalar(statement.with_for_update(of=Route) if is_locking else statement)
    if route is None:
        raise NotFoundError(f"route_id={route_id} does not exist")
    return route
