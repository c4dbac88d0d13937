"""Device registration and the delivery of pending push messages."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.push import PushDeliveryError, PushMessage, PushSender
from pacefolk.core.tasks import TaskContext
from pacefolk.notifications.inbox import find_notification
from pacefolk.notifications.models import Notification, PushDevice
from pacefolk.users.models import User

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
PUSH_LIFETIME = timedelta(hours=2)
NOTIFICATION_LIST_PATH = "notifications"


async def register_device(
    session: AsyncSession, viewer: User, session_id: UUID, token: str
) -> None:
    """Make token the only device of session_id, taking it over from a previous user."""
    await session.execute(delete(PushDevice).where(PushDevice.session_id == session_id))
    owner = {"session_id": session_id, "user_id": viewer.id}
    await session.execute(
        insert(PushDevice)
        .values(token=token, **owner)
        .on_conflict_do_update(index_elements=[PushDevice.token], set_=owner)
    )


async def push_to_user(
    session: AsyncSession, sender: PushSender, user_id: UUID, message: PushMessage
) -> None:
    tokens = await session.scalars(select(PushDevice.token).where(PushDevice.user_id == user_id))
    if device_tokens := tokens.all():
        await sender.send_message(device_tokens, message)


async def send_push(session: AsyncSession, sender: PushSender, notification: Notification) -> None:
    """Send notification to the recipient's devices, unless it is stale, read or hidden by now."""
    if notification.created_at + PUSH_LIFETIME <= get_current_time():
        return
    recipient = await session.get_one(User, notification.recipient_id)
    summary = await find_notification(session, recipient, notification.id)
    if summary is None or summary.is_read:
        return
    path = summary.path or NOTIFICATION_LIST_PATH
    message = PushMessage(str(summary.id), summary.title, summary.body, path)
    await push_to_user(session, sender, recipient.id, message)


async def send_pending_pushes(context: TaskContext) -> None:
    if context.push_sender is None:
        return
    for _ in range(BATCH_SIZE):
        async with context.session_factory.begin() as session:
            notification = await session.scalar(
                select(Notification)
                .where(Notification.is_push_pending)
                .order_by(Notification.created_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if notification is None:
                return
            try:
                await send_push(session, context.push_sender, notification)
            except PushDeliveryError as error:
                logger.warning("notification_id=%s was not pushed: %s", notification.id, error)
                return
            notification.is_push_pending = False
