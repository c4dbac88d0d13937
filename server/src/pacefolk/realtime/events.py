"""The base of the socket's events, and their envelope in Redis."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.schemas import ApiModel


class SocketEvent(ApiModel):
    """A JSON text frame. Each subclass has a literal type field."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    def serialize_frame(self) -> str:
        return self.model_dump_json(by_alias=True)


class NotificationNewEvent(SocketEvent):
    """Carries only the id, so that the app reads the notification through its visibility query."""

    type: Literal["notification.new"] = "notification.new"
    notification_id: UUID


class SocketErrorEvent(SocketEvent):
    """The reply to a refused frame. clientId is null if the frame has no valid one."""

    type: Literal["error"] = "error"
    client_id: str | None
    code: ErrorCode
    detail: str


class EventEnvelope(BaseModel):
    user_id: UUID
    frame: str
