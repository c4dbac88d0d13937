"""Builds a page of the Feed with a constant number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point
from pacefolk.core.pagination import PageRequest
from pacefolk.feed.entries import FeedEntry, fetch_entries
from pacefolk.feed.models import Post
from pacefolk.feed.posts import build_feed_post, is_own_post
from pacefolk.feed.schemas import FeedAuthor, FeedItem, FeedPage, FeedPost
from pacefolk.groups.models import Group
from pacefolk.groups.visibility import select_visible_groups
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.runs.summaries import load_run_summaries
from pacefolk.users.models import User
from pacefolk.users.visibility import select_visible_users


async def load_authors(
    session: AsyncSession, viewer: User, entries: Sequence[FeedEntry]
) -> dict[UUID, FeedAuthor]:
    """Return the visible users, organisations and groups that entries name, by their id."""
    author_ids = {get_author_id(entry) for entry in entries}
    users = await session.scalars(select_visible_users(viewer).where(User.id.in_(author_ids)))
    organisations = await session.scalars(
        select_visible_organisations().where(Organisation.id.in_(author_ids))
    )
    groups = await session.scalars(select_visible_groups(viewer).where(Group.id.in_(author_ids)))
    return (
        {user.id: FeedAuthor(user=user) for user in users}
        | {organisation.id: FeedAuthor(organisation=organisation) for organisation in organisations}
        | {group.id: FeedAuthor(group=group) for group in groups}
    )


def get_author_id(entry: FeedEntry) -> UUID | None:
    return entry.organisation_id or entry.group_id or entry.user_id


async def load_posts(
    session: AsyncSession, viewer: User, post_ids: Sequence[UUID]
) -> dict[UUID, FeedPost]:
    rows = await session.execute(select(Post, is_own_post(viewer)).where(Post.id.in_(post_ids)))
    return {post.id: build_feed_post(post, can_delete=can_delete) for post, can_delete in rows}


async def list_feed_items(
    session: AsyncSession, viewer: User, origin: Point, page: PageRequest
) -> FeedPage:
    entries, next_cursor = await fetch_entries(session, viewer, page)
    authors = await load_authors(session, viewer, entries)
    posts = await load_posts(session, viewer, [entry.id for entry in entries if not entry.run_id])
    run_ids = [entry.run_id for entry in entries if entry.run_id]
    runs = {run.id: run for run in await load_run_summaries(session, viewer, run_ids, origin)}

    items = []
    for entry in entries:
        author_id = get_author_id(entry)
        post = posts.get(entry.id)
        run = runs.get(entry.run_id) if entry.run_id else None
        # A run's host can be hidden, and a row can be deleted between two of the queries.
        if author_id in authors and (post or run):
            items.append(
                FeedItem(
                    id=entry.id,
                    created_at=entry.created_at,
                    author=authors[author_id],
                    post=post,
                    run=run,
                    is_weekly=run is not None and entry.id != run.id,
                )
            )
    return FeedPage(items=items, next_cursor=next_cursor)
