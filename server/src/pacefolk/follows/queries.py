"""Reads followers and followed profiles, without those that are hidden from the viewer."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.follows.models import Follow
from pacefolk.follows.schemas import FollowerSummary, FollowListItem, FollowPage
from pacefolk.organisations.models import Organisation
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user

NEWEST_FIRST = Keyset(
    (Follow.created_at, Follow.id), TypeAdapter(tuple[AwareDatetime, UUID]), is_descending=True
)

FollowTarget = User | Organisation


def is_follow_of(target: FollowTarget) -> ColumnElement[bool]:
    column = Follow.user_id if isinstance(target, User) else Follow.organisation_id
    return column == target.id


async def get_follower_summary(
    session: AsyncSession, viewer: User, target: FollowTarget
) -> FollowerSummary:
    result = await session.execute(
        select(func.count(), func.count().filter(Follow.follower_id == viewer.id)).where(
            is_follow_of(target), is_visible_user(viewer, Follow.follower_id)
        )
    )
    follower_count, viewer_follow_count = result.one()
    return FollowerSummary(follower_count=follower_count, is_followed=viewer_follow_count > 0)


def select_followed(viewer: User, follower: User) -> Select[UUID, User, Organisation]:
    return (
        select(Follow.id, User, Organisation)
        .select_from(Follow)
        .outerjoin(User, User.id == Follow.user_id)
        .outerjoin(Organisation, Organisation.id == Follow.organisation_id)
        .where(
            Follow.follower_id == follower.id,
            is_visible_user(viewer, Follow.user_id),
            Organisation.removed_at.is_(None),
        )
    )


async def count_followed(session: AsyncSession, viewer: User, follower: User) -> int:
    statement = select_followed(viewer, follower).with_only_columns(func.count())
    return (await session.execute(statement)).scalar_one()


async def fetch_follow_page(
    session: AsyncSession, statement: Select[UUID, User, object], page: PageRequest
) -> FollowPage:
    rows, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    items = [
        FollowListItem(id=follow_id, user=user, organisation=organisation)
        for follow_id, user, organisation in rows
    ]
    return FollowPage(items=items, next_cursor=next_cursor)


async def list_followed(
    session: AsyncSession, viewer: User, follower: User, page: PageRequest
) -> FollowPage:
    return await fetch_follow_page(session, select_followed(viewer, follower), page)


async def list_followers(
    session: AsyncSession, viewer: User, target: FollowTarget, page: PageRequest
) -> FollowPage:
    statement = (
        select(Follow.id, User, null())
        .join(User, User.id == Follow.follower_id)
        .where(is_follow_of(target), is_visible_user(viewer, Follow.follower_id))
    )
    return await fetch_follow_page(session, statement, page)
