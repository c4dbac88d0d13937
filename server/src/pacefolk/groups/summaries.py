"""Builds the GroupSummary of each group in a list with a constant number of queries."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pacefolk.core.geography import Point, compute_distance_m
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.schemas import GroupSummary, NextGroupRun, ViewerGroupStatus
from pacefolk.runs.models import Run
from pacefolk.runs.visibility import is_upcoming_run, is_visible_run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user

ViewerMembership = aliased(Membership, name="viewer_memberships")


def get_viewer_status(group: Group, membership: Membership | None) -> ViewerGroupStatus:
    if membership is None:
        return ViewerGroupStatus.NONE
    if membership.is_admin:
        return ViewerGroupStatus.ADMIN
    if membership.status == MembershipStatus.REJECTED and not membership.get_cooldown_end(group):
        return ViewerGroupStatus.NONE
    return ViewerGroupStatus(membership.status)


async def load_next_runs(
    session: AsyncSession, viewer: User, group_ids: Sequence[UUID]
) -> dict[UUID, NextGroupRun]:
    next_run = (
        select(Run.id, Run.title, Run.starts_at, Run.time_zone, Run.is_members_only)
        .where(Run.group_id == Group.id, is_upcoming_run(), is_visible_run(viewer))
        .order_by(Run.starts_at, Run.id)
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(Group.id.label("group_id"), next_run)
        .select_from(Group)
        .join(next_run, true())
        .where(Group.id.in_(group_ids))
    )
    return {
        row.group_id: NextGroupRun(
            id=row.id,
            title=row.title,
            starts_at=row.starts_at.astimezone(ZoneInfo(row.time_zone)),
            is_members_only=row.is_members_only,
        )
        for row in rows
    }


async def load_group_summaries(
    session: AsyncSession, viewer: User, group_ids: Sequence[UUID], origin: Point
) -> list[GroupSummary]:
    """Return a summary for each of group_ids, in order. They come from select_visible_groups."""
    membership_count = select(func.count()).where(Membership.group_id == Group.id)
    members = membership_count.where(Membership.status == MembershipStatus.MEMBER)
    pending_requests = membership_count.where(
        Membership.status == MembershipStatus.PENDING, is_visible_user(viewer, Membership.user_id)
    )
    rows = await session.execute(
        select(
            Group,
            ViewerMembership,
            members.scalar_subquery(),
            case((ViewerMembership.is_admin, pending_requests.scalar_subquery()), else_=0),
        )
        .outerjoin(
            ViewerMembership,
            and_(ViewerMembership.group_id == Group.id, ViewerMembership.user_id == viewer.id),
        )
        .where(Group.id.in_(group_ids))
    )
    next_runs = await load_next_runs(session, viewer, group_ids)
    summaries = {
        group.id: GroupSummary(
            id=group.id,
            name=group.name,
            activity=group.activity,
            level=group.level,
            description=group.description,
            town_name=group.town_name,
            lat=group.lat,
            lng=group.lng,
            distance_from_origin_m=round(compute_distance_m(origin, group)),
            requires_approval=group.requires_approval,
            member_count=member_count,
            viewer_status=get_viewer_status(group, membership),
            pending_request_count=pending_request_count,
            next_run=next_runs.get(group.id),
        )
        for group, membership, member_count, pending_request_count in rows
    }
    return [summaries[group_id] for group_id in group_ids if group_id in summaries]
