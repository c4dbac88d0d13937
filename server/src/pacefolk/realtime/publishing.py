"""Publishes a transaction's events to Redis after its commit, without delaying the caller."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from pacefolk.core.database import SessionFactory, open_session_factory
from pacefolk.core.settings import Settings
from pacefolk.realtime.cancellation import cancel_tasks
from pacefolk.realtime.channel import REDIS_TIMEOUT_SEC, create_redis_client, get_channel_name
from pacefolk.realtime.events import EventEnvelope, SocketEvent

logger = logging.getLogger(__name__)

# Keys of Session.info.
UNCOMMITTED_EVENTS_KEY = "uncommitted_events"
PUBLISH_QUEUE_KEY = "publish_queue"


def queue_event(session: AsyncSession, user_id: UUID, event: SocketEvent) -> None:
    """Send event to the open sockets of user_id if the current transaction commits.

    Delivery is best effort: an app refetches whenever its socket reconnects.
    """
    envelope = EventEnvelope(user_id=user_id, frame=event.serialize_frame())
    session.info.setdefault(UNCOMMITTED_EVENTS_KEY, []).append(envelope)


@listens_for(Session, "after_commit")
def release_committed_events(session: Session) -> None:
    # Sessions of commands, such as imports, have no publish queue.
    if session.in_nested_transaction() or PUBLISH_QUEUE_KEY not in session.info:
        return
    for envelope in session.info.get(UNCOMMITTED_EVENTS_KEY, []):
        session.info[PUBLISH_QUEUE_KEY].put_nowait(envelope)


@listens_for(Session, "after_transaction_end")
def clear_transaction_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(UNCOMMITTED_EVENTS_KEY, None)


async def publish_events(redis: Redis, channel: str, queue: asyncio.Queue[EventEnvelope]) -> None:
    """Publish the queue in order until cancelled. A failed batch is dropped, which bounds it."""
    while True:
        envelopes = [await queue.get()]
        envelopes += [queue.get_nowait() for _ in range(queue.qsize())]
        pipeline = redis.pipeline(transaction=False)
        for envelope in envelopes:
            pipeline.publish(channel, envelope.model_dump_json())
        try:
            await pipeline.execute()
        except RedisError as error:
            logger.warning("Publishing event_count=%d failed: %s", len(envelopes), error)
        for _ in envelopes:
            queue.task_done()


@asynccontextmanager
async def open_publishing_session_factory(settings: Settings) -> AsyncIterator[SessionFactory]:
    """Yield a session factory whose sessions publish the events of queue_event."""
    queue: asyncio.Queue[EventEnvelope] = asyncio.Queue()
    async with create_redis_client(settings) as redis, open_session_factory(settings) as factory:
        factory.configure(info={PUBLISH_QUEUE_KEY: queue})
        publisher = asyncio.create_task(publish_events(redis, get_channel_name(settings), queue))
        try:
            yield factory
        finally:
            with suppress(TimeoutError):
                await asyncio.wait_for(queue.join(), REDIS_TIMEOUT_SEC)
            await cancel_tasks([publisher])
