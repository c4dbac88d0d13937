"""Reads a viewer's notifications and marks them as read."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.errors import NotFoundError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.notifications.schemas import NotificationPage, NotificationSummary
from pacefolk.notifications.texts import build_text
from pacefolk.notifications.visibility import has_visible_subject, is_visible_notification
from pacefolk.users.models import User
from pacefolk.users.schemas import UserReference

# The bell shows "99+" from here on.
MAX_UNREAD_COUNT = 100
NEWEST_FIRST = Keyset(
    (Notification.created_at, Notification.id),
    TypeAdapter(tuple[AwareDatetime, UUID]),
    is_descending=True,
)


def select_summary_rows(viewer: User) -> Select[Notification, User, bool]:
    """Select the arguments of build_summary for each notification that viewer can see."""
    return (
        select(Notification, User, has_visible_subject(viewer))
        .outerjoin(User, User.id == Notification.actor_id)
        .where(is_visible_notification(viewer))
    )


def build_subject_path(notification: Notification) -> str:
    if notification.run_id:
        return f"runs/{notification.run_id}"
    if notification.kind == NotificationKind.MEMBERSHIP_REQUESTED:
        return f"groups/{notification.group_id}?tab=pending"
    if notification.group_id:
        return f"groups/{notification.group_id}"
    if notification.kind == NotificationKind.NEW_FOLLOWER:
        return f"users/{notification.actor_id}"
    return f"organisations/{notification.organisation_id}"


def build_summary(
    notification: Notification, actor: User | None, is_subject_visible: bool
) -> NotificationSummary:
    text = build_text(notification, actor.display_name if actor else "")
    return NotificationSummary(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        path=build_subject_path(notification) if is_subject_visible else None,
        actor=UserReference.model_validate(actor) if actor else None,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


async def list_notifications(
    session: AsyncSession, viewer: User, page: PageRequest
) -> NotificationPage:
    rows, next_cursor = await fetch_page(session, select_summary_rows(viewer), NEWEST_FIRST, page)
    return NotificationPage(items=[build_summary(*row) for row in rows], next_cursor=next_cursor)


async def find_notification(
    session: AsyncSession, viewer: User, notification_id: UUID
) -> NotificationSummary | None:
    result = await session.execute(
        select_summary_rows(viewer).where(Notification.id == notification_id)
    )
    row = result.first()
    return build_summary(*row) if row else None


async def get_notification(
    session: AsyncSession, viewer: User, notification_id: UUID
) -> NotificationSummary:
    summary = await find_notification(session, viewer, notification_id)
    if summary is None:
        raise NotFoundError(f"notification_id={notification_id} does not exist")
    return summary


async def count_unread_notifications(session: AsyncSession, viewer: User) -> int:
    unread_ids = (
        select(Notification.id)
        .where(is_visible_notification(viewer), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    result = await session.execute(select(func.count()).select_from(unread_ids.subquery()))
    return result.scalar_one()


async def mark_notifications_read(session: AsyncSession, viewer: User, latest_id: UUID) -> None:
    """Mark latest_id and everything before it as read. Later arrivals stay unread."""
    latest = await get_notification(session, viewer, latest_id)
    await session.execute(
        update(Notification)
        .where(
            Notification.recipient_id == viewer.id,
            Notification.read_at.is_(None),
            Notification.created_at <= latest.created_at,
        )
        .values(read_at=get_current_time())
    )
