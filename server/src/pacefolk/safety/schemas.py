from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.media.schemas import Photo
from pacefolk.organisations.models import VerificationStatus
from pacefolk.organisations.summaries import OrganisationReference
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


class VerificationDecisionInput(ApiModel):
    is_approved: bool
    reason: Annotated[str, Field(max_length=300), NORMALIZED_TEXT] | None = None

    @model_validator(mode="after")
    def require_rejection_reason(self) -> Self:
        if not self.is_approved and not self.reason:
            raise ValueError("reason is required when isApproved is false")
        return self


class ReviewedAssociation(OrganisationReference):
    description: str
    website_url: str | None


class VerificationReview(ApiModel):
    """A verification request for moderators."""

    id: UUID
    created_at: datetime
    organisation: ReviewedAssociation
    registration_number: str
    status: VerificationStatus
    reason: str | None
    decided_at: datetime | None
    decided_by: UserReference | None


class VerificationReviewPage(Page[VerificationReview]):
    pass
