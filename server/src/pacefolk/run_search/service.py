"""The Runs & Events list."""

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import is_within_radius
from pacefolk.core.pagination import PageRequest
from pacefolk.runs.models import Run
from pacefolk.runs.pages import fetch_run_page
from pacefolk.runs.schemas import RunPage
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.towns.search_area import SearchArea
from pacefolk.users.models import User


async def list_runs(
    session: AsyncSession, viewer: User, area: SearchArea, page: PageRequest
) -> RunPage:
    """Return the upcoming runs within area, ordered by (starts_at, id)."""
    condition = is_upcoming_run() & is_within_radius(Run.location, area.origin, area.radius_m)
    return await fetch_run_page(session, viewer, condition, area.origin, page)
