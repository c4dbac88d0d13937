"""Reads one group, its runs and the viewer's own groups."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.queries import select_admin_group_ids
from pacefolk.groups.schemas import GroupDetail, GroupPage, GroupReference, ViewerGroupStatus
from pacefolk.groups.summaries import load_group_summaries
from pacefolk.groups.visibility import find_membership, get_visible_group, select_visible_groups
from pacefolk.runs.models import Run
from pacefolk.runs.pages import fetch_run_page
from pacefolk.runs.schemas import RunPage
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import is_visible_user

# A section flag, a search_name without NUL (which PostgreSQL refuses) and an id.
SECTION_NAME_CURSOR = TypeAdapter(tuple[bool, Annotated[str, Field(pattern=r"^[^\x00]*$")], UUID])
OWN_GROUP_KEYSET = Keyset(
    (Membership.status == MembershipStatus.PENDING, Group.search_name, Group.id),
    SECTION_NAME_CURSOR,
)


def is_member_list_visible(group: Group, membership: Membership | None) -> bool:
    status = membership.status if membership else None
    if group.requires_approval:
        return status == MembershipStatus.MEMBER
    return status != MembershipStatus.BANNED


async def get_group_detail(
    session: AsyncSession, viewer: User, group_id: UUID, origin: Point
) -> GroupDetail:
    group = await get_visible_group(session, viewer, group_id)
    [summary] = await load_group_summaries(session, viewer, [group.id], origin)
    membership = await find_membership(session, group, viewer.id)
    result = await session.execute(
        select(User, is_visible_user(viewer, User.id))
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group.id, Membership.is_admin)
        .order_by(Membership.requested_at, Membership.id)
    )
    admin_rows = result.all()
    is_pending = summary.viewer_status == ViewerGroupStatus.PENDING
    return GroupDetail(
        **dict(summary),
        town_id=group.town_id,
        join_question=group.join_question,
        admins=[UserSummary.model_validate(user) for user, is_visible in admin_rows if is_visible],
        is_member_list_visible=is_member_list_visible(group, membership),
        is_muted=membership is not None and membership.is_muted,
        is_last_admin=summary.viewer_status == ViewerGroupStatus.ADMIN and len(admin_rows) == 1,
        requested_at=membership.requested_at if membership and is_pending else None,
        cooldown_ends_at=membership.get_cooldown_end(group) if membership else None,
    )


async def list_group_runs(
    session: AsyncSession, viewer: User, group_id: UUID, origin: Point, page: PageRequest
) -> RunPage:
    group = await get_visible_group(session, viewer, group_id)
    condition = and_(Run.group_id == group.id, is_upcoming_run())
    return await fetch_run_page(session, viewer, condition, origin, page)


async def list_own_groups(
    session: AsyncSession, viewer: User, origin: Point, page: PageRequest
) -> GroupPage:
    """Return viewer's memberships by name, then viewer's pending requests by name."""
    statement = (
        select_visible_groups(viewer)
        .join(Membership, Membership.group_id == Group.id)
        .where(
            Membership.user_id == viewer.id,
            Membership.status.in_([MembershipStatus.MEMBER, MembershipStatus.PENDING]),
        )
    )
    rows, next_cursor = await fetch_page(session, statement, OWN_GROUP_KEYSET, page)
    items = await load_group_summaries(session, viewer, [group.id for (group,) in rows], origin)
    return GroupPage(items=items, next_cursor=next_cursor)


async def list_admin_groups(session: AsyncSession, viewer: User) -> list[GroupReference]:
    groups = await session.scalars(
        select_visible_groups(viewer)
        .where(Group.id.in_(select_admin_group_ids(viewer.id)))
        .order_by(Group.search_name, Group.id)
    )
    return [GroupReference.model_validate(group) for group in groups]
