from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin, ModerationMixin


class Conversation(IdentityMixin, Base):
    """The one conversation of two users. Deleting either account deletes it."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("first_user_id < second_user_id", name="users_ordered"),
        UniqueConstraint("first_user_id", "second_user_id"),
    )

    first_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    second_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    last_message_at: Mapped[datetime]


class Message(IdentityMixin, ModerationMixin, Base):
    """created_at increases strictly within a conversation, in commit order."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        UniqueConstraint("conversation_id", "created_at"),
        Index(None, "sender_id", "created_at"),
        Index(None, "recipient_id", "conversation_id", postgresql_where="NOT is_read"),
        Index(None, "run_id", postgresql_where="run_id IS NOT NULL"),
        Index(None, "classified_ad_id", postgresql_where="classified_ad_id IS NOT NULL"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # The conversation holds the foreign keys of both users.
    sender_id: Mapped[UUID]
    recipient_id: Mapped[UUID]
    client_id: Mapped[str]
    text: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)

    # One column for each kind of subject. Only subjects.py reads and writes them.
    run_id: Mapped[UUID | None] = mapped_column(ForeignKey("runs.id", ondelete="SET NULL"))
    classified_ad_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classified_ads.id", ondelete="SET NULL")
    )
