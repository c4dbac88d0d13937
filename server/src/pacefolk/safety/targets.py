"""Reads the target of a report through its visibility query."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAdPhoto
from pacefolk.classifieds.visibility import get_visible_classified_ad
from pacefolk.comments.models import Comment
from pacefolk.comments.visibility import select_visible_comments
from pacefolk.core.errors import NotFoundError
from pacefolk.feed.visibility import get_visible_post
from pacefolk.groups.models import Membership
from pacefolk.groups.visibility import get_visible_group
from pacefolk.messages.models import Message
from pacefolk.messages.visibility import select_visible_messages
from pacefolk.organisations.models import OrganisationManager
from pacefolk.organisations.visibility import get_visible_organisation
from pacefolk.routes.visibility import get_visible_route
from pacefolk.runs.visibility import get_visible_run
from pacefolk.safety.models import ReportTargetType
from pacefolk.users.models import User
from pacefolk.users.visibility import get_visible_user

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class TargetContent:
    """The author of a group or an organisation is its earliest admin or manager."""

    author_id: UUID | None
    title: str = ""
    text: str = ""
    photo_ids: Sequence[UUID | None] = ()


async def fetch_target(session: AsyncSession, statement: Select[RowT]) -> RowT:
    row = await session.scalar(statement)
    if row is None:
        raise NotFoundError("target_id does not exist")
    return row


def join_lines(*lines: str | None) -> str:
    return "\n".join(line for line in lines if line)


async def load_user(session: AsyncSession, viewer: User, user_id: UUID) -> TargetContent:
    user = await get_visible_user(session, viewer, user_id)
    return TargetContent(user.id, user.display_name, user.bio, [user.photo_id])


async def load_organisation(
    session: AsyncSession, viewer: User, organisation_id: UUID
) -> TargetContent:
    organisation = await get_visible_organisation(session, organisation_id)
    manager_id = await session.scalar(
        select(OrganisationManager.user_id)
        .where(OrganisationManager.organisation_id == organisation.id)
        .order_by(OrganisationManager.created_at)
        .limit(1)
    )
    text = join_lines(organisation.description, organisation.address, organisation.website_url)
    return TargetContent(manager_id, organisation.name, text, [organisation.logo_id])


async def load_group(session: AsyncSession, viewer: User, group_id: UUID) -> TargetContent:
    group = await get_visible_group(session, viewer, group_id)
    admin_id = await session.scalar(
        select(Membership.user_id)
        .where(Membership.group_id == group.id, Membership.is_admin)
        .order_by(Membership.requested_at)
        .limit(1)
    )
    return TargetContent(admin_id, group.name, join_lines(group.description, group.join_question))


async def load_run(session: AsyncSession, viewer: User, run_id: UUID) -> TargetContent:
    run = await get_visible_run(session, viewer, run_id)
    text = join_lines(
        f"{run.meeting_label}, {run.town_name}", run.description, run.registration_url
    )
    return TargetContent(run.organiser_id, run.title, text)


async def load_route(session: AsyncSession, viewer: User, route_id: UUID) -> TargetContent:
    route = await get_visible_route(session, viewer, route_id)
    return TargetContent(route.owner_id, route.name, route.start_town_name)


async def load_comment(session: AsyncSession, viewer: User, comment_id: UUID) -> TargetContent:
    statement = select_visible_comments(viewer).where(Comment.id == comment_id)
    comment = await fetch_target(session, statement)
    return TargetContent(comment.author_id, text=comment.text)


async def load_message(session: AsyncSession, viewer: User, message_id: UUID) -> TargetContent:
    statement = select_visible_messages(viewer).where(Message.id == message_id)
    message = await fetch_target(session, statement)
    return TargetContent(message.sender_id, text=message.text)


async def load_post(session: AsyncSession, viewer: User, post_id: UUID) -> TargetContent:
    post = await get_visible_post(session, viewer, post_id)
    return TargetContent(post.author_id, text=post.text, photo_ids=[post.photo_id])


async def load_classified_ad(session: AsyncSession, viewer: User, ad_id: UUID) -> TargetContent:
    ad = await get_visible_classified_ad(session, viewer, ad_id)
    photo_ids = await session.scalars(select(ClassifiedAdPhoto.media_id).filter_by(ad_id=ad.id))
    return TargetContent(ad.seller_id, ad.title, ad.description, photo_ids.all())


TargetLoader = Callable[[AsyncSession, User, UUID], Awaitable[TargetContent]]

# Each loader raises NotFoundError if the viewer cannot see the target.
TARGET_LOADERS: dict[ReportTargetType, TargetLoader] = {
    ReportTargetType.USER: load_user,
    ReportTargetType.ORGANISATION: load_organisation,
    ReportTargetType.GROUP: load_group,
    ReportTargetType.RUN: load_run,
    ReportTargetType.ROUTE: load_route,
    ReportTargetType.COMMENT: load_comment,
    ReportTargetType.POST: load_post,
    ReportTargetType.MESSAGE: load_message,
    ReportTargetType.CLASSIFIED_AD: load_classified_ad,
}
