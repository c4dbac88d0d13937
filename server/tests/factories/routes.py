from datetime import timedelta
from uuid import uuid4

from pacefolk.core.clock import get_current_time
from pacefolk.routes import service
from pacefolk.routes.models import LibraryUnlock
from pacefolk.routes.schemas import RouteInput
from pacefolk.subscriptions.models import Entitlement, Plan
from tests.factories.towns import build_point_north
from tests.factories.users import create_user


def build_points(*, start_km=0, length_km=5, gain_m=40):
    """Return 11 points that lead north and climb evenly, from start_km north of Göteborg."""
    return [
        build_point_north(start_km + length_km * index / 10)
        | {"elevationM": None if gain_m is None else 10 + gain_m * index / 10}
        for index in range(11)
    ]


def build_route_body(**overrides):
    return {"name": "Test route", "activity": "road", "points": build_points()} | overrides


async def create_route(database, *, owner=None, **overrides):
    """Create a route, shared unless is_shared is False. overrides are RouteInput fields."""
    owner = owner or await create_user(database)
    body = RouteInput(**build_route_body(**{"is_shared": True} | overrides))
    async with database.session_factory.begin() as session:
        return await service.create_route(session, owner, body)


async def create_unlocked_routes(database, user, route_count):
    owner = await create_user(database)
    routes = [await create_route(database, owner=owner) for _ in range(route_count)]
    for route in routes:
        await database.add(LibraryUnlock(user_id=user.id, route_id=route.id))
    return routes


async def create_entitlement(database, user, **overrides):
    defaults = {
        "user_id": user.id,
        "plan": Plan.UNLIMITED_LIBRARY,
        "expires_at": get_current_time() + timedelta(days=30),
        "source": "test",
        "transaction_id": str(uuid4()),
    }
    return await database.add(Entitlement(**defaults | overrides))
