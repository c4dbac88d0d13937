"""Users' text stays text. Mail subjects and GPX names are tested with their features."""

import pytest
from icalendar import Calendar

from tests.factories.groups import create_group
from tests.factories.runs import create_run
from tests.factories.users import create_auth_headers, create_user
from tests.responses import get_error


async def fetch_calendar_file(client, database, **run_overrides):
    run = await create_run(database, **run_overrides)
    headers = await create_auth_headers(database)
    return (await client.get(f"/runs/{run.id}/calendar-file", headers=headers)).json()


@pytest.mark.parametrize("line_break", ["\r", "\n", "\r\n"])
async def test_line_break_in_a_title_adds_no_calendar_property(client, database, line_break):
    file = await fetch_calendar_file(client, database, title=f"Run{line_break}ATTENDEE:someone")

    assert not [line for line in file["content"].splitlines() if line.startswith("ATTENDEE")]


async def test_backslash_in_a_title_is_preserved_in_the_calendar(client, database):
    title = r"Out\back \n loop"

    file = await fetch_calendar_file(client, database, title=title)

    assert Calendar.from_ical(file["content"]).walk("VEVENT")[0]["summary"] == title


async def test_calendar_file_name_omits_the_title(client, database):
    file = await fetch_calendar_file(client, database, title="../../notes")

    assert "notes" not in file["fileName"]


async def test_upload_file_name_is_not_used(client, database):
    headers = await create_auth_headers(database)
    files = {"file": ("../../notes.gpx", b"<gpx/>")}
    upload = await client.post("/media", headers=headers, data={"kind": "track"}, files=files)

    response = await client.get(f"/media/tracks/{upload.json()['id']}", headers=headers)

    assert "notes" not in response.headers["Content-Disposition"]


async def test_email_with_a_header_line_is_refused(client):
    body = {"email": "maja@example.com\r\nBcc: oskar@example.com", "purpose": "sign_in"}

    assert get_error(await client.post("/codes", json=body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "query", ["7%0", "_", "\\", "7\N{FULLWIDTH PERCENT SIGN}0", "\N{SET MINUS}"]
)
async def test_pattern_character_in_a_search_is_text(client, database, query):
    await create_group(database, admin=await create_user(database), name="Zone 2 at 70%")
    headers = await create_auth_headers(database)

    response = await client.get("/name-search", params={"query": query}, headers=headers)

    assert response.json()["groups"] == []
