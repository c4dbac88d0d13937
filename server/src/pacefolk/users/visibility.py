"""Which users, and whose content, a viewer can see."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pacefolk.core.errors import NotFoundError
from pacefolk.safety.models import Block
from pacefolk.users.models import User

SuspendedUser = aliased(User, name="suspended_users")


def is_visible_user(
    viewer: User, user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Test that user_id is neither suspended nor in a block with viewer, in either direction.

    A NULL user_id (a deleted author) is visible.
    """
    hidden_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer.id),
        select(Block.blocker_id).where(Block.blocked_id == viewer.id),
        select(SuspendedUser.id).where(SuspendedUser.suspended_at.is_not(None)),
    )
    return or_(user_id.is_(None), user_id.not_in(hidden_user_ids))


def select_visible_users(viewer: User) -> Select[User]:
    return select(User).where(is_visible_user(viewer, User.id))


async def get_visible_user(session: AsyncSession, viewer: User, user_id: UUID) -> User:
    user = await session.scalar(select_visible_users(viewer).where(User.id == user_id))
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return user
