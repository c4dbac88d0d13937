"""Notifications for the test logins, about the demo's runs and groups."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group
from pacefolk.notifications.models import Notification
from pacefolk.notifications.models import NotificationKind as Kind
from pacefolk.notifications.texts import format_meeting_point
from pacefolk.runs.models import Participation, Run
from pacefolk.runs.visibility import is_upcoming_run

UNREAD_AGE_HOURS = 6


class DemoNotification(NamedTuple):
    recipient_key: str
    age_hours: float
    kind: Kind
    actor_key: str | None
    # A group's key, or an index into the recipient's upcoming runs.
    subject: str | int


DEMO_NOTIFICATIONS = [
    DemoNotification("maja", 0.3, Kind.RUN_COMMENT, "anais", 0),
    DemoNotification("maja", 2, Kind.WAITLIST_PROMOTED, None, 1),
    DemoNotification("maja", 5, Kind.RUN_CHANGED, None, 2),
    DemoNotification("maja", 31, Kind.RUN_COMMENT, "lars", 1),
    DemoNotification("maja", 50, Kind.MEMBERSHIP_REJECTED, None, "track"),
    DemoNotification("maja", 220, Kind.MEMBERSHIP_APPROVED, None, "riverside"),
    DemoNotification("oskar", 2, Kind.MEMBERSHIP_REQUESTED, "ines", "skatas"),
    DemoNotification("oskar", 4, Kind.RUN_COMMENT, "nadia", 0),
    DemoNotification("oskar", 26, Kind.MEMBERSHIP_REQUESTED, "karim", "skatas"),
    DemoNotification("oskar", 75, Kind.MEMBERSHIP_REQUESTED, "lou", "skatas"),
    DemoNotification("elin", 1, Kind.RUN_COMMENT, "tomas", 0),
    DemoNotification("elin", 30, Kind.WAITLIST_PROMOTED, None, 1),
    DemoNotification("elin", 120, Kind.MEMBERSHIP_APPROVED, None, "track"),
    DemoNotification("greta", 3, Kind.RUN_COMMENT, "sigrid", 0),
    DemoNotification("greta", 300, Kind.ADMIN_GRANTED, None, "poles"),
]


async def add_notification(session: AsyncSession, demo: DemoNotification) -> None:
    created_at = get_current_time() - timedelta(hours=demo.age_hours)
    notification = Notification(
        recipient_id=build_demo_id(demo.recipient_key),
        kind=demo.kind,
        actor_id=build_demo_id(demo.actor_key) if demo.actor_key else None,
        created_at=created_at,
        read_at=None if demo.age_hours < UNREAD_AGE_HOURS else created_at,
    )
    if isinstance(demo.subject, str):
        group = await session.get_one(Group, build_demo_id(f"group:{demo.subject}"))
        notification.group_id, notification.subject_name = group.id, group.name
    else:
        run = await session.scalar(
            select(Run)
            .join(Participation, Participation.run_id == Run.id)
            .where(Participation.user_id == notification.recipient_id, is_upcoming_run())
            .order_by(Run.starts_at)
            .offset(demo.subject)
            .limit(1)
        )
        if run is None:
            return
        notification.run_id, notification.subject_name = run.id, run.title
        notification.run_starts_at, notification.run_time_zone = run.starts_at, run.time_zone
        if demo.kind == Kind.RUN_CHANGED:
            notification.detail = format_meeting_point(run)
    session.add(notification)


async def load_notifications(session: AsyncSession) -> None:
    for demo in DEMO_NOTIFICATIONS:
        await add_notification(session, demo)
