from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin


class MediaKind(StrEnum):
    PHOTO = auto()
    TRACK = auto()


class Media(IdentityMixin, Base):
    """An uploaded file. Its random id is also its unguessable file name."""

    __tablename__ = "media"

    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
