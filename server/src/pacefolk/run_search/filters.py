"""The filters of the run list, as query parameters."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any, Self

from pydantic import Field, model_validator

from pacefolk.core.schemas import Activity, ApiModel, Level
from pacefolk.runs.models import RunType

MIN_FILTER_DATE = date(2000, 1, 1)
MAX_FILTER_DATE = date(2999, 12, 31)

FilterDate = Annotated[date, Field(ge=MIN_FILTER_DATE, le=MAX_FILTER_DATE)]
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
ORDERED_FIELD_PAIRS = (
    ("from_date", "to_date"),
    ("min_pace_sec_per_km", "max_pace_sec_per_km"),
    ("min_distance_m", "max_distance_m"),
)


class RunFilters(ApiModel):
    """A filter is off at its default value. Ranges include their ends."""

    date_preset: DatePreset | None = None
    from_date: FilterDate | None = None
    to_date: FilterDate | None = None
    weekdays: list[IsoWeekday] | None = Field(None, max_length=7)
    times_of_day: list[TimeOfDay] | None = Field(None, max_length=len(TimeOfDay))
    activities: list[Activity] | None = Field(None, max_length=len(Activity))
    levels: list[Level] | None = Field(None, max_length=5)
    types: list[RunType] | None = Field(None, max_length=len(RunType))
    min_pace_sec_per_km: PaceSecPerKm | None = None
    max_pace_sec_per_km: PaceSecPerKm | None = None
    min_distance_m: DistanceM | None = None
    max_distance_m: DistanceM | None = None
    has_remaining_capacity: bool = False
    is_from_own_groups: bool = False

    @model_validator(mode="after")
    def validate_ranges(self) -> Self:
        for lower_field, upper_field in ORDERED_FIELD_PAIRS:
            lower, upper = getattr(self, lower_field), getattr(self, upper_field)
            if lower is not None and upper is not None and lower > upper:
                raise ValueError(f"{lower_field}={lower} is greater than {upper_field}={upper}")
        return self

    def get_active_values(self) -> dict[str, Any]:
        return self.model_dump(exclude_defaults=True)

    def list_active_names(self) -> list[RunFilterName]:
        active_fields = self.get_active_values().keys()
        return [name for name, fields in FIELDS_BY_FILTER.items() if active_fields & fields]

    def remove_filters(self, names: list[RunFilterName]) -> Self:
        removed_fields = {field for name in names for field in FIELDS_BY_FILTER[name]}
        return self.model_validate(self.model_dump(exclude=removed_fields))
