from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.comments.models import Comment
from pacefolk.comments.schemas import CommentInput, CommentPage, RunComment
from pacefolk.comments.visibility import select_visible_comments
from pacefolk.core.errors import ForbiddenError, NotFoundError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.models import Participation, Run
from pacefolk.runs.permissions import can_manage_run
from pacefolk.runs.visibility import get_visible_run
from pacefolk.users.models import User
from pacefolk.users.schemas import UserReference

NEWEST_FIRST_KEYSET = Keyset(
    (Comment.created_at, Comment.id), TypeAdapter(tuple[AwareDatetime, UUID]), is_descending=True
)


def build_run_comment(
    run: Run, comment: Comment, author: User | None, *, can_delete: bool
) -> RunComment:
    return RunComment(
        id=comment.id,
        client_id=comment.client_id,
        text=comment.text,
        created_at=comment.created_at,
        author=UserReference.model_validate(author) if author else None,
        is_by_organiser=author is not None and author.id == run.organiser_id,
        can_delete=can_delete,
    )


async def list_comments(
    session: AsyncSession, viewer: User, run_id: UUID, page: PageRequest
) -> CommentPage:
    run = await get_visible_run(session, viewer, run_id)
    comments = select_visible_comments(viewer).where(Comment.run_id == run.id)
    statement = comments.add_columns(User).outerjoin(User, User.id == Comment.author_id)
    rows, next_cursor = await fetch_page(session, statement, NEWEST_FIRST_KEYSET, page)
    total_count = await session.execute(select(func.count()).select_from(comments.subquery()))
    is_run_manager = await can_manage_run(session, viewer, run)
    items = [
        build_run_comment(
            run, comment, author, can_delete=is_run_manager or comment.author_id == viewer.id
        )
        for comment, author in rows
    ]
    return CommentPage(
        items=items,
        next_cursor=next_cursor,
        total_count=total_count.scalar_one(),
    )


async def notify_of_comment(session: AsyncSession, run: Run, author: User) -> None:
    recipient_ids = set(
        await session.scalars(select(Participation.user_id).where(Participation.run_id == run.id))
    )
    if run.organiser_id is not None:
        recipient_ids.add(run.organiser_id)
    await create_notifications(
        session, NotificationKind.RUN_COMMENT, recipient_ids, actor_id=author.id, run=run
    )


async def create_comment(
    session: AsyncSession, author: User, run_id: UUID, body: CommentInput
) -> RunComment:
    """Store the comment, or return the stored one if body.client_id is a repetition."""
    run = await get_visible_run(session, author, run_id)
    unique_key = {"author_id": author.id, "run_id": run.id, "client_id": body.client_id}
    inserted_id = await session.scalar(
        insert(Comment)
        .values(text=body.text, **unique_key)
        .on_conflict_do_nothing()
        .returning(Comment.id)
    )
    if inserted_id is not None:
        await notify_of_comment(session, run, author)
    comments = await session.scalars(select(Comment).filter_by(**unique_key))
    return build_run_comment(run, comments.one(), author, can_delete=True)


async def delete_comment(
    session: AsyncSession, viewer: User, run_id: UUID, comment_id: UUID
) -> None:
    run = await get_visible_run(session, viewer, run_id)
    comment = await session.scalar(
        select_visible_comments(viewer).where(Comment.run_id == run.id, Comment.id == comment_id)
    )
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    if comment.author_id != viewer.id and not await can_manage_run(session, viewer, run):
        raise ForbiddenError(f"user_id={viewer.id} is neither the author nor a run manager")
    await session.execute(delete(Comment).where(Comment.id == comment.id))
