"""Blocking and unblocking. is_visible_user applies a block to every read."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import InvalidRequestError, NotFoundError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.follows.service import delete_follow
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.locks import lock_runs
from pacefolk.runs.roster import is_participant, withdraw_users
from pacefolk.runs.visibility import is_open_run
from pacefolk.safety.models import Block
from pacefolk.safety.schemas import BlockedUser, BlockedUserPage
from pacefolk.safety.withdrawal import is_personal_run_of
from pacefolk.users.models import User
from pacefolk.users.schemas import UserReference

BLOCK_KEYSET = Keyset(
    (Block.created_at, Block.blocked_id),
    TypeAdapter(tuple[AwareDatetime, UUID]),
    is_descending=True,
)


async def end_mutual_participations(session: AsyncSession, blocker: User, blocked: User) -> None:
    """Withdraw each user from the other's open personal runs and their waitlists.

    It locks every such run, so a concurrent join either commits first or sees the block.
    """
    is_affected = and_(is_personal_run_of(blocker.id, blocked.id), is_open_run())
    for run in await lock_runs(session, is_affected):
        if run.organiser_id == blocked.id:
            await withdraw_users(session, run, [blocker.id])
            continue
        # Without a notice, the blocked user would still come to the meeting point.
        if await is_participant(session, run, blocked.id):
            await create_notifications(
                session, NotificationKind.REMOVED_FROM_RUN, [blocked.id], run=run
            )
        await withdraw_users(session, run, [blocked.id])


async def block_user(session: AsyncSession, viewer: User, user_id: UUID) -> None:
    """Block user_id, even if they have blocked viewer first. Idempotent."""
    if user_id == viewer.id:
        raise InvalidRequestError(f"user_id={user_id} is the viewer")
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    await session.execute(
        insert(Block).values(blocker_id=viewer.id, blocked_id=user.id).on_conflict_do_nothing()
    )
    await end_mutual_participations(session, viewer, user)
    await delete_follow(session, viewer, user)
    await delete_follow(session, user, viewer)


async def unblock_user(session: AsyncSession, viewer: User, user_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == user_id)
    )


async def list_blocked_users(
    session: AsyncSession, viewer: User, page: PageRequest
) -> BlockedUserPage:
    statement = (
        select(User, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == viewer.id)
    )
    rows, next_cursor = await fetch_page(session, statement, BLOCK_KEYSET, page)
    items = [
        BlockedUser(**dict(UserReference.model_validate(user)), blocked_at=blocked_at)
        for user, blocked_at in rows
    ]
    return BlockedUserPage(items=items, next_cursor=next_cursor)
