"""Which posts a viewer can see. Every read of a post builds on is_visible_post."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import NotFoundError
from pacefolk.feed.models import Post
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def is_visible_post(viewer: User) -> ColumnElement[bool]:
    """A block between two users hides no post that is published as an organisation."""
    is_visible_organisation = (
        select_visible_organisations()
        .where(Organisation.id == Post.organisation_id)
        .correlate(Post)
    ).exists()
    return and_(
        Post.removed_at.is_(None),
        case(
            (Post.organisation_id.is_(None), is_visible_user(viewer, Post.author_id)),
            else_=is_visible_organisation,
        ),
    )


def select_visible_posts(viewer: User) -> Select[Post]:
    return select(Post).where(is_visible_post(viewer))


async def get_visible_post(session: AsyncSession, viewer: User, post_id: UUID) -> Post:
    post = await session.scalar(select_visible_posts(viewer).where(Post.id == post_id))
    if post is None:
        raise NotFoundError(f"post_id={post_id} does not exist")
    return post
