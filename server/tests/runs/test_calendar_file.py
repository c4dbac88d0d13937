from datetime import timedelta

from icalendar import Calendar


async def fetch_event(api, user, run):
    response = await api.send_request(user, "GET", f"/runs/{run.id}/calendar-file")
    [event] = Calendar.from_ical(response.json()["content"]).walk("VEVENT")
    return event


async def test_event_starts_at_the_instant_of_the_run(api, organiser):
    run = await api.plan_run(organiser)

    assert (await fetch_event(api, organiser, run)).start == run.starts_at


async def test_event_duration_follows_from_distance_and_pace(api, organiser):
    run = await api.plan_run(organiser, distanceM=8000, paceSecPerKm=360)

    assert (await fetch_event(api, organiser, run)).duration == timedelta(minutes=48)


async def test_event_preserves_text_with_icalendar_syntax(api, organiser):
    description = "Fika; buns, tea\nEND:VEVENT"
    run = await api.plan_run(organiser, description=description)

    assert (await fetch_event(api, organiser, run))["description"] == description


async def test_event_of_a_cancelled_run_is_cancelled(api, organiser):
    run = await api.plan_run(organiser)
    await api.cancel_run(organiser, run)

    assert (await fetch_event(api, organiser, run))["status"] == "CANCELLED"
