"""Lists, adds and removes an organisation's managers. Only a manager may do so."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.core.prepared_statements import force_custom_plans
from pacefolk.core.text_search import contains_text
from pacefolk.follows.models import Follow
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.organisations.models import OrganisationManager
from pacefolk.organisations.permissions import (
    get_managed_organisation,
    is_manager,
    lock_managed_organisation,
)
from pacefolk.organisations.schemas import ManagerPage
from pacefolk.organisations.succession import find_successor_id, replace_manager
from pacefolk.users.models import User
from pacefolk.users.visibility import get_visible_user, select_visible_users

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])
APPOINTMENT_KEYSET = Keyset((OrganisationManager.created_at, User.id), CURSOR_ADAPTER)
FOLLOW_KEYSET = Keyset((Follow.created_at, Follow.id), CURSOR_ADAPTER)


async def fetch_user_page(
    session: AsyncSession, statement: Select[User], keyset: Keyset, page: PageRequest
) -> ManagerPage:
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    return ManagerPage(items=[user for (user,) in rows], next_cursor=next_cursor)


async def list_managers(
    session: AsyncSession, viewer: User, organisation_id: UUID, page: PageRequest
) -> ManagerPage:
    """Ignore blocks: a manager could otherwise avoid removal by blocking the others."""
    await get_managed_organisation(session, viewer, organisation_id)
    statement = select(User).join(OrganisationManager).filter_by(organisation_id=organisation_id)
    return await fetch_user_page(session, statement, APPOINTMENT_KEYSET, page)


def select_followers(viewer: User, organisation_id: UUID) -> Select[User]:
    return (
        select_visible_users(viewer)
        .join(Follow, Follow.follower_id == User.id)
        .where(Follow.organisation_id == organisation_id)
    )


async def list_candidates(
    session: AsyncSession, viewer: User, organisation_id: UUID, query: str | None, page: PageRequest
) -> ManagerPage:
    """Return the followers who are not managers and whose name contains query."""
    await get_managed_organisation(session, viewer, organisation_id)
    manager_ids = select(OrganisationManager.user_id).filter_by(organisation_id=organisation_id)
    statement = select_followers(viewer, organisation_id).where(User.id.not_in(manager_ids))
    if query is not None:
        await force_custom_plans(session)
        statement = statement.where(contains_text(User.search_name, query))
    return await fetch_user_page(session, statement, FOLLOW_KEYSET, page)


async def add_manager(
    session: AsyncSession, viewer: User, organisation_id: UUID, user_id: UUID
) -> None:
    """Add a follower. Others are refused, because a manager can be suspended for the content."""
    organisation = await lock_managed_organisation(session, viewer, organisation_id)
    user = await get_visible_user(session, viewer, user_id)
    if await is_manager(session, organisation_id, user.id):
        return
    follower = select_followers(viewer, organisation_id).where(User.id == user.id)
    if not await session.scalar(select(follower.exists())):
        raise ConflictError(
            f"user_id={user.id} does not follow organisation_id={organisation_id}",
            ErrorCode.NOT_FOLLOWER,
        )
    session.add(OrganisationManager(organisation_id=organisation_id, user_id=user.id))
    await create_notifications(
        session,
        NotificationKind.MANAGER_ADDED,
        [user.id],
        actor_id=viewer.id,
        organisation=organisation,
    )


async def remove_manager(
    session: AsyncSession, viewer: User, organisation_id: UUID, user_id: UUID
) -> None:
    await lock_managed_organisation(session, viewer, organisation_id)
    successor_id = await find_successor_id(session, organisation_id, user_id)
    if successor_id is None:
        raise ConflictError(
            f"user_id={user_id} is the last manager of organisation_id={organisation_id}",
            ErrorCode.LAST_MANAGER,
        )
    await replace_manager(session, organisation_id, user_id, successor_id)
