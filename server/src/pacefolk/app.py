"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from pacefolk.core.access_log import AccessLogMiddleware
from pacefolk.core.errors import ErrorResponse, register_error_handlers
from pacefolk.core.settings import Settings
from pacefolk.realtime.hub import open_event_hub
from pacefolk.realtime.publishing import open_publishing_session_factory
from pacefolk.routers import ROUTERS
from pacefolk.subscriptions.receipts import ReceiptVerifier

# A 10 MB upload and its multipart framing.
MAX_REQUEST_BODY_BYTES = 11 * 1024 * 1024


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings
    async with (
        open_publishing_session_factory(settings) as session_factory,
        open_event_hub(settings, session_factory) as event_hub,
    ):
        app.state.session_factory = session_factory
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
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(AccessLogMiddleware)
    return app
