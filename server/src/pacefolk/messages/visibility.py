from sqlalchemy import ColumnElement, Select, and_, or_, select

from pacefolk.messages.models import Message
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def is_visible_message(viewer: User) -> ColumnElement[bool]:
    return and_(
        Message.removed_at.is_(None),
        or_(
            and_(Message.sender_id == viewer.id, is_visible_user(viewer, Message.recipient_id)),
            and_(Message.recipient_id == viewer.id, is_visible_user(viewer, Message.sender_id)),
        ),
    )


def select_visible_messages(viewer: User) -> Select[Message]:
    return select(Message).where(is_visible_message(viewer))
