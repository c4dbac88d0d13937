import asyncio
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import Progress, SpinnerColumn, TimeElapsedColumn, track

from pacefolk.core.commands import exit_with_error, load_settings
from pacefolk.core.database import open_session_factory
from pacefolk.core.settings import DatabaseSettings
from pacefolk.geodata.elevation import import_tile
from pacefolk.geodata.osm import OsmFormatError, parse_walkable_ways
from pacefolk.geodata.path_importer import import_paths
from pacefolk.geodata.srtm import SrtmFormatError, read_tile

commands = typer.Typer()


async def import_path_file(settings: DatabaseSettings, geojson_path: Path, region: str) -> int:
    with (
        Progress(SpinnerColumn(), *Progress.get_default_columns(), TimeElapsedColumn()) as progress,
        progress.open(geojson_path, "rb", description="Reading ways") as geojson_file,
    ):
        graph_task = progress.add_task("Building the graph", total=None)
        async with open_session_factory(settings) as factory, factory.begin() as session:
            way_count = await import_paths(session, region, parse_walkable_ways(geojson_file))
        progress.update(graph_task, total=1, completed=1)
    return way_count


async def import_tile_files(settings: DatabaseSettings, tile_paths: list[Path]) -> None:
    async with open_session_factory(settings) as factory, factory.begin() as session:
        for tile_path in track(tile_paths, description="Importing tiles"):
            await import_tile(session, read_tile(tile_path))


@commands.command("import-paths")
def run_path_import(
    geojson_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="The output of osmium export.")
    ],
    region: Annotated[str, typer.Option(help="The name of the region to add or replace.")],
) -> None:
    """Add or replace a region's walkable OpenStreetMap ways. A failure changes nothing."""
    settings = load_settings(DatabaseSettings)
    try:
        way_count = asyncio.run(import_path_file(settings, geojson_path, region))
    except OsmFormatError as error:
        exit_with_error(f"{geojson_path.name} is not GeoJSON from osmium export: {error}")
    typer.echo(f"Imported {way_count} ways into region {region}.")


@commands.command("import-elevation")
def run_elevation_import(
    tile_paths: Annotated[
        list[Path],
        typer.Argument(exists=True, dir_okay=False, help="For example, N57E011.hgt or .hgt.zip."),
    ],
) -> None:
    """Add or replace SRTM elevation tiles. A failure changes nothing."""
    settings = load_settings(DatabaseSettings)
    try:
        asyncio.run(import_tile_files(settings, tile_paths))
    except SrtmFormatError as error:
        exit_with_error(str(error))
    typer.echo(f"Imported {len(tile_paths)} {'tile' if len(tile_paths) == 1 else 'tiles'}.")
