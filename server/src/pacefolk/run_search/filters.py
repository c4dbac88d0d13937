"""The filters of the run list, as query parameters."""

from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any, Self

from fastapi import Depends, Query
from pydantic import Field

from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.schemas import Activity, Level
from pacefolk.runs.models import RunType

MIN_FILTER_DATE = date(2000, 1, 1)
MAX_FILTER_DATE = date(2999, 12, 31)

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
PaceSecPerKm = Annotated[int, Field(ge=0, le=3600)]
DistanceM = Annotated[int, Field(ge=0, le=1_000_000)]


class DatePreset(StrEnum):
    """A period relative to the current date at the meeting point. Weeks end on Sunday."""

    TODAY = auto()
    THIS_WEEK = auto()
    WEEKEND = auto()


class TimeOfDay(StrEnum):
    MORNING = auto()
    AFTERNOON = auto()
    EVENING = auto()


class RunFilterName(StrEnum):
    """One control of the filter sheet."""

    DATES = auto()
    WEEKDAYS = auto()
    TIMES_OF_DAY = auto()
    ACTIVITIES = auto()
    LEVELS = auto()
    TYPES = auto()
    PACE = auto()
    DISTANCE = auto()
    REMAINING_CAPACITY = auto()
    OWN_GROUPS = auto()


FIELDS_BY_FILTER = {
    RunFilterName.DATES: ("date_preset", "from_date", "to_date"),
    RunFilterName.WEEKDAYS: ("weekdays",),
    RunFilterName.TIMES_OF_DAY: ("times_of_day",),
    RunFilterName.ACTIVITIES: ("activities",),
    RunFilterName.LEVELS: ("levels",),
    RunFilterName.TYPES: ("types",),
    RunFilterName.PACE: ("min_pace_sec_per_km", "max_pace_sec_per_km"),
    RunFilterName.DISTANCE: ("min_distance_m", "max_distance_m"),
    RunFilterName.REMAINING_CAPACITY: ("has_remaining_capacity",),
    RunFilterName.OWN_GROUPS: ("is_from_own_groups",),
}


@dataclass(frozen=True)
class RunFilters:
    """None means that the filter is off. Ranges include their ends."""

    date_preset: DatePreset | None = None
    from_date: date | None = None
    to_date: date | None = None
    weekdays: list[int] | None = None
    times_of_day: list[TimeOfDay] | None = None
    activities: list[Activity] | None = None
    levels: list[int] | None = None
    types: list[RunType] | None = None
    min_pace_sec_per_km: int | None = None
    max_pace_sec_per_km: int | None = None
    min_distance_m: int | None = None
    max_distance_m: int | None = None
    has_remaining_capacity: bool | None = None
    is_from_own_groups: bool | None = None

    def list_active_names(self) -> list[RunFilterName]:
        return [
            name
            for name, fields in FIELDS_BY_FILTER.items()
            if any(getattr(self, field) is not None for field in fields)
        ]

    def remove_filters(self, names: list[RunFilterName]) -> Self:
        changes: dict[str, Any] = {
            field: None for name in names for field in FIELDS_BY_FILTER[name]
        }
        return replace(self, **changes)


def require_ordered_range(filters: RunFilters, lower_field: str, upper_field: str) -> None:
    lower, upper = getattr(filters, lower_field), getattr(filters, upper_field)
    if lower is not None and upper is not None and lower > upper:
        raise InvalidRequestError(f"{lower_field}={lower} is greater than {upper_field}={upper}")


async def get_run_filters(
    date_preset: Annotated[DatePreset | None, Query(alias="datePreset")] = None,
    from_date: Annotated[
        date | None, Query(alias="fromDate", ge=MIN_FILTER_DATE, le=MAX_FILTER_DATE)
    ] = None,
    to_date: Annotated[
        date | None, Query(alias="toDate", ge=MIN_FILTER_DATE, le=MAX_FILTER_DATE)
    ] = None,
    weekdays: Annotated[list[IsoWeekday] | None, Query(max_length=7)] = None,
    times_of_day: Annotated[
        list[TimeOfDay] | None, Query(alias="timesOfDay", max_length=len(TimeOfDay))
    ] = None,
    activities: Annotated[list[Activity] | None, Query(max_length=len(Activity))] = None,
    levels: Annotated[list[Level] | None, Query(max_length=5)] = None,
    types: Annotated[list[RunType] | None, Query(max_length=len(RunType))] = None,
    min_pace_sec_per_km: Annotated[PaceSecPerKm | None, Query(alias="minPaceSecPerKm")] = None,
    max_pace_sec_per_km: Annotated[PaceSecPerKm | None, Query(alias="maxPaceSecPerKm")] = None,
    min_distance_m: Annotated[DistanceM | None, Query(alias="minDistanceM")] = None,
    max_distance_m: Annotated[DistanceM | None, Query(alias="maxDistanceM")] = None,
    has_remaining_capacity: Annotated[bool, Query(alias="hasRemainingCapacity")] = False,
    is_from_own_groups: Annotated[bool, Query(alias="isFromOwnGroups")] = False,
) -> RunFilters:
    filters = RunFilters(
        date_preset=date_preset,
        from_date=from_date,
        to_date=to_date,
        weekdays=weekdays,
        times_of_day=times_of_day,
        activities=activities,
        levels=levels,
        types=types,
        min_pace_sec_per_km=min_pace_sec_per_km,
        max_pace_sec_per_km=max_pace_sec_per_km,
        min_distance_m=min_distance_m,
        max_distance_m=max_distance_m,
        has_remaining_capacity=has_remaining_capacity or None,
        is_from_own_groups=is_from_own_groups or None,
    )
    require_ordered_range(filters, "from_date", "to_date")
    require_ordered_range(filters, "min_pace_sec_per_km", "max_pace_sec_per_km")
    require_ordered_range(filters, "min_distance_m", "max_distance_m")
    return filters


RequestedFilters = Annotated[RunFilters, Depends(get_run_filters)]
