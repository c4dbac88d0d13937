from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.media.schemas import Photo
from pacefolk.safety.models import ReportDecision, ReportReason, ReportTargetType
from pacefolk.users.schemas import UserReference


class BlockedUser(UserReference):
    blocked_at: datetime


class BlockedUserPage(Page[BlockedUser]):
    pass


class ReportInput(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=500), NORMALIZED_TEXT] = ""


class ReportDecisionInput(ApiModel):
    decision: ReportDecision


class ReportSummary(ApiModel):
    """A report for moderators. A null user has deleted their account."""

    id: UUID
    created_at: datetime
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: str
    reporter: UserReference | None
    author: UserReference | None
    content_title: str
    content_text: str
    photos: list[Photo]
    decision: ReportDecision | None
    decided_at: datetime | None
    decided_by: UserReference | None


class ReportPage(Page[ReportSummary]):
    pass
