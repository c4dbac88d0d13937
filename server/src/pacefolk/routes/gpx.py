"""The GPX export. It is generated from the saved points, so it has no times or sensor data."""

import asyncio
import re
from itertools import repeat
from uuid import UUID
from xml.sax.saxutils import escape

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.routes.models import RouteTrack
from pacefolk.routes.quota import get_readable_route
from pacefolk.users.models import User

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
NON_XML_CHARACTER = re.compile(r"[\x00-\x1f\ufffe\uffff]")


def format_track_point(lat: float, lng: float, elevation_m: float | None) -> str:
    elevation = "" if elevation_m is None else f"<ele>{elevation_m:.2f}</ele>"
    return f'<trkpt lat="{lat:.7f}" lon="{lng:.7f}">{elevation}</trkpt>'


def build_gpx(name: str, track: RouteTrack) -> bytes:
    elevations_m = track.elevations_m or repeat(None)
    points = "".join(map(format_track_point, track.lats, track.lngs, elevations_m))
    escaped_name = escape(NON_XML_CHARACTER.sub(" ", name))
    return (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        f'<gpx xmlns="{GPX_NAMESPACE}" version="1.1" creator="Pacefolk">'
        f"<trk><name>{escaped_name}</name><trkseg>{points}</trkseg></trk></gpx>"
    ).encode()


async def export_gpx(session: AsyncSession, viewer: User, route_id: UUID) -> bytes:
    route, _ = await get_readable_route(session, viewer, route_id)
    track = await session.get_one(RouteTrack, route.id)
    return await asyncio.to_thread(build_gpx, route.name, track)
