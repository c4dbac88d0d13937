from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin


class ReportTargetType(StrEnum):
    USER = auto()
    ORGANISATION = auto()
    GROUP = auto()
    RUN = auto()
    ROUTE = auto()
    COMMENT = auto()
    POST = auto()
    MESSAGE = auto()
    CLASSIFIED_AD = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    INAPPROPRIATE = auto()
    UNSAFE = auto()
    IMPERSONATION = auto()
    OTHER = auto()


class ReportDecision(StrEnum):
    DISMISS = auto()
    REMOVE_CONTENT = auto()
    SUSPEND_USER = auto()


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Report(IdentityMixin, Base):
    """A report is open until it has a decision."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(decision IS NULL) = (decided_at IS NULL)", name="decision_has_time"),
        Index(
            None,
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where="decided_at IS NULL",
        ),
        Index(None, "reporter_id", "created_at"),
        Index(None, "created_at", "id", postgresql_where="decided_at IS NULL"),
        Index(None, "decided_at", "id"),
    )

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")

    # A copy of the target, which later edits cannot change. It is deleted with its author, unless
    # the report is open and the target stays.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    content_title: Mapped[str]
    content_text: Mapped[str]

    decision: Mapped[ReportDecision | None]
    decided_at: Mapped[datetime | None]
    decided_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class ReportPhoto(Base):
    """A photo of an open report's target. The reference protects the file from the cleanup."""

    __tablename__ = "report_photos"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True, index=True
    )
