"""Parses the GeoNames dump format (cities500.txt and admin1CodesASCII.txt)."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from babel import Locale

from pacefolk.core.schemas import Coordinates

COLUMN_COUNT = 19
POPULATED_PLACE_CLASS = "P"
# Districts and historical, abandoned and destroyed places.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLQ", "PPLW"}
COUNTRY_NAMES = Locale("en").territories


class GeoNamesFormatError(Exception):
    pass


class TownRecord(NamedTuple):
    id: int
    name: str
    region: str | None
    country: str
    population: int
    time_zone: str
    lat: float
    lng: float
    alternate_names: list[str]


def parse_region_names(lines: Iterable[str]) -> dict[str, str]:
    """Map 'country.admin1' codes to region names."""
    rows = (line.rstrip("\n").split("\t") for line in lines)
    return {row[0]: row[1] for row in rows if len(row) > 1}


def parse_town(line: str, region_names: dict[str, str]) -> TownRecord | None:
    """Return the town on line, or None for another kind of feature."""
    columns = line.rstrip("\n").split("\t")
    if len(columns) != COLUMN_COUNT:
        raise ValueError(f"expected {COLUMN_COUNT} tab-separated columns, found {len(columns)}")
    geoname_id, name, ascii_name, alternate_names, lat, lng = columns[:6]
    feature_class, feature_code, country_code, _, region_code = columns[6:11]
    population, _, _, time_zone = columns[14:18]
    if feature_class != POPULATED_PLACE_CLASS or feature_code in EXCLUDED_FEATURE_CODES:
        return None
    if not time_zone:
        return None
    coordinates = Coordinates(lat=float(lat), lng=float(lng))
    return TownRecord(
        id=int(geoname_id),
        name=name,
        region=region_names.get(f"{country_code}.{region_code}"),
        country=COUNTRY_NAMES.get(country_code, country_code),
        population=int(population),
        time_zone=ZoneInfo(time_zone).key,
        lat=coordinates.lat,
        lng=coordinates.lng,
        alternate_names=[ascii_name, *alternate_names.split(",")],
    )


def parse_towns(lines: Iterable[str], region_names: dict[str, str]) -> Iterator[TownRecord]:
    for line_number, line in enumerate(lines, start=1):
        try:
            town = parse_town(line, region_names) if line.strip() else None
        except (ValueError, ZoneInfoNotFoundError) as error:
            raise GeoNamesFormatError(f"line {line_number}: {error}") from error
        if town is not None:
            yield town
