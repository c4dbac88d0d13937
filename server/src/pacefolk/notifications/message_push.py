"""Pushes private messages. They have their own list and count, so they create no Notification."""

import logging

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.push import PushDeliveryError, PushMessage, PushSender
from pacefolk.core.tasks import TaskContext
from pacefolk.messages.models import Message
from pacefolk.messages.visibility import is_visible_message
from pacefolk.notifications.models import NotificationKind, PendingMessagePush, PushDevice
from pacefolk.notifications.push import BATCH_SIZE, PUSH_LIFETIME, push_to_user
from pacefolk.notifications.service import accepts_kind
from pacefolk.users.models import User

logger = logging.getLogger(__name__)

# Push vendors limit the payload to 4 KB.
MAX_BODY_LENGTH = 200


async def queue_message_push(session: AsyncSession, message: Message) -> None:
    """Queue a push of the flushed message, if its recipient has a device and accepts the kind."""
    is_reachable = exists().where(
        PushDevice.user_id == User.id,
        User.id == message.recipient_id,
        accepts_kind(NotificationKind.MESSAGE_RECEIVED),
    )
    if await session.scalar(select(is_reachable)):
        session.add(PendingMessagePush(message_id=message.id))


async def send_message_push(session: AsyncSession, sender: PushSender, message: Message) -> None:
    """Send message to the recipient's devices, unless it is stale, read or hidden by now."""
    if message.is_read or message.created_at + PUSH_LIFETIME <= get_current_time():
        return
    recipient = await session.get_one(User, message.recipient_id)
    author_name = await session.scalar(
        select(User.display_name)
        .join(Message, Message.sender_id == User.id)
        .where(Message.id == message.id, is_visible_message(recipient))
    )
    if author_name is not None:
        push_message = PushMessage(
            id=str(message.id),
            title=author_name,
            body=message.text[:MAX_BODY_LENGTH],
            path=f"messages/{message.sender_id}",
        )
        await push_to_user(session, sender, recipient.id, push_message)


async def send_pending_message_pushes(context: TaskContext) -> None:
    if context.push_sender is None:
        return
    for _ in range(BATCH_SIZE):
        async with context.session_factory.begin() as session:
            result = await session.execute(
                select(PendingMessagePush, Message)
                .join(Message, Message.id == PendingMessagePush.message_id)
                .order_by(Message.created_at)
                .limit(1)
                .with_for_update(of=PendingMessagePush, skip_locked=True)
            )
            row = result.first()
            if row is None:
                return
            pending_push, message = row
            try:
                await send_message_push(session, context.push_sender, message)
            except PushDeliveryError as error:
                logger.warning("message_id=%s was not pushed: %s", message.id, error)
                return
            await session.delete(pending_push)
