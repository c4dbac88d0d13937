"""A TCP proxy that simulates outages of PostgreSQL without disturbing the real server."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from tests.faults.processes import HOST, find_free_port


class PostgresProxy:
    def __init__(self, database_url):
        self.upstream_url = make_url(str(database_url))
        self.port = find_free_port()
        self.url = self.upstream_url.set(host=HOST, port=self.port).render_as_string(False)
        self.is_forwarding = asyncio.Event()
        self.server = None
        self.writers = []

    async def copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65_536):
                await self.is_forwarding.wait()
                writer.write(data)
        writer.close()

    async def handle_connection(self, reader, writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(
            self.upstream_url.host, self.upstream_url.port or 5432
        )
        self.writers += [writer, upstream_writer]
        await asyncio.gather(
            self.copy_stream(reader, upstream_writer), self.copy_stream(upstream_reader, writer)
        )

    async def forward_traffic(self):
        self.is_forwarding.set()
        self.server = self.server or await asyncio.start_server(
            self.handle_connection, HOST, self.port
        )

    def stall_traffic(self):
        """Keep and accept connections, but forward nothing, like a frozen server."""
        self.is_forwarding.clear()

    def refuse_connections(self):
        """Close the port and every connection, like a stopped server."""
        if self.server is not None:
            self.server.close()
            self.server = None
        while self.writers:
            self.writers.pop().close()
