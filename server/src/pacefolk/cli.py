"""The pacefolk command."""

import json
from pathlib import Path
from typing import Annotated

import typer

from pacefolk.app import create_api, create_app
from pacefolk.core.commands import load_settings
from pacefolk.core.settings import DatabaseSettings, Settings
from pacefolk.geodata.commands import commands as geodata_commands
from pacefolk.migrations.runner import upgrade_database
from pacefolk.safety.commands import commands as safety_commands
from pacefolk.server import run_server
from pacefolk.towns.commands import commands as town_commands
from pacefolk.worker import create_worker, run_worker

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False, add_completion=False)
cli.add_typer(town_commands)
cli.add_typer(geodata_commands)
cli.add_typer(safety_commands)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and the WebSocket in one process."""
    run_server(create_app(load_settings(Settings)), host, port)


@cli.command("worker")
def start_worker(
    concurrency: Annotated[int, typer.Option(min=1)] = 2,
    scheduler: Annotated[
        bool, typer.Option(help="Also schedule the periodic tasks. One worker needs this.")
    ] = True,
) -> None:
    """Run the background tasks."""
    run_worker(create_worker(load_settings(Settings)), concurrency, scheduler)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema to this version."""
    upgrade_database(load_settings(DatabaseSettings))


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI file."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
