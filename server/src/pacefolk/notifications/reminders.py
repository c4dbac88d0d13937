"""One reminder for each participant and start time of a run that starts soon."""

from datetime import time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Time, and_, cast, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import TaskContext
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.notifications.service import accepts_kind, create_notifications
from pacefolk.notifications.texts import format_meeting_point
from pacefolk.runs.models import Participation, Run
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.users.models import User

LEAD_TIME = timedelta(hours=2)
# A run that starts before EARLY_START_LIMIT is announced at 20:00 local time on the previous day,
# so that the reminder wakes nobody.
EARLY_START_LIMIT = time(9, 0)
EVENING_TO_MIDNIGHT = timedelta(hours=4)
# Bounds the index scan: 20:00 to 09:00, plus an hour for a clock change.
MAX_LEAD_TIME = timedelta(hours=14)


def is_reminder_due() -> ColumnElement[bool]:
    now = get_current_time()
    previous_evening = func.date_trunc("day", Run.local_starts_at) - EVENING_TO_MIDNIGHT
    return and_(
        is_upcoming_run(),
        Run.removed_at.is_(None),
        Run.starts_at <= now + MAX_LEAD_TIME,
        or_(
            Run.starts_at <= now + LEAD_TIME,
            and_(
                cast(Run.local_starts_at, Time) < EARLY_START_LIMIT,
                func.timezone(Run.time_zone, previous_evening) <= now,
            ),
        ),
    )


def select_unreminded_user_ids() -> Select[UUID]:
    """Select from the participations of Run, which the caller joins or correlates."""
    is_reminded = (
        exists()
        .where(
            Notification.kind == NotificationKind.RUN_REMINDER,
            Notification.run_id == Participation.run_id,
            Notification.recipient_id == Participation.user_id,
            Notification.run_starts_at == Run.starts_at,
        )
        .correlate_except(Notification)
    )
    return (
        select(Participation.user_id)
        .join(User, User.id == Participation.user_id)
        .where(~is_reminded, accepts_kind(NotificationKind.RUN_REMINDER))
    )


async def remind_participants(session: AsyncSession, run_id: UUID) -> None:
    # The row lock excludes a concurrent cancellation and a second worker.
    run = await session.scalar(
        select(Run)
        .where(Run.id == run_id, is_reminder_due())
        .with_for_update(key_share=True, skip_locked=True)
    )
    if run is None:
        return
    user_ids = await session.scalars(
        select_unreminded_user_ids()
        .join(Run, Run.id == Participation.run_id)
        .where(Run.id == run_id)
    )
    await create_notifications(
        session,
        NotificationKind.RUN_REMINDER,
        user_ids,
        run=run,
        detail=format_meeting_point(run),
    )


async def create_run_reminders(context: TaskContext) -> None:
    has_unreminded_user = (
        select_unreminded_user_ids().where(Participation.run_id == Run.id).exists()
    )
    async with context.session_factory() as session:
        run_ids = await session.scalars(
            select(Run.id).where(is_reminder_due(), has_unreminded_user)
        )
    for run_id in run_ids:
        async with context.session_factory.begin() as session:
            await remind_participants(session, run_id)
