"""Who may change a run."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.groups.models import Membership
from pacefolk.groups.queries import select_admin_group_ids
from pacefolk.organisations.permissions import is_manager
from pacefolk.runs.models import Run
from pacefolk.users.models import User


async def can_manage_run(session: AsyncSession, viewer: User, run: Run) -> bool:
    """Test that viewer may edit, duplicate and cancel run, and remove its participants."""
    if run.organisation_id is not None:
        return await is_manager(session, run.organisation_id, viewer.id)
    return run.organiser_id == viewer.id


async def require_run_manager(session: AsyncSession, viewer: User, run: Run) -> None:
    if not await can_manage_run(session, viewer, run):
        raise ForbiddenError(f"user_id={viewer.id} does not manage run_id={run.id}")


async def is_group_admin(session: AsyncSession, viewer: User, group_id: UUID | None) -> bool:
    if group_id is None:
        return False
    admin_membership = select_admin_group_ids(viewer.id).where(Membership.group_id == group_id)
    return bool(await session.scalar(select(admin_membership.exists())))


async def require_group_admin(session: AsyncSession, viewer: User, group_id: UUID | None) -> None:
    if not await is_group_admin(session, viewer, group_id):
        raise ForbiddenError(
            f"user_id={viewer.id} is not an admin of group_id={group_id}", ErrorCode.NOT_GROUP_ADMIN
        )
