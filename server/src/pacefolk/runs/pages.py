"""Pages of runs in start order, for any list outside the area search."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.runs.models import Run
from pacefolk.runs.schemas import RunPage
from pacefolk.runs.summaries import load_run_summaries
from pacefolk.runs.visibility import is_visible_run
from pacefolk.users.models import User

START_TIME_KEYSET = Keyset((Run.starts_at, Run.id), TypeAdapter(tuple[AwareDatetime, UUID]))


async def fetch_run_page(
    session: AsyncSession,
    viewer: User,
    condition: ColumnElement[bool],
    origin: Point,
    page: PageRequest,
    keyset: Keyset = START_TIME_KEYSET,
) -> RunPage:
    """Return a page of the runs that match condition and are visible to viewer."""
    statement = select(Run.id).where(is_visible_run(viewer), condition)
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    items = await load_run_summaries(session, viewer, [run_id for (run_id,) in rows], origin)
    return RunPage(items=items, next_cursor=next_cursor)
