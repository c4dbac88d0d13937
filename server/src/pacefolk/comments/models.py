from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin, ModerationMixin


class Comment(IdentityMixin, ModerationMixin, Base):
    """A comment on a run. author_id is NULL after the author's account is deleted."""

    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "run_id", "client_id"),
        Index(None, "run_id", "created_at", "id"),
    )

    run_id: Mapped[UUID] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[str]
    text: Mapped[str]
