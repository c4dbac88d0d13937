"""Validates the frames that clients send."""

import json

from pydantic import TypeAdapter, ValidationError

from pacefolk.core.client_ids import ClientId
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError, PayloadTooLargeError
from pacefolk.messages.schemas import MessageSendEvent

# Holds the longest text even if every character is an escaped surrogate pair.
MAX_FRAME_LENGTH = 32_768
CLIENT_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(ClientId)


def parse_frame(frame: str | None) -> MessageSendEvent:
    if frame is None:
        raise InvalidRequestError("frame is binary, expected text", ErrorCode.INVALID_FRAME)
    if len(frame) > MAX_FRAME_LENGTH:
        raise PayloadTooLargeError(f"frame length {len(frame)} exceeds {MAX_FRAME_LENGTH}")
    try:
        return MessageSendEvent.model_validate_json(frame)
    except ValidationError as error:
        detail = "; ".join(
            f"{'.'.join(map(str, ('frame', *issue['loc'])))}: {issue['msg']}"
            for issue in error.errors()
        )
        raise InvalidRequestError(detail, ErrorCode.INVALID_FRAME) from error


def find_client_id(frame: str | None) -> str | None:
    """Return the clientId of a refused frame, so that the app can mark that message as failed."""
    try:
        return CLIENT_ID_ADAPTER.validate_python(json.loads(frame or "")["clientId"])
    except (KeyError, RecursionError, TypeError, ValueError):
        return None
