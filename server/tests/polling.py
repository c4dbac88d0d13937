import asyncio

WAIT_TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.02


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SEC):
        while True:
            if condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SEC)
