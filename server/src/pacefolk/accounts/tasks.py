from datetime import timedelta

from sqlalchemy import delete

from pacefolk.accounts.models import (
    AccountSession,
    AttemptCounter,
    UsedIdentityToken,
    VerificationCode,
)
from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import PeriodicTask, TaskContext


async def delete_expired_credentials(context: TaskContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        for model in (AccountSession, AttemptCounter, UsedIdentityToken, VerificationCode):
            await session.execute(delete(model).where(model.expires_at <= now))


PERIODIC_TASKS = [PeriodicTask(delete_expired_credentials, timedelta(hours=1))]
