from sqlalchemy import Select, select

from pacefolk.comments.models import Comment
from pacefolk.runs.models import Run
from pacefolk.runs.visibility import is_visible_run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def select_visible_comments(viewer: User) -> Select[Comment]:
    return (
        select(Comment)
        .join(Run, Run.id == Comment.run_id)
        .where(
            is_visible_run(viewer),
            Comment.removed_at.is_(None),
            is_visible_user(viewer, Comment.author_id),
        )
    )
