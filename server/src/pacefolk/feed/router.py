from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.feed import items, posts, suggestions
from pacefolk.feed.schemas import FeedPage, FeedPost, FollowSuggestions, PostInput
from pacefolk.towns.search_area import ViewerOrigin

router = APIRouter(tags=["feed"])


@router.get("/feed", tags=["follows", "runs"])
async def list_feed_items(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, page: Pagination
) -> FeedPage:
    return await items.list_feed_items(session, viewer, origin, page)


@router.get("/feed/suggestions", tags=["follows"])
async def list_follow_suggestions(session: DatabaseSession, viewer: Viewer) -> FollowSuggestions:
    return await suggestions.list_suggestions(session, viewer)


@router.post("/posts", status_code=201)
async def create_post(session: DatabaseSession, viewer: Viewer, body: PostInput) -> FeedPost:
    return await posts.create_post(session, viewer, body)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(session: DatabaseSession, viewer: Viewer, post_id: UUID) -> None:
    await posts.delete_post(session, viewer, post_id)
