"""The kinds that a user has turned off."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import InvalidRequestError
from pacefolk.notifications.kinds import OPTIONAL_KINDS
from pacefolk.notifications.models import NotificationKind, NotificationOptOut
from pacefolk.notifications.schemas import NotificationPreferences
from pacefolk.users.models import User


async def get_preferences(session: AsyncSession, viewer: User) -> NotificationPreferences:
    kinds = await session.scalars(
        select(NotificationOptOut.kind).where(NotificationOptOut.user_id == viewer.id)
    )
    return NotificationPreferences(disabled_kinds=sorted(kinds))


async def set_preference(
    session: AsyncSession, viewer: User, kind: NotificationKind, is_enabled: bool
) -> None:
    if kind not in OPTIONAL_KINDS:
        raise InvalidRequestError(f"kind={kind} is always delivered")
    if is_enabled:
        await session.execute(delete(NotificationOptOut).filter_by(user_id=viewer.id, kind=kind))
    else:
        await session.execute(
            insert(NotificationOptOut).values(user_id=viewer.id, kind=kind).on_conflict_do_nothing()
        )
