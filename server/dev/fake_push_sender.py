from collections.abc import Sequence

import typer

from pacefolk.core.push import PushMessage


class FakePushSender:
    """Prints each message in place of a push vendor."""

    async def send_message(self, device_tokens: Sequence[str], message: PushMessage) -> None:
        typer.echo(f"Push to device_count={len(device_tokens)}: {message.title} ({message.path})")
