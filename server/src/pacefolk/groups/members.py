"""The member list, leaving and muting, and what admins do to members."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.core.prepared_statements import force_custom_plans
from pacefolk.core.text_search import contains_text
from pacefolk.groups import succession
from pacefolk.groups.details import SECTION_NAME_CURSOR, is_member_list_visible
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.schemas import GroupMember, GroupMemberPage
from pacefolk.groups.visibility import (
    find_membership,
    get_administered_group,
    get_visible_group,
    lock_administered_group,
    lock_visible_group,
)
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import is_visible_user

MEMBER_KEYSET = Keyset(
    (Membership.is_admin.is_(False), User.search_name, User.id), SECTION_NAME_CURSOR
)


def select_group_users(group: Group, status: MembershipStatus) -> Select[User, bool]:
    return (
        select(User, Membership.is_admin)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group.id, Membership.status == status)
    )


async def fetch_member_page(
    session: AsyncSession, statement: Select[User, bool], page: PageRequest
) -> GroupMemberPage:
    rows, next_cursor = await fetch_page(session, statement, MEMBER_KEYSET, page)
    items = [
        GroupMember(**dict(UserSummary.model_validate(user)), is_admin=is_admin)
        for user, is_admin in rows
    ]
    return GroupMemberPage(items=items, next_cursor=next_cursor)


async def list_members(
    session: AsyncSession, viewer: User, group_id: UUID, query: str | None, page: PageRequest
) -> GroupMemberPage:
    """Return the admins by name, then the other members by name if viewer can see them."""
    group = await get_visible_group(session, viewer, group_id)
    membership = await find_membership(session, group, viewer.id)
    statement = select_group_users(group, MembershipStatus.MEMBER)
    if not is_member_list_visible(group, membership):
        statement = statement.where(Membership.is_admin)
    # Admins see every member: otherwise a member could prevent their removal with a block.
    if membership is None or not membership.is_admin:
        statement = statement.where(is_visible_user(viewer, User.id))
    if query is not None:
        await force_custom_plans(session)
        statement = statement.where(
            *(contains_text(User.search_name, word) for word in query.split())
        )
    return await fetch_member_page(session, statement, page)


async def list_banned_users(
    session: AsyncSession, viewer: User, group_id: UUID, page: PageRequest
) -> GroupMemberPage:
    group = await get_administered_group(session, viewer, group_id)
    statement = select_group_users(group, MembershipStatus.BANNED)
    return await fetch_member_page(session, statement, page)


async def get_active_membership(session: AsyncSession, group: Group, user_id: UUID) -> Membership:
    membership = await find_membership(session, group, user_id)
    if membership is None or membership.status != MembershipStatus.MEMBER:
        raise ConflictError(
            f"user_id={user_id} is not a member of group_id={group.id}", ErrorCode.NOT_GROUP_MEMBER
        )
    return membership


async def leave_group(
    session: AsyncSession, viewer: User, group_id: UUID, successor_id: UUID | None
) -> None:
    """Leave, or withdraw a pending request. A rejection or a ban stays. Idempotent."""
    group = await lock_visible_group(session, viewer, group_id)
    membership = await find_membership(session, group, viewer.id)
    if membership is None or membership.status in (
        MembershipStatus.REJECTED,
        MembershipStatus.BANNED,
    ):
        return
    if successor_id is not None and membership.is_admin:
        successor = await get_active_membership(session, group, successor_id)
        await succession.grant_admin_role(session, group, successor, viewer.id)
    await succession.delete_membership(session, group, membership)


async def set_muted(session: AsyncSession, viewer: User, group_id: UUID, is_muted: bool) -> None:
    group = await lock_visible_group(session, viewer, group_id)
    membership = await get_active_membership(session, group, viewer.id)
    membership.is_muted = is_muted


async def grant_admin(session: AsyncSession, viewer: User, group_id: UUID, user_id: UUID) -> None:
    group = await lock_administered_group(session, viewer, group_id)
    membership = await get_active_membership(session, group, user_id)
    await succession.grant_admin_role(session, group, membership, viewer.id)


async def revoke_admin(session: AsyncSession, viewer: User, group_id: UUID, user_id: UUID) -> None:
    group = await lock_administered_group(session, viewer, group_id)
    membership = await get_active_membership(session, group, user_id)
    await succession.revoke_admin_role(session, group, membership)


async def remove_member(session: AsyncSession, viewer: User, group_id: UUID, user_id: UUID) -> None:
    group = await lock_administered_group(session, viewer, group_id)
    membership = await get_active_membership(session, group, user_id)
    await succession.delete_membership(session, group, membership)
    await create_notifications(
        session, NotificationKind.REMOVED_FROM_GROUP, [user_id], actor_id=viewer.id, group=group
    )


async def ban_member(session: AsyncSession, viewer: User, group_id: UUID, user_id: UUID) -> None:
    group = await lock_administered_group(session, viewer, group_id)
    membership = await get_active_membership(session, group, user_id)
    await succession.revoke_member_access(session, group, membership)
    membership.set_decision(MembershipStatus.BANNED, viewer.id)
    await create_notifications(
        session, NotificationKind.REMOVED_FROM_GROUP, [user_id], actor_id=viewer.id, group=group
    )


async def unban_user(session: AsyncSession, viewer: User, group_id: UUID, user_id: UUID) -> None:
    """Lift a ban, which leaves user_id a non-member. Idempotent."""
    group = await lock_administered_group(session, viewer, group_id)
    membership = await find_membership(session, group, user_id)
    if membership is not None and membership.status == MembershipStatus.BANNED:
        await session.delete(membership)
