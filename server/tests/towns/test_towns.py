import pytest
from sqlalchemy import select

from pacefolk.towns.geonames import GeoNamesFormatError, parse_towns
from pacefolk.towns.importer import import_towns
from pacefolk.towns.models import Town
from tests.factories.users import create_auth_headers


def build_line(town_id, name, point, country, population, zone, alternate_names="", code="PPL"):
    identity = [town_id, name, name, alternate_names, *point, "P", code, country, "", "01"]
    return "\t".join(map(str, [*identity, "", "", "", population, "", "", zone, "2020-01-01"]))


DUMP_LINES = [
    build_line(2711537, "Göteborg", (57.707, 11.967), "SE", 570_000, "CET", "Gothenburg"),
    build_line(9001, "Gothenburg", (40.93, -100.16), "US", 3_500, "America/Chicago"),
    build_line(9002, "Paris", (48.8534, 2.3488), "FR", 2_100_000, "Europe/Paris"),
    build_line(9003, "Neuilly-sur-Seine", (48.8846, 2.2697), "FR", 61_000, "Europe/Paris"),
    build_line(9004, "Paris", (33.66, -95.56), "US", 25_000, "America/Chicago"),
    build_line(9005, "Majorna", (57.69, 11.92), "SE", 30_000, "CET", code="PPLX"),
]


async def import_lines(database, lines):
    async with database.session_factory.begin() as session:
        return await import_towns(session, parse_towns(lines, {"SE.01": "Västra Götaland"}))


@pytest.fixture
async def search_towns(client, database):
    await import_lines(database, DUMP_LINES)
    headers = await create_auth_headers(database)

    async def send_request(query):
        return (await client.get("/towns", params={"query": query}, headers=headers)).json()

    return send_request


@pytest.mark.parametrize("query", ["Göteborg", " GOTEB ", "Gothenburg", "Götebrog", "Go\u0308te"])
async def test_search_ranks_gothenburg_first(search_towns, query):
    town = (await search_towns(query))[0]

    assert (town["name"], town["region"], town["country"]) == (
        "Göteborg",
        "Västra Götaland",
        "Sweden",
    )


async def test_search_ranks_the_country_after_a_comma_first(search_towns):
    assert (await search_towns("paris, united"))[0]["country"] == "United States"


async def test_search_treats_percent_as_text(search_towns):
    assert await search_towns("%") == []


async def test_search_without_a_name_before_the_comma_matches_nothing(search_towns):
    assert await search_towns(", Sweden") == []


async def test_import_excludes_districts(search_towns):
    assert await search_towns("Majorna") == []


async def test_nearest_town_prefers_the_city_to_a_nearer_suburb(client, database):
    await import_lines(database, DUMP_LINES)
    eiffel_tower = {"lat": 48.8584, "lng": 2.2945}

    response = await client.post(
        "/towns/nearest", json=eiffel_tower, headers=await create_auth_headers(database)
    )

    assert (response.json()["name"], response.json()["timeZone"]) == ("Paris", "Europe/Paris")


async def test_repeated_import_adds_no_towns(database):
    await import_lines(database, DUMP_LINES)

    await import_lines(database, DUMP_LINES)

    assert len(await database.fetch_all(select(Town))) == 5


async def test_import_with_a_malformed_line_changes_nothing(database):
    with pytest.raises(GeoNamesFormatError, match="line 7: expected 19"):
        await import_lines(database, [*DUMP_LINES, "name,lat,lng"])

    assert await database.fetch_all(select(Town.name)) == ["Göteborg"]
