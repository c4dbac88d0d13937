from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import Activity, ApiModel
from pacefolk.runs.models import RunStatus, RunType
from pacefolk.users.schemas import UserReference, UserSummary


class ViewerRunStatus(StrEnum):
    NONE = auto()
    PARTICIPANT = auto()
    WAITLISTED = auto()
    ORGANISER = auto()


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


class ParticipantPage(Page[UserSummary]):
    pass
