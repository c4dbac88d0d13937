"""Publishes, edits and lists races and events. They are runs, and are cancelled like runs."""

from dataclasses import asdict, replace
from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.core.geography import Point
from pacefolk.core.idempotency import lock_new_id
from pacefolk.core.pagination import PageRequest
from pacefolk.organisations.permissions import lock_managed_organisation
from pacefolk.organisations.publishing_rights import can_publish_events
from pacefolk.organisations.schemas import EventCreation, EventInput, EventPeriod
from pacefolk.organisations.visibility import get_visible_organisation
from pacefolk.runs.editing import apply_plan
from pacefolk.runs.models import PAST_AFTER, Run
from pacefolk.runs.pages import START_TIME_KEYSET, fetch_run_page
from pacefolk.runs.participation import require_upcoming_run
from pacefolk.runs.plans import resolve_plan, resolve_start
from pacefolk.runs.roster import admit_waitlist
from pacefolk.runs.schemas import RunPage
from pacefolk.runs.visibility import get_visible_run, lock_visible_run
from pacefolk.subscriptions.access import get_subscription_expiry
from pacefolk.users.models import User


async def create_event(session: AsyncSession, viewer: User, body: EventCreation) -> UUID:
    """Publish the event with viewer as its contact person, who does not become a participant."""
    run_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if await session.get(Run, run_id) is not None:
        return run_id

    plan = await resolve_plan(session, viewer, body, body.capacity)
    organisation = await lock_managed_organisation(session, viewer, body.organisation_id)
    expires_at = await get_subscription_expiry(session, organisation.id)
    if not can_publish_events(organisation, expires_at):
        raise ForbiddenError(
            f"organisation_id={organisation.id} is neither subscribed nor verified",
            ErrorCode.SUBSCRIPTION_REQUIRED,
        )
    session.add(
        Run(
            id=run_id,
            type=body.type,
            organisation_id=organisation.id,
            organiser_id=viewer.id,
            starts_at=resolve_start(body.local_starts_at, plan.time_zone),
            registration_url=body.registration_url,
            **asdict(plan),
        )
    )
    return run_id


async def lock_managed_event(session: AsyncSession, viewer: User, run_id: UUID) -> tuple[Run, UUID]:
    """Lock the event and its organisation, and return the event and the organisation's id."""
    organisation_id = (await get_visible_run(session, viewer, run_id)).organisation_id
    if organisation_id is None:
        raise ForbiddenError(
            f"run_id={run_id} has no organisation", ErrorCode.NOT_ORGANISATION_MANAGER
        )
    await lock_managed_organisation(session, viewer, organisation_id)
    return await lock_visible_run(session, viewer, run_id), organisation_id


async def update_event(session: AsyncSession, viewer: User, run_id: UUID, body: EventInput) -> None:
    """Edit the event. This needs no subscription, so that a published event stays correct."""
    event, _ = await lock_managed_event(session, viewer, run_id)
    require_upcoming_run(event)
    plan = await resolve_plan(session, viewer, body, body.capacity)
    starts_at = resolve_start(body.local_starts_at, plan.time_zone)
    await apply_plan(session, viewer, event, plan, starts_at)
    event.type = body.type
    event.registration_url = body.registration_url
    if event.promoted_until is not None:
        event.promoted_until = min(event.promoted_until, starts_at)
    await admit_waitlist(session, event)


async def list_events(
    session: AsyncSession,
    viewer: User,
    organisation_id: UUID,
    period: EventPeriod,
    origin: Point,
    page: PageRequest,
) -> RunPage:
    """Return the events of period, including cancelled ones, starting with the closest in time."""
    organisation = await get_visible_organisation(session, organisation_id)
    is_past = Run.starts_at <= get_current_time() - PAST_AFTER
    is_in_period = is_past if period == EventPeriod.PAST else ~is_past
    condition = and_(Run.organisation_id == organisation.id, is_in_period)
    keyset = replace(START_TIME_KEYSET, is_descending=period == EventPeriod.PAST)
    return await fetch_run_page(session, viewer, condition, origin, page, keyset)
