"""Changes that keep a group with an admin, and its runs with an organiser and only members.

The caller of each function holds lock_group and has authorized the change.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.groups.lifecycle import delete_group
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.visibility import find_membership
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.group_hosting import remove_user_from_members_only_runs, transfer_group_runs
from pacefolk.users.models import User


async def find_successor(session: AsyncSession, group: Group, user_id: UUID) -> Membership | None:
    """Return the earliest admin other than user_id, else the earliest other member."""
    return await session.scalar(
        select(Membership)
        .join(User, User.id == Membership.user_id)
        .where(
            Membership.group_id == group.id,
            Membership.status == MembershipStatus.MEMBER,
            Membership.user_id != user_id,
        )
        .order_by(
            Membership.is_admin.desc(),
            User.suspended_at.is_not(None),
            Membership.requested_at,
            Membership.id,
        )
        .limit(1)
    )


async def grant_admin_role(
    session: AsyncSession, group: Group, membership: Membership, actor_id: UUID | None
) -> None:
    if membership.is_admin:
        return
    membership.is_admin = True
    await create_notifications(
        session,
        NotificationKind.ADMIN_GRANTED,
        [membership.user_id],
        actor_id=actor_id,
        group=group,
    )


async def revoke_admin_role(session: AsyncSession, group: Group, membership: Membership) -> None:
    """Revoke the role and pass the user's group-hosted runs and series to another admin."""
    if not membership.is_admin:
        return
    successor = await find_successor(session, group, membership.user_id)
    if successor is None or not successor.is_admin:
        raise ConflictError(
            f"user_id={membership.user_id} is the last admin of group_id={group.id}",
            ErrorCode.LAST_ADMIN,
        )
    membership.is_admin = False
    await transfer_group_runs(session, group.id, membership.user_id, successor.user_id)


async def revoke_member_access(session: AsyncSession, group: Group, membership: Membership) -> None:
    """Revoke the admin role, and remove the user from the future members-only runs."""
    await revoke_admin_role(session, group, membership)
    await remove_user_from_members_only_runs(session, group.id, membership.user_id)


async def delete_membership(session: AsyncSession, group: Group, membership: Membership) -> None:
    await revoke_member_access(session, group, membership)
    await session.delete(membership)
    await session.flush()


async def remove_user_with_succession(session: AsyncSession, group: Group, user_id: UUID) -> None:
    """Remove user_id from group when nobody can be asked to choose a successor.

    The last admin's role goes to the earliest member. A group with no other member is deleted.
    """
    membership = await find_membership(session, group, user_id)
    if membership is None:
        return
    if membership.is_admin:
        successor = await find_successor(session, group, user_id)
        if successor is None:
            await delete_group(session, group, user_id)
            return
        await grant_admin_role(session, group, successor, actor_id=None)
    await delete_membership(session, group, membership)
