"""Who may change an organisation. The lock order is the organisation, then its events by id."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.organisations.visibility import get_visible_organisation
from pacefolk.users.models import User


def select_managed_organisation_ids(user_id: UUID) -> Select[UUID]:
    return select(OrganisationManager.organisation_id).filter_by(user_id=user_id)


async def is_manager(session: AsyncSession, organisation_id: UUID, user_id: UUID) -> bool:
    manager_rows = select(OrganisationManager).filter_by(
        organisation_id=organisation_id, user_id=user_id
    )
    return bool(await session.scalar(select(manager_rows.exists())))


async def list_manager_ids(session: AsyncSession, organisation_id: UUID) -> list[UUID]:
    statement = select(OrganisationManager.user_id).filter_by(organisation_id=organisation_id)
    return list(await session.scalars(statement))


async def lock_organisation(session: AsyncSession, organisation_id: UUID) -> Organisation | None:
    return await session.get(
        Organisation, organisation_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def get_managed_organisation(
    session: AsyncSession, viewer: User, organisation_id: UUID
) -> Organisation:
    organisation = await get_visible_organisation(session, organisation_id)
    if not await is_manager(session, organisation_id, viewer.id):
        raise ForbiddenError(
            f"user_id={viewer.id} does not manage organisation_id={organisation_id}",
            ErrorCode.NOT_ORGANISATION_MANAGER,
        )
    return organisation


async def lock_managed_organisation(
    session: AsyncSession, viewer: User, organisation_id: UUID
) -> Organisation:
    """Lock the row before authorizing viewer, so that a concurrent removal of viewer counts."""
    await lock_organisation(session, organisation_id)
    return await get_managed_organisation(session, viewer, organisation_id)
