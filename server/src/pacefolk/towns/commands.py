import asyncio
from pathlib import Path
from typing import Annotated

import rich.progress
import typer

from pacefolk.core.commands import exit_with_error, load_settings
from pacefolk.core.database import open_session_factory
from pacefolk.core.settings import DatabaseSettings
from pacefolk.towns.geonames import GeoNamesFormatError, parse_region_names, parse_towns
from pacefolk.towns.importer import import_towns

commands = typer.Typer()


async def import_town_file(
    settings: DatabaseSettings, dump_path: Path, region_names: dict[str, str]
) -> int:
    with rich.progress.open(
        dump_path, "rt", encoding="utf-8-sig", description="Importing towns"
    ) as lines:
        async with open_session_factory(settings) as factory, factory.begin() as session:
            return await import_towns(session, parse_towns(lines, region_names))


@commands.command("import-towns")
def run_town_import(
    dump_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="For example, cities500.txt.")
    ],
    regions_path: Annotated[
        Path, typer.Option("--regions", exists=True, dir_okay=False, help="admin1CodesASCII.txt.")
    ],
) -> None:
    """Add or update towns from an unzipped GeoNames dump. A failure changes nothing."""
    settings = load_settings(DatabaseSettings)
    try:
        region_names = parse_region_names(regions_path.read_text("utf-8-sig").splitlines())
        town_count = asyncio.run(import_town_file(settings, dump_path, region_names))
    except (GeoNamesFormatError, UnicodeDecodeError) as error:
        exit_with_error(f"input is not in the GeoNames dump format: {error}")
    typer.echo(f"Imported {town_count} towns.")
