from datetime import timedelta

from sqlalchemy import delete

from pacefolk.accounts.models import AccountSession, AttemptCounter
from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import PeriodicTask, TaskContext


async def delete_expired_credentials(context: TaskContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(delete(AccountSession).where(AccountSession.expires_at <= now))
        await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))


PERIODIC_TASKS = [PeriodicTask(delete_expired_credentials, timedelta(hours=1))]
