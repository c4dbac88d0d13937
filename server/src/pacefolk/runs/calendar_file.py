"""Exports a run as an iCalendar (RFC 5545) file."""

from datetime import timedelta

from icalendar import Calendar, Event

from pacefolk.core.clock import get_current_time
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.schemas import CalendarFile

DEFAULT_DURATION = timedelta(hours=1)


def estimate_duration(run: Run) -> timedelta:
    if run.distance_m is None or run.pace_sec_per_km is None:
        return DEFAULT_DURATION
    return timedelta(minutes=max(1, round(run.distance_m / 1000 * run.pace_sec_per_km / 60)))


def build_calendar_file(run: Run) -> CalendarFile:
    """The UID is constant, so importing the file of a changed run updates the calendar's event."""
    event = Event()
    event.add("uid", f"{run.id}@pacefolk.app")
    event.add("dtstamp", get_current_time())
    event.add("dtstart", run.starts_at)
    event.add("dtend", run.starts_at + estimate_duration(run))
    event.add("summary", run.title)
    event.add("description", run.description)
    event.add("location", f"{run.meeting_label}, {run.town_name}")
    event.add("geo", (run.lat, run.lng))
    event.add("url", f"pacefolk://runs/{run.id}")
    event.add("status", "CANCELLED" if run.status == RunStatus.CANCELLED else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Pacefolk//Runs//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return CalendarFile(
        file_name=f"run-{run.local_starts_at.date()}.ics", content=calendar.to_ical().decode()
    )
