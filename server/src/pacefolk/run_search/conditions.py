"""The SQL of the list's filters. Each value is a bind parameter, so statements can be cached."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY

from pacefolk.core.prepared_statements import VIEWER_PARAMETER
from pacefolk.groups.queries import select_member_group_ids
from pacefolk.run_search.filters import MAX_FILTER_DATE, DatePreset, RunFilters, TimeOfDay
from pacefolk.run_search.models import LISTED_RUN_PREDICATE
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.visibility import is_visible_run

SATURDAY = 6
# Exceeds every UTC offset and every clock change.
TIME_ZONE_MARGIN = timedelta(days=1)
PERIOD_LENGTHS = {"day": timedelta(days=1), "week": timedelta(weeks=1)}
HOURS_BY_TIME_OF_DAY = {
    TimeOfDay.MORNING: range(12),
    TimeOfDay.AFTERNOON: range(12, 17),
    TimeOfDay.EVENING: range(17, 24),
}

FilterKeys = tuple[str, ...]

CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))
LOCAL_DATE = cast(Run.local_starts_at, Date)
LOCAL_WEEKDAY = cast(func.date_part("isodow", Run.local_starts_at), Integer)
LOCAL_HOUR = cast(func.date_part("hour", Run.local_starts_at), Integer)
CURRENT_PERIOD = bindparam("current_period", type_=Text)

# A condition applies when build_filter_parameters returns its key.
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "current_period": func.date_trunc(CURRENT_PERIOD, Run.local_starts_at)
    == func.date_trunc(CURRENT_PERIOD, func.timezone(Run.time_zone, CURRENT_TIME)),
    "first_weekday": bindparam("first_weekday") <= LOCAL_WEEKDAY,
    "from_date": bindparam("from_date") <= LOCAL_DATE,
    "to_date": bindparam("to_date") >= LOCAL_DATE,
    "weekdays": any_(bindparam("weekdays", type_=ARRAY(Integer))) == LOCAL_WEEKDAY,
    "hours": any_(bindparam("hours", type_=ARRAY(Integer))) == LOCAL_HOUR,
    "activities": Run.activity == any_(bindparam("activities", type_=ARRAY(Text))),
    "levels": Run.level == any_(bindparam("levels", type_=ARRAY(Integer))),
    "types": Run.type == any_(bindparam("types", type_=ARRAY(Text))),
    "min_pace_sec_per_km": Run.pace_sec_per_km >= bindparam("min_pace_sec_per_km"),
    "max_pace_sec_per_km": Run.pace_sec_per_km <= bindparam("max_pace_sec_per_km"),
    "min_distance_m": Run.distance_m >= bindparam("min_distance_m"),
    "max_distance_m": Run.distance_m <= bindparam("max_distance_m"),
    "has_remaining_capacity": Run.status != RunStatus.FULL,
    "is_from_own_groups": Run.group_id.in_(select_member_group_ids(VIEWER_PARAMETER.id)),
}


def get_current_period(date_preset: DatePreset) -> str:
    return "day" if date_preset == DatePreset.TODAY else "week"


def build_filter_parameters(filters: RunFilters) -> dict[str, object]:
    """Return the value of each key of FILTER_CONDITIONS that filters turns on."""
    values = filters.get_active_values()
    if filters.date_preset:
        values["current_period"] = get_current_period(filters.date_preset)
    if filters.date_preset == DatePreset.WEEKEND:
        values["first_weekday"] = SATURDAY
    if filters.times_of_day:
        values["hours"] = [
            hour for period in filters.times_of_day for hour in HOURS_BY_TIME_OF_DAY[period]
        ]
    return {key: values[key] for key in FILTER_CONDITIONS if key in values}


def compute_start_bounds(filters: RunFilters, current_time: datetime) -> tuple[datetime, datetime]:
    """Return a range of starts_at that contains every match, to limit the index scan."""
    earliest_start = current_time
    if filters.from_date:
        from_time = datetime.combine(filters.from_date, time.min, UTC)
        earliest_start = max(earliest_start, from_time - TIME_ZONE_MARGIN)
    latest_start = datetime.combine(filters.to_date or MAX_FILTER_DATE, time.max, UTC)
    if filters.date_preset:
        period_length = PERIOD_LENGTHS[get_current_period(filters.date_preset)]
        latest_start = min(latest_start, current_time + period_length)
    return earliest_start, latest_start + TIME_ZONE_MARGIN


def is_matching_run(filter_keys: FilterKeys) -> ColumnElement[bool]:
    """Test that a run is listed, is visible to viewer_id and passes the filters in filter_keys."""
    return and_(
        text(LISTED_RUN_PREDICATE),
        *(FILTER_CONDITIONS[key] for key in filter_keys),
        is_visible_run(VIEWER_PARAMETER),
    )
