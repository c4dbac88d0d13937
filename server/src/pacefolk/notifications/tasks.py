from datetime import timedelta

from sqlalchemy import delete

from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import PeriodicTask, TaskContext
from pacefolk.mail.delivery import delete_expired_mail, send_due_mail
from pacefolk.notifications.message_push import send_pending_message_pushes
from pacefolk.notifications.models import Notification
from pacefolk.notifications.push import send_pending_pushes
from pacefolk.notifications.reminders import create_run_reminders

RETENTION_PERIOD = timedelta(days=90)


async def delete_old_notifications(context: TaskContext) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    async with context.session_factory.begin() as session:
        await session.execute(delete(Notification).where(Notification.created_at < cutoff))


PERIODIC_TASKS = [
    PeriodicTask(send_due_mail, timedelta(seconds=2)),
    PeriodicTask(send_pending_pushes, timedelta(seconds=5)),
    PeriodicTask(send_pending_message_pushes, timedelta(seconds=5)),
    PeriodicTask(create_run_reminders, timedelta(minutes=1)),
    PeriodicTask(delete_expired_mail, timedelta(minutes=5)),
    PeriodicTask(delete_old_notifications, timedelta(hours=1)),
]
