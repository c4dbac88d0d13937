"""The interface to a push vendor. The package ships no implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    id: str
    title: str
    body: str
    # The deep-link path that the app opens.
    path: str


class PushDeliveryError(Exception):
    """The vendor did not accept the message. The worker retries it."""


class PushSender(Protocol):
    async def send_message(self, device_tokens: Sequence[str], message: PushMessage) -> None:
        """Send message to each of device_tokens, or raise PushDeliveryError."""
