"""Saving, reading, changing and deleting one route."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import ForbiddenError, InvalidRequestError
from pacefolk.core.idempotency import lock_new_id
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.routes.geometry import build_coarse_profile, build_line, build_outline, build_profile
from pacefolk.routes.metrics import compute_route_metrics, fill_elevations
from pacefolk.routes.models import Route, RouteTrack
from pacefolk.routes.quota import get_readable_route
from pacefolk.routes.schemas import RouteDetail, RouteInput, RouteUpdate, TrackPoint
from pacefolk.routes.visibility import get_visible_route
from pacefolk.towns.service import find_nearest_town
from pacefolk.users.models import User

MIN_DISTANCE_M = 1
MAX_DISTANCE_M = 5_000_000


def build_measured_route(points: Sequence[TrackPoint]) -> Route:
    """Return a Route with the columns that derive from points."""
    metrics = compute_route_metrics(points)
    if not MIN_DISTANCE_M <= metrics.distance_m <= MAX_DISTANCE_M:
        raise InvalidRequestError(
            f"distance_m={metrics.distance_m:.0f} is outside {MIN_DISTANCE_M}..{MAX_DISTANCE_M}"
        )
    profile = build_profile(points)
    return Route(
        lat=points[0].lat,
        lng=points[0].lng,
        distance_m=round(metrics.distance_m),
        gain_m=None if metrics.gain_m is None else round(metrics.gain_m),
        loss_m=None if metrics.loss_m is None else round(metrics.loss_m),
        line=build_line(points),
        outline=build_outline(points),
        profile=profile,
        coarse_profile=None if profile is None else build_coarse_profile(profile),
    )


def build_track(route_id: UUID, points: Sequence[TrackPoint]) -> RouteTrack:
    elevations_m = fill_elevations(points)
    return RouteTrack(
        route_id=route_id,
        lats=[point.lat for point in points],
        lngs=[point.lng for point in points],
        elevations_m=None if elevations_m is None else elevations_m.tolist(),
    )


async def create_route(
    session: AsyncSession, owner: User, body: RouteInput, route_id: UUID | None = None
) -> Route:
    """Create a route. A repeated idempotency_key replaces that route's values and points."""
    route_id = route_id or await lock_new_id(session, owner.id, body.idempotency_key)
    if await session.get(Route, route_id) is not None:
        await lock_own_route(session, owner, route_id)
    if body.original_file_id is not None:
        await require_own_media(session, owner.id, body.original_file_id, MediaKind.TRACK)
    route = await asyncio.to_thread(build_measured_route, body.points)
    start_town = await find_nearest_town(session, route)
    route.id = route_id
    route.owner_id = owner.id
    route.name = body.name
    route.activity = body.activity
    route.is_shared = body.is_shared
    route.original_file_id = body.original_file_id
    route.start_town_id = start_town.id
    route.start_town_name = start_town.name
    stored_route = await session.merge(route)
    await session.flush()
    await session.merge(await asyncio.to_thread(build_track, route_id, body.points))
    await session.flush()
    return stored_route


async def get_route_detail(session: AsyncSession, viewer: User, route_id: UUID) -> RouteDetail:
    route, access = await get_readable_route(session, viewer, route_id)
    owner = await session.get_one(User, route.owner_id)
    return RouteDetail.model_validate({**vars(route), "access": access, "owner": owner})


async def lock_own_route(session: AsyncSession, viewer: User, route_id: UUID) -> Route:
    route = await get_visible_route(session, viewer, route_id, is_locking=True)
    if route.owner_id != viewer.id:
        raise ForbiddenError(f"user_id={viewer.id} does not own route_id={route_id}")
    return route


async def update_route(
    session: AsyncSession, viewer: User, route_id: UUID, body: RouteUpdate
) -> None:
    route = await lock_own_route(session, viewer, route_id)
    for field_name, value in body.model_dump(exclude_none=True).items():
        setattr(route, field_name, value)


async def delete_route(session: AsyncSession, viewer: User, route_id: UUID) -> None:
    await session.delete(await lock_own_route(session, viewer, route_id))
