"""Stores a sent message exactly once."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError, RateLimitedError
from pacefolk.messages.conversations import build_chat_messages
from pacefolk.messages.models import Conversation, Message
from pacefolk.messages.schemas import ChatMessage, MessageNewEvent, MessageSendEvent
from pacefolk.messages.subjects import attach_subject
from pacefolk.notifications.message_push import queue_message_push
from pacefolk.realtime.publishing import queue_event
from pacefolk.users.models import User
from pacefolk.users.visibility import select_visible_users

# Above the capacity of the app's send queue, so that a full queue drains at once.
MAX_MESSAGES_PER_MINUTE = 120


async def check_send_rate(session: AsyncSession, sender: User) -> None:
    window_start = get_current_time() - timedelta(minutes=1)
    result = await session.execute(
        select(func.count()).where(
            Message.sender_id == sender.id, Message.created_at > window_start
        )
    )
    if result.scalar_one() >= MAX_MESSAGES_PER_MINUTE:
        raise RateLimitedError(f"message rate exceeds {MAX_MESSAGES_PER_MINUTE} per minute")


async def advance_conversation(
    session: AsyncSession, sender: User, recipient: User
) -> Conversation:
    """Create or lock the users' conversation, and move last_message_at strictly forward."""
    first_user_id, second_user_id = sorted([sender.id, recipient.id])
    current_time = get_current_time()
    next_message_at = Conversation.last_message_at + timedelta(milliseconds=1)
    conversations = await session.scalars(
        insert(Conversation)
        .values(
            first_user_id=first_user_id, second_user_id=second_user_id, last_message_at=current_time
        )
        .on_conflict_do_update(
            index_elements=[Conversation.first_user_id, Conversation.second_user_id],
            set_={"last_message_at": func.greatest(current_time, next_message_at)},
        )
        .returning(Conversation)
    )
    return conversations.one()


async def create_message(session: AsyncSession, sender: User, event: MessageSendEvent) -> Message:
    recipient = await session.scalar(
        select_visible_users(sender).where(User.id == event.recipient_id, User.id != sender.id)
    )
    if recipient is None:
        raise ForbiddenError(
            f"recipient_id={event.recipient_id} is unavailable", ErrorCode.RECIPIENT_UNAVAILABLE
        )
    await check_send_rate(session, sender)
    conversation = await advance_conversation(session, sender, recipient)
    message = Message(
        conversation_id=conversation.id,
        created_at=conversation.last_message_at,
        sender_id=sender.id,
        recipient_id=recipient.id,
        client_id=event.client_id,
        text=event.text,
    )
    if event.subject is not None:
        await attach_subject(session, sender, message, event.subject)
    session.add(message)
    await session.flush()
    await queue_message_push(session, message)
    for user in (recipient, sender):
        [chat_message] = await build_chat_messages(session, user, [message])
        queue_event(session, user.id, MessageNewEvent(message=chat_message))
    return message


async def send_message(session: AsyncSession, sender: User, event: MessageSendEvent) -> ChatMessage:
    """Store the message, or return the stored one if event.client_id is a repetition."""
    # Serializes a resend with the original, which another process may still be committing.
    lock_key = func.hashtextextended(f"send_message:{sender.id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    stored_message = await session.scalar(
        select(Message).filter_by(sender_id=sender.id, client_id=event.client_id)
    )
    message = stored_message or await create_message(session, sender, event)
    [chat_message] = await build_chat_messages(session, sender, [message])
    return chat_message
