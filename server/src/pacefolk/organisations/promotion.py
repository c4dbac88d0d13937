"""Sets Run.promoted_until, by which the run list pins an event."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, InvalidRequestError
from pacefolk.core.pagination import PageRequest, fetch_page
from pacefolk.organisations.events import lock_managed_event
from pacefolk.organisations.permissions import get_managed_organisation
from pacefolk.organisations.schemas import EventPromotion, EventPromotionPage
from pacefolk.runs.models import Run
from pacefolk.runs.pages import START_TIME_KEYSET
from pacefolk.runs.participation import require_upcoming_run
from pacefolk.runs.plans import convert_to_utc
from pacefolk.runs.visibility import is_upcoming_run, select_visible_runs
from pacefolk.subscriptions.access import get_subscription_expiry
from pacefolk.users.models import User


async def promote_event(session: AsyncSession, viewer: User, run_id: UUID, last_date: date) -> None:
    """Promote until last_date ends, the event starts or the subscription expires, if earlier."""
    event, organisation_id = await lock_managed_event(session, viewer, run_id)
    require_upcoming_run(event)
    current_time = get_current_time()
    expires_at = await get_subscription_expiry(session, organisation_id)
    if expires_at is None or expires_at <= current_time:
        raise ForbiddenError(
            f"organisation_id={organisation_id} has no active subscription",
            ErrorCode.SUBSCRIPTION_REQUIRED,
        )
    current_date = current_time.astimezone(ZoneInfo(event.time_zone)).date()
    start_date = event.local_starts_at.date()
    if not current_date <= last_date <= start_date:
        raise InvalidRequestError(
            f"last_date={last_date} is not between {current_date} and {start_date}",
            ErrorCode.INVALID_PROMOTION_END,
        )
    end_of_last_date = convert_to_utc(datetime.combine(last_date, time.max), event.time_zone)
    event.promoted_until = min(end_of_last_date, event.starts_at, expires_at)


async def end_promotion(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    event, _ = await lock_managed_event(session, viewer, run_id)
    event.promoted_until = None


def build_event_promotion(event: Run) -> EventPromotion:
    time_zone = ZoneInfo(event.time_zone)
    end = event.promoted_until
    return EventPromotion(
        id=event.id,
        title=event.title,
        town_name=event.town_name,
        starts_at=event.starts_at.astimezone(time_zone),
        promoted_until=end.astimezone(time_zone) if end and end > get_current_time() else None,
    )


async def list_event_promotions(
    session: AsyncSession, viewer: User, organisation_id: UUID, page: PageRequest
) -> EventPromotionPage:
    await get_managed_organisation(session, viewer, organisation_id)
    statement = select_visible_runs(viewer).where(
        Run.organisation_id == organisation_id, is_upcoming_run()
    )
    rows, next_cursor = await fetch_page(session, statement, START_TIME_KEYSET, page)
    items = [build_event_promotion(event) for (event,) in rows]
    return EventPromotionPage(items=items, next_cursor=next_cursor)
