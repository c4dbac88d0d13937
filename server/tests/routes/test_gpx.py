from xml.etree.ElementTree import fromstring

import pytest

from tests.factories.routes import build_points, create_route
from tests.factories.users import build_auth_headers, create_user


async def download_new_route(client, database, **overrides):
    owner = await create_user(database)
    route = await create_route(database, owner=owner, **overrides)
    headers = await build_auth_headers(database, owner)
    return fromstring((await client.get(f"/routes/{route.id}/gpx", headers=headers)).content)


async def test_gpx_has_every_saved_point(client, database):
    points = build_points()

    root = await download_new_route(client, database, points=points)

    lats = [float(element.get("lat")) for element in root.iterfind(".//{*}trkpt")]
    assert lats == pytest.approx([point["lat"] for point in points], abs=1e-7)


async def test_gpx_has_only_the_name_positions_and_elevations(client, database):
    root = await download_new_route(client, database)

    local_names = {element.tag.split("}")[1] for element in root.iter()}
    assert local_names == {"gpx", "trk", "name", "trkseg", "trkpt", "ele"}


async def test_gpx_of_a_route_without_elevation_has_no_ele(client, database):
    root = await download_new_route(client, database, points=build_points(gain_m=None))

    assert root.find(".//{*}ele") is None


async def test_gpx_stays_well_formed_with_markup_in_the_name(client, database):
    root = await download_new_route(client, database, name="Sjö <b> &\x07skog")

    assert root.findtext(".//{*}name") == "Sjö <b> & skog"
