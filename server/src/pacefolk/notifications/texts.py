"""The words of a notification, shared by the list, push messages and mail."""

from typing import NamedTuple
from zoneinfo import ZoneInfo

from pacefolk.notifications.models import Notification
from pacefolk.notifications.models import NotificationKind as Kind
from pacefolk.runs.models import Run


class NotificationText(NamedTuple):
    title: str
    body: str


# The (title, body) of each kind. The notification's detail follows the body on its own line.
TEMPLATES = {
    Kind.RUN_CANCELLED: ("{subject} is cancelled", "It was planned for {start}."),
    Kind.RUN_CHANGED: ("{subject} has changed", "It starts on {start}."),
    Kind.RUN_REMINDER: ("{subject} is coming up", "It starts on {start}."),
    Kind.RUN_JOINED: ("{actor} joined your run", "{subject}\n{start}"),
    Kind.RUN_COMMENT: ("{actor} left a comment", "{subject}\n{start}"),
    Kind.WAITLIST_PROMOTED: ("You have a place on {subject}", "You’re now going on {start}."),
    Kind.REMOVED_FROM_RUN: (
        "You’re no longer on {subject}",
        "You were removed from the run on {start}.",
    ),
    Kind.ORGANISER_ASSIGNED: ("You now organise {subject}", "It starts on {start}."),
    Kind.ORGANISER_REPLACED: (
        "You no longer organise {subject}",
        "Another admin has taken over the run on {start}.",
    ),
    Kind.GROUP_RUN_PLANNED: ("New run in your group", "{subject}\n{start}"),
    Kind.MEMBERSHIP_REQUESTED: ("{actor} asks to join", "{subject}"),
    Kind.MEMBERSHIP_APPROVED: ("Welcome to {subject}", "You can now see and join all its runs."),
    Kind.MEMBERSHIP_REJECTED: (
        "{subject} declined your request",
        "You can still join its public runs.",
    ),
    Kind.REMOVED_FROM_GROUP: (
        "You’re no longer in {subject}",
        "An admin removed you from the group.",
    ),
    Kind.ADMIN_GRANTED: (
        "You’re now an admin of {subject}",
        "You can approve members and plan its runs.",
    ),
    Kind.GROUP_DELETED: ("{subject} has closed", "The group and its upcoming runs are gone."),
    Kind.NEW_FOLLOWER: ("{actor} now follows you", "Your posts and runs appear in their feed."),
    Kind.MANAGER_ADDED: (
        "You now manage {subject}",
        "You can edit its profile and events, or step down under Managers.",
    ),
    Kind.VERIFICATION_APPROVED: ("{subject} is verified", "You can publish races free of charge."),
    Kind.VERIFICATION_REJECTED: ("{subject} wasn’t verified", "A moderator declined the request."),
    Kind.CONTENT_REMOVED: (
        "Something you shared was removed",
        "A moderator reviewed it after a report.",
    ),
}


def format_meeting_point(run: Run) -> str:
    return f"Meet at {run.meeting_label}."


def format_run_start(notification: Notification) -> str:
    """Return the run's start in its own time zone, as in 'Tue 12 Jan at 18:30', or ''."""
    if notification.run_starts_at is None or notification.run_time_zone is None:
        return ""
    start = notification.run_starts_at.astimezone(ZoneInfo(notification.run_time_zone))
    return f"{start:%a} {start.day} {start:%b at %H:%M}"


def build_text(notification: Notification, actor_name: str = "") -> NotificationText:
    title, body = (
        template.format(
            actor=actor_name,
            subject=notification.subject_name,
            start=format_run_start(notification),
        )
        for template in TEMPLATES[notification.kind]
    )
    return NotificationText(
        title, f"{body}\n{notification.detail}" if notification.detail else body
    )
