"""Makes a creation request safe to retry: its key determines the id of the new row.

A retry returns that row, and the app then updates it if the form has changed. Posts and routes
have no update operation for all their values, so their retries store the new values.
"""

from typing import Annotated
from uuid import UUID, uuid4, uuid5

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.schemas import ApiModel

IdempotencyKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{8,64}$", max_length=64)]


class IdempotentCreation(ApiModel):
    # exclude=True keeps the key out of model_dump(), which supplies the column values.
    idempotency_key: IdempotencyKey | None = Field(default=None, exclude=True)
    """Requests of one user with the same key create one resource."""


async def lock_new_id(session: AsyncSession, user_id: UUID, idempotency_key: str | None) -> UUID:
    """Return the id that idempotency_key maps to, and serialize the requests that use it.

    The id is random if idempotency_key is None.
    """
    if idempotency_key is None:
        return uuid4()
    new_id = uuid5(user_id, idempotency_key)
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(new_id)))))
    return new_id
