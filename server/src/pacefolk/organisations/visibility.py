"""Which organisations a viewer can see."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import NotFoundError
from pacefolk.organisations.models import Organisation


def select_visible_organisations() -> Select[Organisation]:
    return select(Organisation).where(Organisation.removed_at.is_(None))


async def get_visible_organisation(session: AsyncSession, organisation_id: UUID) -> Organisation:
    organisation = await session.scalar(
        select_visible_organisations().where(Organisation.id == organisation_id)
    )
    if organisation is None:
        raise NotFoundError(f"organisation_id={organisation_id} does not exist")
    return organisation
