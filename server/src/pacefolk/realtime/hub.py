"""Routes the events of the Redis channel to the sockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from enum import IntEnum
from uuid import UUID

from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import SQLAlchemyError

from pacefolk.accounts.models import AccountSession
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.settings import Settings
from pacefolk.realtime.cancellation import cancel_tasks
from pacefolk.realtime.channel import create_redis_client, get_channel_name
from pacefolk.realtime.events import EventEnvelope
from pacefolk.users.models import User

logger = logging.getLogger(__name__)

MAX_BACKLOG_SIZE = 256
POLL_TIMEOUT_SEC = 1
RESUBSCRIBE_DELAY_SEC = 1
SESSION_CHECK_INTERVAL_SEC = 2


class CloseCode(IntEnum):
    # The socket may have missed events. The app reconnects and refetches.
    EVENTS_MISSED = 1013
    UNAUTHENTICATED = 4401
    PROFILE_REQUIRED = 4403


class SocketCloseError(Exception):
    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(f"close_code={close_code}")
        self.close_code = close_code


class Subscription:
    """The undelivered frames of one socket."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_BACKLOG_SIZE)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()

    def add_frame(self, frame: str) -> None:
        if self.frames.full():
            self.close(CloseCode.EVENTS_MISSED)
        else:
            self.frames.put_nowait(frame)

    def close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)

    async def raise_on_close(self) -> None:
        raise SocketCloseError(await self.close_code)


class EventHub:
    def __init__(self) -> None:
        self.subscriptions_by_user_id: dict[UUID, set[Subscription]] = {}
        self.is_listening = False

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        """Succeeds without Redis too, so that an outage does not stop users from sending."""
        subscription = Subscription(session_id)
        user_subscriptions = self.subscriptions_by_user_id.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self.subscriptions_by_user_id[user_id]

    def list_subscriptions(self) -> list[Subscription]:
        return [
            subscription
            for user_subscriptions in self.subscriptions_by_user_id.values()
            for subscription in user_subscriptions
        ]

    def set_listening(self, is_listening: bool) -> None:
        """Record the start or the end of the Redis subscription, and make every app refetch."""
        self.is_listening = is_listening
        for subscription in self.list_subscriptions():
            subscription.close(CloseCode.EVENTS_MISSED)

    def route_event(self, envelope: EventEnvelope) -> None:
        for subscription in self.subscriptions_by_user_id.get(envelope.user_id, ()):
            subscription.add_frame(envelope.frame)


async def read_channel(hub: EventHub, redis: Redis, channel: str) -> None:
    async with redis.pubsub() as pubsub:
        await pubsub.subscribe(channel)
        while True:
            match await pubsub.get_message(timeout=POLL_TIMEOUT_SEC):
                # Also arrives after redis-py has reconnected by itself.
                case {"type": "subscribe"}:
                    hub.set_listening(True)
                case {"type": "message", "data": data}:
                    hub.route_event(EventEnvelope.model_validate_json(data))


async def listen_to_redis(hub: EventHub, redis: Redis, channel: str) -> None:
    while True:
        try:
            await read_channel(hub, redis, channel)
        except RedisError as error:
            if hub.is_listening:
                logger.warning("The subscription to channel=%s dropped: %s", channel, error)
                hub.set_listening(False)
        await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)


async def close_revoked_subscriptions(hub: EventHub, session_factory: SessionFactory) -> None:
    """Check the sessions of all sockets in one query."""
    subscriptions = hub.list_subscriptions()
    if not subscriptions:
        return
    session_ids = [subscription.session_id for subscription in subscriptions]
    statement = (
        select(AccountSession.id)
        .join(User, User.id == AccountSession.account_id)
        .where(
            AccountSession.id == any_(literal(session_ids, ARRAY(Uuid))),
            AccountSession.expires_at > get_current_time(),
            User.suspended_at.is_(None),
        )
    )
    async with session_factory() as session:
        valid_session_ids = set(await session.scalars(statement))
    for subscription in subscriptions:
        if subscription.session_id not in valid_session_ids:
            subscription.close(CloseCode.UNAUTHENTICATED)


async def watch_sessions(hub: EventHub, session_factory: SessionFactory) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SEC)
        try:
            await close_revoked_subscriptions(hub, session_factory)
        except (OSError, SQLAlchemyError) as error:
            logger.warning("The session check failed: %s", error)


@asynccontextmanager
async def open_event_hub(
    settings: Settings, session_factory: SessionFactory
) -> AsyncIterator[EventHub]:
    hub = EventHub()
    async with create_redis_client(settings) as redis:
        tasks = [
            asyncio.create_task(listen_to_redis(hub, redis, get_channel_name(settings))),
            asyncio.create_task(watch_sessions(hub, session_factory)),
        ]
        try:
            yield hub
        finally:
            await cancel_tasks(tasks)
