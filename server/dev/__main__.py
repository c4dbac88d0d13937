"""The development entry point: python -m dev. npm run dev and Playwright set its environment."""

import asyncio
from typing import Annotated

import typer
from fastapi.middleware.cors import CORSMiddleware

from dev.database import drop_database, ensure_database
from dev.demo.loader import load_demo_data
from dev.fake_identity_issuer import FakeIdentityIssuer
from dev.fake_push_sender import FakePushSender
from dev.fake_store import FakeStore
from dev.prerequisites import check_redis
from pacefolk.app import create_app
from pacefolk.core.commands import load_settings
from pacefolk.core.settings import Settings
from pacefolk.migrations.runner import upgrade_database
from pacefolk.server import run_server
from pacefolk.worker import create_worker, run_worker

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False, add_completion=False)


@cli.command("prepare")
def prepare_database(
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    all_towns: Annotated[bool, typer.Option(help="Import every country, not only Sweden.")] = True,
) -> None:
    """Create the database if it is missing, migrate it and load the demo data."""
    settings = load_settings(Settings)
    check_redis(settings)
    if reset:
        asyncio.run(drop_database(settings))
    asyncio.run(ensure_database(settings))
    upgrade_database(settings)
    asyncio.run(load_demo_data(settings, all_towns))


@cli.command("serve")
def serve_api(port: int, host: str = "127.0.0.1") -> None:
    """Serve the API with the fakes."""
    settings = load_settings(Settings)
    store = FakeStore(settings.secret_key.get_secret_value())
    app = create_app(settings, receipt_verifier=store)
    store.add_purchase_route(app)
    identity_issuer = FakeIdentityIssuer()
    identity_issuer.install(app)
    identity_issuer.add_token_route(app)
    # The browser preview has another origin. Phones send no CORS requests.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    run_server(app, host, port)


@cli.command("worker")
def start_worker() -> None:
    """Run the worker and the scheduler with the fakes."""
    typer.echo("Worker is starting.")
    worker = create_worker(load_settings(Settings), FakePushSender())
    run_worker(worker, concurrency=2, with_scheduler=True)


if __name__ == "__main__":
    cli()
