from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin, ModerationMixin
from pacefolk.media.models import Media
from pacefolk.media.schemas import Photo


class Post(IdentityMixin, ModerationMixin, Base):
    """Written by author_id, and published as organisation_id if that is set."""

    __tablename__ = "posts"
    __table_args__ = (
        # The included columns let the Feed select its posts with index-only scans.
        Index(
            None,
            "author_id",
            "created_at",
            "id",
            postgresql_include=["organisation_id", "removed_at"],
        ),
        Index(
            None,
            "organisation_id",
            "created_at",
            "id",
            postgresql_where="organisation_id IS NOT NULL",
        ),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE")
    )
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Media.id, ondelete="SET NULL"), index=True
    )

    @property
    def photo(self) -> Photo | None:
        return Photo.from_id(self.photo_id)
