"""Reads the walkable ways from an OpenStreetMap export in GeoJSON."""

from collections.abc import Iterator, Mapping
from typing import IO, Any

import ijson
from shapely import LineString

from pacefolk.geodata.mercator import MAX_LATITUDE, project_point

WALKABLE_HIGHWAYS = {
    "bridleway",
    "cycleway",
    "footway",
    "living_street",
    "path",
    "pedestrian",
    "platform",
    "primary",
    "primary_link",
    "residential",
    "road",
    "secondary",
    "secondary_link",
    "service",
    "steps",
    "tertiary",
    "tertiary_link",
    "track",
    "unclassified",
}
TRUNK_HIGHWAYS = {"trunk", "trunk_link"}
SIDEWALK_VALUES = {"both", "left", "right", "yes"}
ALLOWED_ACCESS_VALUES = {"designated", "official", "permissive", "yes"}
DENIED_ACCESS_VALUES = {"customers", "military", "no", "permit", "private", "use_sidepath"}

Positions = list[list[float]]


class OsmFormatError(ValueError):
    """The input is not a GeoJSON FeatureCollection with at least one walkable way."""


def is_walkable(tags: Mapping[str, str]) -> bool:
    # The foot tag overrides the general access tag.
    if tags.get("foot", tags.get("access")) in DENIED_ACCESS_VALUES:
        return False
    if tags.get("motorroad") == "yes":
        return False
    if tags.get("highway") in TRUNK_HIGHWAYS:
        # A one-way trunk road is a dual carriageway or its ramp.
        return (
            tags.get("oneway", "no") == "no"
            or tags.get("foot") in ALLOWED_ACCESS_VALUES
            or tags.get("sidewalk") in SIDEWALK_VALUES
        )
    return tags.get("highway") in WALKABLE_HIGHWAYS


def list_walkable_lines(feature: Mapping[str, Any]) -> list[Positions]:
    """Return a walkable way's line, or the rings of a walkable area such as a square."""
    tags = feature["properties"] or {}
    if not is_walkable(tags):
        return []
    # osmium exports a closed way without area=yes twice, as a line and as a polygon.
    is_area = tags.get("area") == "yes"
    coordinates = feature["geometry"]["coordinates"]
    match feature["geometry"]["type"]:
        case "LineString":
            return [coordinates]
        case "Polygon" if is_area:
            return list(coordinates)
        case "MultiPolygon" if is_area:
            return [ring for polygon in coordinates for ring in polygon]
        case _:
            return []


def project_line(positions: Positions) -> LineString:
    if len(positions) < 2:
        raise ValueError(f"line has {len(positions)} positions; expected at least 2")
    for lng, lat, *_ in positions:
        if abs(lat) > MAX_LATITUDE or abs(lng) > 180:
            raise ValueError(f"position lat={lat}, lng={lng} is out of range")
    return LineString([project_point(lat, lng) for lng, lat, *_ in positions])


def parse_walkable_ways(geojson_file: IO[bytes]) -> Iterator[LineString]:
    """Yield each walkable way in Web Mercator coordinates, holding one feature in memory."""
    try:
        for index, feature in enumerate(ijson.items(geojson_file, "features.item", use_float=True)):
            try:
                yield from map(project_line, list_walkable_lines(feature))
            except (AttributeError, KeyError, TypeError, ValueError) as error:
                raise OsmFormatError(f"features[{index}] is invalid: {error!r}") from error
    except (ijson.JSONError, UnicodeDecodeError) as error:
        raise OsmFormatError("input is not one complete JSON document") from error
