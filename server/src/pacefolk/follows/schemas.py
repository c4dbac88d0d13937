from uuid import UUID

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import ApiModel
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.users.schemas import UserSummary


class FollowListItem(ApiModel):
    """The other side of a follow: either user or organisation is set."""

    id: UUID
    user: UserSummary | None
    organisation: OrganisationReference | None


class FollowPage(Page[FollowListItem]):
    pass


class FollowerSummary(ApiModel):
    follower_count: int
    is_followed: bool
