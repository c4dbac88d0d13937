"""Starts the API, the worker and Redis as child processes on loopback."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path
from signal import SIGKILL

import httpx

from tests.polling import WAIT_TIMEOUT_SEC, wait_until

HOST = "127.0.0.1"
PACEFOLK_PATH = Path(sys.executable).with_name("pacefolk")


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


class ChildProcess:
    """A restartable process group whose output goes to log_path."""

    def __init__(self, command, log_path, environment=None, port=None):
        self.command = command
        self.log_path = log_path
        self.environment = environment
        self.port = port

    async def start(self):
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        if self.port is not None:
            await wait_until(lambda: is_listening(self.port) or self.process.returncode is not None)
        assert self.process.returncode is None, self.read_log()

    def send_signal(self, signal):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal)

    async def kill(self):
        if self.process.returncode is None:
            self.send_signal(SIGKILL)
            await self.process.wait()

    def read_log(self):
        return self.log_path.read_text()


class Cluster:
    """The processes of one test. They share the test's database and a Redis of their own."""

    def __init__(self, settings, output_directory, exit_stack):
        self.output_directory = output_directory
        self.exit_stack = exit_stack
        self.redis_port = find_free_port()
        self.smtp_port = find_free_port()
        self.environment = os.environ | {
            "DATABASE_URL": str(settings.database_url),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}/0",
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_START_TLS": "false",
            "SMTP_USERNAME": "",
        }

    async def start_process(self, name, command, environment, port=None):
        log_path = self.output_directory / f"{name}.log"
        process = ChildProcess(command, log_path, self.environment | environment, port)
        self.exit_stack.push_async_callback(process.kill)
        await process.start()
        return process

    async def start_redis(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self.redis_port), "--save", ""]
        return await self.start_process("redis", command, {}, self.redis_port)

    async def start_worker(self):
        return await self.start_process("worker", [PACEFOLK_PATH, "worker"], {})

    async def start_api(self, **environment):
        """Return the process, with an HTTP client in its client attribute."""
        port = find_free_port()
        command = [PACEFOLK_PATH, "serve", "--port", str(port)]
        api = await self.start_process(f"api-{port}", command, environment, port)
        api.client = await self.exit_stack.enter_async_context(
            httpx.AsyncClient(
                base_url=f"http://{HOST}:{port}",
                limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
                timeout=WAIT_TIMEOUT_SEC,
                trust_env=False,
            )
        )
        return api
