from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pacefolk.core.client_ids import ClientId
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.messages.subjects import MessageSubject, SubjectReference
from pacefolk.realtime.events import NotificationNewEvent, SocketErrorEvent, SocketEvent
from pacefolk.users.schemas import UserSummary


class ChatMessage(ApiModel):
    id: UUID
    client_id: str
    sender_id: UUID
    recipient_id: UUID
    text: str
    created_at: datetime
    subject: MessageSubject | None
    """None also while the viewer cannot see the subject."""


class MessagePage(Page[ChatMessage]):
    peer: UserSummary


class ConversationSummary(ApiModel):
    id: UUID
    peer: UserSummary
    last_message: ChatMessage
    unread_count: int


class ConversationPage(Page[ConversationSummary]):
    pass


class UnreadMessageCount(ApiModel):
    count: int


class ReadMarkerInput(ApiModel):
    message_id: UUID


class MessageSendEvent(SocketEvent):
    """The server replies with message.ack or error. A repeated clientId stores nothing."""

    type: Literal["message.send"]
    client_id: ClientId
    recipient_id: UUID
    text: Annotated[str, Field(min_length=1, max_length=2000), NORMALIZED_TEXT]
    subject: SubjectReference | None = None


class MessageAckEvent(SocketEvent):
    """Sent after the commit, to the socket that sent the message."""

    type: Literal["message.ack"] = "message.ack"
    message: ChatMessage


class MessageNewEvent(SocketEvent):
    """Sent to every socket of the recipient and of the sender."""

    type: Literal["message.new"] = "message.new"
    message: ChatMessage


class SocketFrames(ApiModel):
    """The frames that each side of the WebSocket sends."""

    client: MessageSendEvent
    server: MessageAckEvent | MessageNewEvent | NotificationNewEvent | SocketErrorEvent
