import asyncio
import resource
from dataclasses import dataclass, field

import pytest
from sqlalchemy import select
from websockets.exceptions import ConnectionClosed

from pacefolk.messages.models import Message
from tests.factories.messages import build_send_event
from tests.factories.users import build_auth_headers, create_user
from tests.messages.sockets import connect_with_token, send_frame
from tests.polling import wait_until

SOCKET_COUNT = 1000
SENDER_COUNT = 100
MESSAGES_PER_SENDER = 6
MAX_CONCURRENT_HANDSHAKE_COUNT = 50
TIMEOUT_SEC = 240


@dataclass
class ChatClient:
    """Behaves like the app: after a disconnection it resends the unacknowledged frame."""

    user: object
    token: str
    connection: object = None
    resend_count: int = 0
    message_ids_by_client_id: dict = field(default_factory=dict)

    async def connect(self, api):
        self.connection = await connect_with_token(api.port, self.token)

    async def send_messages(self, recipient, fallback_api):
        for _ in range(MESSAGES_PER_SENDER):
            event = build_send_event(recipient.user)
            try:
                reply = await send_frame(self.connection, event)
            except ConnectionClosed:
                self.resend_count += 1
                await self.connect(fallback_api)
                reply = await send_frame(self.connection, event)
            self.message_ids_by_client_id[event["clientId"]] = reply["message"]["id"]


async def create_chat_client(database, api, semaphore):
    async with semaphore:
        user = await create_user(database)
        headers = await build_auth_headers(database, user)
        client = ChatClient(user, headers["Authorization"].split()[1])
        await client.connect(api)
        return client


@pytest.fixture
def raised_file_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 4 * SOCKET_COUNT), hard_limit))


@pytest.fixture
async def clients(raised_file_limit, database, api_pair):
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKE_COUNT)
    clients = await asyncio.gather(
        *(
            create_chat_client(database, api_pair[index % 2], semaphore)
            for index in range(SOCKET_COUNT)
        )
    )
    yield clients
    for client in clients:
        client.connection.transport.abort()


def collect_acknowledgements(clients):
    return [item for client in clients for item in client.message_ids_by_client_id.items()]


async def test_killing_a_process_loses_and_duplicates_no_acknowledged_message(
    database, api_pair, clients
):
    killed_api, surviving_api = api_pair
    # Each sender talks to the next one, whose socket is on the other process.
    senders = clients[:SENDER_COUNT]
    recipients = [*senders[1:], senders[0]]
    assert [client.connection.close_code for client in clients] == [None] * SOCKET_COUNT

    async with asyncio.timeout(TIMEOUT_SEC), asyncio.TaskGroup() as tasks:
        for sender, recipient in zip(senders, recipients, strict=True):
            tasks.create_task(sender.send_messages(recipient, surviving_api))
        await wait_until(lambda: len(collect_acknowledgements(senders)) >= SENDER_COUNT)
        await killed_api.kill()

    messages = await database.fetch_all(select(Message))
    stored_ids = [(message.client_id, str(message.id)) for message in messages]
    assert sum(sender.resend_count for sender in senders) > 0
    assert sorted(stored_ids) == sorted(collect_acknowledgements(senders))
    assert len(stored_ids) == SENDER_COUNT * MESSAGES_PER_SENDER
