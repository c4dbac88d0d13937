"""Limits credential attempts.

An attempt is counted before the credential is checked, so concurrent guesses cannot exceed the
limit, and in its own transaction, so the request's rollback does not undo it.
"""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.models import AttemptCounter
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import RateLimitedError

ATTEMPT_WINDOW = timedelta(minutes=15)


def hash_attempt_key(key: str) -> str:
    return sha256(key.encode()).hexdigest()


async def record_attempt(session_factory: SessionFactory, key: str, max_attempt_count: int) -> None:
    """Count an attempt for key, and raise RateLimitedError above max_attempt_count.

    Call it while the request holds no connection: waiting for a second one can exhaust the pool.
    """
    now = get_current_time()
    window_end = now + ATTEMPT_WINDOW
    is_expired = AttemptCounter.expires_at <= now
    statement = (
        insert(AttemptCounter)
        .values(key_hash=hash_attempt_key(key), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count)
    )
    async with session_factory.begin() as session:
        attempt_count = (await session.execute(statement)).scalar_one()
    if attempt_count > max_attempt_count:
        raise RateLimitedError(
            f"attempt_count={attempt_count} exceeds {max_attempt_count} in {ATTEMPT_WINDOW}",
            ErrorCode.TOO_MANY_ATTEMPTS,
        )


async def reset_attempts(session: AsyncSession, key: str) -> None:
    await session.execute(
        delete(AttemptCounter).where(AttemptCounter.key_hash == hash_attempt_key(key))
    )
