import asyncio
from collections.abc import Iterable

CANCEL_INTERVAL_SEC = 0.1


async def cancel_tasks(tasks: Iterable[asyncio.Task[None]]) -> None:
    """Cancel tasks until they have ended.

    redis-py calls asyncio.wait_for, which in Python 3.11 can discard a cancellation.
    """
    pending_tasks = set(tasks)
    while pending_tasks:
        for task in pending_tasks:
            task.cancel()
        _, pending_tasks = await asyncio.wait(pending_tasks, timeout=CANCEL_INTERVAL_SEC)
