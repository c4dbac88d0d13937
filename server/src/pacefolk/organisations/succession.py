"""Changes that keep an organisation with a manager, and its events with a contact person.

The caller of each function has authorized the change.
"""

from uuid import UUID

from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.organisations.permissions import lock_organisation, select_managed_organisation_ids
from pacefolk.runs.cancellation import mark_run_cancelled
from pacefolk.runs.locks import lock_runs
from pacefolk.runs.models import Run
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.users.models import User

CLOSURE_REASON = "The organisation is no longer on Pacefolk."


async def find_successor_id(
    session: AsyncSession, organisation_id: UUID, user_id: UUID
) -> UUID | None:
    """Return the earliest manager other than user_id, preferring one who is not suspended."""
    return await session.scalar(
        select(OrganisationManager.user_id)
        .join(User, User.id == OrganisationManager.user_id)
        .where(OrganisationManager.organisation_id == organisation_id, User.id != user_id)
        .order_by(User.suspended_at.is_not(None), OrganisationManager.created_at, User.id)
        .limit(1)
    )


async def reassign_events(
    session: AsyncSession, organisation_id: UUID, user_id: UUID, successor_id: UUID
) -> None:
    is_own_event = and_(Run.organisation_id == organisation_id, Run.organiser_id == user_id)
    for event in await lock_runs(session, is_own_event):
        event.organiser_id = successor_id


async def replace_manager(
    session: AsyncSession, organisation_id: UUID, user_id: UUID, successor_id: UUID
) -> None:
    """Remove user_id and pass their events to successor_id. The caller holds lock_organisation."""
    await session.execute(
        delete(OrganisationManager).filter_by(organisation_id=organisation_id, user_id=user_id)
    )
    await reassign_events(session, organisation_id, user_id, successor_id)


async def cancel_upcoming_events(
    session: AsyncSession, organisation_id: UUID, actor_id: UUID | None
) -> None:
    """Cancel the events of an organisation that is deleted or removed, and notify their rosters."""
    is_upcoming_event = and_(Run.organisation_id == organisation_id, is_upcoming_run())
    for event in await lock_runs(session, is_upcoming_event):
        await mark_run_cancelled(session, event, actor_id, CLOSURE_REASON)


async def delete_organisation(
    session: AsyncSession, organisation_id: UUID, actor_id: UUID | None
) -> None:
    """Delete the organisation. Its events stay, without a host. The caller holds its lock."""
    await cancel_upcoming_events(session, organisation_id, actor_id)
    await session.execute(
        update(Run).filter_by(organisation_id=organisation_id).values(organiser_id=None)
    )
    await session.execute(delete(Organisation).filter_by(id=organisation_id))


async def lock_organisations_of_manager(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Lock the organisations that user_id manages, in id order, and return their ids."""
    statement = select_managed_organisation_ids(user_id)
    organisation_ids = sorted(await session.scalars(statement))
    for organisation_id in organisation_ids:
        await lock_organisation(session, organisation_id)
    return organisation_ids


async def reassign_events_of_manager(session: AsyncSession, user_id: UUID) -> None:
    """Pass the events of user_id to another manager, in each organisation that has one."""
    for organisation_id in await lock_organisations_of_manager(session, user_id):
        if successor_id := await find_successor_id(session, organisation_id, user_id):
            await reassign_events(session, organisation_id, user_id, successor_id)


async def remove_user_from_organisations(session: AsyncSession, user_id: UUID) -> None:
    """Remove user_id as a manager everywhere, deleting each organisation that has no other."""
    for organisation_id in await lock_organisations_of_manager(session, user_id):
        successor_id = await find_successor_id(session, organisation_id, user_id)
        if successor_id is None:
            await delete_organisation(session, organisation_id, user_id)
        else:
            await replace_manager(session, organisation_id, user_id, successor_id)
