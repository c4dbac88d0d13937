from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.idempotency import IdempotentCreation
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, Activity, ApiModel, Coordinates
from pacefolk.users.schemas import UserReference

# At up to 61 bytes of JSON a point, the most that MAX_REQUEST_BODY_BYTES holds.
MAX_POINT_COUNT = 180_000

RouteName = Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]


class TrackPoint(Coordinates):
    elevation_m: Annotated[float, Field(ge=-500, le=9000)] | None


class RouteInput(IdempotentCreation):
    name: RouteName
    activity: Activity
    is_shared: bool = False
    points: Annotated[
        list[TrackPoint], Field(min_length=2, max_length=MAX_POINT_COUNT, fail_fast=True)
    ]
    original_file_id: UUID | None = None


class RouteUpdate(ApiModel):
    """An absent or null field keeps its value."""

    name: RouteName | None = None
    activity: Activity | None = None
    is_shared: bool | None = None


class RouteAccess(StrEnum):
    """Why the viewer can read a route's geometry, or that they cannot."""

    OWN = auto()
    UNLOCKED = auto()
    UNLIMITED = auto()
    LOCKED = auto()


class UnlocatedRoute(ApiModel):
    """The fields that do not locate a route."""

    name: str
    distance_m: int
    gain_m: int | None
    loss_m: int | None
    outline: Annotated[str, Field(description="A polyline of (x, y) in 0..100, precision 0.")]


class RouteSnapshot(UnlocatedRoute):
    """A route's simplified geometry and figures. A run stores its own copy."""

    line: Annotated[str, Field(description="A polyline of (lat, lng), precision 5.")]
    profile: Annotated[
        list[float] | None, Field(description="Elevations in metres, evenly spaced by distance.")
    ]


class RouteSummary(UnlocatedRoute):
    id: UUID
    activity: Activity
    start_town_name: str
    is_shared: bool
    coarse_profile: list[float] | None
    access: RouteAccess


class RoutePage(Page[RouteSummary]):
    pass


class RouteDetail(RouteSummary, RouteSnapshot, Coordinates):
    """lat and lng are the start."""

    owner: UserReference


class LibraryQuota(ApiModel):
    used_count: int
    free_count: int
    has_unlimited_access: bool
