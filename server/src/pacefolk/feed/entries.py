"""The statement that selects which posts and runs are in a viewer's Feed."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    Uuid,
    cast,
    func,
    literal,
    null,
    or_,
    select,
    true,
    tuple_,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import Keyset, PageRequest, decode_cursor, fetch_page
from pacefolk.core.subqueries import is_in_array
from pacefolk.feed.models import Post
from pacefolk.feed.visibility import is_visible_post
from pacefolk.follows.models import Follow
from pacefolk.groups.queries import select_member_group_ids
from pacefolk.organisations.models import OrganisationManager
from pacefolk.runs.models import Run, RunSeries
from pacefolk.runs.visibility import is_upcoming_run, is_visible_run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

AnySelect = Select[*tuple[Any, ...]]


class FeedEntry(NamedTuple):
    """id is that of the post, of the single run or of the series. A post has no run_id."""

    id: UUID
    created_at: datetime
    run_id: UUID | None
    user_id: UUID | None
    organisation_id: UUID | None
    group_id: UUID | None


def select_followed_user_ids(viewer: User) -> Select[UUID | None]:
    return select(Follow.user_id).where(
        Follow.follower_id == viewer.id,
        Follow.user_id.is_not(None),
        is_visible_user(viewer, Follow.user_id),
    )


def select_managed_organisation_ids(viewer: User) -> Select[UUID]:
    return select(OrganisationManager.organisation_id).filter_by(user_id=viewer.id)


def select_source_organisation_ids(viewer: User) -> CompoundSelect[Any]:
    followed_ids = select(Follow.organisation_id).where(
        Follow.follower_id == viewer.id, Follow.organisation_id.is_not(None)
    )
    return union(followed_ids, select_managed_organisation_ids(viewer))


def select_post_entries(
    source_ids: CompoundSelect[Any],
    source_column: SQLColumnExpression[Any],
    condition: ColumnElement[bool],
    page: PageRequest,
) -> AnySelect:
    """Select at most one page of posts from each source, so older posts cost nothing."""
    sources = source_ids.subquery()
    posts = select(Post.id, Post.created_at, Post.author_id, Post.organisation_id).where(
        source_column == sources.c[0], condition
    )
    if page.cursor is not None:
        boundary = decode_cursor(page.cursor, CURSOR_ADAPTER)
        posts = posts.where(tuple_(Post.created_at, Post.id) < boundary)
    newest = posts.order_by(Post.created_at.desc(), Post.id.desc()).limit(page.limit + 1).lateral()
    no_id = cast(null(), Uuid)
    return select(
        newest.c.id,
        newest.c.created_at,
        no_id.label("run_id"),
        newest.c.author_id,
        newest.c.organisation_id,
        no_id.label("group_id"),
    ).select_from(sources.join(newest, true()))


def select_run_entries(viewer: User) -> AnySelect:
    """Select the upcoming runs. A series gives its next run, at the series' creation time."""
    entry_id = func.coalesce(Run.series_id, Run.id)
    series_created_at = select(RunSeries.created_at).where(RunSeries.id == Run.series_id)
    return (
        select(
            entry_id,
            func.coalesce(series_created_at.scalar_subquery(), Run.created_at),
            Run.id,
            Run.organiser_id,
            Run.organisation_id,
            Run.group_id,
        )
        .where(
            is_visible_run(viewer),
            is_upcoming_run(),
            or_(
                is_in_array(Run.organiser_id, select_followed_user_ids(viewer)),
                is_in_array(Run.organisation_id, select_source_organisation_ids(viewer)),
                is_in_array(Run.group_id, select_member_group_ids(viewer.id)),
            ),
        )
        .ext(distinct_on(entry_id))
        .order_by(entry_id, Run.starts_at)
    )


async def fetch_entries(
    session: AsyncSession, viewer: User, page: PageRequest
) -> tuple[list[FeedEntry], str | None]:
    user_ids: CompoundSelect[Any] = union_all(
        select_followed_user_ids(viewer), select(literal(viewer.id))
    )
    organisation_ids = select_source_organisation_ids(viewer)
    is_visible = is_visible_post(viewer)
    is_personal = Post.organisation_id.is_(None)
    entries = union_all(
        select_post_entries(user_ids, Post.author_id, is_visible & is_personal, page),
        select_post_entries(organisation_ids, Post.organisation_id, is_visible, page),
        select_run_entries(viewer),
    ).subquery()
    keyset = Keyset((entries.c.created_at, entries.c.id), CURSOR_ADAPTER, is_descending=True)
    rows, next_cursor = await fetch_page(session, select(entries), keyset, page)
    return [FeedEntry(*row) for row in rows], next_cursor
