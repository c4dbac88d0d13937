from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.comments import service
from pacefolk.comments.schemas import CommentInput, CommentPage, RunComment
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination

router = APIRouter(tags=["comments"])


@router.get("/runs/{run_id}/comments")
async def list_comments(
    session: DatabaseSession, viewer: Viewer, page: Pagination, run_id: UUID
) -> CommentPage:
    """List the run's comments, newest first."""
    return await service.list_comments(session, viewer, run_id, page)


@router.post("/runs/{run_id}/comments", status_code=201)
async def create_comment(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: CommentInput
) -> RunComment:
    """Add a comment. A repeated clientId returns the stored comment."""
    return await service.create_comment(session, viewer, run_id, body)


@router.delete("/runs/{run_id}/comments/{comment_id}", status_code=204)
async def delete_comment(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, comment_id: UUID
) -> None:
    await service.delete_comment(session, viewer, run_id, comment_id)
