from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.idempotency import IdempotentCreation
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.groups.schemas import GroupReference
from pacefolk.media.schemas import Photo
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.runs.schemas import RunSummary
from pacefolk.users.schemas import UserReference, UserSummary


class PostInput(IdempotentCreation):
    text: Annotated[str, Field(min_length=1, max_length=2000), NORMALIZED_TEXT]
    photo_id: UUID | None = None
    organisation_id: UUID | None = None


class FeedPost(ApiModel):
    id: UUID
    text: str
    photo: Photo | None
    can_delete: bool


class FeedAuthor(ApiModel):
    """Exactly one field is set."""

    user: UserReference | None = None
    organisation: OrganisationReference | None = None
    group: GroupReference | None = None


class FeedItem(ApiModel):
    """Either a post or a run. For a weekly series, run is the next occurrence."""

    id: UUID
    created_at: datetime
    author: FeedAuthor
    post: FeedPost | None
    run: RunSummary | None
    is_weekly: bool


class FeedPage(Page[FeedItem]):
    pass


class SuggestedRunner(ApiModel):
    user: UserSummary
    is_followed: bool


class SuggestedClub(ApiModel):
    organisation: OrganisationReference
    is_followed: bool


class FollowSuggestions(ApiModel):
    runners: list[SuggestedRunner]
    clubs: list[SuggestedClub]
