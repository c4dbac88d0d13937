from typing import Annotated

from pydantic import Field

from pacefolk.core.schemas import ApiModel, Coordinates

MAX_ELEVATION_POINT_COUNT = 256


class LegRequest(ApiModel):
    start: Coordinates
    end: Coordinates
    is_straight: bool = False


class LegPoint(Coordinates):
    elevation_m: float | None


class Leg(ApiModel):
    points: list[LegPoint]


class ElevationRequest(ApiModel):
    points: Annotated[list[Coordinates], Field(min_length=1, max_length=MAX_ELEVATION_POINT_COUNT)]


class ElevationResponse(ApiModel):
    elevations_m: list[float | None]
