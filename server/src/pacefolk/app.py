"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from pacefolk.core.access_log import AccessLogMiddleware
from pacefolk.core.database_timeouts import limit_transaction_duration
from pacefolk.core.errors import ErrorResponse, register_error_handlers
from pacefolk.core.rate_limiter import open_rate_limiter
from pacefolk.core.settings import Settings
from pacefolk.realtime.hub import open_event_hub
from pacefolk.realtime.publishing import open_publishing_session_factory
from pacefolk.request_limits import RequestLimitMiddleware
from pacefolk.routers import ROUTERS
from pacefolk.run_search.database import open_list_session_factory
from pacefolk.subscriptions.receipts import ReceiptVerifier


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings
    async with (
        open_publishing_session_factory(settings) as session_factory,
        open_list_session_factory(settings) as list_session_factory,
        open_event_hub(settings, session_factory) as event_hub,
        open_rate_limiter(settings) as rate_limiter,
    ):
        engine = session_factory.kw["bind"]
        limit_transaction_duration(engine, settings.database_transaction_timeout_sec)
        app.state.rate_limiter = rate_limiter
        app.state.session_factory = session_factory
        app.state.list_session_factory = list_session_factory
        app.state.event_hub = event_hub
        yield


def create_api() -> FastAPI:
    """Return the routes and error handlers without settings: enough to export the OpenAPI file."""
    app = FastAPI(
        title="Pacefolk",
        version=version("pacefolk"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Refused request"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, receipt_verifier: ReceiptVerifier | None = None) -> FastAPI:
    """Return the application. Without a receipt_verifier it refuses every receipt."""
    app = create_api()
    app.state.settings = settings
    app.state.receipt_verifier = receipt_verifier
    app.add_middleware(RequestLimitMiddleware, settings=settings)
    app.add_middleware(AccessLogMiddleware)
    return app
