"""The lists of the My runs screen."""

from dataclasses import replace

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.geography import Point
from pacefolk.core.pagination import PageRequest
from pacefolk.core.subqueries import is_in_array
from pacefolk.runs.models import PAST_AFTER, Participation, Run, RunStatus, WaitlistEntry
from pacefolk.runs.pages import START_TIME_KEYSET, fetch_run_page
from pacefolk.runs.schemas import OwnRunCategory, RunPage
from pacefolk.users.models import User


async def list_own_runs(
    session: AsyncSession, viewer: User, category: OwnRunCategory, origin: Point, page: PageRequest
) -> RunPage:
    """A cancelled run stays in its list until it would have been past, and is never in PAST."""
    is_past = Run.starts_at <= get_current_time() - PAST_AFTER
    is_joined = is_in_array(Run.id, select(Participation.run_id).filter_by(user_id=viewer.id))
    is_waitlisted = is_in_array(Run.id, select(WaitlistEntry.run_id).filter_by(user_id=viewer.id))
    # The organiser of a race or event is not one of its participants.
    is_organiser = Run.organiser_id == viewer.id
    conditions = {
        OwnRunCategory.GOING: and_(
            is_joined, Run.organiser_id.is_distinct_from(viewer.id), ~is_past
        ),
        OwnRunCategory.WAITLISTED: and_(is_waitlisted, ~is_past),
        OwnRunCategory.ORGANISING: and_(is_organiser, ~is_past),
        OwnRunCategory.PAST: and_(
            or_(is_joined, is_organiser), is_past, Run.status != RunStatus.CANCELLED
        ),
    }
    keyset = replace(START_TIME_KEYSET, is_descending=category == OwnRunCategory.PAST)
    return await fetch_run_page(session, viewer, conditions[category], origin, page, keyset)
