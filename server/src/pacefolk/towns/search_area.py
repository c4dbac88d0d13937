"""The request dependencies that say where a list searches and where the viewer is."""

from dataclasses import dataclass
from enum import IntEnum
from typing import Annotated

from fastapi import Depends, Header, Query

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.schemas import Coordinates
from pacefolk.towns.schemas import TownId
from pacefolk.towns.service import get_town


class RadiusKm(IntEnum):
    KM_5 = 5
    KM_10 = 10
    KM_25 = 25
    KM_50 = 50


@dataclass(frozen=True)
class SearchArea:
    origin: Coordinates
    radius_km: RadiusKm
    # None when origin is the viewer's current position.
    town_id: int | None

    @property
    def radius_m(self) -> int:
        return self.radius_km * 1000


async def get_current_position(
    x_position: Annotated[
        str | None,
        Header(max_length=60, description="The device's position as 'lat,lng'. Never stored."),
    ] = None,
) -> Coordinates | None:
    if x_position is None:
        return None
    try:
        lat, lng = map(float, x_position.split(","))
        return Coordinates(lat=lat, lng=lng)
    except ValueError as error:
        raise InvalidRequestError("X-Position header is not a valid 'lat,lng' pair") from error


CurrentPosition = Annotated[Coordinates | None, Depends(get_current_position)]


async def get_viewer_origin(viewer: Viewer, position: CurrentPosition) -> Coordinates:
    """Return the point that distances are measured from outside a search."""
    return position or Coordinates.model_validate(viewer)


ViewerOrigin = Annotated[Coordinates, Depends(get_viewer_origin)]


async def get_search_area(
    session: DatabaseSession,
    viewer: Viewer,
    position: CurrentPosition,
    town_id: Annotated[TownId | None, Query(alias="townId")] = None,
    is_around_me: Annotated[bool, Query(alias="isAroundMe")] = False,
    radius_km: Annotated[RadiusKm, Query(alias="radiusKm")] = RadiusKm.KM_25,
) -> SearchArea:
    """Centre the search on the current position, else on town_id, else on the home town."""
    if is_around_me and position is not None:
        return SearchArea(position, radius_km, town_id=None)
    if town_id is None:
        return SearchArea(Coordinates.model_validate(viewer), radius_km, viewer.home_town_id)
    town = await get_town(session, town_id)
    return SearchArea(Coordinates.model_validate(town), radius_km, town.id)


RequestedArea = Annotated[SearchArea, Depends(get_search_area)]
