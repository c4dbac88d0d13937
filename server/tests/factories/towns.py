from itertools import count
from math import degrees

from pacefolk.core.geography import EARTH_RADIUS_M
from pacefolk.towns.models import Town

GOTHENBURG = {"id": 2711537, "name": "Göteborg", "lat": 57.70716, "lng": 11.96679}
town_ids = count(1)


def build_point_north(distance_km):
    """Return the lat and lng of the point distance_km north of Göteborg."""
    lat = GOTHENBURG["lat"] + degrees(distance_km * 1000 / EARTH_RADIUS_M)
    return {"lat": lat, "lng": GOTHENBURG["lng"]}


async def create_town(database, **overrides):
    defaults = {
        "id": next(town_ids),
        "name": "Kungälv",
        "region": "Västra Götaland",
        "country": "Sweden",
        "population": 20_000,
        "time_zone": "Europe/Stockholm",
        **build_point_north(18),
    }
    return await database.add(Town(**defaults | overrides))
