"""Following and unfollowing. Both are idempotent."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import InvalidRequestError
from pacefolk.follows.models import Follow
from pacefolk.follows.queries import FollowTarget, is_follow_of
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.organisations.models import Organisation
from pacefolk.users.models import User


async def follow_user(session: AsyncSession, viewer: User, user: User) -> None:
    if user.id == viewer.id:
        raise InvalidRequestError(f"user_id={user.id} is the viewer")
    follow_id = await session.scalar(
        insert(Follow)
        .values(follower_id=viewer.id, user_id=user.id)
        .on_conflict_do_nothing()
        .returning(Follow.id)
    )
    if follow_id is not None:
        await create_notifications(
            session, NotificationKind.NEW_FOLLOWER, [user.id], actor_id=viewer.id
        )


async def follow_organisation(
    session: AsyncSession, viewer: User, organisation: Organisation
) -> None:
    await session.execute(
        insert(Follow)
        .values(follower_id=viewer.id, organisation_id=organisation.id)
        .on_conflict_do_nothing()
    )


async def delete_follow(session: AsyncSession, follower: User, target: FollowTarget) -> None:
    await session.execute(
        delete(Follow).where(Follow.follower_id == follower.id, is_follow_of(target))
    )
