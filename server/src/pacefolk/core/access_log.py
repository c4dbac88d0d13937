"""An access log that names the operation instead of the URL.

Query strings hold positions and search text, and the path of a photo grants access to it.
"""

import logging
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("pacefolk.access")


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                duration_ms = (perf_counter() - started_at) * 1000
                logger.info(
                    "%s %s %d %.0f ms",
                    scope["method"],
                    scope["route"].name if "route" in scope else "-",
                    message["status"],
                    duration_ms,
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
