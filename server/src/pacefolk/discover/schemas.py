from enum import StrEnum, auto
from uuid import UUID

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import ApiModel, Coordinates
from pacefolk.groups.schemas import GroupSummary
from pacefolk.organisations.summaries import OrganisationSummary
from pacefolk.users.schemas import UserSummary


class DiscoverSegment(StrEnum):
    RUNNERS = auto()
    GROUPS = auto()
    CLUBS = auto()
    COACHES = auto()
    SHOPS = auto()


class NearbyRunner(UserSummary):
    bio: str


class DiscoverItem(ApiModel):
    """One result. The segment decides which of runner, group and organisation is set."""

    id: UUID
    runner: NearbyRunner | None = None
    group: GroupSummary | None = None
    organisation: OrganisationSummary | None = None


class DiscoverPage(Page[DiscoverItem]):
    pass


class DiscoverPin(Coordinates):
    """The results that share one point, such as the runners of a town."""

    result_count: int
