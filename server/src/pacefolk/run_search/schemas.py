from pacefolk.core.pagination import Page
from pacefolk.core.schemas import ApiModel
from pacefolk.groups.schemas import GroupSummary
from pacefolk.organisations.summaries import OrganisationSummary
from pacefolk.run_search.filters import RunFilterName
from pacefolk.runs.schemas import RunSummary
from pacefolk.towns.search_area import RadiusKm


class RunCount(ApiModel):
    count: int
    is_capped: bool
    """There are more than count runs."""


class SearchSuggestion(ApiModel):
    """A change to a search without results, and the number of runs that it adds."""

    radius_km: RadiusKm
    removed_filters: list[RunFilterName]
    run_count: RunCount


class RunSearchPage(Page[RunSummary]):
    promoted_items: list[RunSummary]
    """Only on the first page. They are not repeated in the items of any page."""
    suggestion: SearchSuggestion | None
    """Only when the first page has no items."""


class NameSearchResult(ApiModel):
    """The best matches of each section."""

    events: list[RunSummary]
    group_runs: list[RunSummary]
    groups: list[GroupSummary]
    organisations: list[OrganisationSummary]
