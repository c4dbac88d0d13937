"""Creates and deletes posts."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import ForbiddenError
from pacefolk.core.idempotency import lock_new_id
from pacefolk.feed.entries import select_managed_organisation_ids
from pacefolk.feed.models import Post
from pacefolk.feed.schemas import FeedPost, PostInput
from pacefolk.feed.visibility import get_visible_post
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.organisations.permissions import lock_managed_organisation
from pacefolk.users.models import User


def is_own_post(viewer: User) -> ColumnElement[bool]:
    """A post that is published as an organisation belongs to its current managers."""
    return case(
        (Post.organisation_id.is_(None), Post.author_id == viewer.id),
        else_=Post.organisation_id.in_(select_managed_organisation_ids(viewer)),
    )


def build_feed_post(post: Post, *, can_delete: bool) -> FeedPost:
    return FeedPost(id=post.id, text=post.text, photo=post.photo, can_delete=can_delete)


async def lock_own_post(session: AsyncSession, viewer: User, post_id: UUID) -> Post:
    await get_visible_post(session, viewer, post_id)
    post = await session.scalar(
        select(Post).where(Post.id == post_id, is_own_post(viewer)).with_for_update(of=Post)
    )
    if post is None:
        raise ForbiddenError(f"post_id={post_id} does not belong to user_id={viewer.id}")
    return post


async def create_post(session: AsyncSession, viewer: User, body: PostInput) -> FeedPost:
    """Create a post. A repeated idempotency_key replaces that post's values."""
    post_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if body.organisation_id is not None:
        await lock_managed_organisation(session, viewer, body.organisation_id)
    if body.photo_id is not None:
        await require_own_media(session, viewer.id, body.photo_id, MediaKind.PHOTO)
    if await session.get(Post, post_id):
        await lock_own_post(session, viewer, post_id)
    post = await session.merge(Post(id=post_id, author_id=viewer.id, **body.model_dump()))
    await session.flush()
    return build_feed_post(post, can_delete=True)


async def delete_post(session: AsyncSession, viewer: User, post_id: UUID) -> None:
    await session.delete(await lock_own_post(session, viewer, post_id))
