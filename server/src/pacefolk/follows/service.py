"""Following and unfollowing. Both are idempotent."""

from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.errors import InvalidRequestError
from pacefolk.follows.models import Follow
from pacefolk.follows.queries import FollowTarget, is_follow_of
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.organisations.models import Organisation
from pacefolk.users.models import User

FOLLOW_NOTIFICATION_INTERVAL = timedelta(days=7)


async def notify_followed_user(session: AsyncSession, user: User, follower: User) -> None:
    """Notify user of follower, at most once per FOLLOW_NOTIFICATION_INTERVAL."""
    is_already_notified = exists().where(
        Notification.recipient_id == user.id,
        Notification.kind == NotificationKind.NEW_FOLLOWER,
        Notification.actor_id == follower.id,
        Notification.created_at > get_current_time() - FOLLOW_NOTIFICATION_INTERVAL,
    )
    if not await session.scalar(select(is_already_notified)):
        await create_notifications(
            session, NotificationKind.NEW_FOLLOWER, [user.id], actor_id=follower.id
        )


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
        await notify_followed_user(session, user, viewer)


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
