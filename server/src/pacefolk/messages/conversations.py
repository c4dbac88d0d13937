"""Reads conversations and threads, and marks messages as read."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import NotFoundError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.messages.models import Conversation, Message
from pacefolk.messages.schemas import (
    ChatMessage,
    ConversationPage,
    ConversationSummary,
    MessagePage,
)
from pacefolk.messages.subjects import load_subjects
from pacefolk.messages.visibility import is_visible_message, select_visible_messages
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import get_visible_user

CONVERSATION_KEYSET = Keyset(
    (Conversation.last_message_at, Conversation.id),
    TypeAdapter(tuple[AwareDatetime, UUID]),
    is_descending=True,
)
MESSAGE_KEYSET = Keyset(
    (Message.created_at,), TypeAdapter(tuple[AwareDatetime]), is_descending=True
)


async def build_chat_messages(
    session: AsyncSession, viewer: User, messages: Sequence[Message]
) -> list[ChatMessage]:
    subjects = await load_subjects(session, viewer, messages)
    return [
        ChatMessage(
            id=message.id,
            client_id=message.client_id,
            sender_id=message.sender_id,
            recipient_id=message.recipient_id,
            text=message.text,
            created_at=message.created_at,
            subject=subjects.get(message.id),
        )
        for message in messages
    ]


def select_unread_count(viewer: User) -> Select[int]:
    return (
        select(func.count())
        .select_from(Message)
        .where(Message.recipient_id == viewer.id, ~Message.is_read, is_visible_message(viewer))
    )


def select_thread_messages(viewer: User, peer_id: UUID) -> Select[Message]:
    first_user_id, second_user_id = sorted([viewer.id, peer_id])
    conversation_id = select(Conversation.id).filter_by(
        first_user_id=first_user_id, second_user_id=second_user_id
    )
    return select_visible_messages(viewer).where(
        Message.conversation_id == conversation_id.scalar_subquery()
    )


async def count_unread_messages(session: AsyncSession, viewer: User) -> int:
    return (await session.execute(select_unread_count(viewer))).scalar_one()


async def list_conversations(
    session: AsyncSession, viewer: User, page: PageRequest
) -> ConversationPage:
    """Return the conversations that have a visible message, most recent first."""
    is_in_conversation = Message.conversation_id == Conversation.id
    last_message_id = (
        select(Message.id)
        .where(is_in_conversation, is_visible_message(viewer))
        .order_by(Message.created_at.desc())
        .limit(1)
        .correlate(Conversation)
        .scalar_subquery()
    )
    unread_count = select_unread_count(viewer).where(is_in_conversation).correlate(Conversation)
    is_first_user = Conversation.first_user_id == viewer.id
    peer_id = case((is_first_user, Conversation.second_user_id), else_=Conversation.first_user_id)
    statement = (
        select(Message, User, unread_count.scalar_subquery())
        .select_from(Conversation)
        .join(Message, Message.id == last_message_id)
        .join(User, User.id == peer_id)
        .where(or_(is_first_user, Conversation.second_user_id == viewer.id))
    )
    rows, next_cursor = await fetch_page(session, statement, CONVERSATION_KEYSET, page)
    last_messages = await build_chat_messages(session, viewer, [row[0] for row in rows])
    items = [
        ConversationSummary(
            id=message.conversation_id,
            peer=UserSummary.model_validate(peer),
            last_message=last_message,
            unread_count=count,
        )
        for (message, peer, count), last_message in zip(rows, last_messages, strict=True)
    ]
    return ConversationPage(items=items, next_cursor=next_cursor)


async def list_messages(
    session: AsyncSession, viewer: User, peer_id: UUID, page: PageRequest
) -> MessagePage:
    peer = await get_visible_user(session, viewer, peer_id)
    statement = select_thread_messages(viewer, peer.id)
    rows, next_cursor = await fetch_page(session, statement, MESSAGE_KEYSET, page)
    return MessagePage(
        items=await build_chat_messages(session, viewer, [message for (message,) in rows]),
        next_cursor=next_cursor,
        peer=UserSummary.model_validate(peer),
    )


async def mark_messages_read(
    session: AsyncSession, viewer: User, peer_id: UUID, message_id: UUID
) -> None:
    """Mark the messages that viewer received from peer_id as read, up to message_id inclusive."""
    last_read = await session.scalar(
        select_thread_messages(viewer, peer_id).where(Message.id == message_id)
    )
    if last_read is None:
        raise NotFoundError(f"message_id={message_id} does not exist")
    await session.execute(
        update(Message)
        .where(
            Message.recipient_id == viewer.id,
            Message.conversation_id == last_read.conversation_id,
            Message.created_at <= last_read.created_at,
            ~Message.is_read,
        )
        .values(is_read=True)
    )
