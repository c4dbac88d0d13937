"""Joining and cancelling during an outage of Redis, the worker or SMTP, and the mail after it."""

import asyncio
from signal import SIGCONT, SIGSTOP
from time import perf_counter

import pytest

from pacefolk.core.clock import get_current_time
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_account, create_user
from tests.faults.processes import HOST
from tests.mail.test_delivery import FakeSmtpHandler
from tests.polling import wait_until

PARTICIPANT_EMAIL = "maja@example.com"
MAX_DURATION_SEC = 3


class Scenario:
    def __init__(self, database, cluster, api):
        self.database = database
        self.cluster = cluster
        self.api = api
        self.smtp = FakeSmtpHandler()

    async def start_smtp(self):
        server = await asyncio.get_running_loop().create_server(
            self.smtp.create_protocol, HOST, self.cluster.smtp_port
        )
        self.cluster.exit_stack.callback(server.close)

    async def join_and_cancel_run(self):
        """Assert that both requests succeed within MAX_DURATION_SEC."""
        account = await create_account(
            self.database, email=PARTICIPANT_EMAIL, email_confirmed_at=get_current_time()
        )
        participant = await create_user(self.database, account=account)
        organiser = await create_user(self.database)
        run = await create_run(self.database, organiser=organiser)
        participant_headers = await build_auth_headers(self.database, participant)
        organiser_headers = await build_auth_headers(self.database, organiser)

        started_at = perf_counter()
        join_response = await self.api.client.put(
            f"/runs/{run.id}/participation", headers=participant_headers
        )
        cancel_response = await self.api.client.post(
            f"/runs/{run.id}/cancellation", headers=organiser_headers, json={"reason": "Ice"}
        )

        assert join_response.is_success
        assert cancel_response.is_success
        assert perf_counter() - started_at < MAX_DURATION_SEC

    async def assert_cancellation_mail_arrives(self):
        await wait_until(lambda: self.smtp.messages)
        [message] = self.smtp.messages
        assert message["To"] == PARTICIPANT_EMAIL
        assert message["Subject"].endswith("is cancelled")

    async def start_working_worker(self):
        """Return once the worker has sent a mail, which shows that it is connected to Redis."""
        await self.cluster.start_worker()
        account = await create_account(self.database)
        await self.api.client.post("/codes", json={"email": account.email, "purpose": "sign_in"})
        await wait_until(lambda: self.smtp.messages)
        self.smtp.messages.clear()


@pytest.fixture
async def scenario(database, cluster, redis_server):
    api = await cluster.start_api()
    # A process builds its routes during its first requests, which must not count as latency.
    await api.client.get("/unknown")
    return Scenario(database, cluster, api)


async def test_mail_is_sent_after_redis_restarts(scenario, redis_server):
    await scenario.start_smtp()
    await scenario.start_working_worker()
    await redis_server.kill()

    await scenario.join_and_cancel_run()
    await redis_server.start()

    await scenario.assert_cancellation_mail_arrives()


async def test_mail_is_sent_after_a_frozen_redis_resumes(scenario, redis_server):
    await scenario.start_smtp()
    await scenario.start_working_worker()
    redis_server.send_signal(SIGSTOP)

    await scenario.join_and_cancel_run()
    redis_server.send_signal(SIGCONT)

    await scenario.assert_cancellation_mail_arrives()


async def test_mail_is_sent_after_the_worker_starts(scenario, cluster):
    await scenario.start_smtp()

    await scenario.join_and_cancel_run()
    await cluster.start_worker()

    await scenario.assert_cancellation_mail_arrives()


async def test_mail_is_sent_after_smtp_starts(scenario, cluster):
    worker = await cluster.start_worker()

    await scenario.join_and_cancel_run()
    await wait_until(lambda: "was not sent" in worker.read_log())
    await scenario.start_smtp()

    await scenario.assert_cancellation_mail_arrives()
