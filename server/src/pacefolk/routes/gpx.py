"""The GPX export. It is generated from the saved points, so it has no times or sensor data."""

import asyncio
import re
from uuid import UUID
from xml.etree.ElementTree import Element, SubElement, tostring

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.routes.models import RouteTrack
from pacefolk.routes.quota import get_readable_route
from pacefolk.users.models import User

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
NON_XML_CHARACTER = re.compile(r"[\x00-\x1f\ufffe\uffff]")


def build_gpx(name: str, track: RouteTrack) -> bytes:
    root = Element("gpx", xmlns=GPX_NAMESPACE, version="1.1", creator="Pacefolk")
    track_element = SubElement(root, "trk")
    SubElement(track_element, "name").text = NON_XML_CHARACTER.sub(" ", name)
    segment = SubElement(track_element, "trkseg")
    for index, (lat, lng) in enumerate(zip(track.lats, track.lngs, strict=True)):
        point = SubElement(segment, "trkpt", lat=f"{lat:.7f}", lon=f"{lng:.7f}")
        if track.elevations_m is not None:
            SubElement(point, "ele").text = f"{track.elevations_m[index]:.2f}"
    document: bytes = tostring(root, encoding="utf-8", xml_declaration=True)
    return document


async def export_gpx(session: AsyncSession, viewer: User, route_id: UUID) -> bytes:
    route, _ = await get_readable_route(session, viewer, route_id)
    track = await session.get_one(RouteTrack, route.id)
    return await asyncio.to_thread(build_gpx, route.name, track)
