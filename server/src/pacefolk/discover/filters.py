"""The request dependency with Discover's segment and filters."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query

from pacefolk.core.database import DatabaseSession
from pacefolk.core.schemas import Activity, Level
from pacefolk.discover.schemas import DiscoverSegment
from pacefolk.towns.search_area import RequestedArea, SearchArea
from pacefolk.towns.service import find_nearest_town


@dataclass(frozen=True)
class DiscoverFilters:
    segment: DiscoverSegment
    area: SearchArea
    # The town that contains area.origin. Its results count at any radius.
    origin_town_id: int
    activities: list[Activity]
    levels: list[int]


async def get_discover_filters(
    session: DatabaseSession,
    area: RequestedArea,
    segment: DiscoverSegment,
    activities: Annotated[list[Activity] | None, Query(max_length=len(Activity))] = None,
    levels: Annotated[list[Level] | None, Query(max_length=5)] = None,
) -> DiscoverFilters:
    origin_town_id = area.town_id or (await find_nearest_town(session, area.origin)).id
    return DiscoverFilters(segment, area, origin_town_id, activities or [], levels or [])


RequestedFilters = Annotated[DiscoverFilters, Depends(get_discover_filters)]
