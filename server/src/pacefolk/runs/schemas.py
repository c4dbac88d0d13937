from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime, model_validator

from pacefolk.core.idempotency import IdempotencyKey
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, Activity, ApiModel, Latitude, Level, Longitude
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.routes.schemas import RouteSnapshot
from pacefolk.runs.models import RunStatus, RunType
from pacefolk.users.schemas import UserReference, UserSummary

START_YEARS = range(2000, 2100)


class ViewerRunStatus(StrEnum):
    NONE = auto()
    PARTICIPANT = auto()
    WAITLISTED = auto()
    ORGANISER = auto()


class SeriesScope(StrEnum):
    THIS = auto()
    THIS_AND_FOLLOWING = auto()


class OwnRunCategory(StrEnum):
    GOING = auto()
    WAITLISTED = auto()
    ORGANISING = auto()
    PAST = auto()


class RunHost(ApiModel):
    id: UUID
    name: str


class RunSummary(ApiModel):
    id: UUID
    type: RunType
    status: RunStatus
    title: str
    activity: Activity
    level: int
    starts_at: datetime
    """Carries the UTC offset of the meeting point, so its date and time are the local ones."""
    meeting_label: str
    town_name: str
    distance_from_origin_m: int
    distance_m: int | None
    gain_m: int | None
    pace_sec_per_km: int | None
    route_outline: str | None
    is_members_only: bool
    group: RunHost | None
    organisation: RunHost | None
    participant_count: int
    remaining_capacity: int | None
    participant_preview: list[UserReference]
    viewer_status: ViewerRunStatus


class RunPage(Page[RunSummary]):
    pass


class RunDetail(RunSummary):
    description: str
    lat: float
    lng: float
    time_zone: str
    capacity: int | None
    organiser: UserSummary | None
    """For a race or event, the manager to contact."""
    host_organisation: OrganisationReference | None
    registration_url: str | None
    route: RouteSnapshot | None
    series_weekday: int | None
    """The weekday of the run's series, with Sunday as 0. Null for a run that does not repeat."""
    is_series_active: bool
    """False once the series has ended, although its remaining runs keep series_weekday."""
    cancellation_reason: str | None
    waitlist_count: int
    waitlist_position: int | None
    """The viewer's position, starting at 1."""
    is_viewer_removed: bool
    """A manager removed the viewer, who cannot join this run again."""
    can_manage: bool
    can_take_over: bool


class ParticipantPage(Page[UserSummary]):
    pass


class CalendarFile(ApiModel):
    file_name: str
    content: str
    """iCalendar text."""


def validate_start_year(local_starts_at: datetime) -> datetime:
    if local_starts_at.year not in START_YEARS:
        raise ValueError(f"year={local_starts_at.year} is not in {START_YEARS}")
    return local_starts_at


class RunPlanInput(ApiModel):
    """The fields that group runs, races and events share."""

    title: Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]
    description: Annotated[str, Field(max_length=2000), NORMALIZED_TEXT] = ""
    activity: Activity
    level: Level
    meeting_label: Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]
    lat: Latitude
    lng: Longitude
    local_starts_at: Annotated[NaiveDatetime, AfterValidator(validate_start_year)]
    """The wall time at the meeting point, without an offset."""
    pace_sec_per_km: Annotated[int, Field(ge=120, le=1800)] | None = None
    distance_m: Annotated[int, Field(ge=100, le=500_000)] | None = None
    """Defaults to the length of the route."""
    route_id: UUID | None = None
    route_source_run_id: UUID | None = None
    """Copies the route of a run that the caller manages. Ignored if route_id is set."""


class RunInput(RunPlanInput):
    capacity: Annotated[int, Field(ge=2, le=200)]
    group_id: UUID | None = None
    is_members_only: bool = False

    @model_validator(mode="after")
    def require_group_if_members_only(self) -> Self:
        if self.is_members_only and self.group_id is None:
            raise ValueError("isMembersOnly=true requires groupId")
        return self


class RunCreation(RunInput):
    idempotency_key: IdempotencyKey
    """Requests of one user with the same key create one run."""
    is_weekly: bool = False


class RunUpdate(RunInput):
    scope: SeriesScope = SeriesScope.THIS
    is_removal_confirmed: bool = False
    """Must be true to make a run members-only, which removes the non-members."""
    is_weekly: bool | None = None
    """True starts a series with this run, false ends its series, and null changes nothing."""


class RunCancellation(ApiModel):
    reason: Annotated[str, Field(min_length=1, max_length=300), NORMALIZED_TEXT]
    scope: SeriesScope = SeriesScope.THIS


class RunTakeover(ApiModel):
    scope: SeriesScope = SeriesScope.THIS
