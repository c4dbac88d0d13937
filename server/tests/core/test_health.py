from httpx import ASGITransport, AsyncClient
from pydantic import PostgresDsn

from pacefolk.app import create_app
from tests.responses import get_error


async def test_ready_returns_204_when_database_answers(client):
    assert (await client.get("/ready")).status_code == 204


async def test_ready_returns_503_when_database_is_unreachable(settings, unused_tcp_port):
    database_url = PostgresDsn(f"postgresql://127.0.0.1:{unused_tcp_port}/pacefolk")
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://test") as client,
    ):
        response = await client.get("/ready")

    assert get_error(response) == (503, "service_unavailable")


async def test_access_log_omits_the_query_string(client, caplog):
    caplog.set_level("INFO", "pacefolk.access")

    await client.get("/health?query=private")

    [message] = caplog.messages
    assert message.startswith("GET check_health 204")
