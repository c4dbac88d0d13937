from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.idempotency import IdempotentCreation
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, Activity, ApiModel, Level
from pacefolk.groups.models import MembershipStatus
from pacefolk.towns.schemas import TownId
from pacefolk.users.schemas import UserSummary

MAX_DECISION_BATCH_SIZE = 200


class ViewerGroupStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    MEMBER = auto()
    ADMIN = auto()
    REJECTED = auto()
    BANNED = auto()


class GroupReference(ApiModel):
    id: UUID
    name: str
    activity: Activity
    level: int


class NextGroupRun(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    """Carries the UTC offset of the meeting point."""
    is_members_only: bool


class GroupSummary(GroupReference):
    description: str
    town_name: str
    lat: float
    lng: float
    distance_from_origin_m: int
    requires_approval: bool
    member_count: int
    viewer_status: ViewerGroupStatus
    pending_request_count: int
    """0 unless the viewer is an admin."""
    next_run: NextGroupRun | None


class GroupPage(Page[GroupSummary]):
    pass


class GroupDetail(GroupSummary):
    town_id: int
    join_question: str
    admins: list[UserSummary]
    is_member_list_visible: bool
    is_muted: bool
    is_last_admin: bool
    requested_at: datetime | None
    """Set while the viewer's request is pending."""
    cooldown_ends_at: datetime | None
    """Set while viewer_status is rejected."""


class GroupFields(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=60), NORMALIZED_TEXT]
    description: Annotated[str, Field(max_length=1000), NORMALIZED_TEXT] = ""
    activity: Activity
    level: Level
    town_id: TownId
    requires_approval: bool
    join_question: Annotated[str, Field(max_length=150), NORMALIZED_TEXT] = ""


class GroupInput(GroupFields, IdempotentCreation):
    pass


class GroupUpdate(GroupFields):
    is_admission_confirmed: bool = False
    """Confirms that turning requires_approval off admits the pending requests."""


class MembershipInput(ApiModel):
    answer: Annotated[str, Field(max_length=500), NORMALIZED_TEXT] = ""


class JoinResult(ApiModel):
    is_pending: bool
    """Whether the viewer waits for an admin's approval."""


class MuteInput(ApiModel):
    is_muted: bool


class GroupMember(UserSummary):
    is_admin: bool


class GroupMemberPage(Page[GroupMember]):
    pass


class MembershipRequest(ApiModel):
    id: UUID
    user: UserSummary
    answer: str
    requested_at: datetime


class MembershipRequestPage(Page[MembershipRequest]):
    pass


class RequestDecision(StrEnum):
    APPROVE = auto()
    REJECT = auto()
    BAN = auto()


class DecisionInput(ApiModel):
    request_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_DECISION_BATCH_SIZE)]
    decision: RequestDecision


class DecisionConflict(ApiModel):
    """A request that was no longer pending, with the decision that stands."""

    request_id: UUID
    status: MembershipStatus | None
    """None when the request was withdrawn."""
    decided_by_name: str | None


class DecisionResult(ApiModel):
    decided_count: int
    conflicts: list[DecisionConflict]
