"""Which groups a viewer can see, and the row lock that serializes membership changes."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, NotFoundError
from pacefolk.groups.models import Group, Membership
from pacefolk.users.models import User


def select_visible_groups(viewer: User) -> Select[Group]:
    """Select the groups that viewer can see. A block between two users hides no group."""
    return select(Group).where(Group.removed_at.is_(None))


async def get_visible_group(session: AsyncSession, viewer: User, group_id: UUID) -> Group:
    group = await session.scalar(
        select_visible_groups(viewer)
        .where(Group.id == group_id)
        .execution_options(populate_existing=True)
    )
    if group is None:
        raise NotFoundError(f"group_id={group_id} does not exist")
    return group


async def lock_group(session: AsyncSession, group_id: UUID) -> Group | None:
    """Lock the group's row until the transaction ends, and return it if it exists.

    FOR NO KEY UPDATE conflicts with the FOR SHARE that joining one of the group's runs takes, but
    not with foreign key checks, which other transactions make while they hold a run's lock.
    """
    return await session.get(
        Group, group_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_visible_group(session: AsyncSession, viewer: User, group_id: UUID) -> Group:
    await lock_group(session, group_id)
    return await get_visible_group(session, viewer, group_id)


async def find_membership(session: AsyncSession, group: Group, user_id: UUID) -> Membership | None:
    return await session.scalar(
        select(Membership).where(Membership.group_id == group.id, Membership.user_id == user_id)
    )


async def require_admin(session: AsyncSession, viewer: User, group: Group) -> None:
    membership = await find_membership(session, group, viewer.id)
    if membership is None or not membership.is_admin:
        raise ForbiddenError(
            f"user_id={viewer.id} is not an admin of group_id={group.id}", ErrorCode.NOT_GROUP_ADMIN
        )


async def get_administered_group(session: AsyncSession, viewer: User, group_id: UUID) -> Group:
    group = await get_visible_group(session, viewer, group_id)
    await require_admin(session, viewer, group)
    return group


async def lock_administered_group(session: AsyncSession, viewer: User, group_id: UUID) -> Group:
    """Lock the group, then check the role, so that a revocation during the lock wait counts."""
    await lock_group(session, group_id)
    return await get_administered_group(session, viewer, group_id)
