from typing import Annotated

from pydantic import Field

from pacefolk.core.schemas import ApiModel, Coordinates
from pacefolk.routes.schemas import TrackPoint

MAX_ELEVATION_POINT_COUNT = 256


class LegRequest(ApiModel):
    start: Coordinates
    end: Coordinates
    is_straight: bool = False


class Leg(ApiModel):
    points: list[TrackPoint]


class ElevationRequest(ApiModel):
    points: Annotated[list[Coordinates], Field(min_length=1, max_length=MAX_ELEVATION_POINT_COUNT)]


class ElevationResponse(ApiModel):
    elevations_m: list[float | None]
