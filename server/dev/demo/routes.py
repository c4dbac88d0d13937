"""Draws the demo's routes as the editor does: each leg between two waypoints snaps to paths."""

from itertools import pairwise

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.route_loops import DEMO_LOOPS
from dev.demo.users import build_demo_id
from pacefolk.core.schemas import Coordinates
from pacefolk.geodata.legs import build_leg
from pacefolk.geodata.schemas import LegRequest
from pacefolk.routes.models import LibraryUnlock
from pacefolk.routes.schemas import RouteInput, TrackPoint
from pacefolk.routes.service import create_route
from pacefolk.users.models import User

UNLOCKED_ROUTE_KEYS = {"maja": ["riverside", "recovery"]}


async def snap_loop(
    session: AsyncSession, waypoints: list[tuple[float, float]]
) -> list[TrackPoint]:
    coordinates = [Coordinates(lat=lat, lng=lng) for lat, lng in waypoints]
    points: list[TrackPoint] = []
    for start, end in pairwise([*coordinates, coordinates[0]]):
        leg = await build_leg(session, LegRequest(start=start, end=end))
        # A leg's first point repeats the last point of the previous leg.
        points += leg.points[1:] if points else leg.points
    return points


async def load_routes(session: AsyncSession) -> None:
    for loop in DEMO_LOOPS:
        owner = await session.get_one(User, build_demo_id(loop.owner_key))
        points = await snap_loop(session, loop.waypoints)
        body = RouteInput(name=loop.name, activity=loop.activity, is_shared=True, points=points)
        await create_route(session, owner, body, build_demo_id(f"route:{loop.key}"))

    session.add_all(
        LibraryUnlock(user_id=build_demo_id(user_key), route_id=build_demo_id(f"route:{route_key}"))
        for user_key, route_keys in UNLOCKED_ROUTE_KEYS.items()
        for route_key in route_keys
    )
    await session.flush()
