from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin


class Follow(IdentityMixin, Base):
    """follower_id follows either user_id or organisation_id."""

    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, organisation_id) = 1", name="one_target"),
        CheckConstraint("follower_id <> user_id", name="distinct_users"),
        UniqueConstraint("follower_id", "user_id"),
        UniqueConstraint("follower_id", "organisation_id"),
        Index(None, "follower_id", "created_at", "id"),
        # With follower_id, counting followers is an index-only scan.
        Index(None, "user_id", "created_at", "id", postgresql_include=["follower_id"]),
        Index(None, "organisation_id", "created_at", "id", postgresql_include=["follower_id"]),
    )

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE")
    )
