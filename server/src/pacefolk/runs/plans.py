"""The attributes that an organiser chooses for a run, and their resolution from a request."""

from dataclasses import asdict, dataclass, fields
from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.schemas import Activity
from pacefolk.routes.schemas import RouteSnapshot
from pacefolk.routes.snapshots import create_route_snapshot
from pacefolk.runs.models import Run, RunPlanMixin
from pacefolk.runs.permissions import require_run_manager
from pacefolk.runs.schemas import RunPlanInput
from pacefolk.runs.visibility import get_visible_run
from pacefolk.towns.service import find_nearest_town
from pacefolk.users.models import User


@dataclass(frozen=True)
class RunPlan:
    """The values of the RunPlanMixin columns."""

    title: str
    description: str
    activity: Activity
    level: int
    meeting_label: str
    town_name: str
    time_zone: str
    lat: float
    lng: float
    pace_sec_per_km: int | None
    distance_m: int | None
    gain_m: int | None
    route_outline: str | None
    route_snapshot: dict[str, Any] | None
    capacity: int | None


def extract_plan(source: RunPlanMixin) -> RunPlan:
    return RunPlan(**{field.name: getattr(source, field.name) for field in fields(RunPlan)})


def assign_plan(target: RunPlanMixin, plan: RunPlan) -> None:
    for name, value in asdict(plan).items():
        setattr(target, name, value)


def convert_to_utc(local_time: datetime, time_zone: str) -> datetime:
    """Return the instant of a wall time in time_zone.

    A repeated wall time is its first occurrence. A skipped one moves forward by the clock change.
    """
    return local_time.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


def resolve_start(local_starts_at: datetime, time_zone: str) -> datetime:
    """Return the instant of local_starts_at, which must exist and be in the future."""
    starts_at = convert_to_utc(local_starts_at, time_zone)
    if starts_at.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None) != local_starts_at:
        raise InvalidRequestError(
            f"local_starts_at={local_starts_at} does not exist in time_zone={time_zone}",
            ErrorCode.NONEXISTENT_LOCAL_TIME,
        )
    if starts_at <= get_current_time():
        raise InvalidRequestError(
            f"local_starts_at={local_starts_at} is in the past in time_zone={time_zone}",
            ErrorCode.START_IN_PAST,
        )
    return starts_at


async def load_route_snapshot(session: AsyncSession, run_id: UUID) -> RouteSnapshot | None:
    stored_snapshot = await session.scalar(select(Run.route_snapshot).where(Run.id == run_id))
    return RouteSnapshot.model_validate(stored_snapshot) if stored_snapshot else None


async def resolve_route(
    session: AsyncSession, viewer: User, body: RunPlanInput
) -> RouteSnapshot | None:
    if body.route_id is not None:
        return await create_route_snapshot(session, viewer, body.route_id)
    if body.route_source_run_id is not None:
        source_run = await get_visible_run(session, viewer, body.route_source_run_id)
        await require_run_manager(session, viewer, source_run)
        return await load_route_snapshot(session, source_run.id)
    return None


async def resolve_plan(
    session: AsyncSession, viewer: User, body: RunPlanInput, capacity: int | None
) -> RunPlan:
    town = await find_nearest_town(session, body)
    route = await resolve_route(session, viewer, body)
    return RunPlan(
        title=body.title,
        description=body.description,
        activity=body.activity,
        level=body.level,
        meeting_label=body.meeting_label,
        town_name=town.name,
        time_zone=town.time_zone,
        lat=body.lat,
        lng=body.lng,
        pace_sec_per_km=body.pace_sec_per_km,
        distance_m=body.distance_m or (route.distance_m if route else None),
        gain_m=route.gain_m if route else None,
        route_outline=route.outline if route else None,
        route_snapshot=route.model_dump(mode="json") if route else None,
        capacity=capacity,
    )
